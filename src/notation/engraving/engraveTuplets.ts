import { getItemAt } from '../../utils/getItemAt';
import type { PathShape } from '../drawing/Shape';
import { doBoundsOverlap, expandBounds, getUnionBounds } from '../drawing/bounds';
import { drawPolyline } from '../drawing/primitives';
import type { GroupNote, PassageTuplet } from './Passage';
import { drawTupletLabel } from './drawTupletLabel';
import { STEM_OFFSET_X, THIN_LINE_WIDTH } from './metrics';

/** From the stem tips to the middle of the first row. */
const FIRST_ROW_OFFSET = 11;
const ROW_PITCH = 16;
const ACCENT_ROW_HEIGHT = 13;
const ACCENT_CLEARANCE = 1.5;
const LABEL_PADDING = 3;
const BRACKET_OVERHANG = 4;
const HOOK_LENGTH = 6;

function drawBracketSide(hookX: number, innerX: number, y: number): PathShape[] {
  return drawPolyline(
    'tupletBracket',
    [
      [hookX, y + HOOK_LENGTH],
      [hookX, y],
      [innerX, y],
    ],
    THIN_LINE_WIDTH,
  );
}

function engraveTuplet(
  { firstIndex, lastIndex, label }: PassageTuplet,
  beamGroups: readonly GroupNote[][],
  y: number,
  isOuter: boolean,
): PathShape[] {
  const notes = beamGroups.flat();
  const firstNote = getItemAt(notes, firstIndex);
  const lastNote = getItemAt(notes, lastIndex);
  const left = firstNote.x + STEM_OFFSET_X - BRACKET_OVERHANG;
  const right = lastNote.x + STEM_OFFSET_X + BRACKET_OVERHANG;
  const labelShapes = drawTupletLabel(label, (left + right) / 2, y);

  // A beam over exactly the tuplet's notes shows its extent, unless other tuplets lie between.
  const isWholeBeam = beamGroups.some(
    (group) => group[0] === firstNote && group.at(-1) === lastNote,
  );
  if (isWholeBeam && !isOuter) return labelShapes;

  const labelBounds = expandBounds(getUnionBounds(labelShapes), LABEL_PADDING);
  const doesBracketFit = labelBounds.left - left >= BRACKET_OVERHANG;
  if (!doesBracketFit) return labelShapes;
  return [
    ...labelShapes,
    ...drawBracketSide(left, labelBounds.left, y),
    ...drawBracketSide(right, labelBounds.right, y),
  ];
}

/** Puts the first row level with the accents, or every row higher if it would touch one. */
export function engraveTuplets(
  tupletRows: readonly PassageTuplet[][],
  beamGroups: readonly GroupNote[][],
  stemTipY: number,
  accents: readonly PathShape[],
): PathShape[] {
  const engraveRows = (firstRowY: number): PathShape[] =>
    tupletRows.flatMap((row, rowIndex) =>
      row.flatMap((tuplet) =>
        engraveTuplet(tuplet, beamGroups, firstRowY - rowIndex * ROW_PITCH, rowIndex > 0),
      ),
    );

  const shapes = engraveRows(stemTipY - FIRST_ROW_OFFSET);
  const touchesAccent = accents
    .map(({ bounds }) => expandBounds(bounds, ACCENT_CLEARANCE))
    .some((accentBounds) => shapes.some(({ bounds }) => doBoundsOverlap(bounds, accentBounds)));
  return touchesAccent ? engraveRows(stemTipY - FIRST_ROW_OFFSET - ACCENT_ROW_HEIGHT) : shapes;
}
