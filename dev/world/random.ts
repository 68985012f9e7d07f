/** Returns a uniformly distributed number in [min, max). */
export type Random = (min?: number, max?: number) => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same `seed` always gives the same sequence. */
export function createRandom(seed: number): Random {
  // The factor separates the first outputs of consecutive seeds.
  let state = ((seed * 2_654_435_761) % (MODULUS - 1)) + 1;
  return (min = 0, max = 1) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + ((max - min) * state) / MODULUS;
  };
}
