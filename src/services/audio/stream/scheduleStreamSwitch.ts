import type { Timeline } from '../../../types/timeline';
import { extrapolateAudioSeconds, extrapolateMonotonicMs } from '../../../utils/clockAnchor';
import type { TimelineFactory } from '../AudioEngine';
import type { Cancel } from '../Runtime';
import { chooseChangeSeconds } from './chooseChangeSeconds';
import { createStream, type Stream, type StreamContext } from './createStream';
import type { StreamTiming } from './createStreamClock';
import { LEAD_IN_SECONDS } from './segmentSchedule';

const DEBOUNCE_MS = 150;
const TIMING_POLL_MS = 50;

/** Each attempt allows this much more time for mixing and loading, up to the maximum. */
const LOAD_BUDGET_STEP_SECONDS = 0.25;
const MAX_LOAD_BUDGET_SECONDS = 1;
const MAX_ATTEMPT_COUNT = 6;

/** The silence at the start of the new stream, so that a fade-in does not attenuate an onset. */
const PRE_ROLL_SECONDS = 0.04;
/** React Native runs a timer on the next display frame, which is half a frame late on average. */
const MEAN_TIMER_LATENESS_MS = 8;
const MAX_SWITCH_LATENESS_MS = 20;

interface StreamSwitchOptions {
  createTimeline: TimelineFactory;
  getSoundingStream: () => Stream | null;
  /** Receives a loaded stream at the time when `play()` starts it in phase. */
  onSwitch: (nextStream: Stream) => void;
  onAttemptsExhausted: (clockSeconds: number) => void;
}

/** Loads a stream for an edit and times its start. A late switch is retried, never forced. */
export function scheduleStreamSwitch(
  { createTimeline, getSoundingStream, onSwitch, onAttemptsExhausted }: StreamSwitchOptions,
  context: StreamContext,
): Cancel {
  let attemptCount = 0;
  let pendingStream: Stream | null = null;
  let cancelTimer = context.startTimer(startAttempt, DEBOUNCE_MS);

  function startAttempt(): void {
    const soundingStream = getSoundingStream();
    const timing = soundingStream?.getTiming();
    if (!soundingStream || !timing) {
      cancelTimer = context.startTimer(startAttempt, TIMING_POLL_MS);
    } else if (attemptCount < MAX_ATTEMPT_COUNT) {
      attemptCount++;
      loadPendingStream(soundingStream.timeline, timing);
    } else {
      onAttemptsExhausted(extrapolateAudioSeconds(timing.anchor, context.getMonotonicMs()));
    }
  }

  function loadPendingStream(soundingTimeline: Timeline, timing: StreamTiming): void {
    const clockSeconds = extrapolateAudioSeconds(timing.anchor, context.getMonotonicMs());
    const loadSeconds = Math.min(attemptCount * LOAD_BUDGET_STEP_SECONDS, MAX_LOAD_BUDGET_SECONDS);
    const gapSeconds = timing.startLatencySeconds + PRE_ROLL_SECONDS;
    const earliestSeconds = clockSeconds + loadSeconds + gapSeconds;
    const changeSeconds = chooseChangeSeconds(soundingTimeline, earliestSeconds, gapSeconds);
    const timeline = createTimeline(changeSeconds);

    const [graceStroke] = timeline.getSoundEvents(changeSeconds - LEAD_IN_SECONDS, changeSeconds);
    const startSeconds = (graceStroke?.onsetSeconds ?? changeSeconds) - PRE_ROLL_SECONDS;
    const switchSeconds = startSeconds - timing.startLatencySeconds;
    const switchMs = extrapolateMonotonicMs(timing.anchor, switchSeconds);
    const stream = createStream(timeline, startSeconds, context);
    pendingStream = stream;
    // Mixing took time, so the delay needs a new clock reading.
    const delayMs = switchMs - MEAN_TIMER_LATENESS_MS - context.getMonotonicMs();
    cancelTimer = context.startTimer(() => finishAttempt(stream, switchMs), delayMs);
  }

  function finishAttempt(stream: Stream, switchMs: number): void {
    pendingStream = null;
    if (stream.isLoaded() && context.getMonotonicMs() - switchMs <= MAX_SWITCH_LATENESS_MS) {
      onSwitch(stream);
    } else {
      stream.dispose();
      startAttempt();
    }
  }

  return () => {
    cancelTimer();
    pendingStream?.dispose();
  };
}
