import type { MetronomeState, Subdivision } from '../types/metronome';
import { getSubdivisionCount } from './subdivision';
import { getBarDurationSeconds } from './tempo';
import { TIME_TOLERANCE_SECONDS } from './timeTolerance';

const SHUFFLE_RATIO = 2 / 3;

/** Closer onsets fuse into a tone, so they are not sounded. */
const MIN_SUBDIVISION_GAP_SECONDS = 0.002;

/** The onsets of one bar of the primary layer. */
export interface Grid {
  /** `num`, or A under a polyrhythm. */
  beatCount: number;
  /** Onsets in each beat, including the beat itself and those that the feel adds. */
  subdivisionCount: number;
  /** The position of each onset in its beat, ascending from 0 and below 1. */
  offsets: number[];
}

/** Returns false for tuplets, which stay even under every feel. */
export function isFeelApplicable(subdivision: Subdivision): boolean {
  return subdivision === 'none' || subdivision === 'eighth' || subdivision === 'sixteenth';
}

function getOffsets(state: MetronomeState): number[] {
  const { feel, subdivision, swingPct } = state;
  if (feel === 'straight' || !isFeelApplicable(subdivision)) {
    const subdivisionCount = getSubdivisionCount(state);
    return Array.from({ length: subdivisionCount }, (_, index) => index / subdivisionCount);
  }
  const ratio = feel === 'shuffle' ? SHUFFLE_RATIO : swingPct / 100;
  if (feel === 'bounce') return [0, ratio / 2, 1 / 2, (1 + ratio) / 2];
  return subdivision === 'sixteenth' ? [0, ratio / 2, ratio, (1 + ratio) / 2] : [0, ratio];
}

export function getGrid(state: MetronomeState): Grid {
  const offsets = getOffsets(state);
  return {
    beatCount: state.poly.mode === 'rhythm' ? state.poly.a : state.num,
    subdivisionCount: offsets.length,
    offsets,
  };
}

/** Returns the shortest beat in which the subdivisions of `grid` sound. */
export function getMinSubdividedBeatSeconds({ offsets }: Grid): number {
  // A feel only delays onsets, so no gap is shorter than the one before the next beat.
  const shortestGapBeats = 1 - Math.max(...offsets);
  return MIN_SUBDIVISION_GAP_SECONDS / shortestGapBeats - TIME_TOLERANCE_SECONDS;
}

/** Returns true when only the beats sound, because subdivisions at `bpm` are under 2 ms apart. */
export function isSubdivisionTooDense(state: MetronomeState, bpm: number): boolean {
  const grid = getGrid(state);
  return getBarDurationSeconds(bpm, state) / grid.beatCount < getMinSubdividedBeatSeconds(grid);
}
