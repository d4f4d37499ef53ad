import { createMixer } from '../../../src/services/audio/createMixer';
import type { SoundEvent } from '../../../src/types/sound';

const CONSTANT_SAMPLE = new Int16Array(200).fill(4800);

function createEvent(onsetFrame: number, fields: Partial<SoundEvent> = {}): SoundEvent {
  const onsetSeconds = onsetFrame / 48_000;
  return { sampleId: 'beep-beat', layer: 'click', gain: 1, onsetSeconds, ...fields };
}

function mixEvents(events: SoundEvent[], startFrame: number, frameCount: number) {
  const getSoundEvents = (startSeconds: number, endSeconds: number) =>
    events.filter(({ onsetSeconds }) => onsetSeconds >= startSeconds && onsetSeconds < endSeconds);
  return [...createMixer({ getSoundEvents }, () => CONSTANT_SAMPLE)(startFrame, frameCount)];
}

test('returns silence for no events', () => {
  expect(mixEvents([], 0, 3)).toEqual([0, 0, 0]);
});

test.each([
  [1.4, [0, 4800, 4800]],
  [1.6, [0, 0, 4800]],
])('rounds an onset at frame %d to the nearest frame', (onsetFrame, expectedPcm) => {
  expect(mixEvents([createEvent(onsetFrame)], 0, 3)).toEqual(expectedPcm);
});

test('scales a sample by the gain of its event', () => {
  expect(mixEvents([createEvent(0, { gain: 0.25 })], 0, 1)).toEqual([1200]);
});

test('mixes an onset before second 0', () => {
  expect(mixEvents([createEvent(-2)], -3, 2)).toEqual([0, 4800]);
});

test('continues the tail of a sample that began before the segment', () => {
  expect(mixEvents([createEvent(0)], 198, 4)).toEqual([4800, 4800, 0, 0]);
});

test('sums samples of different layers', () => {
  const events = [createEvent(0, { gain: 0.5 }), createEvent(100, { layer: 'poly', gain: 0.25 })];

  expect(mixEvents(events, 99, 2)).toEqual([2400, 3600]);
});

test('continues a sample after the sample that it overlapped ends', () => {
  const events = [createEvent(0, { gain: 0.5 }), createEvent(100, { layer: 'poly', gain: 0.25 })];

  expect(mixEvents(events, 199, 2)).toEqual([3600, 1200]);
});

test('truncates a sample at the next onset of its layer', () => {
  const events = [createEvent(0), createEvent(100, { gain: 0.25 })];

  expect(mixEvents(events, 100, 2)).toEqual([1200, 1200]);
});

test('fades a truncated sample to zero before the next onset', () => {
  expect(mixEvents([createEvent(0), createEvent(100)], 96, 5)).toEqual([300, 200, 100, 0, 4800]);
});

test('starts the fade in a segment that ends before the next onset', () => {
  expect(mixEvents([createEvent(0), createEvent(100)], 51, 2)).toEqual([4800, 4700]);
});
