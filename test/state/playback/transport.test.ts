import { resetAllData } from '../../../src/state/resetAllData';
import { setBpm } from '../../../src/state/slices/metronomeSlice';
import {
  selectBarNumber,
  selectIsBarMuted,
  selectIsExercisePlaying,
  selectIsMetronomePlaying,
  selectPlaybackStatus,
  startPlayback,
  stopPlayback,
} from '../../../src/state/slices/playbackSlice';
import { setKeepAwake } from '../../../src/state/slices/settingsSlice';
import {
  advanceSeconds,
  FLAM,
  METRONOME,
  setUpPlayback,
  startFlam,
  startMetronome,
} from './setUpPlayback';

const VOLUMES = { accent: 1, beat: 1, sub: 0 };

describe('status', () => {
  test('goes straight to playing without a count-in', () => {
    const { getState } = startMetronome();

    expect(selectPlaybackStatus(getState())).toBe('playing');
  });

  test.each([
    [0, 'countIn'],
    [3.9, 'countIn'],
    [4, 'playing'],
  ])('at %d s after a start with two count-in bars is %s', (seconds, expectedStatus) => {
    const { getState } = startMetronome({}, { countInBars: 2 });

    advanceSeconds(seconds);

    expect(selectPlaybackStatus(getState())).toBe(expectedStatus);
  });

  test.each([
    ['stop', stopPlayback()],
    ['a reset of all data', resetAllData()],
  ])('is idle, with the engine stopped, after %s', (_name, action) => {
    const { dispatch, getState, audioEngine } = startMetronome();

    dispatch(action);

    expect(selectPlaybackStatus(getState())).toBe('idle');
    expect(audioEngine.getTimeline()).toBeNull();
  });

  test('50 quick starts and stops, some during the count-in, leave nothing running', () => {
    const playback = setUpPlayback(
      { bpm: 400, hapticsPhone: true, hapticsWatch: true },
      { countInBars: 1 },
    );

    for (let startIndex = 0; startIndex < 50; startIndex++) {
      playback.dispatch(startPlayback(METRONOME));
      advanceSeconds(startIndex * 0.02);
      playback.dispatch(stopPlayback());
    }

    expect(selectPlaybackStatus(playback.getState())).toBe('idle');
    expect(playback.audioEngine.getTimeline()).toBeNull();
    expect(playback.audioSession.isActive()).toBe(false);
    expect(playback.keepAwake.isScreenAwake()).toBe(false);
    expect(playback.liveStatus.getContent()).toBeNull();
    expect(playback.watchLink.getMessages().at(-1)?.startedAt).toBeNull();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('disconnecting stops the playback', () => {
    const { disconnect, audioEngine } = startMetronome();

    disconnect();

    expect(audioEngine.getTimeline()).toBeNull();
  });
});

describe('sources', () => {
  test('starting a card stops the metronome', () => {
    const { dispatch, getState, audioEngine } = startMetronome();

    dispatch(startPlayback(FLAM));

    expect(audioEngine.getTimeline()).toMatchObject({ kind: 'exercise' });
    expect(selectIsMetronomePlaying(getState())).toBe(false);
  });

  test('starting a card stops another card', () => {
    const { dispatch, getState, audioEngine } = startFlam();

    dispatch(startPlayback({ kind: 'exercise', exerciseId: 'drag' }));

    expect(audioEngine.getTimeline()).toMatchObject({ setup: { exercise: { id: 'drag' } } });
    expect(selectIsExercisePlaying(getState(), 'flam')).toBe(false);
  });

  test("an exercise ignores the metronome's tempo, meter and click drop", () => {
    const { getOnsetsMs } = startFlam({
      bpm: 300,
      den: 8,
      drop: { on: true, playBars: 1, muteBars: 1 },
    });

    advanceSeconds(3);

    expect(getOnsetsMs()).toEqual([0, 500, 1000, 1500, 2000, 2500]);
  });

  test.each([
    [19, [0, 3000]],
    [401, [0, 150]],
  ])('plays at the limit after a step to %d BPM', (bpm, expectedOnsetsMs) => {
    const { dispatch, getOnsetsMs } = setUpPlayback();

    dispatch(setBpm(bpm));
    dispatch(startPlayback(METRONOME));
    advanceSeconds(4);

    expect(getOnsetsMs().slice(0, 2)).toEqual(expectedOnsetsMs);
  });
});

describe('bar values', () => {
  test.each([
    [0, 1, false],
    [3.9, 2, false],
    [4, 3, true],
    [6, 4, false],
  ])('at %d s of drop 2+1 the bar number is %d and muted is %s', (seconds, barNumber, isMuted) => {
    const { getState } = startMetronome({ drop: { on: true, playBars: 2, muteBars: 1 } });

    advanceSeconds(seconds);

    expect(selectBarNumber(getState())).toBe(barNumber);
    expect(selectIsBarMuted(getState())).toBe(isMuted);
  });

  test('the metronome has no bar number while an exercise plays', () => {
    const { getState } = startFlam();

    advanceSeconds(3);

    expect(selectBarNumber(getState())).toBeNull();
  });

  test('the store changes once a bar, not once a beat', () => {
    const listener = jest.fn();
    startMetronome().subscribe(listener);

    advanceSeconds(10);

    expect(listener).toHaveBeenCalledTimes(5);
  });

  test('the store changes ten times a second with 37.5 ms bars', () => {
    const listener = jest.fn();
    startMetronome({ bpm: 400, num: 1, den: 16 }).subscribe(listener);

    advanceSeconds(1);

    expect(listener).toHaveBeenCalledTimes(10);
  });
});

describe('audio session', () => {
  test('is active during playback', () => {
    expect(startMetronome().audioSession.isActive()).toBe(true);
  });

  test('is not ended between two sources', () => {
    const { dispatch, audioSession } = startMetronome();
    const endSession = jest.spyOn(audioSession, 'endSession');

    dispatch(startPlayback(FLAM));

    expect(endSession).not.toHaveBeenCalled();
  });
});

describe('keep-awake', () => {
  test.each([true, false])('is %s during playback when the setting is', (isOn) => {
    const { keepAwake } = startMetronome({}, { keepAwake: isOn });

    expect(keepAwake.isScreenAwake()).toBe(isOn);
  });

  test('is released when the setting is turned off during playback', () => {
    const { dispatch, keepAwake } = startMetronome();

    dispatch(setKeepAwake(false));

    expect(keepAwake.isScreenAwake()).toBe(false);
  });

  test('stays off when the setting is turned on while idle', () => {
    const { dispatch, keepAwake } = setUpPlayback({}, { keepAwake: false });

    dispatch(setKeepAwake(true));

    expect(keepAwake.isScreenAwake()).toBe(false);
  });
});

describe('sound preview', () => {
  test('plays one bar of the set and stops the engine', () => {
    const { controller, audioEngine, getSampleIds } = setUpPlayback();

    controller.previewSoundSet('rim', VOLUMES);
    advanceSeconds(5);

    expect(getSampleIds()).toEqual(['rim-downbeat', 'rim-beat', 'rim-beat', 'rim-beat']);
    expect(audioEngine.getTimeline()).toBeNull();
  });

  test('drives no other output', () => {
    const playback = setUpPlayback({ hapticsPhone: true, hapticsWatch: true });

    playback.controller.previewSoundSet('rim', VOLUMES);
    advanceSeconds(1);

    expect(selectPlaybackStatus(playback.getState())).toBe('idle');
    expect(playback.haptics.getImpacts()).toEqual([]);
    expect(playback.watchLink.getMessages()).toEqual([]);
    expect(playback.liveStatus.getUpdates()).toEqual([]);
  });

  test('does not interrupt a playback', () => {
    const { controller, getSampleIds } = startMetronome();

    controller.previewSoundSet('rim', VOLUMES);
    advanceSeconds(1);

    expect(getSampleIds()).toEqual(['woodblock-downbeat', 'woodblock-beat']);
  });

  test('its end does not stop a playback that replaced it', () => {
    const { controller, dispatch, audioEngine } = setUpPlayback();

    controller.previewSoundSet('rim', VOLUMES);
    dispatch(startPlayback(METRONOME));
    advanceSeconds(5);

    expect(audioEngine.getCurrentSeconds()).toBe(5);
  });
});
