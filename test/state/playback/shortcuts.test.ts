import { i18n } from '../../../src/i18n';
import { selectPlaybackStatus } from '../../../src/state/slices/playbackSlice';
import { addPreset, renamePreset } from '../../../src/state/slices/presetsSlice';
import { advanceSeconds, createPreset, setUpPlayback, startFlam } from './setUpPlayback';

function setUpWithPresets() {
  const playback = setUpPlayback();
  playback.dispatch(addPreset(createPreset('Warm Up', { bpm: 80 })));
  playback.dispatch(addPreset(createPreset('Funk', { bpm: 96 })));
  playback.dispatch(addPreset(createPreset('FUNK', { bpm: 104 })));
  return playback;
}

describe('start', () => {
  test('plays the metronome at the spoken tempo', () => {
    const { shortcuts, getOnsetsMs } = setUpPlayback();

    const reply = shortcuts.start(150);
    advanceSeconds(1);

    expect(getOnsetsMs()).toEqual([0, 400, 800]);
    expect(reply).toEqual({ isSuccess: true, message: 'Started the metronome at 150 BPM.' });
  });

  test('keeps the stored tempo when none is spoken', () => {
    const { shortcuts } = setUpPlayback({ bpm: 88 });

    expect(shortcuts.start(null).message).toBe('Started the metronome at 88 BPM.');
  });

  test.each([
    [500, 400, 'The tempo goes from 20 to 400. Started the metronome at 400 BPM.'],
    [5, 20, 'The tempo goes from 20 to 400. Started the metronome at 20 BPM.'],
  ])('clamps %d BPM to %d and says so', (spokenBpm, expectedBpm, message) => {
    const { shortcuts, getState, showToast } = setUpPlayback();

    const reply = shortcuts.start(spokenBpm);

    expect(getState().metronome.bpm).toBe(expectedBpm);
    expect(reply).toEqual({ isSuccess: true, message });
    expect(showToast).toHaveBeenCalledWith({ message, tone: 'info' });
  });

  test("replaces the toast for the assistant's own interruption", () => {
    const { shortcuts, audioSession, showToast } = startFlam();

    audioSession.emitStop('interruption');
    shortcuts.start(150);

    expect(showToast).toHaveBeenLastCalledWith({
      message: 'Started the metronome at 150 BPM.',
      tone: 'success',
    });
  });

  test('replaces an exercise', () => {
    const { shortcuts, audioEngine } = startFlam();

    shortcuts.start(150);

    expect(audioEngine.getTimeline()).toMatchObject({ kind: 'metronome' });
  });
});

describe('stop', () => {
  test('stops whichever source is playing', () => {
    const { shortcuts, audioEngine } = startFlam();

    shortcuts.stop();

    expect(audioEngine.getTimeline()).toBeNull();
  });

  test('succeeds when the assistant has already interrupted playback', () => {
    const { shortcuts, audioSession } = startFlam();

    audioSession.emitStop('interruption');

    expect(shortcuts.stop()).toEqual({ isSuccess: true, message: 'Stopped.' });
  });
});

describe('open preset', () => {
  test('applies the preset without starting playback', () => {
    const { shortcuts, getState } = setUpWithPresets();

    const reply = shortcuts.openPreset('warmup');

    expect(getState().metronome.bpm).toBe(80);
    expect(selectPlaybackStatus(getState())).toBe('idle');
    expect(reply).toEqual({ isSuccess: true, message: 'Opened the preset “Warm Up”.' });
  });

  test.each([
    ['an unknown', 'Samba', 'There is no preset named “Samba”.'],
    ['an ambiguous', 'funk', 'Several presets sound like “funk”. Rename one of them in Presets.'],
    [
      'a template-like',
      '{{bpm}} $t(playback.playing)',
      'There is no preset named “{{bpm}} $t(playback.playing)”.',
    ],
  ])('%s name changes nothing and gives an error', (_description, name, message) => {
    const { shortcuts, getState, showToast } = setUpWithPresets();
    const previousState = getState();

    const reply = shortcuts.openPreset(name);

    expect(getState()).toBe(previousState);
    expect(reply).toEqual({ isSuccess: false, message });
    expect(showToast).toHaveBeenCalledWith({ message, tone: 'error' });
  });

  test('replies in Japanese when the app is in Japanese', async () => {
    const { shortcuts } = setUpPlayback();
    await i18n.changeLanguage('ja');

    expect(shortcuts.openPreset('サンバ').message).toBe(
      '「サンバ」というプリセットは見つかりません。',
    );
  });
});

test('an invalid link changes nothing and says so', () => {
  const { shortcuts, getState, showToast } = setUpPlayback();
  const previousState = getState();
  const message = 'Kizami does not recognise that link. Nothing was changed.';

  const reply = shortcuts.rejectLink();

  expect(getState()).toBe(previousState);
  expect(reply).toEqual({ isSuccess: false, message });
  expect(showToast).toHaveBeenCalledWith({ message, tone: 'error' });
});

test('the assistant is offered the preset names, most recently updated first', () => {
  const { shortcuts, dispatch } = setUpWithPresets();

  dispatch(renamePreset({ id: 'Warm Up', name: 'Morning', updatedAt: '2026-02-01T00:00:00.000Z' }));

  expect(shortcuts.getPresetNames()).toEqual(['Morning', 'FUNK', 'Funk']);
});
