/**
 * Two computed times that differ by less than this are the same instant. It is far above the
 * rounding error after a day of playback, and far below one frame (21 µs).
 */
export const TIME_TOLERANCE_SECONDS = 1e-7;

export function isBefore(seconds: number, otherSeconds: number): boolean {
  return seconds < otherSeconds - TIME_TOLERANCE_SECONDS;
}

/** Returns exactly `targetSeconds` when `seconds` is the same instant, and `seconds` otherwise. */
export function snapSeconds(seconds: number, targetSeconds: number): number {
  return Math.abs(seconds - targetSeconds) <= TIME_TOLERANCE_SECONDS ? targetSeconds : seconds;
}
