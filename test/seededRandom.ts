const MODULUS = 2 ** 31 - 1;

/** Returns a repeatable source of numbers between 0 and 1, the Park-Miller generator. */
export function createSeededRandom(seed: number) {
  let state = seed;
  return () => (state = (state * 48271) % MODULUS) / MODULUS;
}
