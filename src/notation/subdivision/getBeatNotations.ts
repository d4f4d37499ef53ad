import { getGrid, isFeelApplicable } from '../../rhythm/grid';
import { getSubdivisionNoteValue } from '../../rhythm/subdivision';
import type { MetronomeState, TupletNest } from '../../types/metronome';
import { clampToRange } from '../../utils/range';
import type { PassageTuplet } from '../engraving/Passage';
import { MAX_NOTE_VALUE } from '../engraving/metrics';
import { getBeamCount } from '../getBeamCount';

interface BeatNote {
  /** The position in the beat, in [0, 1). */
  offset: number;
  value: number;
  slashCount?: number;
}

/** One way to write a beat. Its notes share the beat's subdivisions equally. */
export interface BeatNotation {
  notes: BeatNote[];
  tupletRows: PassageTuplet[][];
}

const SLASH_COUNT_RANGE = { min: 1, max: 3 };

function divideValue(value: number, partCount: number): number {
  return getSubdivisionNoteValue(value, partCount).denominator;
}

function createEvenNotes(noteCount: number, value: number, slashCount = 0): BeatNote[] {
  return Array.from({ length: noteCount }, (_, index) => ({
    offset: index / noteCount,
    value,
    slashCount,
  }));
}

function createTupletRow(tupletCount: number, noteCount: number, numeral: number): PassageTuplet[] {
  return Array.from({ length: tupletCount }, (_, index) => ({
    firstIndex: index * noteCount,
    lastIndex: (index + 1) * noteCount - 1,
    label: String(numeral),
  }));
}

/** Returns the slashes that abbreviate notes of `soundingValue` as one note of `writtenValue`. */
function getSlashCount(writtenValue: number, soundingValue: number): number {
  return clampToRange(getBeamCount(soundingValue) - getBeamCount(writtenValue), SLASH_COUNT_RANGE);
}

function getNestedNotations({ outer, inner }: TupletNest, beatValue: number): BeatNotation[] {
  const outerValue = divideValue(beatValue, outer);
  const innerValue = divideValue(outerValue, inner);
  const everyNote = {
    notes: createEvenNotes(outer * inner, innerValue),
    tupletRows: [createTupletRow(outer, inner, inner), createTupletRow(1, outer * inner, outer)],
  };
  const slashedOuterNotes = {
    notes: createEvenNotes(outer, outerValue, getSlashCount(outerValue, innerValue)),
    tupletRows: [createTupletRow(outer, 1, inner), createTupletRow(1, outer, outer)],
  };
  const slashedBeat = {
    notes: createEvenNotes(1, beatValue, getSlashCount(beatValue, innerValue)),
    tupletRows: [createTupletRow(1, 1, outer * inner)],
  };
  return [everyNote, slashedOuterNotes, slashedBeat].filter(({ notes }) =>
    notes.every(({ value }) => value <= MAX_NOTE_VALUE),
  );
}

/** Writes the exact triplet rhythm: each note's value follows from the gap to the next. */
function getShuffleNotation(offsets: readonly number[], beatValue: number): BeatNotation {
  const notes = offsets.map((offset, index) => {
    const tripletPartCount = 3 * ((offsets[index + 1] ?? 1) - offset);
    return { offset, value: Math.round(divideValue(beatValue, 3) / tripletPartCount) };
  });
  return { notes, tupletRows: [createTupletRow(1, notes.length, 3)] };
}

/** Returns the ways to write one beat of `beatValue`, from the fullest to the most abbreviated. */
export function getBeatNotations(state: MetronomeState, beatValue: number): BeatNotation[] {
  const { subdivision, tupletNest, feel } = state;
  if (subdivision === 'nested' && tupletNest) return getNestedNotations(tupletNest, beatValue);

  const { offsets } = getGrid(state);
  if (feel === 'shuffle' && isFeelApplicable(subdivision)) {
    return [getShuffleNotation(offsets, beatValue)];
  }

  // Swing and bounce keep even note values, as in printed music. Their spacing shows the ratio.
  const { denominator, tupletCount } = getSubdivisionNoteValue(beatValue, offsets.length);
  return [
    {
      notes: offsets.map((offset) => ({ offset, value: denominator })),
      tupletRows: tupletCount === null ? [] : [createTupletRow(1, tupletCount, tupletCount)],
    },
  ];
}
