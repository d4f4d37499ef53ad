import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/controlSteps';
import { getTempoField } from '../support/metronomeSteps';
import { advanceTime } from '../support/renderApp';
import {
  getScheduledOnsetsMs,
  getScheduledSounds,
  playMetronome,
  renderSheet,
  typeStepperValue,
} from '../support/sheetSteps';

function getBeatOutline(beatNumber: number) {
  return screen.getByTestId(`primary-beat-${beatNumber}`, { includeHiddenElements: true });
}

test('acceptance check 3: 7/8 as 2+2+3 accents pulses 1, 3 and 5', async () => {
  const { audioEngine } = await renderSheet('Meter & Subdivision');
  await pressControl('radio', '7/8');
  await pressControl('radio', '2+2+3');
  await pressControl('button', 'Done');

  await playMetronome(2000);

  expect(getScheduledSounds(audioEngine, 2000)).toEqual([
    [0, 'woodblock-downbeat'],
    [250, 'woodblock-beat'],
    [500, 'woodblock-accent'],
    [750, 'woodblock-beat'],
    [1000, 'woodblock-accent'],
    [1250, 'woodblock-beat'],
    [1500, 'woodblock-beat'],
    [1750, 'woodblock-downbeat'],
  ]);
  expect(screen.getAllByRole('button', { name: /^Beat [135]: accent$/ })).toHaveLength(3);
  expect(screen.getAllByRole('button', { name: /^Beat [2467]: normal$/ })).toHaveLength(4);
});

describe('acceptance check 4: click drop of 2 bars played and 1 muted', () => {
  async function setUpDrop() {
    const services = await renderSheet('Training', { drop: { playBars: 4, muteBars: 4 } });
    await pressControl('switch', 'Click drop');
    await typeStepperValue('Bars to play', '2');
    await typeStepperValue('Bars to mute', '1');
    await pressControl('button', 'Done');
    return services;
  }

  test('bars 3 and 6 are silent', async () => {
    const { audioEngine } = await setUpDrop();

    await playMetronome(12_100);

    expect(getScheduledOnsetsMs(audioEngine, 12_100)).toEqual([
      0, 500, 1000, 1500, 2000, 2500, 3000, 3500, 6000, 6500, 7000, 7500, 8000, 8500, 9000, 9500,
      12_000,
    ]);
  });

  test('the beat indicator moves in a silent bar', async () => {
    await setUpDrop();

    await playMetronome(4750);
    expect(screen.getByText('BPM · Bar 3')).toBeOnTheScreen();
    expect(getBeatOutline(2)).toHaveAnimatedStyle({ opacity: 1 });

    await advanceTime(500);
    expect(getBeatOutline(2)).toHaveAnimatedStyle({ opacity: 0 });
    expect(getBeatOutline(3)).toHaveAnimatedStyle({ opacity: 1 });
  });
});

test('acceptance check 5: a build from 100 by 5 every 2 bars holds 110 from bar 5', async () => {
  const { audioEngine } = await renderSheet('Training', { bpm: 100, build: { stepBpm: 1 } });
  await pressControl('switch', 'Tempo build');
  await typeStepperValue('Step', '5');
  await typeStepperValue('Interval', '2');
  await typeStepperValue('Target', '110');
  await pressControl('button', 'Done');

  await playMetronome(9000);
  expect(screen.getByText('BPM · Bar 4')).toBeOnTheScreen();
  expect(getTempoField()).toHaveDisplayValue('105');

  await advanceTime(600);
  expect(screen.getByText('BPM · Bar 5')).toBeOnTheScreen();
  expect(getTempoField()).toHaveDisplayValue('110');

  await advanceTime(8000);
  expect(screen.getByText('BPM · Bar 8')).toBeOnTheScreen();
  expect(getTempoField()).toHaveDisplayValue('110');
  expect(getScheduledOnsetsMs(audioEngine, 17_600, /downbeat/)).toEqual([
    0, 2400, 4800, 7086, 9371, 11_553, 13_735, 15_917,
  ]);
});

test('acceptance check 6: quarter to dotted quarter after 4 bars turns 120 into 80', async () => {
  const { audioEngine } = await renderSheet('Poly', {
    modulation: { afterBars: 8, fromNote: 'eighth', toNote: 'eighth' },
  });
  await pressControl('switch', 'Metric modulation');
  await pressControl('radio', 'Old pulse: Quarter');
  await pressControl('radio', 'New pulse: Dotted quarter');
  await typeStepperValue('Bars before switch', '4');
  await pressControl('button', 'Done');

  await playMetronome(7700);
  expect(getTempoField()).toHaveDisplayValue('120');

  await advanceTime(500);
  expect(screen.getByText('BPM · Bar 5')).toBeOnTheScreen();
  expect(getTempoField()).toHaveDisplayValue('80');

  await advanceTime(3000);
  expect(getScheduledOnsetsMs(audioEngine, 11_200, /downbeat/)).toEqual([
    0, 2000, 4000, 6000, 8000, 11_000,
  ]);
});

test('acceptance check 11: with no watch paired, the toggle is disabled and says why', async () => {
  await renderSheet('Sound & Haptics');

  const toggle = screen.getByRole('switch', { name: 'Watch haptics' });

  expect(toggle).toBeDisabled();
  expect(toggle).toHaveTextContent(/No watch connected/);
});
