import { StaveNote } from 'vexflow/bravura';
import type { PathShape } from '../drawing/Shape';
import { drawArc, drawLine } from '../drawing/primitives';
import { recordShapes } from '../drawing/recordShapes';
import type { GroupNote } from './Passage';
import { drawNoteGroup, SNARE_KEYS } from './drawNoteGroup';
import { NOTEHEAD_WIDTH, STEM_OFFSET_X } from './metrics';

// Smaller than VexFlow's grace notes, so that a flam fits between two 16th notes on a phone.
const GRACE_SCALE = 0.55;
const GRACE_NOTEHEAD_WIDTH = NOTEHEAD_WIDTH * GRACE_SCALE;
const GRACE_LINE_WIDTH = 1;
const GRACE_STEM_LENGTH = 22;
const GRACE_PITCH = 8.6;
/** From the centre of the last grace notehead to the centre of the main notehead. */
const GRACE_OFFSET_X = 14.6;

/** Returns the distance from the centre of a main notehead to the left edge of its first notehead. */
export function getLeftExtent(graceCount: number): number {
  if (graceCount === 0) return NOTEHEAD_WIDTH / 2;
  return GRACE_OFFSET_X + (graceCount - 1) * GRACE_PITCH + GRACE_NOTEHEAD_WIDTH / 2;
}

/** Engraves a flam's slashed grace note or a drag's beamed pair, slurred to the main note. */
export function engraveGraceNotes({ x, graceCount = 0 }: GroupNote): PathShape[] {
  if (graceCount === 0) return [];

  const isFlam = graceCount === 1;
  const firstX = x - getLeftExtent(graceCount) + GRACE_NOTEHEAD_WIDTH / 2;
  const notes = Array.from({ length: graceCount }, (_, index) => ({
    staveNote: new StaveNote({ keys: SNARE_KEYS, duration: isFlam ? '8' : '16' }),
    x: (index * GRACE_PITCH) / GRACE_SCALE,
  }));
  const noteShapes = recordShapes('flag', { x: firstX, scale: GRACE_SCALE }, (context) =>
    drawNoteGroup(context, notes, GRACE_STEM_LENGTH / GRACE_SCALE),
  );

  return [
    ...noteShapes.map((shape) =>
      shape.kind === 'stem' ? { ...shape, strokeWidth: GRACE_LINE_WIDTH } : shape,
    ),
    ...(isFlam ? drawFlamSlash(firstX + STEM_OFFSET_X * GRACE_SCALE) : []),
    ...drawArc('slur', [firstX - 0.5, 5.5], [x - 1.5, 7.5], 4.4),
  ];
}

function drawFlamSlash(stemX: number): PathShape[] {
  return drawLine('slash', [stemX - 4, -8], [stemX + 7.5, -17], GRACE_LINE_WIDTH);
}
