import type { MetronomeState } from '../types/metronome';
import { getGrid } from './grid';

const MAX_CELL_COUNT = 64;

/** The shape of `accentPattern`. Cell index = beat index × `subdivisionCount` + subdivision index. */
interface AccentGridSize {
  beatCount: number;
  subdivisionCount: number;
  cellCount: number;
  /** True when the bar has over 64 cells, so the pattern is one beat that every beat repeats. */
  isRepeatedBeat: boolean;
}

export function getAccentGridSize(state: MetronomeState): AccentGridSize {
  const { beatCount: barBeatCount, subdivisionCount } = getGrid(state);
  const isRepeatedBeat = barBeatCount * subdivisionCount > MAX_CELL_COUNT;
  const beatCount = isRepeatedBeat ? 1 : barBeatCount;
  return { beatCount, subdivisionCount, cellCount: beatCount * subdivisionCount, isRepeatedBeat };
}

export function createAccentPattern(
  { cellCount, subdivisionCount }: AccentGridSize,
  isAccented: (beatIndex: number, subdivisionIndex: number) => boolean,
): boolean[] {
  return Array.from({ length: cellCount }, (_, cellIndex) =>
    isAccented(Math.floor(cellIndex / subdivisionCount), cellIndex % subdivisionCount),
  );
}

/** Fits `pattern` to `nextSize`. Each cell keeps its beat index and subdivision index. */
export function remapAccentPattern(
  pattern: readonly boolean[],
  { subdivisionCount }: AccentGridSize,
  nextSize: AccentGridSize,
): boolean[] {
  return createAccentPattern(
    nextSize,
    (beatIndex, subdivisionIndex) =>
      subdivisionIndex < subdivisionCount &&
      pattern[beatIndex * subdivisionCount + subdivisionIndex] === true,
  );
}

export function isAccentPracticeOn({ accentPattern }: MetronomeState): boolean {
  return accentPattern.length > 0;
}

/** `barCellIndex` counts across the whole bar, also where the pattern is one repeated beat. */
export function isCellAccented({ accentPattern }: MetronomeState, barCellIndex: number): boolean {
  return accentPattern.length > 0 && accentPattern[barCellIndex % accentPattern.length] === true;
}
