import fc from 'fast-check';
import { readSample } from '../../../scripts/sounds/sampleFiles';
import { BPM_RANGE, COUNT_IN_BARS_RANGE } from '../../../src/constants/limits';
import { EXERCISES } from '../../../src/data/exerciseLibrary';
import { MAX_SAMPLE_FRAME_COUNT, createMixer } from '../../../src/services/audio/createMixer';
import { encodeWavData } from '../../../src/services/audio/wav';
import type { Timeline } from '../../../src/types/timeline';
import { metronomeStateArbitrary } from '../../support/metronomeStateArbitrary';
import { createClickTimeline, createStrokeTimeline } from './support/timelines';

const PARAMETERS = { seed: 48_000, numRuns: 200 };
const FULL_SCALE_SAMPLE = new Int16Array(MAX_SAMPLE_FRAME_COUNT).fill(32_767);

const timelineArbitrary: fc.Arbitrary<Timeline> = fc.oneof(
  fc
    .tuple(metronomeStateArbitrary, fc.integer(COUNT_IN_BARS_RANGE))
    .map(([state, countInBars]) => createClickTimeline(state, countInBars)),
  fc
    .tuple(fc.constantFrom(...EXERCISES), fc.integer(BPM_RANGE))
    .map(([{ id }, bpm]) => createStrokeTimeline(id, { bpm, isClickOn: true })),
);
const startFrameArbitrary = fc.integer({ min: -4800, max: 3600 * 48_000 });
const frameCountArbitrary = fc.integer({ min: 1, max: 48_000 });

function mixBytes(timeline: Timeline, startFrame: number, frameCount: number) {
  return encodeWavData(createMixer(timeline, readSample)(startFrame, frameCount));
}

test('two adjacent segments equal one long segment', () => {
  const property = fc.property(
    timelineArbitrary,
    startFrameArbitrary,
    frameCountArbitrary,
    frameCountArbitrary,
    (timeline, startFrame, firstFrameCount, secondFrameCount) => {
      const firstBytes = mixBytes(timeline, startFrame, firstFrameCount);
      const secondBytes = mixBytes(timeline, startFrame + firstFrameCount, secondFrameCount);
      const wholeBytes = mixBytes(timeline, startFrame, firstFrameCount + secondFrameCount);

      return Buffer.concat([firstBytes, secondBytes]).equals(wholeBytes);
    },
  );

  fc.assert(property, PARAMETERS);
});

test('no frame wraps, even if every sample stays at full scale', () => {
  const property = fc.property(timelineArbitrary, startFrameArbitrary, (timeline, startFrame) => {
    const pcm = createMixer(timeline, () => FULL_SCALE_SAMPLE)(startFrame, 48_000);

    // Every term is positive, so only an overflow gives a negative frame.
    return pcm.every((value) => value >= 0);
  });

  fc.assert(property, PARAMETERS);
});

test('no frame of the real samples exceeds 95 % of full scale', () => {
  const property = fc.property(timelineArbitrary, (timeline) =>
    createMixer(timeline, readSample)(0, 48_000).every(
      (value) => value > -31_130 && value < 31_130,
    ),
  );

  fc.assert(property, PARAMETERS);
});
