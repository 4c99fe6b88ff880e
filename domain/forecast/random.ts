/** Returns a uniformly distributed number between 0 and 1, both excluded. */
export type RandomGenerator = () => number;

const MINSTD_MODULUS = 2 ** 31 - 1;
const MINSTD_MULTIPLIER = 48_271;

/** The Park–Miller generator. `seed` is a positive integer below 2^31 − 1. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = seed;
  return () => {
    state = (state * MINSTD_MULTIPLIER) % MINSTD_MODULUS;
    return state / MINSTD_MODULUS;
  };
}

/** Knuth's multiplication method, which is exact and quick for a small `mean`. */
export function samplePoisson(mean: number, generateRandom: RandomGenerator): number {
  const threshold = Math.exp(-mean);
  let count = 0;
  for (let product = generateRandom(); product > threshold; product *= generateRandom()) count += 1;
  return count;
}
