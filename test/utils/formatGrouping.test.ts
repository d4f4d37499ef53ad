import { formatGrouping } from '../../src/utils/formatGrouping';

test.each([
  [[4], '4'],
  [[2, 2, 2, 2, 2, 2, 3], '2+2+2+2+2+2+3'],
  [[4, 4, 4, 4, 4, 4, 4, 4], '4×8'],
  [[3, 3, 3, 3, 3, 2, 3, 3], '3×5 + 2 + 3×2'],
])('formats %j as %s', (grouping, expectedText) => {
  expect(formatGrouping(grouping)).toBe(expectedText);
});
