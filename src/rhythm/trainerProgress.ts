import type { ClickDrop, MetronomeState } from '../types/metronome';
import type { TimelineOrigin, TrainerProgress } from '../types/timeline';
import { getDropBarsRemaining } from './clickDrop';
import type { TempoMap } from './tempoMap';

function getDropProgress(drop: ClickDrop, origin: TimelineOrigin, barIndex: number): number | null {
  if (!drop.on) return null;
  const dropBarNumber = barIndex - origin.dropStartBarIndex + 1;
  if (dropBarNumber >= 1) return getDropBarsRemaining(drop, dropBarNumber);
  // The drop was edited in this bar, and restarts with its played bars at the next barline.
  return origin.isMuted ? 1 : 1 + drop.playBars;
}

/** `barIndex` is 0 or more, because the count-in counts toward no trainer. */
export function getTrainerProgress(
  state: MetronomeState,
  origin: TimelineOrigin,
  tempoMap: TempoMap,
  barIndex: number,
): TrainerProgress {
  const { cause, nextChange } = tempoMap.getSection(barIndex);
  const nextBuildStep = nextChange?.cause === 'build' ? nextChange : null;
  // A modulation ends the build, so it can only start the last section.
  const lastSection = tempoMap.getSection(Infinity);
  const isModulationPending = lastSection.cause === 'modulation' && lastSection.barIndex > barIndex;
  return {
    dropBarsRemaining: getDropProgress(state.drop, origin, barIndex),
    buildBarsRemaining: nextBuildStep ? nextBuildStep.barIndex - barIndex : null,
    nextBuildBpm: nextBuildStep ? nextBuildStep.bpm : null,
    modulationBarsRemaining: isModulationPending ? lastSection.barIndex - barIndex : null,
    isModulated: origin.isModulated || cause === 'modulation',
  };
}
