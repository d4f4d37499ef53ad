import { createHash } from 'node:crypto';

/** Returns a uniform number in [0, 1). */
export type Random = () => number;

/** Returns a 32-bit linear congruential generator. The same `seed` gives the same sequence. */
export function createRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readUInt32LE();
  return () => {
    state = (state * 1_664_525 + 1_013_904_223) % 2 ** 32;
    return state / 2 ** 32;
  };
}
