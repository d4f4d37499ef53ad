import { setBpm, setHapticsPhone } from '../../../src/state/slices/metronomeSlice';
import { startPlayback, stopPlayback } from '../../../src/state/slices/playbackSlice';
import type { FakeHaptics } from '../../fakes/createFakeHaptics';
import type { MetronomeOverrides } from '../../support/createMetronomeState';
import { advanceSeconds, METRONOME, startFlam, startMetronome } from './setUpPlayback';

function startWithHaptics(metronome: MetronomeOverrides = {}) {
  return startMetronome({ hapticsPhone: true, ...metronome });
}

/** Rounded to 10 ms, because a timer without a delay fires 1 ms later. */
function getImpactTimesMs(haptics: FakeHaptics) {
  return haptics.getImpacts().map(({ monotonicMs }) => Math.round(monotonicMs / 10) * 10);
}

test('there is no impact while the toggle is off', () => {
  const { haptics } = startMetronome();

  advanceSeconds(2);

  expect(haptics.getImpacts()).toEqual([]);
});

test('accents are heavier, and a beat that is off has no impact', () => {
  const { haptics } = startWithHaptics({ accents: ['accent', 'normal', 'off', 'accent'] });

  advanceSeconds(1.9);

  expect(haptics.getImpacts().map(({ strength }) => strength)).toEqual([
    'heavy',
    'light',
    'medium',
  ]);
});

test('every beat has an impact at 300 BPM', () => {
  const { haptics } = startWithHaptics({ bpm: 300 });

  advanceSeconds(0.9);

  expect(getImpactTimesMs(haptics)).toEqual([0, 200, 400, 600, 800]);
});

test('only downbeats have an impact at 301 BPM', () => {
  const { haptics } = startWithHaptics({ bpm: 301 });

  advanceSeconds(2);

  expect(getImpactTimesMs(haptics)).toEqual([0, 800, 1600]);
});

test('impacts continue in a muted bar', () => {
  const { haptics } = startWithHaptics({ drop: { on: true, playBars: 1, muteBars: 1 } });

  advanceSeconds(3.9);

  expect(getImpactTimesMs(haptics)).toEqual([0, 500, 1000, 1500, 2000, 2500, 3000, 3500]);
});

test.each<[string, MetronomeOverrides]>([
  ['subdivisions', { subdivision: 'sixteenth' }],
  ['polyrhythm layer B', { poly: { mode: 'rhythm', a: 4, b: 3 } }],
])('there is no impact for %s', (_name, metronome) => {
  const { haptics } = startWithHaptics(metronome);

  advanceSeconds(1.9);

  expect(getImpactTimesMs(haptics)).toEqual([0, 500, 1000, 1500]);
});

test('beats exactly 100 ms apart all have an impact', () => {
  const { haptics } = startWithHaptics({ bpm: 300, den: 8 });

  advanceSeconds(9.95);

  expect(haptics.getImpacts()).toHaveLength(100);
});

test('a beat less than 100 ms after the last impact is skipped', () => {
  const { haptics } = startWithHaptics({ bpm: 250, den: 16 });

  advanceSeconds(0.4);

  expect(getImpactTimesMs(haptics)).toEqual([0, 120, 240, 360]);
});

test.each([
  ['turning haptics off', setHapticsPhone(false)],
  ['stopping', stopPlayback()],
])('there is no further impact after %s just before a beat', (_name, action) => {
  const { dispatch, haptics } = startWithHaptics();

  advanceSeconds(0.99);
  dispatch(action);
  advanceSeconds(5);

  expect(getImpactTimesMs(haptics)).toEqual([0, 500]);
});

test('turning haptics on mid-bar starts with the next beat', () => {
  const { dispatch, haptics } = startMetronome();

  advanceSeconds(0.7);
  dispatch(setHapticsPhone(true));
  advanceSeconds(1);

  expect(getImpactTimesMs(haptics)).toEqual([1000, 1500]);
});

test('a tempo change within a long beat does not repeat its impact', () => {
  const { dispatch, haptics } = startWithHaptics({ bpm: 20 });

  advanceSeconds(0.299);
  dispatch(setBpm(200));
  advanceSeconds(0.7);

  expect(getImpactTimesMs(haptics)).toEqual([0, 570, 870]);
});

test('a restart has an impact on its first beat', () => {
  const { dispatch, haptics } = startWithHaptics();

  advanceSeconds(0.7);
  dispatch(startPlayback(METRONOME));
  advanceSeconds(0.6);

  expect(getImpactTimesMs(haptics)).toEqual([0, 500, 700, 1200]);
});

test('an exercise has an impact on each quarter note', () => {
  const { haptics } = startFlam({ hapticsPhone: true });

  advanceSeconds(1.9);

  expect(getImpactTimesMs(haptics)).toEqual([0, 500, 1000, 1500]);
});
