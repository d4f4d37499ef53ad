import { StaveNote } from 'vexflow/bravura';
import type { PathShape } from '../drawing/Shape';
import { recordShapes } from '../drawing/recordShapes';
import type { Passage, PassageNote, PassagePlacement } from './Passage';
import { drawNoteGroup, SNARE_KEYS } from './drawNoteGroup';
import { engraveGraceNotes } from './engraveGraceNotes';
import { engraveNoteMarks } from './engraveNoteMarks';
import { engraveTuplets } from './engraveTuplets';
import { getBeamGroups } from './getBeamGroups';

function createStaveNote({ value, isRest }: PassageNote): StaveNote {
  return new StaveNote({ keys: SNARE_KEYS, duration: isRest ? `${value}r` : String(value) });
}

export function engravePassage(passage: Passage, placement: PassagePlacement): PathShape[] {
  const { startX, endX, staffY, stemLength } = placement;
  const notes = passage.notes.map((note) => ({
    ...note,
    x: startX + note.position * (endX - startX),
  }));
  const beamGroups = getBeamGroups(notes);
  const tupletEndNotes = new Set(
    passage.tupletRows
      .flat()
      .filter(({ firstIndex, lastIndex }) => firstIndex < lastIndex)
      .map(({ lastIndex }) => notes[lastIndex]),
  );

  // VexFlow draws a flag outside any named group.
  const noteShapes = recordShapes('flag', { y: staffY }, (context) => {
    for (const group of beamGroups) {
      const groupNotes = group.map((note) => ({
        staveNote: createStaveNote(note),
        x: note.x,
        endsSubgroup: tupletEndNotes.has(note),
      }));
      drawNoteGroup(context, groupNotes, stemLength);
    }
  });
  const markShapes = notes.flatMap((note) => engraveNoteMarks(note, placement));
  const accents = markShapes.filter(({ kind }) => kind === 'accent');

  return [
    ...noteShapes,
    ...markShapes,
    ...notes.flatMap((note) => engraveGraceNotes(note, staffY)),
    ...engraveTuplets(passage.tupletRows, beamGroups, staffY - stemLength, accents),
  ];
}
