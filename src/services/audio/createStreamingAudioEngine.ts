import type { ClockAnchor } from '../../types/playback';
import type { Timeline } from '../../types/timeline';
import { extrapolateAudioSeconds } from '../../utils/clockAnchor';
import { createEmitter } from '../../utils/createEmitter';
import type { AudioBackend } from './AudioBackend';
import type { AudioEngine, AudioEngineEvent } from './AudioEngine';
import type { Runtime } from './Runtime';
import { createSampleBank } from './createSampleBank';
import { createStreamSequencer } from './stream/createStreamSequencer';

/** The state from one `startPlayback` to the next stop. */
interface Playback {
  anchor: ClockAnchor | null;
  fallback: 'unused' | 'used' | 'reported';
}

/** Mixes timelines ahead into PCM and streams it through `backend`, whose position is the clock. */
export function createStreamingAudioEngine(backend: AudioBackend, runtime: Runtime): AudioEngine {
  const { emit, subscribe } = createEmitter<AudioEngineEvent>();
  const sampleBank = createSampleBank(backend.readSampleFile);
  const sequencer = createStreamSequencer({
    getMonotonicMs: runtime.getMonotonicMs,
    startTimer: (callback, delayMs) => runtime.startTimer(() => runOrFail(callback), delayMs),
    createSegmentPlayer: (firstSegment, onStatus) =>
      backend.createSegmentPlayer(firstSegment, {
        onStatus: () => runOrFail(onStatus),
        onFailure: failPlayback,
      }),
    getSample: (sampleId) => sampleBank.getSample(sampleId, handleFallback),
    onClock: handleClock,
  });
  let playback: Playback | null = null;
  let initialization = backend.initialize();
  // Loading at launch makes the first start quick. A start retries what fails here.
  void Promise.allSettled([initialization, sampleBank.loadMissingSamples()]);

  function stopPlayback(): void {
    playback = null;
    sequencer.disposeStreams();
  }

  function failPlayback(cause: unknown): void {
    stopPlayback();
    emit({ type: 'failure', error: cause instanceof Error ? cause : new Error(String(cause)) });
  }

  function runOrFail(task: () => void): void {
    try {
      task();
    } catch (error) {
      failPlayback(error);
    }
  }

  // The event waits for `handleClock`, so that no listener runs in the middle of a mix.
  function handleFallback(): void {
    if (playback?.fallback === 'unused') playback.fallback = 'used';
  }

  function handleClock(anchor: ClockAnchor, timeline: Timeline): void {
    if (playback) playback.anchor = anchor;
    emit({ type: 'clock', anchor, timeline });
    if (playback?.fallback === 'used') {
      playback.fallback = 'reported';
      emit({ type: 'soundFallback' });
    }
    // A listener may have started another playback, to which `anchor` does not apply.
    if (playback?.anchor === anchor && runtime.isInBackground()) {
      sequencer.flushEdit(anchor.audioSeconds);
    }
  }

  async function loadAndStart(timeline: Timeline, requestedPlayback: Playback): Promise<void> {
    try {
      initialization = initialization.catch(backend.initialize);
      await Promise.all([initialization, sampleBank.loadMissingSamples()]);
      if (playback === requestedPlayback) sequencer.startStream(timeline);
    } catch (error) {
      if (playback === requestedPlayback) failPlayback(error);
    }
  }

  return {
    startPlayback(timeline) {
      stopPlayback();
      playback = { anchor: null, fallback: 'unused' };
      void loadAndStart(timeline, playback);
    },
    replaceTimeline(createTimeline) {
      if (playback) sequencer.scheduleEdit(createTimeline);
    },
    stopPlayback,
    getCurrentSeconds: () =>
      playback?.anchor ? extrapolateAudioSeconds(playback.anchor, runtime.getMonotonicMs()) : null,
    subscribe,
  };
}
