import type { StrokeEvent } from '../../types/exercise';
import { chunkItems } from '../../utils/chunkItems';
import { getItemAt } from '../../utils/getItemAt';
import type { PathShape, Shape } from '../drawing/Shape';
import { expandBounds, getUnionBounds } from '../drawing/bounds';
import { CAP_HEIGHT_EMS, drawCenteredText } from '../drawing/drawCenteredText';
import { drawLine, drawPolyline } from '../drawing/primitives';
import { STEM_WIDTH } from '../engraving/metrics';
import { getTickPoint, type ScoreGeometry } from '../scoreGeometry';
import { drawMainLetter, LETTER_BASELINE_OFFSET } from './engraveSticking';
import { CONTINUATION_WIDTH } from './engraveTies';

/** From the staff line down to the bracket. */
const BRACKET_OFFSET = LETTER_BASELINE_OFFSET + 16;
const LINE_WIDTH = STEM_WIDTH;
const HOOK_LENGTH = 8;
const COUNT_FONT_SIZE = 22;
const COUNT_PADDING = 5;

function drawHookedLine(hookX: number, otherX: number, y: number): PathShape[] {
  return drawPolyline(
    'rollBracket',
    [
      [hookX, y - HOOK_LENGTH],
      [hookX, y],
      [otherX, y],
    ],
    LINE_WIDTH,
  );
}

function engraveRollBracket(roll: readonly StrokeEvent[], geometry: ScoreGeometry): Shape[] {
  const firstEvent = getItemAt(roll, 0);
  const lastEvent = getItemAt(roll, -1);
  const startX = getUnionBounds(drawMainLetter(firstEvent, geometry)).left + LINE_WIDTH / 2;
  const endX = getUnionBounds(drawMainLetter(lastEvent, geometry)).right - LINE_WIDTH / 2;
  const startY = getTickPoint(geometry, firstEvent.tick).y + BRACKET_OFFSET;
  const endY = getTickPoint(geometry, lastEvent.tick).y + BRACKET_OFFSET;

  // A bracket that crosses a system break is left open there, with its count on the first part.
  const isSplit = startY !== endY;
  const count = drawCenteredText('rollCount', String(roll.length), {
    centerX: (startX + (isSplit ? geometry.endX : endX)) / 2,
    baselineY: startY + (COUNT_FONT_SIZE * CAP_HEIGHT_EMS) / 2,
    fontSize: COUNT_FONT_SIZE,
  });
  const countBounds = expandBounds(getUnionBounds(count), COUNT_PADDING);
  const closingLines = isSplit
    ? [
        ...drawLine(
          'rollBracket',
          [countBounds.right, startY],
          [geometry.endX, startY],
          LINE_WIDTH,
        ),
        ...drawHookedLine(endX, geometry.startX - CONTINUATION_WIDTH, endY),
      ]
    : drawHookedLine(endX, countBounds.right, endY);

  return [...drawHookedLine(startX, countBounds.left, startY), ...count, ...closingLines];
}

/** Brackets each run of `rollStrokeCount` events under its letters. */
export function engraveRollBrackets(
  events: readonly StrokeEvent[],
  rollStrokeCount: number,
  geometry: ScoreGeometry,
): Shape[] {
  return chunkItems(events, rollStrokeCount).flatMap((roll) => engraveRollBracket(roll, geometry));
}
