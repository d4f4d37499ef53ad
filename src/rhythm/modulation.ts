import { BPM_RANGE } from '../constants/limits';
import type { MetronomeState, Modulation, NoteValue } from '../types/metronome';
import { isInRange } from '../utils/range';
import { getBuildBpm } from './tempoBuild';

/** Lengths in twelfths of a quarter note. Integers keep a result such as 400 exact. */
const NOTE_LENGTHS: Record<NoteValue, number> = {
  half: 24,
  dottedQuarter: 18,
  quarter: 12,
  dottedEighth: 9,
  quarterTriplet: 8,
  eighth: 6,
  eighthTriplet: 4,
  sixteenth: 3,
};

export interface ModulationPreview {
  fromBpm: number;
  /** Not rounded and not clamped. */
  toBpm: number;
  /** False when `toBpm` is out of range. Such a modulation is neither saved nor played. */
  isValid: boolean;
}

/** Returns the exact tempo after `modulation`, which can be fractional or out of range. */
export function getModulatedBpm({ fromNote, toNote }: Modulation, bpm: number): number {
  return (bpm * NOTE_LENGTHS[fromNote]) / NOTE_LENGTHS[toNote];
}

/** Returns what `state.modulation` does in a run from `state.bpm`, after the build steps before it. */
export function getModulationPreview({
  bpm,
  build,
  modulation,
}: MetronomeState): ModulationPreview {
  const stepCount = build.on ? Math.floor(modulation.afterBars / build.everyBars) : 0;
  const fromBpm = getBuildBpm(build, bpm, stepCount);
  const toBpm = getModulatedBpm(modulation, fromBpm);
  return { fromBpm, toBpm, isValid: isInRange(toBpm, BPM_RANGE) };
}
