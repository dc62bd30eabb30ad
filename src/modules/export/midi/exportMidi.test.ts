import { createNotatedTrack, createPiece } from '../../../../test/factories';
import { readMidi, replayMidi } from '../../../../test/midi/replayMidi';
import { LANCARAN } from '../../cycle/forms';
import { getEqualTemperedPitch } from '../../instruments/pitch';
import { findSample } from '../../instruments/samples';
import { createExportJob, DEFAULT_EXPORT_OPTIONS } from '../exportJob';
import { exportMidi } from './exportMidi';

const ONE_NOTE = '1... .... .... ....';

function exportTracks(tracks, fields = {}, options = {}) {
  const composition = createPiece(tracks, { tempo: 120, ...fields });
  return exportMidi(
    createExportJob(composition, LANCARAN, 'pelog', { ...DEFAULT_EXPORT_OPTIONS, ...options }),
  );
}

const exportFile = (...args) => readMidi(exportTracks(...args).bytes);
const exportNotes = (...args) => replayMidi(exportTracks(...args).bytes);
const getTrackNames = file => file.tracks.slice(1).map(track => track.name);
const getSpans = notes => notes.map(note => [note.startBeat, note.endBeat]);
const getEvents = (track, type) => track.events.filter(event => event.type === type);

describe('tracks', () => {
  test('writes format 1 with a tempo track named after the composition', () => {
    const file = exportFile([createNotatedTrack()], { name: 'Gendhing ꦒ 🎵', tempo: 96 });

    expect(file.format).toBe(1);
    expect(file.tracks[0].name).toBe('Gendhing ꦒ 🎵');
    expect(getEvents(file.tracks[0], 'setTempo')[0].microsecondsPerBeat).toBe(625_000);
  });

  test('marks each gong', () => {
    const [tempoTrack] = exportFile([], { gonganCount: 3 }).tracks;

    expect(getEvents(tempoTrack, 'marker').map(event => event.beat)).toEqual([15, 31, 47]);
  });

  test('names one track per instrument', () => {
    const tracks = ['saron', 'gender', 'saron'].map(id => createNotatedTrack(id));

    expect(getTrackNames(exportFile(tracks))).toEqual(['Saron', 'Gender']);
  });

  test('ends every track at the end of the last beat', () => {
    const file = exportFile([createNotatedTrack('saron', ONE_NOTE), createNotatedTrack('gender')]);

    expect(file.tracks.map(track => track.events.at(-1).beat)).toEqual([16, 16, 16]);
  });

  test('omits a muted track', () => {
    const tracks = [
      createNotatedTrack('saron', ONE_NOTE, { muted: true }),
      createNotatedTrack('gambang'),
    ];

    expect(getTrackNames(exportFile(tracks))).toEqual(['Gambang']);
  });

  test('omits the tracks that a solo excludes', () => {
    const tracks = [
      createNotatedTrack('saron', ONE_NOTE, { solo: true }),
      createNotatedTrack('gambang'),
    ];

    expect(getTrackNames(exportFile(tracks))).toEqual(['Saron']);
  });

  test('adds the instruments of the base on request', () => {
    const file = exportFile([], {}, { includesBaseInMidi: true });

    expect(getTrackNames(file)).toEqual(['Gong ageng', 'Kenong', 'Kempul', 'Kethuk']);
  });

  test('omits a muted base', () => {
    const file = exportFile([], { baseMuted: true }, { includesBaseInMidi: true });

    expect(getTrackNames(file)).toEqual([]);
  });
});

describe('notes', () => {
  test('bends the nearest equal-tempered note by the measured cents', () => {
    const { measuredHz } = findSample('saron', 'pelog', { degree: 1, octave: 0 });
    const { midiNote, centsFromNearest12TET } = getEqualTemperedPitch(measuredHz);

    expect(exportNotes([createNotatedTrack('saron', ONE_NOTE)])).toMatchObject([
      { key: midiNote, bend: Math.round((centsFromNearest12TET / 200) * 8192) },
    ]);
  });

  test('converts volume to velocity', () => {
    const [note] = exportNotes([createNotatedTrack('saron', ONE_NOTE, { volume: 0.25 })]);

    expect(note.velocity).toBe(32);
  });

  test('plays the kendhang on the hand drums of channel 10', () => {
    const notes = exportNotes([createNotatedTrack('kendhang', '1234 567. .... ....')]);

    expect(notes.map(note => note.channel)).toEqual(Array(7).fill(9));
    expect(notes.map(note => note.key)).toEqual([64, 63, 62, 60, 63, 61, 64]);
  });

  test('plays the gambang as a marimba', () => {
    expect(exportNotes([createNotatedTrack('gambang', ONE_NOTE)])[0].program).toBe(12);
  });

  test('ends a note at the next note, the end of its sample or the end of the loop', () => {
    const notes = exportNotes([createNotatedTrack('bonangBarung', '1.2. .... .... ..3.')]);

    expect(getSpans(notes)).toEqual([
      [0, 2],
      [2, 8],
      [14, 16],
    ]);
  });

  test.each(['Kethuk', 'Kempul'])('holds each %s stroke of the base for one beat', name => {
    const notes = exportNotes([], {}, { includesBaseInMidi: true });

    const lengths = notes
      .filter(note => note.trackName === name)
      .map(note => note.endBeat - note.startBeat);
    expect(new Set(lengths)).toEqual(new Set([1]));
  });

  test('moves the gong to the first tick and the rest one beat later', () => {
    const track = createNotatedTrack('saron', '1... .... .... ...5');

    const { bytes } = exportTracks([track], {}, { startsOnGong: true });

    expect(replayMidi(bytes).map(note => note.startBeat)).toEqual([0, 1]);
    expect(getEvents(readMidi(bytes).tracks[0], 'marker')).toMatchObject([{ beat: 0 }]);
  });
});

describe('channels', () => {
  const createChord = (instrument, degrees, pattern = 'x... .... .... ....') =>
    [...degrees].map(degree =>
      createNotatedTrack(instrument, pattern.replace('x', degree), { octaveDoubling: true }),
    );

  test('keeps a melody on one channel', () => {
    const notes = exportNotes([createNotatedTrack()]);

    expect(new Set(notes.map(note => note.channel))).toEqual(new Set([0]));
  });

  test('moves an overlapping note with another bend to a spare channel', () => {
    const notes = exportNotes([
      createNotatedTrack('saron', ONE_NOTE),
      createNotatedTrack('saron', '.2.. .... .... ....'),
      createNotatedTrack('gambang', '..3. .... .... ....'),
    ]);

    expect(notes.map(note => note.channel)).toEqual([0, 2, 1]);
  });

  test('writes a unison of two tracks as one note', () => {
    const tracks = [0.5, 1].map(volume => createNotatedTrack('saron', ONE_NOTE, { volume }));

    expect(exportNotes(tracks)).toMatchObject([{ velocity: 127 }]);
  });

  test('fits a full ensemble and the base without a warning', () => {
    const tracks = [
      ...['saron', 'saronDemung', 'saronPeking', 'slenthem', 'kempyang', 'kendhang'].map(id =>
        createNotatedTrack(id),
      ),
      ...['bonangBarung', 'bonangPanerus'].map(id =>
        createNotatedTrack(id, undefined, { octaveDoubling: true }),
      ),
    ];

    expect(exportTracks(tracks, {}, { includesBaseInMidi: true }).warning).toBeNull();
  });

  describe('when a sixteenth pitch starts', () => {
    const tracks = [
      createNotatedTrack('bonangBarung', '2... .... .... ....'),
      ...createChord('gender', '12356', '.x.. .... .... ....'),
      ...createChord('genderPanerus', '12', '.x.. .... .... ....'),
      createNotatedTrack('bonangBarung', '..3. .... .... ....'),
    ];

    test('shortens the oldest note', () => {
      expect(getSpans(exportNotes(tracks))[0]).toEqual([0, 2]);
    });

    test('warns', () => {
      expect(exportTracks(tracks).warning).toContain('1 note ends early');
    });
  });

  test('keeps every note of a chord that needs more than 15 channels', () => {
    const tracks = [...createChord('bonangBarung', '123567'), ...createChord('gender', '12356')];

    expect(exportNotes(tracks)).toHaveLength(22);
  });
});
