import { screen } from '@testing-library/react-native';
import { createSampleData } from '../../dev/sampleData/createSampleData';
import { createPreset } from '../fixtures/userData';
import { getButton } from '../support/controlSteps';
import { createMetronomeState } from '../support/createMetronomeState';
import { openPresetsSheet, pressPresetAction, savePreset } from '../support/presetSteps';
import { advanceTime, renderApp } from '../support/renderApp';

const WALTZ = createPreset({ name: 'Waltz', state: createMetronomeState({ bpm: 90, num: 3 }) });

async function renderPresetsSheet(presets = [WALTZ]) {
  const app = await renderApp({ presets });
  await openPresetsSheet();
  return app;
}

describe('saving', () => {
  test('uses the suggested name when the field is blank', async () => {
    await renderPresetsSheet();

    await savePreset('\u3000');

    expect(getButton('120 BPM 4/4, In use, 120 BPM, 4/4')).toBeOnTheScreen();
  });

  test('confirms a duplicate under its suffixed name', async () => {
    await renderPresetsSheet();

    await savePreset('Waltz');

    expect(screen.getByText('Saved “Waltz (2)”')).toBeOnTheScreen();
  });

  test('treats emoji and translation syntax in a name as text', async () => {
    await renderPresetsSheet();

    await savePreset('🥁 R&B {{max}} $t(common.save)');

    expect(screen.getByText('Saved “🥁 R&B {{max}} $t(common.save)”')).toBeOnTheScreen();
  });

  test('names the limit for a name of 41 characters', async () => {
    await renderPresetsSheet();

    await savePreset('あ'.repeat(41));

    expect(
      screen.getByText('A name can have at most 40 characters. This one has 41.'),
    ).toBeOnTheScreen();
  });

  test('reports a rejected write instead of confirming it', async () => {
    const { services } = await renderPresetsSheet();
    services.storage.setRejecting(true);

    await savePreset('Warmup');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);
    expect(screen.getByText('Your presets are not saved')).toBeOnTheScreen();
    expect(getButton(/^Warmup,/)).toBeOnTheScreen();
  });
});

test('opens a preset and returns to the home screen, which names it', async () => {
  const { user } = await renderPresetsSheet();

  await user.press(getButton('Waltz, 90 BPM, 3/4'));
  await advanceTime(500);

  expect(getButton('Presets: Waltz')).toBeOnTheScreen();
  expect(screen.getByText('3/4')).toBeOnTheScreen();
});

test('renames a preset', async () => {
  const { user } = await renderPresetsSheet();

  await pressPresetAction('Waltz', 'Rename');
  await user.paste(screen.getByLabelText('Preset name'), 'Jazz waltz');
  await user.press(getButton('Save'));

  expect(getButton('Jazz waltz, 90 BPM, 3/4')).toBeOnTheScreen();
});

test('rejects a blank name on rename', async () => {
  const { user } = await renderPresetsSheet();

  await pressPresetAction('Waltz', 'Rename');
  await user.clear(screen.getByLabelText('Preset name'));
  await user.press(getButton('Save'));

  expect(screen.getByText('Enter a name of 1 to 40 characters')).toBeOnTheScreen();
});

test('overwrites a preset with the current setup', async () => {
  await renderPresetsSheet();

  await pressPresetAction('Waltz', 'Overwrite');

  expect(getButton('Waltz, In use, 120 BPM, 4/4')).toBeOnTheScreen();
});

test('offers to update the open preset once the setup differs from it', async () => {
  const { user } = await renderApp({ presets: [WALTZ], settings: { openPresetId: WALTZ.id } });
  await openPresetsSheet();
  expect(getButton('Waltz, Edited, 90 BPM, 3/4')).toBeOnTheScreen();

  await user.press(getButton('Update “Waltz”'));

  expect(getButton('Waltz, In use, 120 BPM, 4/4')).toBeOnTheScreen();
});

test.each(['Overwrite', 'Delete'])('undoes %s', async (actionLabel) => {
  const { user } = await renderPresetsSheet();

  await pressPresetAction('Waltz', actionLabel);
  await user.press(getButton('Undo'));

  expect(getButton('Waltz, 90 BPM, 3/4')).toBeOnTheScreen();
});

test('renders only the first rows of 500 presets', async () => {
  await renderPresetsSheet(createSampleData({ presetCount: 500 }).presets);

  expect(screen.getByText('500 presets')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Actions for/ }).length).toBeLessThan(30);
});
