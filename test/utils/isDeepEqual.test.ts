import { isDeepEqual } from '../../src/utils/isDeepEqual';

test.each([
  [{ num: 7, den: 8 }, { den: 8, num: 7 }, true],
  [{ grouping: [2, 3] }, { grouping: [3, 2] }, false],
  [[true], [true, false], false],
  [{ tupletNest: null }, { tupletNest: { outer: 3, inner: 3 } }, false],
])('%j equals %j: %s', (left, right, expected) => {
  expect(isDeepEqual<unknown>(left, right)).toBe(expected);
});
