import { createBankSample } from '../../scripts/bank/bankSample';
import {
  BANK_SAMPLE_RATE,
  encodeInstrumentFile,
  getFrameCount,
} from '../../scripts/bank/instrumentFile';
import type { InstrumentId } from '../../src/modules/instruments/instruments';
import { SAMPLES, type Sample } from '../../src/modules/instruments/samples';
import type { SampleBank } from './sampleBank';

const PEAK_AMPLITUDE = 0.2;

/** Returns a decaying sine at the sample's measured pitch, with the sample's length. */
function synthesizeTone(sample: Sample): Float32Array {
  const frequencyHz = sample.measuredHz ?? 70 + 35 * sample.degree;
  const radiansPerFrame = (2 * Math.PI * frequencyHz) / BANK_SAMPLE_RATE;
  const frames = new Float32Array(getFrameCount(sample.durationSeconds));
  const { sin } = Math;
  for (let index = 0; index < frames.length; index++) {
    const envelope = (1 - index / frames.length) ** 3;
    frames[index] = PEAK_AMPLITUDE * envelope * sin(radiansPerFrame * index);
  }
  return frames;
}

/** Returns an instrument file of plain tones, for use without the recordings. */
async function createStandInInstrumentFile(instrument: InstrumentId): Promise<Uint8Array> {
  return encodeInstrumentFile(
    SAMPLES.filter(sample => sample.instrument === instrument).map(sample =>
      createBankSample(sample, synthesizeTone(sample)),
    ),
  );
}

export const STAND_IN_BANK: SampleBank = {
  isStandIn: true,
  readInstrumentFile: createStandInInstrumentFile,
};
