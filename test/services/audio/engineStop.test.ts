import fc from 'fast-check';
import { createSimulatedPhone, NO_OPEN_RESOURCES } from './support/createSimulatedPhone';
import { createClickTimeline, createEdit } from './support/timelines';

test('stop silences the output', async () => {
  const phone = createSimulatedPhone();
  await phone.startPlayback(createClickTimeline());
  phone.advanceTime(1000);

  phone.engine.stopPlayback();
  phone.advanceTime(2000);

  expect(phone.getClickTimesMs()).toEqual([250, 750]);
});

test('stop clears the clock', async () => {
  const phone = createSimulatedPhone();
  await phone.startPlayback(createClickTimeline());
  phone.advanceTime(1000);

  phone.engine.stopPlayback();

  expect(phone.engine.getCurrentSeconds()).toBeNull();
});

test('stop pauses, destroys and releases the playlist, once', async () => {
  const phone = createSimulatedPhone();
  await phone.startPlayback(createClickTimeline());
  phone.advanceTime(1000);

  phone.engine.stopPlayback();
  phone.engine.stopPlayback();

  const lifecycleCalls = phone.getLatestPlaylist().getLifecycleCalls();
  expect(lifecycleCalls).toEqual(['play', 'pause', 'destroy', 'release']);
});

test('stop while the samples load creates no playlist', async () => {
  const phone = createSimulatedPhone();

  const startPromise = phone.startPlayback(createClickTimeline());
  phone.engine.stopPlayback();
  await startPromise;

  expect(phone.expo.playlists).toEqual([]);
});

test('only the second of two immediate starts sounds', async () => {
  const phone = createSimulatedPhone();

  phone.engine.startPlayback(createClickTimeline({ bpm: 200 }));
  await phone.startPlayback(createClickTimeline({ bpm: 60 }));
  phone.advanceTime(2000);

  expect(phone.getClickTimesMs()).toEqual([250, 1250]);
});

test('a start while playing replaces the sound', async () => {
  const phone = createSimulatedPhone();
  await phone.startPlayback(createClickTimeline());
  phone.advanceTime(900);

  await phone.startPlayback(createClickTimeline({ bpm: 60 }));
  phone.advanceTime(1500);

  expect(phone.getClickTimesMs()).toEqual([250, 750, 1150, 2150]);
});

test('stop inside a clock listener leaves nothing open and reports no failure', async () => {
  const phone = createSimulatedPhone();
  phone.engine.subscribe(phone.engine.stopPlayback);

  await phone.startPlayback(createClickTimeline());
  phone.advanceTime(1000);

  expect(phone.getOpenResources()).toEqual(NO_OPEN_RESOURCES);
  expect(phone.getFailureMessages()).toEqual([]);
});

test('stop at any moment of a start or an edit leaves no playlist, timer or file', async () => {
  const property = fc.asyncProperty(fc.nat(2000), fc.nat(1200), async (editMs, stopDelayMs) => {
    const phone = createSimulatedPhone();
    const timeline = createClickTimeline();
    await phone.startPlayback(timeline);
    phone.advanceTime(editMs);
    phone.engine.replaceTimeline(createEdit(timeline, { bpm: 200 }));
    phone.advanceTime(stopDelayMs);

    phone.engine.stopPlayback();

    expect(phone.getOpenResources()).toEqual(NO_OPEN_RESOURCES);
  });

  await fc.assert(property, { seed: 1, numRuns: 60 });
});

test('50 fast starts and stops, some during the count-in, leave nothing open', async () => {
  const phone = createSimulatedPhone();

  for (let startIndex = 0; startIndex < 50; startIndex++) {
    await phone.startPlayback(createClickTimeline({}, 1));
    phone.advanceTime(startIndex * 10);
    phone.engine.stopPlayback();
  }

  expect(phone.getOpenResources()).toEqual(NO_OPEN_RESOURCES);
  expect(phone.getFailureMessages()).toEqual([]);
});
