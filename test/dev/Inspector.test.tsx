import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { registerDevMenuItems } from 'expo-dev-client';
import { App } from '../../App';
import { Inspector } from '../../dev/inspector/Inspector';
import { createFakeServices } from '../fakes/createFakeServices';
import { waitUntilLaunched } from '../support/controlSteps';

jest.mock('expo-dev-client', () => ({ registerDevMenuItems: jest.fn() }));

async function renderInspector() {
  jest.useFakeTimers();
  const services = createFakeServices();
  render(
    <Inspector services={services}>
      <App services={services} />
    </Inspector>,
  );
  await waitUntilLaunched();
  return { services, user: userEvent.setup() };
}

function pressDevMenuItem() {
  const [[menuItem]] = jest.mocked(registerDevMenuItems).mock.lastCall;
  act(() => menuItem.callback());
}

test('shows nothing until it is opened', async () => {
  await renderInspector();

  expect(screen.queryByRole('heading', { name: 'Inspector' })).toBeNull();
});

test('shows the live status that a voice command causes', async () => {
  const { user } = await renderInspector();
  pressDevMenuItem();

  await user.press(screen.getByRole('button', { name: 'Say start' }));

  expect(screen.getByText(/Metronome \| 140 BPM \| 4\/4 \| Playing/)).toBeOnTheScreen();
});

test('a simulated call stops playback with a toast', async () => {
  const { user } = await renderInspector();
  pressDevMenuItem();

  await user.press(screen.getByRole('button', { name: 'Say start' }));
  await user.press(screen.getByRole('button', { name: 'Incoming call' }));

  expect(screen.getByText('Playback stopped for a call or another app.')).toBeOnTheScreen();
});

test('relaunches the app with the sample data', async () => {
  const { services, user } = await renderInspector();
  pressDevMenuItem();

  await user.press(screen.getByRole('button', { name: 'Replace with sample data' }));

  await waitFor(() => expect(services.shortcuts.getPresetNames()).toContain('Warm-up'));
});
