import { MAX_NESTED_SUBDIVISION_COUNT, TUPLET_NEST_RANGE } from '../constants/limits';
import type { MetronomeState, Subdivision, TupletNest } from '../types/metronome';
import { isInRange } from '../utils/range';

/** The nested tuplet that choosing `nested` starts from. */
export const DEFAULT_TUPLET_NEST: TupletNest = { outer: 3, inner: 3 };

const SUBDIVISION_COUNTS: Record<Exclude<Subdivision, 'nested'>, number> = {
  none: 1,
  eighth: 2,
  triplet: 3,
  sixteenth: 4,
  quintuplet: 5,
  sextuplet: 6,
  septuplet: 7,
};

/** How a subdivision is written. */
interface SubdivisionNoteValue {
  /** 8 for an eighth note, 16 for a sixteenth note, and so on. */
  denominator: number;
  /** The tuplet numeral, or null for a division by a power of two. */
  tupletCount: number | null;
}

/** Returns the chosen division of a beat. A feel can add onsets: `getGrid` includes those. */
export function getSubdivisionCount({
  subdivision,
  tupletNest,
}: Pick<MetronomeState, 'subdivision' | 'tupletNest'>): number {
  if (subdivision !== 'nested') return SUBDIVISION_COUNTS[subdivision];
  const { outer, inner } = tupletNest ?? DEFAULT_TUPLET_NEST;
  return outer * inner;
}

export function isTupletNestValid({ outer, inner }: TupletNest): boolean {
  return (
    [outer, inner].every(
      (count) => Number.isInteger(count) && isInRange(count, TUPLET_NEST_RANGE),
    ) && outer * inner <= MAX_NESTED_SUBDIVISION_COUNT
  );
}

/** Returns the true note value of one part: an eighth-note beat divided by 2 gives sixteenths. */
export function getSubdivisionNoteValue(
  beatDenominator: number,
  subdivisionCount: number,
): SubdivisionNoteValue {
  const binaryCount = 2 ** Math.floor(Math.log2(subdivisionCount));
  return {
    denominator: beatDenominator * binaryCount,
    tupletCount: subdivisionCount === binaryCount ? null : subdivisionCount,
  };
}
