import { getSubdivisionNoteValue, isTupletNestValid } from '../../src/rhythm/subdivision';

test.each([
  [4, 1, { denominator: 4, tupletCount: null }],
  [4, 2, { denominator: 8, tupletCount: null }],
  [8, 2, { denominator: 16, tupletCount: null }],
  [4, 3, { denominator: 8, tupletCount: 3 }],
  [4, 7, { denominator: 16, tupletCount: 7 }],
  [16, 5, { denominator: 64, tupletCount: 5 }],
])('a 1/%i beat divided by %i is written as %j', (denominator, subdivisionCount, expected) => {
  expect(getSubdivisionNoteValue(denominator, subdivisionCount)).toEqual(expected);
});

test.each([
  [8, 8, true],
  [2, 32, true],
  [5, 13, false],
  [1, 5, false],
  [2.5, 2, false],
])('nested tuplet %f×%f is valid: %s', (outer, inner, expected) => {
  expect(isTupletNestValid({ outer, inner })).toBe(expected);
});
