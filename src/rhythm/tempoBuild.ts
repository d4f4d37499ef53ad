import type { TempoBuild } from '../types/metronome';

/** Returns the number of steps from `startBpm` to the target. The last one can be shorter. */
export function getBuildStepCount({ stepBpm, targetBpm }: TempoBuild, startBpm: number): number {
  return Math.ceil(Math.abs(targetBpm - startBpm) / stepBpm);
}

/** Returns the tempo after `stepCount` steps from `startBpm`, which never passes the target. */
export function getBuildBpm(
  { stepBpm, targetBpm }: TempoBuild,
  startBpm: number,
  stepCount: number,
): number {
  return targetBpm >= startBpm
    ? Math.min(targetBpm, startBpm + stepCount * stepBpm)
    : Math.max(targetBpm, startBpm - stepCount * stepBpm);
}

/** Returns the number of the first bar that is played at the target tempo. */
export function getBuildTargetBarNumber(build: TempoBuild, startBpm: number): number {
  return getBuildStepCount(build, startBpm) * build.everyBars + 1;
}
