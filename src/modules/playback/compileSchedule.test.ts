import { createNotatedTrack, createPiece } from '../../../test/factories';
import { KETAWANG, LANCARAN } from '../cycle/forms';
import { getSample } from '../instruments/samples';
import { getBaseTrackId } from './compileBase';
import { compileSchedule, loopGongan } from './compileSchedule';

function compileTracks(tracks, { tuning = 'pelog', shape = LANCARAN, ...fields } = {}) {
  return compileSchedule(createPiece(tracks, fields, shape), shape, tuning);
}

function getBaseTrack(schedule, stroke) {
  return schedule.tracks.find(track => track.id === getBaseTrackId(stroke));
}

function getDegrees(track) {
  return track.events.map(event => getSample(event.sampleId).degree);
}

describe('tracks', () => {
  test('places the steps of a 2x track half a beat apart', () => {
    const track = createNotatedTrack('saron', '123.'.padEnd(32, '.'), { subdivision: 2 });

    expect(compileTracks([track]).tracks[0].events.map(event => event.beat)).toEqual([0, 0.5, 1]);
  });

  test('leaves out 4 and 7 in sléndro', () => {
    const track = createNotatedTrack('saron', '3457 .... .... ....');

    expect(getDegrees(compileTracks([track], { tuning: 'slendro' }).tracks[0])).toEqual([3, 5]);
  });

  test('strikes two octaves of a step with octave doubling', () => {
    const track = createNotatedTrack('bonangBarung', '5'.padEnd(16, '.'), { octaveDoubling: true });

    const { events } = compileTracks([track]).tracks[0];

    expect(events.map(event => getSample(event.sampleId).octave)).toEqual([0, -1]);
  });

  test.each([
    ['saron', 'track'],
    ['gambang', 'sample'],
  ])('gives %s the damping "%s"', (instrument, expectedDamping) => {
    const schedule = compileTracks([createNotatedTrack(instrument)]);

    expect(schedule.tracks[0].events[0].damping).toBe(expectedDamping);
  });

  test('silences the other tracks, but not the base, when one is solo', () => {
    const tracks = [createNotatedTrack('saron', undefined, { solo: true }), createNotatedTrack()];

    const isAudible = compileTracks(tracks).tracks.map(track => track.gain > 0);

    expect(isAudible).toEqual([true, false, true, true, true, true]);
  });

  test('silences only the base when the base is muted', () => {
    const schedule = compileTracks([createNotatedTrack()], { baseMuted: true });

    expect(schedule.tracks.map(track => track.gain > 0)).toEqual([
      true,
      false,
      false,
      false,
      false,
    ]);
  });

  test('reuses the events of a track whose notes did not change', () => {
    const track = createNotatedTrack();

    const { events } = compileTracks([{ ...track, volume: 0.2 }]).tracks[0];

    expect(events).toBe(compileTracks([track]).tracks[0].events);
  });
});

describe('base', () => {
  test('sounds the kenong with the gong, on the last beat', () => {
    const schedule = compileTracks([]);

    expect(getBaseTrack(schedule, 'gong').events.map(event => event.beat)).toEqual([15]);
    expect(getBaseTrack(schedule, 'kenong').events.map(event => event.beat)).toEqual([
      3, 7, 11, 15,
    ]);
  });

  test('plays 6 without a melody', () => {
    expect(getDegrees(getBaseTrack(compileTracks([]), 'kenong'))).toEqual([6, 6, 6, 6]);
  });

  test('anticipates the end of each phrase in a nibani lancaran', () => {
    const schedule = compileTracks([createNotatedTrack('saron', '.5.3 .5.3 .5.3 .6.5')]);

    expect(getDegrees(getBaseTrack(schedule, 'kenong'))).toEqual([3, 3, 5, 5]);
    expect(getDegrees(getBaseTrack(schedule, 'kempul'))).toEqual([3, 5, 5]);
  });

  test('follows the tone of the beat in other melodies, holding it through rests', () => {
    const schedule = compileTracks([createNotatedTrack('saron', '6532 33.. 2321 6535')]);

    expect(getDegrees(getBaseTrack(schedule, 'kenong'))).toEqual([2, 3, 1, 5]);
  });

  test('reuses its events when only the volume of the melody changes', () => {
    const track = createNotatedTrack();

    const { events } = getBaseTrack(compileTracks([{ ...track, volume: 0.2 }]), 'kenong');

    expect(events).toBe(getBaseTrack(compileTracks([track]), 'kenong').events);
  });

  test('follows a muted melody', () => {
    const track = createNotatedTrack('slenthem', '2222 2222 2222 2222', { muted: true });

    expect(getDegrees(getBaseTrack(compileTracks([track]), 'kempul'))).toEqual([2, 2, 2]);
  });

  test('plays 6 for the 4 that the kenong lacks', () => {
    const schedule = compileTracks([createNotatedTrack('saron', '4444 4444 4444 4445')]);

    expect(getDegrees(getBaseTrack(schedule, 'kenong'))).toEqual([6, 6, 6, 5]);
  });

  test('answers 1 with kenong 5 in sléndro sanga', () => {
    const track = createNotatedTrack('saron', '2126 2321 3216 2165');

    const schedule = compileTracks([track], { tuning: 'slendro', shape: KETAWANG });

    expect(getDegrees(getBaseTrack(schedule, 'kenong'))).toEqual([5, 5]);
  });
});

test('loops one gongan at its own position', () => {
  const schedule = compileTracks([createNotatedTrack('saron', '1'.repeat(48))]);

  expect(loopGongan(schedule, LANCARAN, 1)).toMatchObject({ startBeat: 16, loopEndBeat: 32 });
});
