// Inside Jest's sandbox, each lookup of a global such as Math is slow.
const { abs, cos, hypot, max, round, sin, sqrt, PI } = Math;

/** Returns the frames from `startSeconds` up to `endSeconds`, without copying. */
export function sliceSeconds(
  frames: Float32Array,
  sampleRate: number,
  startSeconds: number,
  endSeconds: number,
): Float32Array {
  return frames.subarray(round(startSeconds * sampleRate), round(endSeconds * sampleRate));
}

export function measurePeak(frames: Float32Array): number {
  return frames.reduce((peak, value) => max(peak, abs(value)), 0);
}

export function measureRms(frames: Float32Array): number {
  return sqrt(frames.reduce((sum, value) => sum + value * value, 0) / frames.length);
}

/** Returns the amplitude of the partial at `frequencyHz`, through a Hann window. */
export function measureLevelAt(
  frames: Float32Array,
  sampleRate: number,
  frequencyHz: number,
): number {
  const radiansPerFrame = (2 * PI * frequencyHz) / sampleRate;
  let real = 0;
  let imaginary = 0;
  frames.forEach((value, index) => {
    const windowed = value * (1 - cos((2 * PI * index) / frames.length));
    real += windowed * cos(radiansPerFrame * index);
    imaginary += windowed * sin(radiansPerFrame * index);
  });
  return (2 * hypot(real, imaginary)) / frames.length;
}
