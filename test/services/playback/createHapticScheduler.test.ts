import { createMetronomeTimeline } from '../../../src/rhythm/metronomeTimeline';
import { createHapticScheduler } from '../../../src/services/playback/createHapticScheduler';
import { getClockReading } from '../../../src/services/playback/getClockReading';
import { createFakeHaptics } from '../../fakes/createFakeHaptics';
import { createMetronomeState } from '../../support/createMetronomeState';

const TIMELINE = createMetronomeTimeline(createMetronomeState(), 0);

/** The beat at 0.5 s of the audio clock is due 100 ms from now. */
function setUpScheduler() {
  jest.useFakeTimers();
  const haptics = createFakeHaptics();
  const scheduler = createHapticScheduler(haptics);
  const readClock = (audioSeconds: number) =>
    scheduler.handleReading(
      getClockReading(TIMELINE, { audioSeconds, monotonicMs: performance.now() }),
    );
  readClock(0.4);
  return { haptics, readClock };
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [49, 1],
  [51, 0],
])('a timer that fires %d ms late plays %d impacts', (latenessMs, expectedCount) => {
  const { haptics } = setUpScheduler();

  jest.spyOn(performance, 'now').mockReturnValue(100 + latenessMs);
  jest.advanceTimersToNextTimer();

  expect(haptics.getImpacts()).toHaveLength(expectedCount);
});

test('a later reading corrects the time of the impact', () => {
  const { haptics, readClock } = setUpScheduler();

  readClock(0.37);
  jest.advanceTimersByTime(200);

  expect(haptics.getImpacts()).toEqual([{ strength: 'light', monotonicMs: 130 }]);
});

test('a reading from before a beat that has had its impact does not repeat it', () => {
  const { haptics, readClock } = setUpScheduler();

  jest.advanceTimersByTime(100);
  readClock(0.49);
  jest.advanceTimersByTime(200);

  expect(haptics.getImpacts()).toHaveLength(1);
});

test('a reading alone plays nothing, as when Android suspends timers in the background', () => {
  const { haptics, readClock } = setUpScheduler();

  readClock(0.52);

  expect(haptics.getImpacts()).toEqual([]);
});
