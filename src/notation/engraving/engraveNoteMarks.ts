import type { PathShape } from '../drawing/Shape';
import { drawGlyph, getGlyphWidth } from '../drawing/primitives';
import { recordShapes } from '../drawing/recordShapes';
import { getBeamCount } from '../getBeamCount';
import type { GroupNote } from './Passage';
import { BEAM_PITCH, NOTEHEAD_WIDTH, SLASH_PITCH, STEM_OFFSET_X } from './metrics';

const ACCENT_GLYPH = 'articAccentAbove';
const ACCENT_GAP = 4.5;
const SLASH_SCALE = 0.95;

/** The outline of the z of a buzz stroke, around its centre. VexFlow has no such glyph. */
// prettier-ignore
const BUZZ_OUTLINE = [
  [6.5, -5.5], [6.5, -3.8], [-2.4, 3.7], [6, 3.7], [6, 5.5],
  [-6.5, 5.5], [-6.5, 3.8], [2.4, -3.7], [-6, -3.7], [-6, -5.5],
] as const;

/** Returns the middle of the part of the stem between the notehead and the beams. */
function getStemCenter({ x, value }: GroupNote, stemLength: number): { x: number; y: number } {
  const hasStem = value > 1;
  const freeLength = stemLength - getBeamCount(value) * BEAM_PITCH;
  return { x: hasStem ? x + STEM_OFFSET_X : x, y: -4 - freeLength / 2 };
}

function drawSlashes(note: GroupNote, stemLength: number): PathShape[] {
  const { slashCount = 0 } = note;
  const { x, y } = getStemCenter(note, stemLength);
  const topY = y - ((slashCount - 1) * SLASH_PITCH) / 2;
  return Array.from({ length: slashCount }, (_, index) =>
    drawGlyph('slash', 'tremolo1', { x, y: topY + index * SLASH_PITCH, scale: SLASH_SCALE }),
  ).flat();
}

function drawBuzz(note: GroupNote, stemLength: number): PathShape[] {
  return recordShapes('buzz', getStemCenter(note, stemLength), (context) => {
    const [firstPoint, ...otherPoints] = BUZZ_OUTLINE;
    context.beginPath().moveTo(...firstPoint);
    otherPoints.forEach(([x, y]) => context.lineTo(x, y));
    context.closePath().fill();
  });
}

function drawDot({ x }: GroupNote): PathShape[] {
  return drawGlyph('dot', 'augmentationDot', { x: x + NOTEHEAD_WIDTH / 2 + 4.5, y: -4.5 });
}

function drawAccent({ x }: GroupNote, stemLength: number): PathShape[] {
  // Between the notehead and the stem, where it reads as centred on the note.
  const centerX = x + STEM_OFFSET_X / 2;
  return drawGlyph('accent', ACCENT_GLYPH, {
    x: centerX - getGlyphWidth(ACCENT_GLYPH) / 2,
    y: -stemLength - ACCENT_GAP,
  });
}

/** Engraves the marks of a note at fixed heights, so that they line up along a passage. */
export function engraveNoteMarks(note: GroupNote, stemLength: number): PathShape[] {
  return [
    ...drawSlashes(note, stemLength),
    ...(note.isBuzz ? drawBuzz(note, stemLength) : []),
    ...(note.isDotted ? drawDot(note) : []),
    ...(note.isAccented ? drawAccent(note, stemLength) : []),
  ];
}
