import { getPrimaryLevels } from '../../rhythm/accentLevels';
import { isCellAccented } from '../../rhythm/accentPattern';
import { getGrid } from '../../rhythm/grid';
import { DENOMINATORS, type MetronomeState } from '../../types/metronome';
import { getItemAt } from '../../utils/getItemAt';
import type { Passage, PassageNote } from '../engraving/Passage';
import { getBeamCount } from '../getBeamCount';
import { type BeatNotation, getBeatNotations } from './getBeatNotations';

export interface GridPassage extends Passage {
  isWholeBar: boolean;
  /** The first notes of the beat groups that no beam can show, such as those of 5/4 as 3+2. */
  groupStartIndices: number[];
}

interface WrittenBeat {
  value: number;
  /** The label of the tuplet over the bar, when polyrhythm layer A needs one. */
  barTupletLabel: string | null;
}

/** No strip is wide enough for more, so a longer bar (up to 2,048 notes) is never built. */
const MAX_BAR_NOTE_COUNT = 128;

function getWrittenBeat(state: MetronomeState): WrittenBeat {
  const { beatCount } = getGrid(state);
  const exactValue = (beatCount * state.den) / state.num;
  const value = DENOMINATORS.find(
    (denominator) => denominator <= exactValue && exactValue < 2 * denominator,
  );
  // No usual beat value is near, so the meter's own is kept under an explicit ratio.
  if (value === undefined) return { value: state.den, barTupletLabel: `${beatCount}:${state.num}` };
  return { value, barTupletLabel: value === exactValue ? null : String(beatCount) };
}

function getBeatNotes(
  state: MetronomeState,
  notation: BeatNotation,
  beatIndex: number,
): PassageNote[] {
  const { subdivisionCount } = getGrid(state);
  const cellsPerNote = subdivisionCount / notation.notes.length;
  // An abbreviated note still sounds its later subdivisions, so it cannot become a rest.
  const startsWithRest = cellsPerNote === 1 && getPrimaryLevels(state)[beatIndex] === 'off';

  return notation.notes.map(({ offset, value, slashCount }, noteIndex) => ({
    position: offset,
    value,
    slashCount,
    beamIndex: 0,
    isRest: startsWithRest && noteIndex === 0,
    isAccented: isCellAccented(state, beatIndex * subdivisionCount + noteIndex * cellsPerNote),
  }));
}

function getBarPassage(
  state: MetronomeState,
  notation: BeatNotation,
  beat: WrittenBeat,
): GridPassage {
  const { beatCount } = getGrid(state);
  const grouping = beatCount === state.num ? state.grouping : [beatCount];
  const groupIndices = grouping.flatMap((groupSize, groupIndex) =>
    Array.from({ length: groupSize }, () => groupIndex),
  );
  const isBeamedByGroup = getBeamCount(beat.value) > 0;
  const notesPerBeat = notation.notes.length;

  const notes = groupIndices.flatMap((groupIndex, beatIndex) =>
    getBeatNotes(state, notation, beatIndex).map((note) => ({
      ...note,
      position: (beatIndex + note.position) / beatCount,
      beamIndex: isBeamedByGroup ? groupIndex : beatIndex,
    })),
  );
  const tupletRows = notation.tupletRows.map((row) =>
    groupIndices.flatMap((_, beatIndex) =>
      row.map(({ firstIndex, lastIndex, label }) => ({
        firstIndex: beatIndex * notesPerBeat + firstIndex,
        lastIndex: beatIndex * notesPerBeat + lastIndex,
        label,
      })),
    ),
  );
  if (beat.barTupletLabel !== null) {
    tupletRows.push([{ firstIndex: 0, lastIndex: notes.length - 1, label: beat.barTupletLabel }]);
  }
  const groupStartIndices = grouping
    .map((_, groupIndex) => groupIndices.indexOf(groupIndex) * notesPerBeat)
    .slice(1);

  return {
    notes,
    tupletRows,
    isWholeBar: true,
    groupStartIndices: isBeamedByGroup ? [] : groupStartIndices,
  };
}

/** Returns the whole bar, then its first beat from the fullest form to the most abbreviated. */
export function getGridPassages(state: MetronomeState): GridPassage[] {
  const beat = getWrittenBeat(state);
  const notations = getBeatNotations(state, beat.value);
  const beatPassages = notations.map((notation) => ({
    notes: getBeatNotes(state, notation, 0),
    tupletRows: notation.tupletRows,
    isWholeBar: false,
    groupStartIndices: [],
  }));

  const fullestNotation = getItemAt(notations, 0);
  const barNoteCount = getGrid(state).beatCount * fullestNotation.notes.length;
  if (barNoteCount > MAX_BAR_NOTE_COUNT) return beatPassages;

  const bar = getBarPassage(state, fullestNotation, beat);
  // The short gaps of a feel need a wide strip. A narrower one keeps the bar by spacing it evenly.
  const evenNotes = bar.notes.map((note, index) => ({ ...note, position: index / barNoteCount }));
  return [bar, { ...bar, notes: evenNotes }, ...beatPassages];
}
