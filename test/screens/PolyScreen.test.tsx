import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/controlSteps';
import type { MetronomeOverrides } from '../support/createMetronomeState';
import { advanceTime } from '../support/renderApp';
import {
  getScheduledOnsetsMs,
  playMetronome,
  renderSheet,
  typeStepperValue,
} from '../support/sheetSteps';

const renderPolySheet = (overrides?: MetronomeOverrides) => renderSheet('Poly', overrides);

async function reopenSheet() {
  await pressControl('button', 'Done');
  await advanceTime(500);
  await pressControl('button', 'Poly');
}

describe('polyrhythm', () => {
  test('a common ratio sounds in both layers', async () => {
    const { audioEngine } = await renderPolySheet();
    await pressControl('switch', 'Polyrhythm');

    await pressControl('radio', '5:4');
    await playMetronome(2000);

    expect(getScheduledOnsetsMs(audioEngine, 2000, /woodblock/)).toEqual([0, 400, 800, 1200, 1600]);
    expect(getScheduledOnsetsMs(audioEngine, 2000, /poly/)).toEqual([0, 500, 1000, 1500]);
  });

  test('the steppers set any other ratio', async () => {
    await renderPolySheet({ poly: { mode: 'rhythm' } });

    await typeStepperValue('Layer A', '16');
    await typeStepperValue('Layer B', '11');

    expect(screen.getByText('16 against 11 in each bar')).toBeOnTheScreen();
  });
});

describe('polymeter', () => {
  test('replaces the polyrhythm', async () => {
    await renderPolySheet({ poly: { mode: 'rhythm' } });

    await pressControl('switch', 'Polymeter');

    expect(screen.getByRole('switch', { name: 'Polymeter' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Polyrhythm' })).not.toBeChecked();
  });

  test('states the cycle length', async () => {
    await renderPolySheet({ poly: { mode: 'meter' } });

    await pressControl('radio', '7/8');

    expect(screen.getByText('7/8 realigns every 7 bars of 4/4')).toBeOnTheScreen();
  });

  test('the second meter has its own downbeats', async () => {
    const { audioEngine } = await renderPolySheet({ poly: { mode: 'meter' } });

    await pressControl('radio', '7/8');
    await playMetronome(3600);

    expect(getScheduledOnsetsMs(audioEngine, 3600, /poly-downbeat/)).toEqual([0, 1750, 3500]);
  });
});

describe('metric modulation', () => {
  test('previews the new tempo to one decimal', async () => {
    await renderPolySheet({ bpm: 100, modulation: { on: true } });

    expect(screen.getByText('66.7 BPM from bar 5')).toBeOnTheScreen();
  });

  test.each([
    [120, 'New pulse: 16th', /Not saved: 480 BPM is outside 20–400/],
    [30, 'New pulse: Half', /Not saved: 15 BPM is outside 20–400/],
  ])('shows an error at %d BPM for "%s"', async (bpm, optionName, expectedMessage) => {
    await renderPolySheet({ bpm, modulation: { on: true } });

    await pressControl('radio', optionName);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('does not save an out-of-range pair', async () => {
    await renderPolySheet({ modulation: { on: true } });
    await pressControl('radio', 'New pulse: 16th');

    await reopenSheet();

    expect(screen.getByRole('radio', { name: 'New pulse: Dotted quarter' })).toBeChecked();
  });

  test('saves a valid pair that is reached through an invalid one', async () => {
    await renderPolySheet({ modulation: { on: true } });
    await pressControl('radio', 'New pulse: 16th');
    await pressControl('radio', 'Old pulse: 8th triplet');

    await reopenSheet();

    expect(screen.getByText('160 BPM from bar 5')).toBeOnTheScreen();
  });

  test('can be turned on at a tempo where the stored pair is out of range', async () => {
    await renderPolySheet({ bpm: 20 });
    await pressControl('switch', 'Metric modulation');
    await pressControl('radio', 'New pulse: 8th');

    await reopenSheet();

    expect(screen.getByRole('switch', { name: 'Metric modulation' })).toBeChecked();
  });

  test('discards an out-of-range pair when turned off', async () => {
    await renderPolySheet({ modulation: { on: true } });
    await pressControl('radio', 'New pulse: 16th');

    await pressControl('switch', 'Metric modulation');

    expect(screen.getByText('80 BPM from bar 5')).toBeOnTheScreen();
  });

  test('says that it is skipped after a tempo change has put it out of range', async () => {
    await renderPolySheet({ bpm: 24, modulation: { on: true } });

    expect(screen.getByRole('alert')).toHaveTextContent(
      /16 BPM is outside 20–400, so the switch is skipped/,
    );
  });
});
