import {
  createSimulatedPhone,
  DEFAULT_LATENCIES,
  NO_OPEN_RESOURCES,
  type SimulatedPhone,
} from './support/createSimulatedPhone';
import { createClickTimeline, createEdit } from './support/timelines';

const TIMELINE = createClickTimeline();

async function createPlayingPhone() {
  const phone = createSimulatedPhone();
  await phone.startPlayback(TIMELINE);
  phone.advanceTime(3000);
  return phone;
}

function expectStoppedWithFailure(phone: SimulatedPhone, expectedMessage: string) {
  expect(phone.getFailureMessages()).toEqual([expect.stringContaining(expectedMessage)]);
  expect(phone.getOpenResources()).toEqual(NO_OPEN_RESOURCES);
}

test('fails on a player error', async () => {
  const phone = await createPlayingPhone();

  phone.getLatestPlaylist().failWithError('Source error');

  expectStoppedWithFailure(phone, 'playlist failed with code=2000: Source error');
});

test('fails when the player stops without an event', async () => {
  const phone = await createPlayingPhone();

  phone.getLatestPlaylist().failSilently();
  phone.advanceTime(10_000);

  expectStoppedWithFailure(phone, 'no progress in 5000 ms: isLoaded=true');
});

test('fails when the first segment never loads', async () => {
  const phone = createSimulatedPhone({
    getLatencies: () => ({ ...DEFAULT_LATENCIES, loadMs: Infinity }),
  });

  await phone.startPlayback(TIMELINE);
  phone.advanceTime(5100);

  expectStoppedWithFailure(phone, 'no progress in 5000 ms: isLoaded=false');
});

test('fails when a stall outlasts the queued segments', async () => {
  const phone = await createPlayingPhone();

  phone.stallThread(30_000);
  phone.advanceTime(100);

  expectStoppedWithFailure(phone, 'playlist underrun after segmentIndex=2');
});

test('does not fail when a stall outlasts only the progress timeout', async () => {
  const phone = await createPlayingPhone();

  phone.stallThread(20_000);
  phone.advanceTime(10_000);

  expect(phone.getFailureMessages()).toEqual([]);
});

test.each([NaN, 2])(
  'fails on the fifth position in a row that is off by %d s',
  async (offsetSeconds) => {
    const phone = await createPlayingPhone();

    phone.getLatestPlaylist().setPositionOffset(offsetSeconds);
    phone.advanceTime(500);

    expectStoppedWithFailure(phone, 'clock readings were implausible');
  },
);

test('fails when the disk is full at the start', async () => {
  const phone = createSimulatedPhone();
  phone.fileSystem.setDiskFull(true);

  await phone.startPlayback(TIMELINE);

  expectStoppedWithFailure(phone, 'no space left on device');
});

test('fails when the disk becomes full while playing', async () => {
  const phone = await createPlayingPhone();

  phone.fileSystem.setDiskFull(true);
  phone.advanceTime(2000);

  expectStoppedWithFailure(phone, 'no space left on device');
});

test('fails when the timeline factory of an edit throws', async () => {
  const phone = await createPlayingPhone();

  phone.engine.replaceTimeline(() => {
    throw new Error('invalid edit');
  });
  phone.advanceTime(200);

  expectStoppedWithFailure(phone, 'invalid edit');
});

test('fails when play() throws during a switch', async () => {
  const phone = await createPlayingPhone();
  phone.engine.replaceTimeline(createEdit(TIMELINE, { bpm: 200 }));
  phone.advanceTime(200);

  jest.spyOn(phone.getLatestPlaylist(), 'play').mockImplementation(() => {
    throw new Error('session activation failed');
  });
  phone.advanceTime(1000);

  expectStoppedWithFailure(phone, 'session activation failed');
});

test('fails when the audio mode cannot be set', async () => {
  const phone = createSimulatedPhone({ isAudioModeRejected: () => true });

  await phone.startPlayback(TIMELINE);

  expectStoppedWithFailure(phone, 'audio session is unavailable');
});

test('fails when neither a sample nor its fallback loads', async () => {
  const phone = createSimulatedPhone({ isSampleMissing: () => true });

  await phone.startPlayback(createClickTimeline({ soundSet: 'rim' }));

  expectStoppedWithFailure(phone, 'sampleId=rim-downbeat and its fallback woodblock-downbeat');
});

test('a start retries an audio mode that failed at launch', async () => {
  const phone = createSimulatedPhone({ isAudioModeRejected: jest.fn().mockReturnValueOnce(true) });

  await phone.startPlayback(TIMELINE);
  phone.advanceTime(500);

  expect(phone.getClickTimesMs()).toEqual([250]);
});

test('a start after a failure plays', async () => {
  const phone = await createPlayingPhone();
  phone.getLatestPlaylist().failWithError('Source error');

  await phone.startPlayback(TIMELINE);
  phone.advanceTime(500);

  expect(phone.getClickTimesMs().at(-1)).toBe(3250);
});
