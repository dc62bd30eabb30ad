import { clamp } from '../../utils/math';
import { INSTRUMENTS, type InstrumentId } from '../instruments/instruments';
import type { Note } from '../instruments/note';
import { getInstrumentSamples } from '../instruments/samples';
import type { Tuning } from '../instruments/tuning';
import type { Track } from './track';

/** Notation draws at most two dots above or below a note. */
const MAX_OCTAVE_OFFSET = 2;

/** The fields of a track that decide which notes it can sound. */
export type TrackVoice = Pick<Track, 'instrument' | 'articulation' | 'octave'>;

/** Whether a note's degree is a pitch, and not a drum stroke or ignored. */
export function isMelodic(instrument: InstrumentId): boolean {
  return instrument !== 'kendhang' && !INSTRUMENTS[instrument].hasSinglePitch;
}

/** Returns the instrument's notes from low to high, as steps of the track. */
export function getPlayableNotes(voice: TrackVoice, tuning: Tuning): Note[] {
  return getInstrumentSamples(voice.instrument, tuning, voice.articulation).map(sample => ({
    degree: sample.degree,
    octave: isMelodic(voice.instrument)
      ? clamp(sample.octave - voice.octave, -MAX_OCTAVE_OFFSET, MAX_OCTAVE_OFFSET)
      : 0,
  }));
}

export function hasSeveralOctaves(voice: TrackVoice, tuning: Tuning): boolean {
  return new Set(getPlayableNotes(voice, tuning).map(note => note.octave)).size > 1;
}
