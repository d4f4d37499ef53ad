const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

/** Returns a Lehmer generator of numbers between 0 and 1. `seed` is a positive integer. */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
