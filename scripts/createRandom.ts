const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

/** Returns a uniform number between 0 and 1. */
export type Random = () => number;

/** Returns a Lehmer generator. The same `seed` gives the same sequence. */
export function createRandom(seed: string): Random {
  let state = 1;
  for (const character of seed) state = (state * MULTIPLIER + character.charCodeAt(0)) % MODULUS;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
