import type { Hand } from '../types/exercise';
import { getOppositeHand } from './getOppositeHand';

export function swapHands<Stroke extends { hand: Hand }>(strokes: readonly Stroke[]): Stroke[] {
  return strokes.map((stroke) => ({ ...stroke, hand: getOppositeHand(stroke.hand) }));
}
