import type {
  AudioEngine,
  AudioEngineEvent,
  TimelineFactory,
} from '../../src/services/audio/AudioEngine';
import type { SoundEvent } from '../../src/types/sound';
import type { Timeline } from '../../src/types/timeline';
import { createEmitter } from '../../src/utils/createEmitter';

const CLOCK_INTERVAL_MS = 100;
/** Covers the grace strokes that precede the first beat. */
const LEAD_IN_SECONDS = 0.1;
const MIN_CHANGE_DELAY_SECONDS = 0.001;
const MAX_CHANGE_DELAY_SECONDS = 1;

export interface FakeAudioEngine extends AudioEngine {
  /** Returns the timeline that is sounding, or null while stopped. */
  getTimeline: () => Timeline | null;
  /** Returns the events of the latest playback with an onset before now, or before its stop. */
  getScheduledEvents: () => SoundEvent[];
  /** Returns how many replacements the latest playback has applied. */
  getReplacementCount: () => number;
  /** Ends playback as a broken player would. */
  emitFailure: (error?: Error) => void;
  emitSoundFallback: () => void;
}

/**
 * An engine without latency: the audio clock reads 0 at `startPlayback` and follows
 * `performance.now()`, so Jest's fake timers advance it. A replacement applies at the next beat,
 * or at once when that beat is over 1 s away.
 */
export function createFakeAudioEngine(): FakeAudioEngine {
  const emitter = createEmitter<AudioEngineEvent>();
  let timeline: Timeline | null = null;
  let startMs = 0;
  let recordedEvents: SoundEvent[] = [];
  let recordedUntilSeconds = 0;
  let replacementCount = 0;
  let clockTimer: ReturnType<typeof setTimeout> | undefined;
  let replacementTimer: ReturnType<typeof setTimeout> | undefined;

  function getElapsedSeconds() {
    return (performance.now() - startMs) / 1000;
  }

  function getUnrecordedEvents(endSeconds: number) {
    if (timeline === null || endSeconds <= recordedUntilSeconds) return [];
    return timeline.getSoundEvents(recordedUntilSeconds, endSeconds);
  }

  function recordEvents(endSeconds: number) {
    recordedEvents = recordedEvents.concat(getUnrecordedEvents(endSeconds));
    recordedUntilSeconds = endSeconds;
  }

  function emitClock() {
    if (timeline === null) return;
    clearTimeout(clockTimer);
    clockTimer = setTimeout(emitClock, CLOCK_INTERVAL_MS);
    const anchor = { audioSeconds: getElapsedSeconds(), monotonicMs: performance.now() };
    emitter.emit({ type: 'clock', anchor, timeline });
  }

  function stopPlayback() {
    recordEvents(getElapsedSeconds());
    clearTimeout(clockTimer);
    clearTimeout(replacementTimer);
    timeline = null;
  }

  function startPlayback(nextTimeline: Timeline) {
    stopPlayback();
    timeline = nextTimeline;
    startMs = performance.now();
    recordedEvents = [];
    recordedUntilSeconds = -LEAD_IN_SECONDS;
    replacementCount = 0;
    clockTimer = setTimeout(emitClock, 0);
  }

  function replaceTimeline(createTimeline: TimelineFactory) {
    if (timeline === null) return;
    const earliestSeconds = getElapsedSeconds() + MIN_CHANGE_DELAY_SECONDS;
    const nextBeat = timeline
      .getBeats(earliestSeconds, earliestSeconds + MAX_CHANGE_DELAY_SECONDS)
      .find((beat) => beat.layer === 'primary' && beat.onsetSeconds >= earliestSeconds);
    const changeSeconds = nextBeat?.onsetSeconds ?? earliestSeconds;
    const nextTimeline = createTimeline(changeSeconds);

    clearTimeout(replacementTimer);
    replacementTimer = setTimeout(
      () => {
        recordEvents(changeSeconds);
        timeline = nextTimeline;
        replacementCount += 1;
        emitClock();
      },
      Math.round((changeSeconds - getElapsedSeconds()) * 1000),
    );
  }

  return {
    startPlayback,
    replaceTimeline,
    stopPlayback,
    getCurrentSeconds: () => (timeline === null ? null : getElapsedSeconds()),
    subscribe: emitter.subscribe,
    getTimeline: () => timeline,
    getScheduledEvents: () => recordedEvents.concat(getUnrecordedEvents(getElapsedSeconds())),
    getReplacementCount: () => replacementCount,
    emitFailure(error = new Error('simulated player failure')) {
      stopPlayback();
      emitter.emit({ type: 'failure', error });
    },
    emitSoundFallback: () => emitter.emit({ type: 'soundFallback' }),
  };
}
