import type { Hand } from '../../types/exercise';
import type { Bounds, Layout } from '../drawing/Shape';
import { CAP_HEIGHT_EMS } from '../drawing/drawCenteredText';
import { drawLetter, LETTER_BASELINE_OFFSET, TAP_FONT_SIZE } from './engraveSticking';

/** Stops short of the neighbouring letters of a roll, and of a grace letter. */
const HALF_WIDTH = 8;
const VERTICAL_PADDING = 4.5;

/** The area behind an unaccented letter, relative to its point on the staff line. */
export const HIGHLIGHT_BOUNDS: Bounds = {
  left: -HALF_WIDTH,
  top: LETTER_BASELINE_OFFSET - TAP_FONT_SIZE * CAP_HEIGHT_EMS - VERTICAL_PADDING,
  right: HALF_WIDTH,
  bottom: LETTER_BASELINE_OFFSET + VERTICAL_PADDING,
};

export function layoutHighlightedLetter(hand: Hand, scale: number): Layout {
  return { shapes: drawLetter(hand, 0, 0, TAP_FONT_SIZE), viewport: HIGHLIGHT_BOUNDS, scale };
}
