import { getDropBlocks } from '../../../src/components/training/getDropBlocks';

test('shows two cycles of a short drop, also while it is off', () => {
  const blocks = getDropBlocks({ on: false, playBars: 2, muteBars: 1 });

  expect(blocks.map(({ isMuted }) => isMuted)).toEqual([false, false, true, false, false, true]);
});

test('shows one cycle of 12 bars', () => {
  expect(getDropBlocks({ on: true, playBars: 8, muteBars: 4 })).toHaveLength(12);
});

test('shows one block for each phase of a longer cycle', () => {
  expect(getDropBlocks({ on: true, playBars: 128, muteBars: 1 })).toEqual([
    { label: '1–128', barCount: 128, isMuted: false },
    { label: '129', barCount: 1, isMuted: true },
  ]);
});
