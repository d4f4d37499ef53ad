import type { Timeline } from '../../../types/timeline';

const MAX_BEAT_WAIT_SECONDS = 1;
/** Longer than any click. */
const CLICK_DECAY_SECONDS = 0.1;

/**
 * Returns when an edit takes effect: on the first beat from `earliestSeconds`, or between beats
 * if that one is too far away. Nothing sounds for `gapSeconds` before the returned time.
 */
export function chooseChangeSeconds(
  timeline: Timeline,
  earliestSeconds: number,
  gapSeconds: number,
): number {
  const beatOnsets = timeline
    .getBeats(earliestSeconds, earliestSeconds + MAX_BEAT_WAIT_SECONDS)
    .filter((beat) => beat.layer === 'primary')
    .map((beat) => beat.onsetSeconds);
  const nextOnsetSeconds = beatOnsets.find((onsetSeconds) => onsetSeconds >= earliestSeconds);
  if (nextOnsetSeconds !== undefined) return nextOnsetSeconds;

  // The gap must not contain the click of the beat in progress.
  const [currentOnsetSeconds = -Infinity] = beatOnsets;
  return Math.max(earliestSeconds, currentOnsetSeconds + CLICK_DECAY_SECONDS + gapSeconds);
}
