import { resetAllData } from '../../../src/state/resetAllData';
import {
  applyPreset,
  setBpm,
  setHapticsPhone,
  setLiveStatus,
  setMeter,
  setSoundSet,
  setSubdivision,
  setSwingPct,
  setVolume,
  updateBuild,
  updateDrop,
  updatePoly,
} from '../../../src/state/slices/metronomeSlice';
import {
  selectContinueBpm,
  selectDisplayBpm,
  selectTrainerProgress,
  startPlayback,
  stopPlayback,
} from '../../../src/state/slices/playbackSlice';
import { updateExerciseOptions } from '../../../src/state/slices/practiceSlice';
import { setCountInBars } from '../../../src/state/slices/settingsSlice';
import {
  advanceSeconds,
  BUILD_100_TO_110,
  createPreset,
  FLAM,
  METRONOME,
  MODULATION_FROM_100,
  startFlam,
  startMetronome,
} from './setUpPlayback';

describe('metronome edits', () => {
  test('a tempo change applies from the next beat', () => {
    const { dispatch, getOnsetsMs } = startMetronome();

    advanceSeconds(0.7);
    dispatch(setBpm(240));
    advanceSeconds(1);

    expect(getOnsetsMs()).toEqual([0, 500, 1000, 1250, 1500]);
  });

  test('leaving 20 BPM just after a click neither waits for the beat nor doubles it', () => {
    const { dispatch, getOnsetsMs } = startMetronome({ bpm: 20 });

    advanceSeconds(0.299);
    dispatch(setBpm(120));
    advanceSeconds(1);

    expect(getOnsetsMs()).toEqual([0, 750, 1250]);
  });

  test('each group starts on its beat when switching ÷3, ÷4, ÷5', () => {
    const { dispatch, getOnsetsMs } = startMetronome({ bpm: 100, subdivision: 'triplet' });

    advanceSeconds(0.25);
    dispatch(setSubdivision('sixteenth'));
    advanceSeconds(0.6);
    dispatch(setSubdivision('quintuplet'));
    advanceSeconds(0.9);

    expect(getOnsetsMs()).toEqual([0, 200, 400, 600, 750, 900, 1050, 1200, 1320, 1440, 1560, 1680]);
  });

  test('opening a preset starts a new bar, also when it equals the setup', () => {
    const { dispatch, getSampleIds } = startMetronome();

    advanceSeconds(0.1);
    dispatch(applyPreset(createPreset('Default')));
    advanceSeconds(1);

    expect(getSampleIds()).toEqual(['woodblock-downbeat', 'woodblock-downbeat', 'woodblock-beat']);
  });

  test('a preset and a later edit before one switch both apply', () => {
    const { dispatch, getSampleIds } = startMetronome();

    advanceSeconds(0.1);
    dispatch(applyPreset(createPreset('Default')));
    advanceSeconds(0.2);
    dispatch(setSoundSet('rim'));
    advanceSeconds(1);

    expect(getSampleIds()).toEqual(['woodblock-downbeat', 'rim-downbeat', 'rim-beat']);
  });

  test('an edit after a preset has applied does not start another bar', () => {
    const { dispatch, getSampleIds } = startMetronome();

    advanceSeconds(0.1);
    dispatch(applyPreset(createPreset('Default')));
    advanceSeconds(0.5);
    dispatch(setSoundSet('rim'));
    advanceSeconds(0.5);

    expect(getSampleIds()).toEqual(['woodblock-downbeat', 'woodblock-downbeat', 'rim-beat']);
  });

  test.each([
    ['the same tempo', setBpm(120)],
    ['phone haptics', setHapticsPhone(true)],
    ['live status', setLiveStatus(false)],
    ['the count-in', setCountInBars(2)],
    ['the swing ratio of a straight feel', setSwingPct(70)],
    ['a click drop that is off', updateDrop({ playBars: 8 })],
    ['a build that is off', updateBuild({ targetBpm: 200 })],
    ['a polyrhythm that is off', updatePoly({ a: 5, b: 7 })],
    ['a card that is not playing', updateExerciseOptions({ exerciseId: 'flam', bpm: 99 })],
  ])('setting %s does not replace the timeline', (_name, action) => {
    const { dispatch, audioEngine } = startMetronome();

    dispatch(action);
    advanceSeconds(2);

    expect(audioEngine.getReplacementCount()).toBe(0);
  });

  test('holding + at 400 does not postpone the pending switch', () => {
    const { dispatch, audioEngine } = startMetronome(BUILD_100_TO_110);
    const replaceTimeline = jest.spyOn(audioEngine, 'replaceTimeline');

    advanceSeconds(5);
    dispatch(setBpm(400));
    dispatch(setBpm(401));

    expect(replaceTimeline).toHaveBeenCalledTimes(1);
  });
});

describe('displayed tempo', () => {
  test('follows a build while the stored tempo stays', () => {
    const { getState } = startMetronome(BUILD_100_TO_110);

    advanceSeconds(5);

    expect(selectDisplayBpm(getState())).toBe(105);
    expect(selectTrainerProgress(getState())).toMatchObject({ nextBuildBpm: 110 });
    expect(getState().metronome.bpm).toBe(100);
  });

  test('is fractional after a modulation', () => {
    const { getState } = startMetronome(MODULATION_FROM_100);

    advanceSeconds(3);

    expect(selectDisplayBpm(getState())).toBeCloseTo(66.667);
  });

  test.each([0, 0.2, 1])('is the manual tempo %d s after a change during a build', (seconds) => {
    const { dispatch, getState } = startMetronome(BUILD_100_TO_110);

    advanceSeconds(5);
    dispatch(setBpm(90));
    advanceSeconds(seconds);

    expect(selectDisplayBpm(getState())).toBe(90);
  });

  test('setting the stored tempo during a build makes it sound again', () => {
    const { dispatch, getOnsetsMs } = startMetronome(BUILD_100_TO_110);

    advanceSeconds(5);
    dispatch(setBpm(100));
    advanceSeconds(2);

    expect(getOnsetsMs().slice(-4)).toEqual([4800, 5371, 5971, 6571]);
  });

  test('a build continues from a manual tempo', () => {
    const { dispatch, getState } = startMetronome(BUILD_100_TO_110);

    advanceSeconds(5);
    dispatch(setBpm(90));
    advanceSeconds(6);

    expect(selectDisplayBpm(getState())).toBe(95);
  });

  test('returns to the stored tempo on stop', () => {
    const { dispatch, getState } = startMetronome(BUILD_100_TO_110);

    advanceSeconds(10);
    dispatch(stopPlayback());

    expect(selectDisplayBpm(getState())).toBe(100);
  });
});

describe('tempo to continue from', () => {
  test.each([
    ['a build', BUILD_100_TO_110, 110],
    ['a modulation', MODULATION_FROM_100, 67],
    ['a constant tempo', {}, null],
  ])('after stopping %s', (_name, metronome, expectedBpm) => {
    const { dispatch, getState } = startMetronome(metronome);

    advanceSeconds(10);
    dispatch(stopPlayback());

    expect(selectContinueBpm(getState())).toBe(expectedBpm);
  });

  test('is not offered while the build plays', () => {
    const { getState } = startMetronome(BUILD_100_TO_110);

    advanceSeconds(10);

    expect(selectContinueBpm(getState())).toBeNull();
  });

  test('outlasts listening to an exercise', () => {
    const { dispatch, getState } = startMetronome(BUILD_100_TO_110);

    advanceSeconds(10);
    dispatch(startPlayback(FLAM));
    advanceSeconds(5);

    expect(selectContinueBpm(getState())).toBe(110);
  });

  test.each([
    ['a tempo change', setBpm(90)],
    ['opening a preset', applyPreset(createPreset('Default'))],
    ['another start', startPlayback(METRONOME)],
    ['a reset of all data', resetAllData()],
  ])('is cleared by %s', (_name, action) => {
    const { dispatch, getState } = startMetronome(BUILD_100_TO_110);
    advanceSeconds(10);
    dispatch(stopPlayback());

    dispatch(action);
    dispatch(stopPlayback());

    expect(selectContinueBpm(getState())).toBeNull();
  });
});

describe('exercise edits', () => {
  test("the card's tempo changes live", () => {
    const { dispatch, getOnsetsMs } = startFlam();

    advanceSeconds(0.7);
    dispatch(updateExerciseOptions({ exerciseId: 'flam', bpm: 60 }));
    advanceSeconds(3);

    expect(getOnsetsMs()).toEqual([0, 500, 1000, 2000, 3000]);
  });

  test('the beat click can be turned off live', () => {
    const { dispatch, getOnsetsMs } = startFlam();

    advanceSeconds(0.7);
    dispatch(updateExerciseOptions({ exerciseId: 'flam', isClickOn: false }));
    advanceSeconds(3);

    expect(getOnsetsMs()).toEqual([0, 500]);
  });

  test('the click set applies', () => {
    const { dispatch, getSampleIds } = startFlam();

    advanceSeconds(0.1);
    dispatch(setSoundSet('cowbell'));
    advanceSeconds(0.5);

    expect(getSampleIds()).toEqual(['woodblock-downbeat', 'cowbell-beat']);
  });

  test('the volumes apply', () => {
    const { dispatch, getOnsetsMs } = startFlam();

    advanceSeconds(0.1);
    dispatch(setVolume({ channel: 'beat', volume: 0 }));
    advanceSeconds(3);

    expect(getOnsetsMs()).toEqual([0, 2000]);
  });

  test.each([
    ['tempo', setBpm(200)],
    ['meter', setMeter({ num: 7 })],
    ['preset', applyPreset(createPreset('Fast', { bpm: 200 }))],
  ])("a change of the metronome's %s does not replace the timeline", (_name, action) => {
    const { dispatch, audioEngine } = startFlam();

    dispatch(action);
    advanceSeconds(2);

    expect(audioEngine.getReplacementCount()).toBe(0);
  });
});
