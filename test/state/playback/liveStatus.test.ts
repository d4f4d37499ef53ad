import { createFakeLiveStatus, type FakeLiveStatus } from '../../../dev/fakes/createFakeLiveStatus';
import { setBpm, setLiveStatus } from '../../../src/state/slices/metronomeSlice';
import { startPlayback, stopPlayback } from '../../../src/state/slices/playbackSlice';
import { setLanguage } from '../../../src/state/slices/settingsSlice';
import {
  advanceSeconds,
  BUILD_100_TO_110,
  FLAM,
  MODULATION_FROM_100,
  setUpPlayback,
  startMetronome,
} from './setUpPlayback';

const DEFAULT_CONTENT = {
  title: 'Metronome',
  tempoText: '120',
  meterText: '4/4',
  playStateText: 'Playing',
};

function getTempoUpdates(liveStatus: FakeLiveStatus) {
  return liveStatus
    .getUpdates()
    .map(({ content, monotonicMs }) => [monotonicMs, content.tempoText]);
}

test('a status left by an earlier launch is hidden', () => {
  const { liveStatus } = setUpPlayback({}, {}, createFakeLiveStatus(DEFAULT_CONTENT));

  expect(liveStatus.getContent()).toBeNull();
});

test('a start shows the tempo, meter and play state at once', () => {
  expect(startMetronome().liveStatus.getContent()).toEqual(DEFAULT_CONTENT);
});

test('a stop hides the status at once', () => {
  const { dispatch, liveStatus } = startMetronome();

  dispatch(stopPlayback());

  expect(liveStatus.getContent()).toBeNull();
});

test('a change of source shows its title at once', () => {
  const { dispatch, liveStatus } = startMetronome();

  dispatch(startPlayback(FLAM));

  expect(liveStatus.getContent()).toMatchObject({ title: 'Flam' });
});

test('unchanged content is not sent again', () => {
  const { liveStatus } = startMetronome({}, { countInBars: 1 });

  advanceSeconds(60);

  expect(liveStatus.getUpdates()).toHaveLength(1);
});

test('a tempo change in mid-bar waits for the barline', () => {
  const { dispatch, liveStatus } = startMetronome();

  advanceSeconds(2.2);
  dispatch(setBpm(60));
  advanceSeconds(10);

  expect(getTempoUpdates(liveStatus)).toEqual([
    [0, '120'],
    [5500, '60'],
  ]);
});

test.each([
  ['every second 0.6 s bar', 4, 3],
  ['each 2.4 s bar', 1, 1],
] as const)('a 4 s drag down from 400 BPM sends one update in %s', (_name, den, expectedCount) => {
  const { dispatch, liveStatus } = startMetronome({ bpm: 400, den });

  for (let bpm = 399; bpm >= 380; bpm--) {
    dispatch(setBpm(bpm));
    advanceSeconds(0.2);
  }

  expect(liveStatus.getUpdates().slice(1)).toHaveLength(expectedCount);
});

test('a build shows its range until it reaches the target', () => {
  const { liveStatus } = startMetronome(BUILD_100_TO_110);

  advanceSeconds(20);

  expect(getTempoUpdates(liveStatus)).toEqual([
    [0, '100 → 110'],
    [9400, '110'],
  ]);
});

test('the slowest build shows its whole range', () => {
  const { liveStatus } = startMetronome({
    bpm: 400,
    num: 32,
    den: 1,
    build: { on: true, stepBpm: 1, everyBars: 128, targetBpm: 20 },
  });

  expect(liveStatus.getContent()).toMatchObject({ tempoText: '400 → 20', meterText: '32/1' });
});

test('a modulation shows its range', () => {
  const { liveStatus } = startMetronome(MODULATION_FROM_100);

  expect(liveStatus.getContent()).toMatchObject({ tempoText: '100 → 66.7' });
});

test('a change of language applies at the next barline', () => {
  const { dispatch, liveStatus } = startMetronome();

  dispatch(setLanguage('ja'));
  advanceSeconds(2);

  expect(liveStatus.getContent()).toMatchObject({ title: 'メトロノーム', playStateText: '再生中' });
});

test('nothing is shown while the toggle is off', () => {
  const { liveStatus } = startMetronome({ liveStatus: false });

  advanceSeconds(10);

  expect(liveStatus.getUpdates()).toEqual([]);
});

test('turning the toggle off hides the status and keeps the background session', () => {
  const { dispatch, liveStatus, audioSession } = startMetronome();

  dispatch(setLiveStatus(false));

  expect(liveStatus.getContent()).toBeNull();
  expect(audioSession.isActive()).toBe(true);
});

test('turning the toggle on in mid-bar shows the status without waiting for a barline', () => {
  const { dispatch, liveStatus } = startMetronome({ liveStatus: false });

  advanceSeconds(0.5);
  dispatch(setLiveStatus(true));
  advanceSeconds(0.1);

  expect(liveStatus.getContent()).toEqual(DEFAULT_CONTENT);
});
