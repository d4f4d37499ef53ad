/**
 * The worklets mock runs UI thread work from zero-delay timers, which `jest.useFakeTimers` would
 * discard or overtake. Reanimated creates its frame callback registry that way, and removes the
 * callbacks of an unmounted tree; without either, the next test gets no display frames.
 */
export async function flushUiThread() {
  const areTimersFake = 'clock' in setTimeout;
  if (areTimersFake) jest.advanceTimersByTime(0);
  else await new Promise((resolve) => setTimeout(resolve));
}
