import { MAX_NESTED_SUBDIVISION_COUNT } from '../constants/limits';
import type { MetronomeState } from '../types/metronome';
import { getAccentGridSize, isAccentPracticeOn } from './accentPattern';
import { isGroupingValid } from './grouping';
import { isTupletNestValid } from './subdivision';

/**
 * Describes the first rule across several fields that `state` violates, or returns null.
 * Each field must already be in its own range.
 */
export function findStateInconsistency(state: MetronomeState): string | null {
  const { num, grouping, accents, subdivision, tupletNest, accentPattern } = state;
  if (!isGroupingValid(grouping, num)) {
    return `grouping must sum to num=${num}, received [${grouping.join(', ')}]`;
  }
  if (accents.length !== num) {
    return `accents must have num=${num} levels, received ${accents.length}`;
  }
  if (subdivision === 'nested' && !tupletNest) {
    return 'tupletNest must not be null when subdivision=nested';
  }
  if (tupletNest && !isTupletNestValid(tupletNest)) {
    const { outer, inner } = tupletNest;
    return `tupletNest must have outer × inner ≤ ${MAX_NESTED_SUBDIVISION_COUNT}, received ${outer} × ${inner}`;
  }
  const { cellCount } = getAccentGridSize(state);
  if (isAccentPracticeOn(state) && accentPattern.length !== cellCount) {
    return `accentPattern must have 0 or ${cellCount} cells, received ${accentPattern.length}`;
  }
  return null;
}
