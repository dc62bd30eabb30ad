import { getEqualTemperedPitch, getCentsBetween } from '../instruments/pitch';
import { getInstrumentSamples, type Sample } from '../instruments/samples';
import { TUNINGS, type Tuning } from '../instruments/tuning';

interface ScaleTone {
  readonly sample: Sample;
  /** The pitch as a fractional MIDI note, so 1 is 100 cents. */
  readonly semitones: number;
  /** The interval up from the tone below, or null for the lowest. */
  readonly stepCents: number | null;
}

/** Returns the saron's measured tones from middle 1 up to high 1, where it has that bar. */
export function getScaleTones(tuning: Tuning): ScaleTone[] {
  const samples = getInstrumentSamples('saron', tuning).filter(
    ({ degree, octave }) => octave === 0 || (octave === 1 && degree === 1),
  );
  return samples.map((sample, index) => {
    const { midiNote, centsFromNearest12TET } = getEqualTemperedPitch(sample.measuredHz!);
    return {
      sample,
      semitones: midiNote + centsFromNearest12TET / 100,
      stepCents:
        index === 0 ? null : getCentsBetween(samples[index - 1].measuredHz!, sample.measuredHz!),
    };
  });
}

/** Returns the MIDI notes of the piano keys that span both scales. */
export function getKeyRange(): { lowestKey: number; highestKey: number } {
  const keys = TUNINGS.flatMap(getScaleTones).map(tone => Math.round(tone.semitones));
  return { lowestKey: Math.min(...keys), highestKey: Math.max(...keys) };
}
