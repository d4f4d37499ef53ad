import fc from 'fast-check';
import { parseTypedInteger } from '../../src/utils/parseTypedInteger';

const convertToFullWidth = (text) => text.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);

test.each([
  ['+5', 5],
  ['－５', -5],
  ['66.7', 67],
  ['１２０．', 120],
  ['1 20', 120],
])('reads "%s" as %d', (text, expected) => {
  expect(parseTypedInteger(text)).toBe(expected);
});

test.each(['', ' ', 'abc', '12a', '1e2', '0x10', '1,200', 'Infinity', '.'])(
  'rejects "%s"',
  (text) => {
    expect(parseTypedInteger(text)).toBeNull();
  },
);

test('reads full-width digits between spaces as the same number', () => {
  const spaces = fc.constantFrom('', ' ', '　', '\t');

  fc.assert(
    fc.property(fc.nat(), spaces, spaces, (value, prefix, suffix) => {
      expect(parseTypedInteger(prefix + convertToFullWidth(String(value)) + suffix)).toBe(value);
    }),
    { seed: 1 },
  );
});
