import fc from 'fast-check';
import {
  createCompositionArbitrary,
  createTrackArbitrary,
  PROPERTY_OPTIONS,
} from '../../../../test/arbitraries';
import { readMidi, replayTracks } from '../../../../test/midi/replayMidi';
import { getCentsBetween } from '../../instruments/pitch';
import { getSample } from '../../instruments/samples';
import { createExportJob, getElapsedBeats, getLoopBeatCount } from '../exportJob';
import { PROGRAMS } from './generalMidi';
import { exportMidi, getMidiInstruments, getMidiTracks } from './exportMidi';

/** Half of the shortest step. A note that waits for a channel is late by far less. */
const MAX_DELAY_BEATS = 1 / 8;

const pieceArbitrary = createCompositionArbitrary({ maxGonganCount: 2 });

/** Twelve audible tracks in octaves, which can need more channels than MIDI has. */
const densePieceArbitrary = pieceArbitrary.chain(({ composition, shape }) => {
  const trackArbitrary = createTrackArbitrary(composition.gonganCount * shape.beats).map(track => ({
    ...track,
    muted: false,
    solo: false,
    octaveDoubling: true,
  }));
  return fc
    .array(trackArbitrary, { minLength: 12, maxLength: 12 })
    .map(tracks => ({ composition: { ...composition, tracks }, shape }));
});

const jobArbitrary = fc
  .record({
    piece: fc.oneof(pieceArbitrary, densePieceArbitrary),
    startsOnGong: fc.boolean(),
    includesBaseInMidi: fc.boolean(),
  })
  .map(({ piece: { composition, shape }, ...options }) =>
    createExportJob(composition, shape, composition.tuning, { loopCount: 4, ...options }),
  );

const cases = fc.sample(jobArbitrary, PROPERTY_OPTIONS).map(job => {
  const { bytes, warning } = exportMidi(job);
  return { job, warning, tracks: readMidi(bytes).tracks.slice(1) };
});

/** Returns each instrument's expected strokes with the notes that a synthesizer plays for it. */
function replayByInstrument({ job, tracks }) {
  const notes = replayTracks(tracks);
  return getMidiInstruments(job).map((instrument, index) => ({
    instrument,
    notes: notes.filter(note => note.trackName === tracks[index].name),
    strokes: getMidiTracks(job)
      .filter(track => track.instrument === instrument)
      .flatMap(track => track.events)
      .map(event => ({
        beat: getElapsedBeats(job.schedule, event.beat),
        measuredHz: getSample(event.sampleId).measuredHz,
      })),
  }));
}

function isSameStroke(note, { beat, measuredHz }) {
  return (
    note.startBeat >= beat &&
    note.startBeat < beat + MAX_DELAY_BEATS &&
    (measuredHz === null
      ? note.frequencyHz === null
      : Math.abs(getCentsBetween(measuredHz, note.frequencyHz)) < 1)
  );
}

const parts = cases.flatMap(exported => replayByInstrument(exported));

test('the random compositions include some that exhaust the channels', () => {
  expect(cases.some(({ warning }) => warning !== null)).toBe(true);
});

test('every note is within 1 cent of a stroke of the composition', () => {
  for (const { notes, strokes } of parts) {
    expect(notes.filter(note => !strokes.some(stroke => isSameStroke(note, stroke)))).toEqual([]);
  }
});

test('every stroke of the composition has a note', () => {
  for (const { notes, strokes } of parts) {
    expect(strokes.filter(stroke => !notes.some(note => isSameStroke(note, stroke)))).toEqual([]);
  }
});

test('every note has the program of its instrument', () => {
  for (const { instrument, notes } of parts) {
    expect(notes.filter(note => note.program !== PROGRAMS[instrument])).toEqual([]);
  }
});

test('every note ends after its start and within the loop', () => {
  for (const { job, tracks } of cases) {
    const beatCount = getLoopBeatCount(job.schedule);
    const isValid = note => note.endBeat > note.startBeat && note.endBeat <= beatCount;

    expect(replayTracks(tracks).filter(note => !isValid(note))).toEqual([]);
  }
});

test('a track sounds the same alone as with the others', () => {
  for (const { tracks } of cases) {
    const notesTogether = replayTracks(tracks);

    for (const track of tracks) {
      expect(replayTracks([track])).toEqual(
        notesTogether.filter(note => note.trackName === track.name),
      );
    }
  }
});
