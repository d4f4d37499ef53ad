import type { Hand } from '../../src/types/exercise';
import { getOppositeHand } from '../../src/utils/getOppositeHand';

export interface StickingToken {
  hand: Hand;
  graceCount: number;
  accent: boolean;
  isBuzz: boolean;
}

/** Up to two grace strokes of the other hand, the main stroke, then the buzz and accent marks. */
const TOKEN_PATTERN = /^(l{0,2}R|r{0,2}L)z?>?$/;

function parseToken(token: string): StickingToken {
  if (!TOKEN_PATTERN.test(token)) throw new SyntaxError(`invalid sticking token "${token}"`);

  const hand = token.includes('R') ? 'R' : 'L';
  return {
    hand,
    graceCount: token.indexOf(hand),
    accent: token.includes('>'),
    isBuzz: token.includes('z'),
  };
}

function formatToken({ hand, graceCount, accent, isBuzz }: StickingToken): string {
  const graceLetters = getOppositeHand(hand).toLowerCase().repeat(graceCount);
  return `${graceLetters}${hand}${isBuzz ? 'z' : ''}${accent ? '>' : ''}`;
}

export function parseSticking(text: string): StickingToken[] {
  return text.trim().split(/\s+/).map(parseToken);
}

export function formatSticking(tokens: readonly StickingToken[]): string {
  return tokens.map(formatToken).join(' ');
}
