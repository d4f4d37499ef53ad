import type { ClockAnchor } from '../../../types/playback';
import { extrapolateAudioSeconds, MS_PER_SECOND } from '../../../utils/clockAnchor';
import { STATUS_INTERVAL_MS } from '../AudioBackend';

/** At a boundary iOS can pair one segment's index with another's position, which is 4 s or more off. */
const MAX_JUMP_SECONDS = 1;
/** Five status events in a row. It is a time because a JS stall delivers many events at once. */
const MAX_IMPLAUSIBLE_MS = 4 * STATUS_INTERVAL_MS;
/** A player's position is unsteady just after it starts. */
const SETTLING_SECONDS = 1;

export interface StreamTiming {
  anchor: ClockAnchor;
  /** The time from `play()` until the position began to advance. */
  startLatencySeconds: number;
}

export interface StreamClock {
  /**
   * Returns the new anchor, or null if the reading is ignored.
   * Throws if the readings stay implausible.
   */
  addReading: (playedSeconds: number, monotonicMs: number) => ClockAnchor | null;
  /** Returns null until the position has settled. */
  getTiming: () => StreamTiming | null;
}

/** Tracks a stream that begins at `startSeconds` of its timeline and got `play()` at `playMs`. */
export function createStreamClock(startSeconds: number, playMs: number): StreamClock {
  let anchor: ClockAnchor | null = null;
  let startLatencySeconds: number | null = null;
  let implausibleSinceMs: number | null = null;

  function isPlausible({ audioSeconds, monotonicMs }: ClockAnchor): boolean {
    if (!anchor) return Number.isFinite(audioSeconds);
    const expectedSeconds = extrapolateAudioSeconds(anchor, monotonicMs);
    return Math.abs(audioSeconds - expectedSeconds) <= MAX_JUMP_SECONDS;
  }

  return {
    addReading(playedSeconds, monotonicMs) {
      const isStarting = !anchor && playedSeconds <= 0;
      if (isStarting) return null;

      const reading = { audioSeconds: startSeconds + playedSeconds, monotonicMs };
      if (!isPlausible(reading)) {
        implausibleSinceMs ??= monotonicMs;
        if (monotonicMs - implausibleSinceMs < MAX_IMPLAUSIBLE_MS) return null;
        throw new Error(
          `clock readings were implausible for ${MAX_IMPLAUSIBLE_MS} ms: playedSeconds=${playedSeconds}`,
        );
      }

      implausibleSinceMs = null;
      anchor = reading;
      if (playedSeconds >= SETTLING_SECONDS) {
        startLatencySeconds ??= (monotonicMs - playMs) / MS_PER_SECOND - playedSeconds;
      }
      return anchor;
    },
    getTiming: () =>
      anchor && startLatencySeconds !== null ? { anchor, startLatencySeconds } : null,
  };
}
