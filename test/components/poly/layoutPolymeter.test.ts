import { layoutPolymeter } from '../../../src/components/poly/layoutPolymeter';

test('fits 7 bars of 4/4 and 8 bars of 7/8 in the width', () => {
  expect(layoutPolymeter({ num: 4, den: 4 }, { num: 7, den: 8 }, 224)).toEqual({
    primaryBarWidth: 32,
    secondaryBarWidth: 28,
    isTruncated: false,
  });
});

test('truncates a cycle whose bars would be under 12 points wide', () => {
  expect(layoutPolymeter({ num: 32, den: 1 }, { num: 1, den: 16 }, 224)).toEqual({
    primaryBarWidth: 6144,
    secondaryBarWidth: 12,
    isTruncated: true,
  });
});
