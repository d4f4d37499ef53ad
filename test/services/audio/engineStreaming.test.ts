import { encodeWavData } from '../../../src/services/audio/wav';
import { createFakeFileSystem } from '../../fakes/createFakeFileSystem';
import {
  createSimulatedPhone,
  DEFAULT_LATENCIES,
  FIRST_BEAT_MS,
} from './support/createSimulatedPhone';
import { measureOnsetErrorAfterOneHour } from './support/measureOnsetError';
import { createClickTimeline, renderTimeline } from './support/timelines';

describe('launch', () => {
  test('sets the audio mode once, with every field', async () => {
    const phone = createSimulatedPhone();

    await phone.startPlayback(createClickTimeline());
    await phone.startPlayback(createClickTimeline());

    expect(phone.expo.audioModes).toEqual([
      {
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'mixWithOthers',
        allowsRecording: false,
        allowsBackgroundRecording: false,
        shouldRouteThroughEarpiece: false,
      },
    ]);
  });

  test('deletes the segments of an earlier process, and no other cache file', () => {
    const fileSystem = createFakeFileSystem();
    fileSystem.putFile('file:///cache/audio-streams/1/7.wav', Uint8Array.of(0));
    fileSystem.putFile('file:///cache/font.ttf', Uint8Array.of(0));

    createSimulatedPhone({ fileSystem });

    expect(fileSystem.listCacheFiles()).toEqual(['font.ttf']);
  });
});

describe('output', () => {
  test('the first click follows the latencies and the lead-in', async () => {
    const phone = createSimulatedPhone();

    await phone.startPlayback(createClickTimeline());
    phone.advanceTime(2000);

    expect(phone.getClickTimesMs()).toEqual([250, 750, 1250, 1750]);
  });

  test('equals one long mix across four segment boundaries', async () => {
    const phone = createSimulatedPhone({ recordingStartMs: FIRST_BEAT_MS });
    const timeline = createClickTimeline({ bpm: 233, subdivision: 'septuplet' });

    await phone.startPlayback(timeline);
    phone.advanceTime(63_000);

    const outputBytes = encodeWavData(phone.getOutputPcm().subarray(0, 62 * 48_000));
    expect(Buffer.compare(outputBytes, encodeWavData(renderTimeline(timeline, 0, 62)))).toBe(0);
  });

  test.each([
    [133, 532],
    [233, 932],
  ])('every onset is within one frame after an hour at %d BPM', async (bpm, expectedCount) => {
    const { onsetCount, maxErrorFrames } = await measureOnsetErrorAfterOneHour(bpm);

    expect(onsetCount).toBe(expectedCount);
    expect(maxErrorFrames).toBeLessThan(1);
  });

  // 700 ms is just before segment 1 is queued. From 1150 ms, the stall ends on a boundary.
  test.each([50, 700, 1150, 3900, 11_000])(
    'a 3 s JS stall at %d ms loses no click',
    async (stallStartMs) => {
      const phone = createSimulatedPhone();
      await phone.startPlayback(createClickTimeline({ bpm: 30 }));

      phone.advanceTime(stallStartMs);
      phone.stallThread(3000);
      phone.advanceTime(12_000 - stallStartMs);

      expect(phone.getClickTimesMs()).toEqual([
        250, 2250, 4250, 6250, 8250, 10_250, 12_250, 14_250,
      ]);
    },
  );

  test('continues in the background, where no timer fires', async () => {
    const phone = createSimulatedPhone();
    await phone.startPlayback(createClickTimeline());

    phone.enterBackground();
    phone.advanceTime(70_000);

    expect(phone.getClickTimesMs()).toHaveLength(140);
  });

  test('starts a player that was loaded before the listener was attached', async () => {
    const phone = createSimulatedPhone({
      getLatencies: () => ({ ...DEFAULT_LATENCIES, loadMs: 0 }),
    });

    await phone.startPlayback(createClickTimeline());

    expect(phone.getLatestPlaylist().getLifecycleCalls()).toEqual(['play']);
  });

  test('keeps one segment file behind the playing one and two ahead', async () => {
    const phone = createSimulatedPhone();
    await phone.startPlayback(createClickTimeline());

    phone.advanceTime(70_000);

    expect(phone.fileSystem.listCacheFiles()).toEqual([
      'audio-streams/1/3.wav',
      'audio-streams/1/4.wav',
      'audio-streams/1/5.wav',
      'audio-streams/1/6.wav',
    ]);
  });
});

describe('clock', () => {
  test('is null until the position advances', async () => {
    const phone = createSimulatedPhone();
    await phone.startPlayback(createClickTimeline());

    phone.advanceTime(150);

    expect(phone.engine.getCurrentSeconds()).toBeNull();
  });

  test('publishes an anchor and the timeline on each status event', async () => {
    const phone = createSimulatedPhone();
    const timeline = createClickTimeline();
    await phone.startPlayback(timeline);

    phone.advanceTime(400);

    expect(phone.getEvents('clock')).toEqual([
      { type: 'clock', anchor: { audioSeconds: 0, monotonicMs: 250 }, timeline },
      { type: 'clock', anchor: { audioSeconds: 0.1, monotonicMs: 350 }, timeline },
    ]);
  });

  test('is extrapolated between status events', async () => {
    const phone = createSimulatedPhone();
    await phone.startPlayback(createClickTimeline());

    phone.advanceTime(FIRST_BEAT_MS + 1234);

    expect(phone.engine.getCurrentSeconds()).toBeCloseTo(1.234, 6);
  });

  test('ignores an index and a position that disagree at a boundary', async () => {
    const phone = createSimulatedPhone();
    await phone.startPlayback(createClickTimeline());

    phone.advanceTime(FIRST_BEAT_MS + 3950);

    expect(phone.getLatestPlaylist().currentStatus).toMatchObject({
      currentIndex: 1,
      currentTime: 4.05,
    });
    expect(phone.engine.getCurrentSeconds()).toBeCloseTo(3.95, 6);
  });

  test('ignores the stale positions in events that a stall delayed', async () => {
    const phone = createSimulatedPhone({ recordingStartMs: 1500 });
    await phone.startPlayback(createClickTimeline());
    phone.advanceTime(1000);

    phone.stallThread(750);
    phone.advanceTime(0);

    expect(phone.getEvents('clock')[0]?.anchor).toEqual({ audioSeconds: 1.5, monotonicMs: 1750 });
  });

  test('survives four non-finite readings in a row', async () => {
    const phone = createSimulatedPhone();
    await phone.startPlayback(createClickTimeline());
    phone.advanceTime(FIRST_BEAT_MS);

    phone.getLatestPlaylist().setPositionOffset(NaN);
    phone.advanceTime(400);

    expect(phone.engine.getCurrentSeconds()).toBeCloseTo(0.4, 6);
  });
});
