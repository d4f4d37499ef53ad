import { screen } from '@testing-library/react-native';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { openPresetsSheet, pressPresetAction, savePreset } from '../support/presetSteps';
import { renderApp } from '../support/renderApp';

const EMPTY_MESSAGE = 'No presets yet. Save the current setup.';

test('acceptance check 9: a preset survives a kill right after Save, and can be deleted', async () => {
  const { services } = await renderApp();
  await openPresetsSheet();
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();

  await savePreset('Warmup');
  // The copy excludes anything that a later timer or the unmount might write.
  const storageAtKill = createFakeStorage(Object.fromEntries(services.storage.values));
  screen.unmount();
  await renderApp({ storage: storageAtKill });
  await openPresetsSheet();
  expect(screen.getByRole('button', { name: /^Warmup,/ })).toBeOnTheScreen();

  await pressPresetAction('Warmup', 'Delete');
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});
