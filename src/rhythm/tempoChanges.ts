import { BPM_RANGE } from '../constants/limits';
import type { MetronomeState, TempoBuild } from '../types/metronome';
import type { TimelineOrigin } from '../types/timeline';
import { isInRange } from '../utils/range';
import { getModulatedBpm } from './modulation';
import { getBuildBpm, getBuildStepCount } from './tempoBuild';

/** A tempo that takes effect on the downbeat of bar `barIndex`. */
export interface TempoChange {
  barIndex: number;
  bpm: number;
  cause: 'origin' | 'build' | 'modulation';
}

function getBuildSteps(build: TempoBuild, origin: TimelineOrigin): TempoChange[] {
  const { buildStartBarIndex } = origin;
  if (!build.on || buildStartBarIndex === null) return [];
  const countedBarCount = Math.max(0, origin.barIndex - buildStartBarIndex);
  const pastStepCount = Math.floor(countedBarCount / build.everyBars);
  return Array.from({ length: getBuildStepCount(build, origin.bpm) }, (_, stepIndex) => ({
    barIndex: buildStartBarIndex + (pastStepCount + stepIndex + 1) * build.everyBars,
    bpm: getBuildBpm(build, origin.bpm, stepIndex + 1),
    cause: 'build',
  }));
}

/** Returns every build step and the modulation that follow the bar of `origin`, in order. */
export function getTempoChanges(
  { build, modulation }: MetronomeState,
  origin: TimelineOrigin,
): TempoChange[] {
  const buildSteps = getBuildSteps(build, origin);
  const barIndex = origin.modulationStartBarIndex + modulation.afterBars;
  if (!modulation.on || origin.isModulated || barIndex <= origin.barIndex) return buildSteps;

  const earlierSteps = buildSteps.filter((step) => step.barIndex <= barIndex);
  const bpm = getModulatedBpm(modulation, earlierSteps.at(-1)?.bpm ?? origin.bpm);
  if (!isInRange(bpm, BPM_RANGE)) return buildSteps;
  return [...earlierSteps, { barIndex, bpm, cause: 'modulation' }];
}
