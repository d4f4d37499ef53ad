import { readSample } from '../../../scripts/sounds/sampleFiles';
import { createSampleBank } from '../../../src/services/audio/createSampleBank';
import { encodeWav } from '../../../src/services/audio/wav';
import type { SampleId } from '../../../src/types/sound';
import { createSimulatedPhone, FIRST_BEAT_MS } from './support/createSimulatedPhone';
import { createClickTimeline, createEdit } from './support/timelines';

const isCowbell = (sampleId: SampleId) => sampleId.startsWith('cowbell');

test('the default set sounds in place of a set that failed to load', async () => {
  const phone = createSimulatedPhone({
    isSampleMissing: isCowbell,
    recordingStartMs: FIRST_BEAT_MS,
  });

  await phone.startPlayback(createClickTimeline({ soundSet: 'cowbell' }));
  phone.advanceTime(500);

  expect(phone.getOutputPcm().slice(0, 99)).toEqual(readSample('woodblock-downbeat').slice(0, 99));
});

test('a fallback is reported once for each start', async () => {
  const phone = createSimulatedPhone({ isSampleMissing: isCowbell });

  await phone.startPlayback(createClickTimeline({ soundSet: 'cowbell' }));
  phone.advanceTime(5000);

  expect(phone.getEvents('soundFallback')).toHaveLength(1);
});

test('a fallback is reported when an edit selects the failed set', async () => {
  const phone = createSimulatedPhone({ isSampleMissing: isCowbell });
  const timeline = createClickTimeline();
  await phone.startPlayback(timeline);

  phone.engine.replaceTimeline(createEdit(timeline, { soundSet: 'cowbell' }));
  phone.advanceTime(3000);

  expect(phone.getEvents('soundFallback')).toHaveLength(1);
});

test('a failed sample that does not sound is not reported', async () => {
  const phone = createSimulatedPhone({ isSampleMissing: isCowbell });

  await phone.startPlayback(createClickTimeline({ soundSet: 'beep' }));
  phone.advanceTime(1000);

  expect(phone.getEvents('soundFallback')).toEqual([]);
});

test('the next start retries a sample that failed to load', async () => {
  const isSampleMissing = jest.fn(isCowbell);
  const phone = createSimulatedPhone({ isSampleMissing });
  await phone.startPlayback(createClickTimeline());
  isSampleMissing.mockReturnValue(false);

  await phone.startPlayback(createClickTimeline({ soundSet: 'cowbell' }));
  phone.advanceTime(1000);

  expect(phone.getEvents('soundFallback')).toEqual([]);
});

test.each<[SampleId, SampleId]>([
  ['rim-downbeat', 'woodblock-downbeat'],
  ['rim-subdivision', 'woodblock-subdivision'],
  ['poly-beat', 'woodblock-beat'],
  ['countIn-stick', 'woodblock-beat'],
  ['stroke-accent-L', 'woodblock-accent'],
  ['stroke-tap-R', 'woodblock-beat'],
])('a corrupt %s file falls back to %s', async (corruptId, expectedId) => {
  const sampleBank = createSampleBank(async (sampleId) =>
    sampleId === corruptId ? Uint8Array.of(1, 2, 3) : encodeWav(readSample(sampleId)),
  );

  await sampleBank.loadMissingSamples();

  expect(sampleBank.getSample(corruptId, jest.fn())).toEqual(readSample(expectedId));
});
