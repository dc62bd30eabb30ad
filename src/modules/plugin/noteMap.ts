import { weakMapMemoize } from '@reduxjs/toolkit';
import { createRange } from '../../utils/arrays';
import type { TrackVoice } from '../composition/trackRange';
import { INSTRUMENTS } from '../instruments/instruments';
import { getEqualTemperedPitch } from '../instruments/pitch';
import { getInstrumentSamples, type Sample } from '../instruments/samples';
import type { Tuning } from '../instruments/tuning';

export const MIDI_NOTE_COUNT = 128;

const SEMITONES_PER_OCTAVE = 12;
const MIDDLE_C = 60;

/** The sample that each MIDI note strikes. */
export type NoteMap = readonly Sample[];

/** Returns the measured pitch as a fractional MIDI note. */
function getMidiPitch(sample: Sample): number {
  const { midiNote, centsFromNearest12TET } = getEqualTemperedPitch(sample.measuredHz!);
  return midiNote + centsFromNearest12TET / 100;
}

/** Moves `note` by octaves until it is within `lowest` to `highest`, or as near as it gets. */
function foldIntoRange(note: number, lowest: number, highest: number): number {
  const getExcess = (pitch: number): number => Math.max(0, lowest - pitch, pitch - highest);
  const octave = note < lowest ? SEMITONES_PER_OCTAVE : -SEMITONES_PER_OCTAVE;
  let folded = note;
  while (getExcess(folded + octave) < getExcess(folded)) {
    folded += octave;
  }
  return folded;
}

/** Gives each sample its nearest key, or the next one up if a lower sample has taken that. */
function assignKeys(samples: readonly Sample[]): Map<number, Sample> {
  const samplesByKey = new Map<number, Sample>();
  let key = -1;
  for (const sample of [...samples].sort((a, b) => getMidiPitch(a) - getMidiPitch(b))) {
    key = Math.max(key + 1, Math.round(getMidiPitch(sample)));
    samplesByKey.set(key, sample);
  }
  return samplesByKey;
}

// Every patch has a note map, and `getInstrumentSamples` returns the same array each time.
const createPitchedMap = weakMapMemoize((samples: readonly Sample[]): NoteMap => {
  const samplesByKey = assignKeys(samples);
  const keys = [...samplesByKey.keys()];
  const pitches = samples.map(getMidiPitch);
  return createRange(MIDI_NOTE_COUNT).map(note => {
    const key = foldIntoRange(note, keys[0], keys.at(-1)!);
    const distances = pitches.map(pitch => Math.abs(pitch - key));
    return samplesByKey.get(key) ?? samples[distances.indexOf(Math.min(...distances))];
  });
});

/**
 * Gives each MIDI note the sample nearest in pitch, so a line keeps its shape in the set's tuning.
 * The kendhang's strokes run upwards from middle C, and repeat.
 */
export function createNoteMap(voice: TrackVoice, tuning: Tuning): NoteMap {
  const samples = getInstrumentSamples(voice.instrument, tuning, voice.articulation);
  if (INSTRUMENTS[voice.instrument].family !== 'kendhang') {
    return createPitchedMap(samples);
  }
  return createRange(MIDI_NOTE_COUNT).map(note => samples.at((note - MIDDLE_C) % samples.length)!);
}
