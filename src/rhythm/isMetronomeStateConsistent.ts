import type { MetronomeState } from '../types/metronome';
import { getAccentGridSize, isAccentPracticeOn } from './accentPattern';
import { isGroupingValid } from './grouping';
import { isTupletNestValid } from './subdivision';

/** Checks the rules that span several fields. Each field must already be in its own range. */
export function isMetronomeStateConsistent(state: MetronomeState): boolean {
  const { num, grouping, accents, subdivision, tupletNest, accentPattern } = state;
  return (
    isGroupingValid(grouping, num) &&
    accents.length === num &&
    (tupletNest ? isTupletNestValid(tupletNest) : subdivision !== 'nested') &&
    (!isAccentPracticeOn(state) || accentPattern.length === getAccentGridSize(state).cellCount)
  );
}
