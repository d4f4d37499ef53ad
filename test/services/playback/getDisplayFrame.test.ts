import fc from 'fast-check';
import {
  continueMetronomeTimeline,
  createMetronomeTimeline,
} from '../../../src/rhythm/metronomeTimeline';
import { getClockReading } from '../../../src/services/playback/getClockReading';
import { getDisplayFrame } from '../../../src/services/playback/getDisplayFrame';
import type { BeatWindow } from '../../../src/types/playbackClock';
import { createMetronomeState } from '../../support/createMetronomeState';
import { metronomeStateArbitrary } from '../../support/metronomeStateArbitrary';

/** An exercise at 120 BPM has the same beats. */
const TIMELINE = createMetronomeTimeline(createMetronomeState(), 0);
const SLOWER_TIMELINE = continueMetronomeTimeline(TIMELINE, createMetronomeState({ bpm: 30 }), 1);

/** The anchor is at 0 ms of the monotonic clock. */
function createBeatWindow(audioSeconds: number, timeline = TIMELINE): BeatWindow {
  const { anchor, beats } = getClockReading(timeline, { audioSeconds, monotonicMs: 0 });
  return { playbackId: 1, exerciseId: 'flam', anchor, beats };
}

test('reaches a beat that begins after the reading', () => {
  const frame = getDisplayFrame(createBeatWindow(0.25), 375, null);

  expect(frame.beats.primary).toMatchObject({ beatIndex: 1, elapsedSeconds: 0.125 });
  expect(frame.elapsedTicks).toBe(1200);
});

test('has no beat during the lead-in', () => {
  expect(getDisplayFrame(createBeatWindow(-0.08), 0, null).beats.primary).toBeNull();
});

test('does not return to the previous beat when a new anchor is earlier', () => {
  const lastFrame = getDisplayFrame(createBeatWindow(0.505), 0, null);

  const frame = getDisplayFrame(createBeatWindow(0.49), 0, lastFrame);

  expect(frame).toEqual(lastFrame);
});

test('holds the cursor when a slower tempo is reported after it began', () => {
  const lastFrame = getDisplayFrame(createBeatWindow(1.125), 0, null);

  const frame = getDisplayFrame(createBeatWindow(1.14, SLOWER_TIMELINE), 0, lastFrame);

  expect(frame.elapsedTicks).toBe(2160);
});

test('keeps the last beat when a replacement is reported before it begins', () => {
  const lastFrame = getDisplayFrame(createBeatWindow(0.95), 0, null);

  const frame = getDisplayFrame(createBeatWindow(0.97, SLOWER_TIMELINE), 0, lastFrame);

  expect(frame.beats.primary).toMatchObject({ beatIndex: 1 });
});

test('starts from the beginning in a new playback', () => {
  const lastFrame = getDisplayFrame(createBeatWindow(30), 0, null);

  const frame = getDisplayFrame({ ...createBeatWindow(0), playbackId: 2 }, 0, lastFrame);

  expect(frame.elapsedTicks).toBe(0);
});

test("shows the timeline's beat at any time until the reading after next", () => {
  fc.assert(
    fc.property(
      metronomeStateArbitrary,
      fc.nat(3600),
      fc.nat(200),
      (state, wholeSeconds, elapsedMs) => {
        // An irrational offset avoids exact onsets, where either beat is right.
        const audioSeconds = wholeSeconds + Math.SQRT1_2;
        const timeline = createMetronomeTimeline(state, 1);
        const { barNumber, beatIndex } = timeline.getPosition(audioSeconds + elapsedMs / 1000);

        const frame = getDisplayFrame(createBeatWindow(audioSeconds, timeline), elapsedMs, null);

        expect(frame.beats.primary).toMatchObject({ barNumber, beatIndex });
      },
    ),
    { seed: 1 },
  );
});
