/** Logs the failure of a system feature without which playback continues. */
export function logNativeFailure(error: unknown): void {
  console.warn('Native call failed:', error);
}
