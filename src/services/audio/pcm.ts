/** All audio is mono, 16-bit PCM at this rate. */
export const FRAMES_PER_SECOND = 48_000;

/** Returns the nearest frame. */
export function convertSecondsToFrames(seconds: number): number {
  return Math.round(seconds * FRAMES_PER_SECOND);
}

export function convertFramesToSeconds(frameCount: number): number {
  return frameCount / FRAMES_PER_SECOND;
}
