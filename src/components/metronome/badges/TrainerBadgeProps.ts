import type { MetronomeState } from '../../../types/metronome';
import type { TrainerProgress } from '../../../types/timeline';

export interface TrainerBadgeProps {
  metronome: MetronomeState;
  /** Null while the metronome is idle. */
  progress: TrainerProgress | null;
  onPress: () => void;
}
