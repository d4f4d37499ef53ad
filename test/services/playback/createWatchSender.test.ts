import { createFakeWatchLink } from '../../../dev/fakes/createFakeWatchLink';
import { createMetronomeTimeline } from '../../../src/rhythm/metronomeTimeline';
import { createWatchSender } from '../../../src/services/playback/createWatchSender';
import { getClockReading } from '../../../src/services/playback/getClockReading';
import { createMetronomeState } from '../../support/createMetronomeState';

const TIMELINE = createMetronomeTimeline(createMetronomeState(), 0);

test.each([
  [40, [0]],
  [41, [0, 60_041]],
])('an audio clock that falls %d ms behind gives the downbeats %j', (driftMs, expectedTimesMs) => {
  jest.useFakeTimers({ now: 0 });
  const watchLink = createFakeWatchLink('connected');
  const sender = createWatchSender(watchLink);

  sender.handleReading(getClockReading(TIMELINE, { audioSeconds: 0, monotonicMs: 0 }));
  sender.handleReading(
    getClockReading(TIMELINE, { audioSeconds: 60, monotonicMs: 60_000 + driftMs }),
  );

  expect(watchLink.getMessages().map(({ startedAt }) => startedAt)).toEqual(expectedTimesMs);
});
