import type { MetronomeState } from '../types/metronome';
import { getModulationPreview } from './modulation';

/** Returns the bar at which the modulation ends the build short of its target, or null. */
export function getEarlyBuildEndBarNumber(state: MetronomeState): number | null {
  const { build, modulation } = state;
  if (!build.on || !modulation.on) return null;
  const { fromBpm, isValid } = getModulationPreview(state);
  return isValid && fromBpm !== build.targetBpm ? modulation.afterBars + 1 : null;
}
