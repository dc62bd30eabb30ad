import { applyFilters, designHighPass, designHighShelf } from './filters';
import { getFrameCount } from './instrumentFile';

// The K-weighting of ITU-R BS.1770, and the offset that cancels its gain at 1 kHz.
const K_WEIGHTING = [designHighShelf(1500, Math.SQRT1_2, 4), designHighPass(38, 0.5)];
const K_WEIGHTING_OFFSET_DB = -0.691;

// The ear integrates a stroke over about 200 ms. The standard's 400 ms underrates short ones.
const WINDOW_FRAME_COUNT = getFrameCount(0.2);

export function convertGainToDb(gain: number): number {
  return 20 * Math.log10(gain);
}

export function convertDbToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

/** Returns the largest absolute value. */
export function measurePeak(frames: Float32Array): number {
  const { abs, max } = Math;
  let peak = 0;
  for (let index = 0; index < frames.length; index++) {
    peak = max(peak, abs(frames[index]));
  }
  return peak;
}

/** Returns the mean square of the strongest 200 ms. */
export function measureMaximumPower(frames: Float32Array): number {
  const { max } = Math;
  let energy = 0;
  let maximumEnergy = 0;
  for (let index = 0; index < frames.length; index++) {
    const leavingValue = index < WINDOW_FRAME_COUNT ? 0 : frames[index - WINDOW_FRAME_COUNT];
    energy += frames[index] * frames[index] - leavingValue * leavingValue;
    maximumEnergy = max(maximumEnergy, energy);
  }
  return maximumEnergy / WINDOW_FRAME_COUNT;
}

/** Returns the K-weighted level of the loudest 200 ms, in LUFS. */
export function measureLoudness(frames: Float32Array): number {
  const power = measureMaximumPower(applyFilters(frames, K_WEIGHTING));
  return 10 * Math.log10(power) + K_WEIGHTING_OFFSET_DB;
}
