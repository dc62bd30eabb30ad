const HOP_SECONDS = 0.001;
const ATTACK_HOP_COUNT = 10;
const HISTORY_HOP_COUNT = 20;
const MIN_GAP_HOP_COUNT = 50;
/** An attack has at least this many times the energy of the sound before it. */
const MIN_ENERGY_RATIO = 2;
/** Sound this far below the loudest attack (30 dB) is background. */
const BACKGROUND_ENERGY_RATIO = 1e-3;

/** Returns the energy of the first difference in each hop, which favours attacks over ringing. */
function computeHopEnergies(frames: Float32Array, hopFrameCount: number): Float64Array {
  const energies = new Float64Array(Math.ceil(frames.length / hopFrameCount));
  const { floor } = Math;
  frames.forEach((value, index) => {
    energies[floor(index / hopFrameCount)] += (value - (frames[index - 1] ?? 0)) ** 2;
  });
  return energies;
}

function computeMean(energies: Float64Array, startIndex: number, count: number): number {
  const window = energies.subarray(Math.max(0, startIndex), startIndex + count);
  return window.reduce((sum, energy) => sum + energy, 0) / count;
}

/**
 * Returns the times in seconds at which notes start, to about 10 ms. It finds a note that is louder
 * than what is still ringing; for one within a dense mix, compare `measureLevelAt` around its time.
 */
export function findOnsets(frames: Float32Array, sampleRate: number): number[] {
  const hopFrameCount = Math.round(HOP_SECONDS * sampleRate);
  const energies = computeHopEnergies(frames, hopFrameCount);
  const attacks = energies.map((_, index) => computeMean(energies, index, ATTACK_HOP_COUNT));
  const background = BACKGROUND_ENERGY_RATIO * attacks.reduce((a, b) => Math.max(a, b), 0);
  const ratios = attacks.map(
    (attack, index) =>
      attack / (background + computeMean(energies, index - HISTORY_HOP_COUNT, HISTORY_HOP_COUNT)),
  );

  const onsets = [];
  for (let index = 0; index < ratios.length; index++) {
    if (ratios[index] >= MIN_ENERGY_RATIO) {
      const candidates = ratios.subarray(index, index + 2 * ATTACK_HOP_COUNT);
      index += candidates.indexOf(Math.max(...candidates));
      onsets.push((index * hopFrameCount) / sampleRate);
      index += MIN_GAP_HOP_COUNT;
    }
  }
  return onsets;
}
