import { BANK_SAMPLE_RATE } from './instrumentFile';

/** A second-order filter: the numerator's coefficients, then the denominator's. */
export type Biquad = readonly [
  b0: number,
  b1: number,
  b2: number,
  a0: number,
  a1: number,
  a2: number,
];

// The designs are Robert Bristow-Johnson's, from the Audio EQ Cookbook.
function getDesignTerms(frequencyHz: number, q: number): { cosine: number; alpha: number } {
  const radiansPerFrame = (2 * Math.PI * frequencyHz) / BANK_SAMPLE_RATE;
  return { cosine: Math.cos(radiansPerFrame), alpha: Math.sin(radiansPerFrame) / (2 * q) };
}

export function designHighPass(cutoffHz: number, q: number): Biquad {
  const { cosine, alpha } = getDesignTerms(cutoffHz, q);
  return [(1 + cosine) / 2, -(1 + cosine), (1 + cosine) / 2, 1 + alpha, -2 * cosine, 1 - alpha];
}

export function designBandPass(centerHz: number, q: number): Biquad {
  const { cosine, alpha } = getDesignTerms(centerHz, q);
  return [alpha, 0, -alpha, 1 + alpha, -2 * cosine, 1 - alpha];
}

export function designHighShelf(cornerHz: number, q: number, gainDb: number): Biquad {
  const { cosine, alpha } = getDesignTerms(cornerHz, q);
  const a = 10 ** (gainDb / 40);
  const slope = 2 * Math.sqrt(a) * alpha;
  return [
    a * (a + 1 + (a - 1) * cosine + slope),
    -2 * a * (a - 1 + (a + 1) * cosine),
    a * (a + 1 + (a - 1) * cosine - slope),
    a + 1 - (a - 1) * cosine + slope,
    2 * (a - 1 - (a + 1) * cosine),
    a + 1 - (a - 1) * cosine - slope,
  ];
}

function applyBiquad(frames: Float32Array, biquad: Biquad): Float32Array {
  const [b0, b1, b2, , a1, a2] = biquad.map(coefficient => coefficient / biquad[3]);
  const output = new Float32Array(frames.length);
  let state1 = 0;
  let state2 = 0;
  for (let index = 0; index < frames.length; index++) {
    const input = frames[index];
    const value = b0 * input + state1;
    state1 = b1 * input - a1 * value + state2;
    state2 = b2 * input - a2 * value;
    output[index] = value;
  }
  return output;
}

/** Returns `frames` after each of `biquads` in turn. */
export function applyFilters(frames: Float32Array, biquads: readonly Biquad[]): Float32Array {
  return biquads.reduce(applyBiquad, frames);
}
