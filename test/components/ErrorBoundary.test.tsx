import { screen } from '@testing-library/react-native';
import { SettingsScreen } from '../../src/screens/SettingsScreen';
import { FORMAT_1_VALUES, PRESETS_KEY } from '../fixtures/userData';
import { openTab } from '../support/controlSteps';
import { advanceTime, renderApp } from '../support/renderApp';

jest.mock('../../src/screens/SettingsScreen');

beforeEach(() => {
  jest.mocked(SettingsScreen).mockImplementation(() => {
    throw new Error('simulated render failure');
  });
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

async function failRenderWhilePlaying() {
  const app = await renderApp({ storedValues: FORMAT_1_VALUES });
  await app.user.press(screen.getByRole('button', { name: 'Start' }));
  await openTab('Settings');
  return app;
}

test('shows the recovery screen with the error', async () => {
  await failRenderWhilePlaying();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByText('Error: simulated render failure')).toBeOnTheScreen();
});

test('stops playback', async () => {
  const { services } = await failRenderWhilePlaying();

  expect(services.audioSession.isActive()).toBe(false);
});

test('reopens with the same setup on Try again', async () => {
  const { user } = await failRenderWhilePlaying();

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('3/4')).toBeOnTheScreen();
});

test('reopens with the default setup without touching the presets', async () => {
  const { user, services } = await failRenderWhilePlaying();

  await user.press(screen.getByRole('button', { name: 'Reopen at 120 BPM, 4/4' }));
  await advanceTime(1000);

  expect(screen.getByText('4/4')).toBeOnTheScreen();
  expect(services.storage.values.get(PRESETS_KEY)).toBe(FORMAT_1_VALUES[PRESETS_KEY]);
});
