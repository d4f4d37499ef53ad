/**
 * Two computed times that differ by less than this are the same instant. It is far above the
 * rounding error after a day of playback, and far below one frame (21 µs).
 */
export const TIME_TOLERANCE_SECONDS = 1e-8;
