import { createNotatedTrack, createPiece, KEBO_GIRO_GONGAN } from '../../../test/factories';
import { createSession } from '../../../test/practiceSession';
import { LANCARAN } from '../cycle/forms';
import { getSample } from '../instruments/samples';
import { parseSteps } from '../notation/parseSteps';
import { compileLesson } from './lesson';
import { getBaseParts } from './parts';

const BUKA = parseSteps('5672 7372 7675');
const saron = createNotatedTrack('saron', `${KEBO_GIRO_GONGAN} .6.5 .6.7 .6.7 .6.5`);
const slenthem = { ...saron, id: 'slenthem', instrument: 'slenthem' };
const piece = createPiece([saron, slenthem], { tempo: 120 });
const kenongPart = getBaseParts(LANCARAN).find(part => part.name === 'Kenong');

function compileSession(fields = {}, composition = piece) {
  return compileLesson(createSession(composition, fields), 'pelog');
}

function findTrack(lesson, id) {
  return lesson.schedule.tracks.find(track => track.id === id);
}

function getDegrees(lesson) {
  return lesson.notes.map(note => getSample(note.sampleIds[0]).degree).join('');
}

test('counts in with four drum beats when there is no buka', () => {
  const lesson = compileSession();

  expect(lesson.schedule.startBeat).toBe(-4);
  expect(findTrack(lesson, 'countIn').events.map(event => event.beat)).toEqual([-4, -3, -2, -1]);
});

test('leads in with the buka, which the player is not asked to play', () => {
  const lesson = compileSession({ buka: BUKA });

  expect(lesson.schedule.startBeat).toBe(-12);
  expect(lesson.notes[0].beat).toBe(1);
});

test('leaves only the part silent when it is played alone', () => {
  const lesson = compileSession({ stage: 'alone' });

  expect(findTrack(lesson, saron.id).events).toEqual([]);
  expect(findTrack(lesson, slenthem.id).events).toHaveLength(16);
  expect(lesson.notes).toHaveLength(16);
});

test('sounds a part that the mixer silences', () => {
  const mixedPiece = createPiece([
    { ...saron, muted: true, volume: 0 },
    { ...slenthem, solo: true },
  ]);

  expect(findTrack(compileSession({}, mixedPiece), saron.id).gain).toBeGreaterThan(0);
});

test('sounds a muted base when one of its strokes is the part', () => {
  const lesson = compileSession({ part: kenongPart }, { ...piece, baseMuted: true });

  expect(findTrack(lesson, kenongPart.id).gain).toBeGreaterThan(0);
});

test("writes out the kenong's part, with its stroke on the gong", () => {
  const { track } = compileSession({ part: kenongPart });

  expect(track.steps.slice(0, 16)).toEqual(parseSteps('...2 ...2 ...5 ...5'));
});

test('loops one gongan from beat 0, after a count-in', () => {
  const lesson = compileSession({ loopedGonganIndex: 1, buka: BUKA });

  expect(lesson.schedule).toMatchObject({ startBeat: -4, loopStartBeat: 0, loopEndBeat: 16 });
  expect(getDegrees(lesson)).toBe('65676765');
});

test.each([
  { tempo: 120, expectedTempo: 60 },
  { tempo: 50, expectedTempo: 40 },
])('plays $tempo BPM at $expectedTempo BPM at half speed', ({ tempo, expectedTempo }) => {
  expect(compileSession({ speed: 0.5 }, { ...piece, tempo }).schedule.tempo).toBe(expectedTempo);
});
