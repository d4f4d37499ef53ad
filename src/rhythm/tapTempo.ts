import { clampBpm } from './tempo';

const MS_PER_MINUTE = 60_000;
const MAX_TAP_COUNT = 8;
const MAX_TAP_GAP_MS = 2000;

/** Returns the taps that count after a tap at `tapTimeMs`, which is on a monotonic clock. */
export function addTap(tapTimesMs: readonly number[], tapTimeMs: number): number[] {
  const previousTapTimeMs = tapTimesMs.at(-1);
  if (previousTapTimeMs === undefined || tapTimeMs - previousTapTimeMs > MAX_TAP_GAP_MS) {
    return [tapTimeMs];
  }
  return [...tapTimesMs, tapTimeMs].slice(-MAX_TAP_COUNT);
}

/** Returns the tempo of the mean tap interval, or null for fewer than two taps. */
export function getTappedBpm(tapTimesMs: readonly number[]): number | null {
  const [firstTapTimeMs, ...laterTapTimesMs] = tapTimesMs;
  const lastTapTimeMs = laterTapTimesMs.at(-1);
  if (firstTapTimeMs === undefined || lastTapTimeMs === undefined) return null;
  const meanIntervalMs = (lastTapTimeMs - firstTapTimeMs) / laterTapTimesMs.length;
  return clampBpm(MS_PER_MINUTE / meanIntervalMs);
}
