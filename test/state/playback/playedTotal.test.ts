import { resetAllData } from '../../../src/state/resetAllData';
import { startPlayback, stopPlayback } from '../../../src/state/slices/playbackSlice';
import {
  clearPlayedTotal,
  selectPlayedTotal,
  updateExerciseOptions,
} from '../../../src/state/slices/practiceSlice';
import { advanceSeconds, FLAM, METRONOME, startFlam } from './setUpPlayback';

test('the total is current while the card still plays', () => {
  const { getState } = startFlam();

  advanceSeconds(90);

  expect(selectPlayedTotal(getState(), 'flam')).toEqual({ highestBpm: 120, durationSeconds: 90 });
});

test('the count-in is not counted', () => {
  const { getState } = startFlam({}, { countInBars: 2 });

  advanceSeconds(10);

  expect(selectPlayedTotal(getState(), 'flam')?.durationSeconds).toBe(6);
});

test('playbacks add up, without the time that another source played between them', () => {
  const { dispatch, getState } = startFlam();

  advanceSeconds(10);
  dispatch(startPlayback(METRONOME));
  advanceSeconds(60);
  dispatch(startPlayback(FLAM));
  advanceSeconds(5);

  expect(selectPlayedTotal(getState(), 'flam')?.durationSeconds).toBe(15);
});

test('the highest tempo is kept after slowing down', () => {
  const { dispatch, getState } = startFlam();

  dispatch(updateExerciseOptions({ exerciseId: 'flam', bpm: 150 }));
  advanceSeconds(5);
  dispatch(updateExerciseOptions({ exerciseId: 'flam', bpm: 90 }));
  advanceSeconds(5);

  expect(selectPlayedTotal(getState(), 'flam')?.highestBpm).toBe(150);
});

test('a tempo that was set but never sounded is not counted', () => {
  const { dispatch, getState } = startFlam();

  advanceSeconds(5.1);
  dispatch(updateExerciseOptions({ exerciseId: 'flam', bpm: 300 }));
  dispatch(stopPlayback());

  expect(selectPlayedTotal(getState(), 'flam')?.highestBpm).toBe(120);
});

test('counting starts again after the total is cleared during playback', () => {
  const { dispatch, getState } = startFlam();

  advanceSeconds(60);
  dispatch(clearPlayedTotal('flam'));
  advanceSeconds(7);

  expect(selectPlayedTotal(getState(), 'flam')?.durationSeconds).toBe(7);
});

test('a reset of all data during playback leaves no total', () => {
  const { dispatch, getState } = startFlam();

  advanceSeconds(10.5);
  dispatch(resetAllData());
  advanceSeconds(10);

  expect(selectPlayedTotal(getState(), 'flam')).toBeNull();
});
