import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/controlSteps';
import type { MetronomeOverrides } from '../support/createMetronomeState';
import { advanceTime } from '../support/renderApp';
import {
  getScheduledOnsetsMs,
  getStepperField,
  playMetronome,
  renderSheet,
  typeStepperValue,
} from '../support/sheetSteps';

const renderMeterSheet = (overrides?: MetronomeOverrides) =>
  renderSheet('Meter & Subdivision', overrides);

describe('time signature', () => {
  test('a common meter sets the numerator and the denominator', async () => {
    await renderMeterSheet();

    await pressControl('radio', '12/8');

    expect(screen.getByText('12 eighth notes in each bar')).toBeOnTheScreen();
  });

  test('the preview shows a meter that is not a common one', async () => {
    await renderMeterSheet();

    await typeStepperValue('Beats', '１３');
    await pressControl('radio', '16');

    expect(screen.getByRole('img', { name: 'Meter 13/16' })).toBeOnTheScreen();
  });

  test('a numerator over 32 is clamped with a message', async () => {
    await renderMeterSheet();

    await typeStepperValue('Beats', '33');

    expect(getStepperField('Beats')).toHaveDisplayValue('32');
    expect(screen.getByText('Beats can be at most 32')).toBeOnTheScreen();
  });
});

describe('grouping', () => {
  test('a suggestion accents the start of each group', async () => {
    const { audioEngine } = await renderMeterSheet({ num: 7, den: 8 });

    await pressControl('radio', '3+2+2');
    await playMetronome(1750);

    expect(getScheduledOnsetsMs(audioEngine, 1750, /downbeat|accent/)).toEqual([0, 750, 1250]);
  });

  test('the editor sets a grouping that is not suggested', async () => {
    await renderMeterSheet({ num: 7, den: 8 });

    await pressControl('radio', 'Custom');
    await pressControl('checkbox', 'Start a group on beat 3');
    await pressControl('checkbox', 'Start a group on beat 7');

    expect(screen.getByText('4+2+1')).toBeOnTheScreen();
  });

  test('the editor stays open when an edit matches a suggestion', async () => {
    await renderMeterSheet({ num: 7, den: 8, grouping: [4, 3] });

    await pressControl('checkbox', 'Start a group on beat 3');

    expect(screen.getByRole('radio', { name: 'Custom' })).toBeChecked();
  });

  test('is not offered for a bar of one beat', async () => {
    await renderMeterSheet({ num: 1 });

    expect(screen.queryByText('Grouping')).toBeNull();
  });
});

describe('beat accents', () => {
  test('beat 32 cycles through accent and off', async () => {
    await renderMeterSheet({ num: 32 });

    await pressControl('button', 'Beat 32: normal');
    await pressControl('button', 'Beat 32: accent');

    expect(screen.getByRole('button', { name: 'Beat 32: off' })).toBeOnTheScreen();
  });

  test.each<[MetronomeOverrides, RegExp]>([
    [{ accentPattern: [true, false, false, false] }, /^Accent practice is replacing/],
    [{ poly: { mode: 'rhythm', a: 3, b: 2 } }, /^These accents apply to a polyrhythm only/],
  ])('say that %j overrides them', async (overrides, expectedMessage) => {
    await renderMeterSheet(overrides);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('subdivision', () => {
  test('division by 2 reads 16th in 7/8', async () => {
    await renderMeterSheet({ num: 7, den: 8, subdivision: 'eighth' });

    expect(screen.getByRole('radio', { name: '16th' })).toBeChecked();
  });

  test('the preview follows the choice', async () => {
    await renderMeterSheet();

    await pressControl('radio', '16th septuplet');

    expect(screen.getByRole('img', { name: '7 notes per beat' })).toBeOnTheScreen();
  });

  test('a choice while playing sounds from the next beat', async () => {
    const { audioEngine } = await renderMeterSheet();
    await playMetronome(600);

    await pressControl('radio', '8th');
    await advanceTime(1300);

    expect(getScheduledOnsetsMs(audioEngine, 2000)).toEqual([0, 500, 1000, 1250, 1500, 1750]);
  });

  test('says when the feel adds clicks', async () => {
    await renderMeterSheet({ feel: 'bounce' });

    expect(screen.getByText('The feel makes it 4 clicks in each beat')).toBeOnTheScreen();
  });
});

describe('nested tuplet', () => {
  const largestNest: MetronomeOverrides = {
    subdivision: 'nested',
    tupletNest: { outer: 8, inner: 8 },
  };

  test('multiplies the outer and inner counts', async () => {
    await renderMeterSheet();

    await pressControl('radio', 'Nested');
    await typeStepperValue('Inner tuplet', '5');

    expect(screen.getByText('15 clicks in each beat')).toBeOnTheScreen();
  });

  test('is rejected with a message above 64 notes', async () => {
    await renderMeterSheet(largestNest);

    await pressControl('button', 'Increase Outer tuplet');

    expect(screen.getByText('9 × 8 makes 72 notes. A beat holds at most 64.')).toBeOnTheScreen();
    expect(getStepperField('Outer tuplet')).toHaveDisplayValue('8');
  });

  test('clears the message at the next valid edit', async () => {
    await renderMeterSheet(largestNest);
    await pressControl('button', 'Increase Outer tuplet');

    await pressControl('button', 'Decrease Inner tuplet');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
