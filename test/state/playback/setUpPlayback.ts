import { createFakeLiveStatus } from '../../../dev/fakes/createFakeLiveStatus';
import { i18n } from '../../../src/i18n';
import { createPlaybackController } from '../../../src/services/playback/createPlaybackController';
import { connectPlayback } from '../../../src/state/playback/connectPlayback';
import { connectShortcuts } from '../../../src/state/playback/connectShortcuts';
import { startPlayback } from '../../../src/state/slices/playbackSlice';
import { updateExerciseOptions } from '../../../src/state/slices/practiceSlice';
import { createAppStore } from '../../../src/state/store';
import type { PlaybackSource } from '../../../src/types/playback';
import type { SoundLayer } from '../../../src/types/sound';
import type { Preset, Settings } from '../../../src/types/userData';
import { createFakeServices } from '../../fakes/createFakeServices';
import { createMetronomeState, type MetronomeOverrides } from '../../support/createMetronomeState';

export const METRONOME: PlaybackSource = { kind: 'metronome' };
export const FLAM: PlaybackSource = { kind: 'exercise', exerciseId: 'flam' };

/** Reaches 105 in bar 3, at 4.8 s, and 110 in bar 5, at 9.371 s. */
export const BUILD_100_TO_110: MetronomeOverrides = {
  bpm: 100,
  build: { on: true, stepBpm: 5, everyBars: 2, targetBpm: 110 },
};

/** Changes to 66.7 in bar 2, at 2.4 s. */
export const MODULATION_FROM_100: MetronomeOverrides = {
  bpm: 100,
  modulation: { on: true, afterBars: 1, fromNote: 'quarter', toNote: 'dottedQuarter' },
};

export function createPreset(name: string, changes: MetronomeOverrides = {}): Preset {
  const createdAt = '2026-01-01T00:00:00.000Z';
  const state = createMetronomeState(changes);
  return { id: name, name, state, createdAt, updatedAt: createdAt };
}

export function advanceSeconds(seconds: number) {
  jest.advanceTimersByTime(Math.round(seconds * 1000));
}

/**
 * Connects a real store and controller to fake services, in English.
 * `performance.now()` starts at 0 and `Date.now()` at 1,000,000.
 */
export function setUpPlayback(
  metronome: MetronomeOverrides = {},
  settings: Partial<Settings> = {},
  liveStatus = createFakeLiveStatus(),
) {
  jest.useFakeTimers({ now: 1_000_000 });
  void i18n.changeLanguage('en');
  const store = createAppStore({
    metronome: createMetronomeState(metronome),
    settings: { language: 'en', countInBars: 0, keepAwake: true, ...settings },
  });
  const services = { ...createFakeServices(), liveStatus };
  services.watchLink.setStatus('connected');
  const showToast = jest.fn();
  const controller = createPlaybackController(services);
  const disconnect = connectPlayback(store, controller, showToast);
  connectShortcuts(store, services.shortcuts, showToast);

  const getEvents = (layer: SoundLayer = 'click') =>
    services.audioEngine.getScheduledEvents().filter((event) => event.layer === layer);

  return {
    ...services,
    dispatch: store.dispatch,
    getState: store.getState,
    subscribe: store.subscribe,
    controller,
    showToast,
    disconnect,
    getEvents,
    getOnsetsMs: () => getEvents().map(({ onsetSeconds }) => Math.round(onsetSeconds * 1000)),
    getSampleIds: (layer?: SoundLayer) => getEvents(layer).map(({ sampleId }) => sampleId),
  };
}

export function startMetronome(metronome?: MetronomeOverrides, settings?: Partial<Settings>) {
  const playback = setUpPlayback(metronome, settings);
  playback.dispatch(startPlayback(METRONOME));
  return playback;
}

/** Plays the flam exercise at 120 BPM. */
export function startFlam(metronome?: MetronomeOverrides, settings?: Partial<Settings>) {
  const playback = setUpPlayback(metronome, settings);
  playback.dispatch(updateExerciseOptions({ exerciseId: 'flam', bpm: 120 }));
  playback.dispatch(startPlayback(FLAM));
  return playback;
}
