import { screen } from '@testing-library/react-native';
import { createFakeStorage } from '../../fakes/createFakeStorage';
import { FORMAT_1_VALUES, PRESETS_KEY, SETTINGS_KEY } from '../../fixtures/userData';
import { openTab } from '../../support/controlSteps';
import { openPresetsSheet } from '../../support/presetSteps';
import { renderApp } from '../../support/renderApp';

async function renderCorruptPresets() {
  const app = await renderApp({ storedValues: { [PRESETS_KEY]: '{' } });
  await openPresetsSheet();
  return app;
}

test('replaces the empty state while the presets are corrupt', async () => {
  await renderCorruptPresets();

  expect(screen.getByText('Some presets could not be loaded')).toBeOnTheScreen();
  expect(screen.queryByText(/No presets yet/)).toBeNull();
});

test('advises an update for settings from a newer schema', async () => {
  await renderApp({ storedValues: { [SETTINGS_KEY]: '{"schemaVersion":2}' } });

  await openTab('Settings');

  expect(screen.getByText(/Update the app to open it/)).toBeOnTheScreen();
});

test('gives way to the presets after a successful Retry', async () => {
  const storage = createFakeStorage(FORMAT_1_VALUES);
  storage.setRejecting(true);
  const { user } = await renderApp({ storage });
  await openPresetsSheet();
  storage.setRejecting(false);

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByRole('button', { name: /^変拍子 🥁,/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('reports a failed Retry', async () => {
  const { user } = await renderCorruptPresets();

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByRole('alert')).toHaveTextContent(
    'That did not work. Nothing has been deleted.',
  );
});

test('keeps the key when Discard is cancelled', async () => {
  const { user, services } = await renderCorruptPresets();

  await user.press(screen.getByRole('button', { name: 'Discard' }));
  await user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(services.storage.values.get(PRESETS_KEY)).toBe('{');
});

test('gives way to the empty state when Discard is confirmed', async () => {
  const { user } = await renderCorruptPresets();

  await user.press(screen.getByRole('button', { name: 'Discard' }));
  await user.press(screen.getByRole('button', { name: 'Discard data' }));

  expect(screen.getByText(/No presets yet/)).toBeOnTheScreen();
});
