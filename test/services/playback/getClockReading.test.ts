import { createMetronomeTimeline } from '../../../src/rhythm/metronomeTimeline';
import { getClockReading } from '../../../src/services/playback/getClockReading';
import { createMetronomeState, type MetronomeOverrides } from '../../support/createMetronomeState';

function getFirstBeats(overrides: MetronomeOverrides) {
  const timeline = createMetronomeTimeline(createMetronomeState(overrides), 0);
  return getClockReading(timeline, { audioSeconds: 0, monotonicMs: 0 }).beats;
}

test('holds 3 s of beats at an ordinary tempo', () => {
  expect(getFirstBeats({}).map(({ onsetSeconds }) => onsetSeconds)).toEqual([
    0, 0.5, 1, 1.5, 2, 2.5,
  ]);
});

test('holds a bounded number of beats with 37.5 ms bars', () => {
  expect(getFirstBeats({ bpm: 400, num: 1, den: 16 })).toHaveLength(23);
});
