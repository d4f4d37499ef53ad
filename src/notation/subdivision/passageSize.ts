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

/** The room that the first note needs to the left of its centre. */
export const PASSAGE_LEFT_MARGIN = WIDE_SYMBOL_WIDTH / 2 + 1;

function getSymbolWidth({ value, isRest }: PassageNote): number {
  return value === 1 || (isRest && value > 8) ? WIDE_SYMBOL_WIDTH : NOTEHEAD_WIDTH;
}

/** Returns the least distance from position 0 to position 1 at which no two symbols touch. */
export function getMinPassageWidth({ notes, tupletRows, groupStartIndices }: GridPassage): number {
  const getPosition = (index: number): number => notes[index]?.position ?? 1;
  const flaggedNotes = new Set(
    getBeamGroups(notes).flatMap((group) => (group.length === 1 ? group.filter(isBeamable) : [])),
  );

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
  const lengths = notes.map(
    ({ value, slashCount = 0 }) =>
      BARE_STEM_LENGTH + getBeamCount(value) * BEAM_PITCH + slashCount * SLASH_PITCH,
  );
  return Math.max(MIN_STEM_LENGTH, ...lengths);
}
