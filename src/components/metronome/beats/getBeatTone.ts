import type { AccentLevel } from '../../../types/metronome';
import type { BeatTone } from './BeatCell';

/** Returns the tone of a primary-layer beat in a bar that sounds. */
export function getBeatTone(level: AccentLevel, beatIndex: number): BeatTone {
  if (level === 'off') return 'silent';
  return level === 'accent' && beatIndex === 0 ? 'downbeat' : level;
}
