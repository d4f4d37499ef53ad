import type { Hand } from '../types/exercise';

export function getOppositeHand(hand: Hand): Hand {
  return hand === 'R' ? 'L' : 'R';
}
