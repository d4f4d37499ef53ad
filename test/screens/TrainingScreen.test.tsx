import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/controlSteps';
import type { MetronomeOverrides } from '../support/createMetronomeState';
import {
  getScheduledOnsetsMs,
  getStepperField,
  playMetronome,
  renderSheet,
  typeStepperValue,
} from '../support/sheetSteps';

const renderTrainingSheet = (overrides?: MetronomeOverrides) => renderSheet('Training', overrides);

describe('click drop', () => {
  test('states its effect', async () => {
    await renderTrainingSheet({ drop: { on: true } });

    await pressControl('button', 'Decrease Bars to play');
    await pressControl('button', 'Increase Bars to mute');

    expect(screen.getByText('Play 1 bar, mute 2')).toBeOnTheScreen();
  });

  test('hides its controls when turned off', async () => {
    await renderTrainingSheet({ drop: { on: true } });

    await pressControl('switch', 'Click drop');

    expect(screen.queryByRole('adjustable', { name: 'Bars to play' })).toBeNull();
  });
});

describe('tempo build', () => {
  test('runs downward for a target below the tempo', async () => {
    await renderTrainingSheet({ build: { on: true, stepBpm: 20, everyBars: 1 } });

    await typeStepperValue('Target', '75');

    expect(screen.getByRole('switch', { name: 'Tempo build (down)' })).toHaveTextContent(
      /120 → 75 by bar 4/,
    );
    expect(getStepperField('Step')).toHaveDisplayValue('−20');
  });

  test('says when the target is the current tempo', async () => {
    await renderTrainingSheet({ build: { on: true, targetBpm: 120 } });

    expect(screen.getByText('Already at the target tempo')).toBeOnTheScreen();
  });

  test('says when a modulation ends it early', async () => {
    await renderTrainingSheet({ build: { on: true }, modulation: { on: true } });

    expect(screen.getByText(/^Metric modulation ends the build at bar 5/)).toBeOnTheScreen();
  });
});

describe('accent practice', () => {
  test('a tapped cell sounds as an accent', async () => {
    const { audioEngine } = await renderTrainingSheet({ subdivision: 'sixteenth' });
    await pressControl('switch', 'Accent practice');

    await pressControl('checkbox', 'Accent on beat 2, note 4');
    await playMetronome(2000);

    expect(getScheduledOnsetsMs(audioEngine, 2000, /accent/)).toEqual([875]);
  });

  test('stays on when its last accent is removed', async () => {
    await renderTrainingSheet({ accentPattern: [true, false, false, false] });

    await pressControl('checkbox', 'Accent on beat 1, note 1');

    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(4);
  });

  test('shows a whole bar of 64 cells', async () => {
    await renderTrainingSheet({ num: 16, subdivision: 'sixteenth' });

    await pressControl('switch', 'Accent practice');

    expect(screen.getAllByRole('checkbox')).toHaveLength(64);
  });

  test('shows one repeated beat for a longer bar', async () => {
    await renderTrainingSheet({ num: 17, subdivision: 'sixteenth' });

    await pressControl('switch', 'Accent practice');

    expect(screen.getAllByRole('checkbox')).toHaveLength(4);
    expect(screen.getByText(/every beat repeats this pattern/)).toBeOnTheScreen();
  });
});

describe('feel', () => {
  test('the swing amount moves the off-beat', async () => {
    const { audioEngine } = await renderTrainingSheet();

    await pressControl('radio', 'Swing');
    await typeStepperValue('Swing amount', '70');
    await playMetronome(1000);

    expect(getScheduledOnsetsMs(audioEngine, 1000)).toEqual([0, 350, 500, 850]);
  });

  test('16th bounce has a swing amount', async () => {
    await renderTrainingSheet({ feel: 'bounce' });

    expect(getStepperField('Swing amount')).toHaveDisplayValue('60');
  });

  test('shuffle has no swing amount', async () => {
    await renderTrainingSheet({ feel: 'shuffle' });

    expect(screen.queryByRole('adjustable', { name: 'Swing amount' })).toBeNull();
  });

  test('says why it has no effect on a tuplet', async () => {
    await renderTrainingSheet({ subdivision: 'triplet' });

    await pressControl('radio', 'Swing');

    expect(screen.getByText(/^Tuplets always stay even/)).toBeOnTheScreen();
  });
});
