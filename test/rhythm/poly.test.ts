import { getPolymeterCycle, getPolyrhythmPositions } from '../../src/rhythm/poly';

test('a polyrhythm layer divides the bar evenly', () => {
  expect(getPolyrhythmPositions(4)).toEqual([0, 0.25, 0.5, 0.75]);
});

test.each([
  [7, 8, { primaryBarCount: 7, secondaryBarCount: 8 }],
  [3, 4, { primaryBarCount: 3, secondaryBarCount: 4 }],
  [2, 2, { primaryBarCount: 1, secondaryBarCount: 1 }],
] as const)('4/4 and %i/%i coincide after %j', (num, den, expected) => {
  expect(getPolymeterCycle({ num: 4, den: 4 }, { num, den })).toEqual(expected);
});
