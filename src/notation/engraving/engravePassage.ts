import { StaveNote } from 'vexflow/bravura';
import { getItemAt } from '../../utils/getItemAt';
import type { PathShape } from '../drawing/Shape';
import { recordShapes, roundCoordinate } from '../drawing/recordShapes';
import { translateShapes } from '../drawing/translateShapes';
import type { GroupNote, Passage, PassageNote, PassagePlacement } from './Passage';
import { drawNoteGroup, SNARE_KEYS } from './drawNoteGroup';
import { engraveGraceNotes } from './engraveGraceNotes';
import { engraveNoteMarks } from './engraveNoteMarks';
import { engraveTuplets } from './engraveTuplets';
import { getBeamGroups } from './getBeamGroups';

/** Beam groups by their content. Most beats repeat, and moving shapes is faster than engraving. */
export type GroupCache = Record<string, PathShape[]>;

/** Engraves one beam group with its staff line at y = 0. */
function engraveGroup(notes: readonly GroupNote[], stemLength: number): PathShape[] {
  const staveNotes = notes.map(({ value, isRest, x, endsSubgroup }) => ({
    staveNote: new StaveNote({ keys: SNARE_KEYS, duration: isRest ? `${value}r` : String(value) }),
    x,
    endsSubgroup,
  }));
  return [
    // VexFlow draws a flag outside any named group.
    ...recordShapes('flag', {}, (context) => drawNoteGroup(context, staveNotes, stemLength)),
    ...notes.flatMap((note) => engraveNoteMarks(note, stemLength)),
    ...notes.flatMap(engraveGraceNotes),
  ];
}

/** Omits `position` and `beamIndex`, which would give equal groups different cache keys. */
function createGroupNote(note: PassageNote, x: number, endsSubgroup: boolean): GroupNote {
  const { value, isRest, isDotted, isAccented, isBuzz, slashCount, graceCount } = note;
  return { x, endsSubgroup, value, isRest, isDotted, isAccented, isBuzz, slashCount, graceCount };
}

export function engravePassage(
  { notes, tupletRows }: Passage,
  { startX, endX, staffY, stemLength }: PassagePlacement,
  groupCache: GroupCache = {},
): PathShape[] {
  const tupletEndNotes = new Set(
    tupletRows
      .flat()
      .filter(({ firstIndex, lastIndex }) => firstIndex < lastIndex)
      .map(({ lastIndex }) => notes[lastIndex]),
  );
  const groups = getBeamGroups(notes).map((group) =>
    group.map((note) =>
      createGroupNote(note, startX + note.position * (endX - startX), tupletEndNotes.has(note)),
    ),
  );

  const noteShapes = groups.flatMap((group) => {
    const groupX = getItemAt(group, 0).x;
    const localNotes = group.map((note) => ({ ...note, x: roundCoordinate(note.x - groupX) }));
    const key = JSON.stringify([localNotes, stemLength]);
    groupCache[key] ??= engraveGroup(localNotes, stemLength);
    return translateShapes(groupCache[key], groupX, staffY);
  });
  const accents = noteShapes.filter(({ kind }) => kind === 'accent');
  return [...noteShapes, ...engraveTuplets(tupletRows, groups, staffY - stemLength, accents)];
}
