import type { WrittenNote } from '../../types/exercise';
import { getItemAt } from '../../utils/getItemAt';
import type { PathShape } from '../drawing/Shape';
import { drawArc } from '../drawing/primitives';
import { getTickPoint, type ScoreGeometry } from '../scoreGeometry';

/** From the centre of a notehead to the end of its tie. */
const TIE_OFFSET_X = 2.5;
const TIE_OFFSET_Y = 7.5;
const MIN_TIE_DEPTH = 4;
const MAX_TIE_DEPTH = 7.5;
const TIE_DEPTH_PER_WIDTH = 0.03;

/** The length of the part of a tie or roll bracket that continues from the previous system. */
export const CONTINUATION_WIDTH = 28;

function drawTie(startX: number, endX: number, staffY: number): PathShape[] {
  const depth = Math.min(MAX_TIE_DEPTH, MIN_TIE_DEPTH + (endX - startX) * TIE_DEPTH_PER_WIDTH);
  const y = staffY + TIE_OFFSET_Y;
  return drawArc('tie', [startX + TIE_OFFSET_X, y], [endX - TIE_OFFSET_X, y], depth);
}

export function engraveTies(notes: readonly WrittenNote[], geometry: ScoreGeometry): PathShape[] {
  return notes.flatMap((note, index) => {
    if (!note.isTied) return [];

    const start = getTickPoint(geometry, note.tick);
    const end = getTickPoint(geometry, getItemAt(notes, index + 1).tick);
    if (start.y === end.y) return drawTie(start.x, end.x, start.y);
    return [
      ...drawTie(start.x, geometry.endX, start.y),
      ...drawTie(end.x - CONTINUATION_WIDTH, end.x, end.y),
    ];
  });
}
