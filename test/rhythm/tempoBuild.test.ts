import { getBuildTargetBarNumber } from '../../src/rhythm/tempoBuild';

test.each([
  [110, 5],
  [111, 7],
  [90, 5],
  [100, 1],
])('5 BPM every 2 bars from 100 reaches %i at bar %i', (targetBpm, expected) => {
  const build = { on: true, stepBpm: 5, everyBars: 2, targetBpm };

  expect(getBuildTargetBarNumber(build, 100)).toBe(expected);
});
