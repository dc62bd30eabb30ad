import FFT from 'fft.js';

const SEARCH_RATIO = 2 ** (110 / 1200);
const ZERO_PADDING_FACTOR = 2;

// Building the tables takes longer than a transform.
const fftsBySize = new Map<number, FFT>();

function getFft(fftSize: number): FFT {
  const fft = fftsBySize.get(fftSize) ?? new FFT(fftSize);
  fftsBySize.set(fftSize, fft);
  return fft;
}

function computeMagnitudeSpectrum(frames: ArrayLike<number>, fftSize: number): Float64Array {
  const { cos, hypot, PI } = Math;
  const windowed = new Float64Array(fftSize);
  for (let index = 0; index < frames.length; index++) {
    windowed[index] = frames[index] * (0.5 - 0.5 * cos((2 * PI * index) / frames.length));
  }
  const spectrum = new Float64Array(2 * fftSize);
  getFft(fftSize).realTransform(spectrum, windowed);
  return new Float64Array(fftSize / 2).map((_, bin) =>
    hypot(spectrum[2 * bin], spectrum[2 * bin + 1]),
  );
}

/**
 * Returns the frequency in Hz of the strongest peak in the Hann-windowed spectrum of `frames`.
 * With `nearHz`, only peaks within 110 cents of it count: a gamelan note's strongest partial is
 * not always its fundamental.
 */
export function measurePitch(
  frames: ArrayLike<number>,
  sampleRate: number,
  nearHz?: number,
): number {
  const fftSize = 2 ** Math.ceil(Math.log2(frames.length * ZERO_PADDING_FACTOR));
  const magnitudes = computeMagnitudeSpectrum(frames, fftSize);
  const hzPerBin = sampleRate / fftSize;
  const firstBin = nearHz ? Math.ceil(nearHz / SEARCH_RATIO / hzPerBin) : 1;
  const lastBin = nearHz ? Math.floor((nearHz * SEARCH_RATIO) / hzPerBin) : magnitudes.length - 2;

  let peakBin = firstBin;
  for (let bin = firstBin; bin <= lastBin; bin++) {
    if (magnitudes[bin] > magnitudes[peakBin]) {
      peakBin = bin;
    }
  }

  // A parabola through the three log magnitudes locates the peak between bins.
  const [below, peak, above] = magnitudes.slice(peakBin - 1, peakBin + 2).map(Math.log);
  return (peakBin + (0.5 * (below - above)) / (below - 2 * peak + above)) * hzPerBin;
}
