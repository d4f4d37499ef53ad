import { setBpm } from '../../../src/state/slices/metronomeSlice';
import { selectPlaybackStatus, startPlayback } from '../../../src/state/slices/playbackSlice';
import { advanceSeconds, METRONOME, setUpPlayback, startMetronome } from './setUpPlayback';

test.each([
  ['the count-in', 1],
  ['playback', 3],
])('an interruption during %s stops it without a restart', (_name, seconds) => {
  const { getState, audioEngine, audioSession } = startMetronome({}, { countInBars: 1 });

  advanceSeconds(seconds);
  audioSession.emitStop('interruption');
  advanceSeconds(60);

  expect(selectPlaybackStatus(getState())).toBe('idle');
  expect(audioEngine.getTimeline()).toBeNull();
});

test('an edit that is pending at an interruption does not restart playback', () => {
  const { dispatch, getState, audioSession, getOnsetsMs } = startMetronome();

  advanceSeconds(0.6);
  dispatch(setBpm(200));
  audioSession.emitStop('interruption');
  advanceSeconds(60);

  expect(selectPlaybackStatus(getState())).toBe('idle');
  expect(getOnsetsMs()).toEqual([0, 500]);
});

test('a start after an interruption plays, with the edit that was pending', () => {
  const { dispatch, audioSession, keepAwake, getOnsetsMs } = startMetronome();
  dispatch(setBpm(200));
  audioSession.emitStop('interruption');

  dispatch(startPlayback(METRONOME));
  advanceSeconds(1);

  expect(getOnsetsMs()).toEqual([0, 300, 600, 900]);
  expect(keepAwake.isScreenAwake()).toBe(true);
});

test('an interruption releases the screen, the session and the live status', () => {
  const { audioSession, keepAwake, liveStatus } = startMetronome();

  audioSession.emitStop('interruption');

  expect(keepAwake.isScreenAwake()).toBe(false);
  expect(audioSession.isActive()).toBe(false);
  expect(liveStatus.getContent()).toBeNull();
});

test.each([
  ['interruption', 'Playback stopped for a call or another app.'],
  ['outputChange', 'Playback stopped because the audio output changed.'],
  ['mediaServicesReset', 'Playback stopped because the device restarted its audio. Start again.'],
] as const)('a toast names the reason %s', (reason, message) => {
  const { audioSession, showToast } = startMetronome();

  audioSession.emitStop(reason);

  expect(showToast.mock.calls).toEqual([[{ message, tone: 'info' }]]);
});

test('Stop on the lock screen stops playback without a toast', () => {
  const { getState, audioSession, showToast } = startMetronome();

  audioSession.emitStop('userRequest');

  expect(selectPlaybackStatus(getState())).toBe('idle');
  expect(showToast).not.toHaveBeenCalled();
});

test('an output change while idle shows no toast', () => {
  const { audioSession, showToast } = setUpPlayback();

  audioSession.emitStop('outputChange');

  expect(showToast).not.toHaveBeenCalled();
});

test('an engine failure stops playback with an error toast', () => {
  const { getState, audioEngine, audioSession, showToast } = startMetronome();

  audioEngine.emitFailure();

  expect(selectPlaybackStatus(getState())).toBe('idle');
  expect(audioSession.isActive()).toBe(false);
  expect(showToast).toHaveBeenCalledWith({
    message: 'Playback stopped because the sound could not be played. Start again.',
    tone: 'error',
  });
});

test('a sound fallback shows a toast and keeps playing', () => {
  const { getState, audioEngine, showToast } = startMetronome();

  audioEngine.emitSoundFallback();

  expect(selectPlaybackStatus(getState())).toBe('playing');
  expect(showToast).toHaveBeenCalledWith({
    message: 'A sound could not be loaded. The default click is playing instead.',
    tone: 'error',
  });
});
