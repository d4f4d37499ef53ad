import type { Hand, StrokeEvent } from '../../types/exercise';
import { getOppositeHand } from '../../utils/getOppositeHand';
import type { CharacterShape } from '../drawing/Shape';
import { getUnionBounds } from '../drawing/bounds';
import { drawCenteredText } from '../drawing/drawCenteredText';
import { getTickPoint, type ScoreGeometry } from '../scoreGeometry';

// 16, 13 and 9 points in a score that is 342 points wide.
export const ACCENT_FONT_SIZE = 28.5;
export const TAP_FONT_SIZE = 23.2;
const GRACE_FONT_SIZE = 16;

/** From the staff line down to the baseline of the letters. */
export const LETTER_BASELINE_OFFSET = 41;

const GRACE_LETTER_PITCH = 8.6;
/** From the centre of the last grace letter to the left edge of the main letter. */
const GRACE_LETTER_OFFSET = 6.5;

/** `staffY` is the y of the staff line above the letter. */
export function drawLetter(
  hand: Hand,
  centerX: number,
  staffY: number,
  fontSize: number,
): CharacterShape[] {
  return drawCenteredText(hand === 'R' ? 'rightLetter' : 'leftLetter', hand, {
    centerX,
    baselineY: staffY + LETTER_BASELINE_OFFSET,
    fontSize,
  });
}

export function drawMainLetter(
  { tick, hand, accent }: StrokeEvent,
  geometry: ScoreGeometry,
): CharacterShape[] {
  const { x, y } = getTickPoint(geometry, tick);
  return drawLetter(hand, x, y, accent ? ACCENT_FONT_SIZE : TAP_FONT_SIZE);
}

/** Returns the letters in playing order. Each main letter is centred on its tick. */
export function engraveSticking(
  events: readonly StrokeEvent[],
  geometry: ScoreGeometry,
): CharacterShape[] {
  return events.flatMap((event) => {
    const mainLetter = drawMainLetter(event, geometry);
    if (event.graceCount === 0) return mainLetter;

    const graceHand = getOppositeHand(event.hand);
    const staffY = getTickPoint(geometry, event.tick).y;
    const lastX = getUnionBounds(mainLetter).left - GRACE_LETTER_OFFSET;
    const firstX = lastX - (event.graceCount - 1) * GRACE_LETTER_PITCH;
    const graceLetters = Array.from({ length: event.graceCount }, (_, index) =>
      drawLetter(graceHand, firstX + index * GRACE_LETTER_PITCH, staffY, GRACE_FONT_SIZE),
    );
    return [...graceLetters.flat(), ...mainLetter];
  });
}
