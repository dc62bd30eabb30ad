import type { InstrumentId } from '../../src/modules/instruments/instruments';
import type { Sample } from '../../src/modules/instruments/samples';
import type { Channels } from './decode';
import { applyFilters, designBandPass, designHighPass, designHighShelf } from './filters';
import { getFrameCount } from './instrumentFile';
import { convertDbToGain, measureMaximumPower, measurePeak } from './loudness';

const FUNDAMENTAL_BAND_Q = 12;

const BUTTERWORTH_FOURTH_ORDER_QS = [0.5412, 1.3066];
const RUMBLE_CUTOFF_RATIO = 0.6;
const BASS_CUTOFF_HZ = 35;
// Their measuredHz can be a partial above the fundamental.
const HANGING_GONGS: readonly InstrumentId[] = ['gongAgeng', 'gongSuwukan', 'kempul'];

const GONG_PARTIALS_SHELF = designHighShelf(220, Math.SQRT1_2, 9);

const MAXIMUM_LEAD_IN_SECONDS = 0.5;
const ONSET_THRESHOLD_DB = -30;
const PRE_ONSET_FRAME_COUNT = getFrameCount(0.001);
const FADE_IN_FRAME_COUNT = getFrameCount(0.0005);
const FADE_OUT_FRACTION = 0.25;

/**
 * Returns the channel that is stronger at `measuredHz`, or overall if that is null. The channels
 * can be out of phase, so their average would cancel the fundamental.
 */
export function selectChannel([left, right]: Channels, measuredHz: number | null): Float32Array {
  const band = measuredHz === null ? [] : [designBandPass(measuredHz, FUNDAMENTAL_BAND_Q)];
  const leftPower = measureMaximumPower(applyFilters(left, band));
  const rightPower = measureMaximumPower(applyFilters(right, band));
  return leftPower >= rightPower ? left : right;
}

/** Removes the room's rumble below the note. */
export function removeRumble(
  frames: Float32Array,
  { instrument, measuredHz }: Pick<Sample, 'instrument' | 'measuredHz'>,
): Float32Array {
  const cutoffHz =
    measuredHz === null || HANGING_GONGS.includes(instrument)
      ? BASS_CUTOFF_HZ
      : measuredHz * RUMBLE_CUTOFF_RATIO;
  return applyFilters(
    frames,
    BUTTERWORTH_FOURTH_ORDER_QS.map(q => designHighPass(cutoffHz, q)),
  );
}

/** Raises the gong ageng's upper partials by 9 dB: a phone's speaker reproduces only those. */
export function boostGongPartials(frames: Float32Array, instrument: InstrumentId): Float32Array {
  return instrument === 'gongAgeng' ? applyFilters(frames, [GONG_PARTIALS_SHELF]) : frames;
}

/** Returns the index of the first frame above -30 dB of the peak. */
function findOnsetIndex(frames: Float32Array): number {
  const threshold = measurePeak(frames) * convertDbToGain(ONSET_THRESHOLD_DB);
  return frames.findIndex(value => Math.abs(value) > threshold);
}

/** Removes everything up to 1 ms before the onset, and fades in. */
export function trimLeadIn(frames: Float32Array): Float32Array {
  const trimmed = frames.slice(Math.max(0, findOnsetIndex(frames) - PRE_ONSET_FRAME_COUNT));
  for (let index = 0; index < FADE_IN_FRAME_COUNT; index++) {
    trimmed[index] *= index / FADE_IN_FRAME_COUNT;
  }
  return trimmed;
}

/**
 * Returns exactly `durationSeconds`, with the last quarter faded out. A shorter recording fades at
 * its own end and is padded with silence, so that the catalog's lengths hold for every source.
 */
export function fitLength(frames: Float32Array, durationSeconds: number): Float32Array {
  const { cos, PI } = Math;
  const fitted = new Float32Array(getFrameCount(durationSeconds));
  const endIndex = Math.min(frames.length, fitted.length);
  fitted.set(frames.subarray(0, endIndex));
  const fadeFrameCount = Math.round(endIndex * FADE_OUT_FRACTION);
  for (let offset = 0; offset < fadeFrameCount; offset++) {
    fitted[endIndex - 1 - offset] *= 0.5 - 0.5 * cos((PI * offset) / fadeFrameCount);
  }
  return fitted;
}

/** Returns a stereo recording as a mono note without its defects. The pitch is unchanged. */
export function correctRecording(channels: Channels, sample: Sample): Float32Array {
  const usedFrameCount = getFrameCount(MAXIMUM_LEAD_IN_SECONDS + sample.durationSeconds);
  const usedChannels = channels.map(frames => frames.subarray(0, usedFrameCount));
  const channel = selectChannel(usedChannels, sample.measuredHz);
  const filtered = boostGongPartials(removeRumble(channel, sample), sample.instrument);
  return fitLength(trimLeadIn(filtered), sample.durationSeconds);
}
