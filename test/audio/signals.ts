/** Returns a sine at 44.1 kHz. */
export function createSine({ frequencyHz = 440, seconds = 1, amplitude = 0.5 }): Float32Array {
  const { sin, PI } = Math;
  return new Float32Array(Math.round(seconds * 44100)).map(
    (_, index) => amplitude * sin((2 * PI * frequencyHz * index) / 44100),
  );
}

/** Returns the sum of two signals of equal length. */
export function mixSignals(first: Float32Array, second: Float32Array): Float32Array {
  return first.map((value, index) => value + second[index]);
}
