import type { AccentLevel, MetronomeState } from '../types/metronome';
import {
  createAccentPattern,
  getAccentGridSize,
  isAccentPracticeOn,
  isCellAccented,
} from './accentPattern';
import { getGrid } from './grid';
import { getGroupingAccents } from './grouping';

const NEXT_ACCENT_LEVELS: Record<AccentLevel, AccentLevel> = {
  normal: 'accent',
  accent: 'off',
  off: 'normal',
};

export function getNextAccentLevel(level: AccentLevel): AccentLevel {
  return NEXT_ACCENT_LEVELS[level];
}

/** Returns false while accent practice, or a polyrhythm whose A is not `num`, overrides `accents`. */
export function areMeterAccentsActive(state: MetronomeState): boolean {
  return !isAccentPracticeOn(state) && getGrid(state).beatCount === state.num;
}

/** Returns the level at which each beat of the primary layer sounds. */
export function getPrimaryLevels(state: MetronomeState): AccentLevel[] {
  if (areMeterAccentsActive(state)) return state.accents;
  const { beatCount, subdivisionCount } = getGrid(state);
  if (!isAccentPracticeOn(state)) return getGroupingAccents([beatCount]);
  return Array.from({ length: beatCount }, (_, beatIndex) =>
    isCellAccented(state, beatIndex * subdivisionCount) ? 'accent' : 'normal',
  );
}

/** Returns the levels of polyrhythm layer B or of the second meter. Empty when poly is off. */
export function getSecondaryLevels({ poly }: MetronomeState): AccentLevel[] {
  switch (poly.mode) {
    case 'none':
      return [];
    case 'rhythm':
      return Array.from({ length: poly.b }, () => 'normal');
    case 'meter':
      return getGroupingAccents([poly.meter2.num]);
  }
}

/** Returns the accent practice pattern that accents the beats which are accented now. */
export function getInitialAccentPattern(state: MetronomeState): boolean[] {
  const levels = getPrimaryLevels(state);
  return createAccentPattern(
    getAccentGridSize(state),
    (beatIndex, subdivisionIndex) => subdivisionIndex === 0 && levels[beatIndex] === 'accent',
  );
}
