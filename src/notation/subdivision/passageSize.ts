import type { Passage, PassageNote } from '../engraving/Passage';
import { getTupletLabelWidth } from '../engraving/drawTupletLabel';
import { getBeamGroups, isBeamable } from '../engraving/getBeamGroups';
import { BEAM_PITCH, FLAG_WIDTH, NOTEHEAD_WIDTH, SLASH_PITCH } from '../engraving/metrics';
import { getBeamCount } from '../getBeamCount';
import type { GridPassage } from './getGridPassages';

const NOTE_GAP = 2.6;
const LABEL_GAP = 6;
const GROUP_DIVIDER_WIDTH = 9;
/** Covers a whole notehead and every rest. */
const WIDE_SYMBOL_WIDTH = 20;
const MIN_STEM_LENGTH = 34;
/** The part of a stem that stays free of beams and slashes. */
const BARE_STEM_LENGTH = 15;
/** A flag hangs lower than a beam, so slashes under it need a longer stem. */
const FLAG_CLEARANCE = 16;

/** The room that the first note needs to the left of its centre. */
export const PASSAGE_LEFT_MARGIN = WIDE_SYMBOL_WIDTH / 2 + 1;

function getSymbolWidth({ value, isRest }: PassageNote): number {
  return value === 1 || (isRest && value > 8) ? WIDE_SYMBOL_WIDTH : NOTEHEAD_WIDTH;
}

function getFlaggedNotes(notes: readonly PassageNote[]): Set<PassageNote> {
  return new Set(
    getBeamGroups(notes).flatMap((group) => (group.length === 1 ? group.filter(isBeamable) : [])),
  );
}

/** Returns the least distance from position 0 to position 1 at which no two symbols touch. */
export function getMinPassageWidth({ notes, tupletRows, groupStartIndices }: GridPassage): number {
  const getPosition = (index: number): number => notes[index]?.position ?? 1;
  const flaggedNotes = getFlaggedNotes(notes);

  const widthsForNotes = notes.map((note, index) => {
    const advance =
      (getSymbolWidth(note) + getSymbolWidth(notes[index + 1] ?? note)) / 2 +
      NOTE_GAP +
      (flaggedNotes.has(note) ? FLAG_WIDTH : 0) +
      (groupStartIndices.includes(index + 1) ? GROUP_DIVIDER_WIDTH : 0);
    return advance / (getPosition(index + 1) - note.position);
  });
  const widthsForLabels = tupletRows
    .flat()
    .map(
      ({ firstIndex, lastIndex, label }) =>
        (getTupletLabelWidth(label) + LABEL_GAP) /
        (getPosition(lastIndex + 1) - getPosition(firstIndex)),
    );
  return Math.max(...widthsForNotes, ...widthsForLabels);
}

export function getStemLength({ notes }: Passage): number {
  const flaggedNotes = getFlaggedNotes(notes);
  const lengths = notes.map((note) => {
    const { value, slashCount = 0 } = note;
    const clearance = slashCount > 0 && flaggedNotes.has(note) ? FLAG_CLEARANCE : 0;
    return (
      BARE_STEM_LENGTH + getBeamCount(value) * BEAM_PITCH + slashCount * SLASH_PITCH + clearance
    );
  });
  return Math.max(MIN_STEM_LENGTH, ...lengths);
}
