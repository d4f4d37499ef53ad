import {
  applyPreset,
  cycleAccent,
  setBpm,
  setHapticsWatch,
  setMeter,
  setSoundSet,
} from '../../../src/state/slices/metronomeSlice';
import { stopPlayback } from '../../../src/state/slices/playbackSlice';
import type { MetronomeOverrides } from '../../support/createMetronomeState';
import {
  advanceSeconds,
  BUILD_100_TO_110,
  createPreset,
  startFlam,
  startMetronome,
} from './setUpPlayback';

const START_MESSAGE = {
  bpm: 120,
  num: 4,
  den: 4,
  accents: ['accent', 'normal', 'normal', 'normal'],
  startedAt: 1_000_000,
};

/** Returns 0.7 s into the playback, which is in beat 2 at the default tempo. */
function startWithWatch(metronome: MetronomeOverrides = {}) {
  const playback = startMetronome({ hapticsWatch: true, ...metronome });
  advanceSeconds(0.7);
  return playback;
}

test('a start sends the tempo, meter, accents and the time of the first downbeat', () => {
  const { watchLink } = startWithWatch();

  expect(watchLink.getMessages()).toEqual([START_MESSAGE]);
});

test('ten minutes at one tempo need no second message', () => {
  const { watchLink } = startWithWatch({ bpm: 133 });

  advanceSeconds(600);

  expect(watchLink.getMessages()).toHaveLength(1);
});

test.each([
  ['a stop', stopPlayback(), { startedAt: null }],
  ['turning the toggle off', setHapticsWatch(false), { startedAt: null }],
  ['a tempo change in mid-bar', setBpm(60), { bpm: 60, startedAt: 999_000 }],
  ['an accent change', cycleAccent(2), { accents: ['accent', 'normal', 'accent', 'normal'] }],
  [
    'a meter change',
    setMeter({ num: 2 }),
    { num: 2, accents: ['accent', 'normal'], startedAt: 1_001_000 },
  ],
  [
    'a preset that only moves the downbeat',
    applyPreset(createPreset('Same')),
    { startedAt: 1_001_000 },
  ],
])('%s sends one message', (_name, action, expectedChanges) => {
  const { dispatch, watchLink } = startWithWatch();

  dispatch(action);
  advanceSeconds(10);

  expect(watchLink.getMessages()).toEqual([
    START_MESSAGE,
    { ...START_MESSAGE, ...expectedChanges },
  ]);
});

test('a change of click set sends nothing', () => {
  const { dispatch, watchLink } = startWithWatch();

  dispatch(setSoundSet('rim'));
  advanceSeconds(10);

  expect(watchLink.getMessages()).toEqual([START_MESSAGE]);
});

test('each build step sends its tempo and its first downbeat', () => {
  const { watchLink } = startWithWatch(BUILD_100_TO_110);

  advanceSeconds(20);

  expect(watchLink.getMessages()).toMatchObject([
    { bpm: 100, startedAt: 1_000_000 },
    { bpm: 105, startedAt: 1_004_800 },
    { bpm: 110, startedAt: 1_009_371 },
  ]);
});

test('nothing is sent while the toggle is off', () => {
  const { dispatch, watchLink } = startMetronome(BUILD_100_TO_110);

  advanceSeconds(20);
  dispatch(stopPlayback());

  expect(watchLink.getMessages()).toEqual([]);
});

test('turning the toggle on during playback sends the current bar', () => {
  const { dispatch, watchLink } = startMetronome();

  advanceSeconds(5);
  dispatch(setHapticsWatch(true));
  advanceSeconds(0.1);

  expect(watchLink.getMessages()).toEqual([{ ...START_MESSAGE, startedAt: 1_004_000 }]);
});

test('a watch that reconnects gets the message again', () => {
  const { watchLink } = startWithWatch();

  watchLink.setStatus('unreachable');
  advanceSeconds(2);
  watchLink.setStatus('connected');
  advanceSeconds(10);

  expect(watchLink.getMessages()).toEqual([
    START_MESSAGE,
    { ...START_MESSAGE, startedAt: 1_002_000 },
  ]);
});

test('a 5:3 polyrhythm sends one accent level for each beat of the meter', () => {
  const { watchLink } = startWithWatch({ poly: { mode: 'rhythm', a: 5, b: 3 } });

  expect(watchLink.getMessages()).toEqual([START_MESSAGE]);
});

test('an exercise sends its own tempo and meter', () => {
  const { watchLink } = startFlam({ hapticsWatch: true, bpm: 200, den: 8 });

  advanceSeconds(1);

  expect(watchLink.getMessages()).toEqual([START_MESSAGE]);
});
