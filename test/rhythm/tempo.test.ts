import {
  formatBpm,
  getBarDurationSeconds,
  getBeatDurationSeconds,
  getDraggedBpm,
  getFeltTempo,
} from '../../src/rhythm/tempo';

test.each([
  [120, 4, 0.5],
  [120, 8, 0.25],
  [20, 1, 12],
  [400, 16, 0.0375],
] as const)('a beat at %i BPM with denominator %i lasts %f s', (bpm, denominator, expected) => {
  expect(getBeatDurationSeconds(bpm, denominator)).toBe(expected);
});

test('a bar of 7/8 at 120 BPM lasts 1.75 s', () => {
  expect(getBarDurationSeconds(120, { num: 7, den: 8 })).toBe(1.75);
});

test.each([
  [7, 120],
  [8, 121],
  [80, 130],
  [-7, 120],
  [-8, 119],
  [9000, 400],
  [-9000, 20],
])('an upward drag of %i pt from 120 gives %i BPM', (travelPoints, expected) => {
  expect(getDraggedBpm(120, travelPoints)).toBe(expected);
});

test.each([
  [120, '120'],
  [200 / 3, '66.7'],
  [79.99, '80'],
])('formats %f BPM as %s', (bpm, expected) => {
  expect(formatBpm(bpm)).toBe(expected);
});

test.each([
  { den: 4, grouping: [4], expected: null },
  { den: 8, grouping: [3, 3], expected: { noteValue: 'dottedQuarter', bpm: 80 } },
  { den: 8, grouping: [2, 2, 2], expected: { noteValue: 'eighth', bpm: 240 } },
  { den: 8, grouping: [2, 2, 3], expected: { noteValue: 'eighth', bpm: 240 } },
  { den: 16, grouping: [3, 3], expected: { noteValue: 'dottedEighth', bpm: 160 } },
  { den: 16, grouping: [2, 3], expected: { noteValue: 'sixteenth', bpm: 480 } },
  { den: 2, grouping: [2], expected: { noteValue: 'half', bpm: 60 } },
  { den: 1, grouping: [4], expected: { noteValue: 'whole', bpm: 30 } },
])('120 BPM with den $den grouped $grouping is felt as $expected', ({ expected, ...meter }) => {
  expect(getFeltTempo(meter, 120)).toEqual(expected);
});
