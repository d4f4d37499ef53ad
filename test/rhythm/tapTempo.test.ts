import { addTap, getTappedBpm } from '../../src/rhythm/tapTempo';

test('one tap gives no tempo', () => {
  expect(getTappedBpm(addTap([], 1000))).toBeNull();
});

test('two taps give a tempo', () => {
  expect(getTappedBpm([0, 600])).toBe(100);
});

test('four taps 0.5 s apart give 120', () => {
  expect(getTappedBpm([0, 500, 1000, 1500])).toBe(120);
});

test('uneven taps give the tempo of their mean interval', () => {
  expect(getTappedBpm([0, 400, 1000])).toBe(120);
});

test('taps 50 ms apart give 400', () => {
  expect(getTappedBpm([0, 50, 100])).toBe(400);
});

test('two taps at the same time give 400', () => {
  expect(getTappedBpm([100, 100])).toBe(400);
});

test('only the last eight taps count', () => {
  expect(addTap([1, 2, 3, 4, 5, 6, 7, 8], 9)).toEqual([2, 3, 4, 5, 6, 7, 8, 9]);
});

test('a gap of exactly 2 s keeps the earlier taps', () => {
  expect(addTap([0, 500], 2500)).toEqual([0, 500, 2500]);
});

test('a gap over 2 s discards the earlier taps', () => {
  expect(addTap([0, 500], 2501)).toEqual([2501]);
});
