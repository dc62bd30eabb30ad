import { createNotatedTrack, createPiece } from '../../../test/factories';
import { createSession } from '../../../test/practiceSession';
import { countOutcome, judgeGongan } from './judge';
import { compileLesson } from './lesson';

// At 60 BPM a beat lasts one second.
function createLesson(track = createNotatedTrack('saron', '1.2. .... .... ...6'), tempo = 60) {
  return compileLesson(createSession(createPiece([track], { tempo })), 'pelog');
}

function createStrike(note, offsetBeats = 0) {
  return { beat: note.beat + offsetBeats, sampleId: note.sampleIds[0] };
}

const lesson = createLesson();
const [firstNote, secondNote] = lesson.notes;

test.each([
  { offsetSeconds: -0.14, expected: 'hit' },
  { offsetSeconds: 0.14, expected: 'hit' },
  { offsetSeconds: -0.3, expected: 'early' },
  { offsetSeconds: 0.3, expected: 'late' },
  { offsetSeconds: 0.6, expected: 'missed' },
])('judges a strike at $offsetSeconds s as $expected', ({ offsetSeconds, expected }) => {
  const result = judgeGongan(lesson, [createStrike(secondNote, offsetSeconds)], 0, 16);

  expect(result.notes[1].outcome).toBe(expected);
});

test('allows the same time, not the same share of a beat, at a faster tempo', () => {
  const result = judgeGongan(createLesson(undefined, 120), [createStrike(secondNote, 0.28)], 0, 16);

  expect(result.notes[1].outcome).toBe('hit');
});

test('reports another key on the beat as the wrong key', () => {
  const result = judgeGongan(lesson, [createStrike(firstNote, 2)], 0, 16);

  expect(result.notes[1].outcome).toBe('wrongKey');
  expect(result.extraStrikeCount).toBe(0);
});

test('counts strikes beside the right one as extra', () => {
  const strikes = [
    createStrike(firstNote, 2),
    createStrike(secondNote),
    createStrike(secondNote, 4),
  ];

  const result = judgeGongan(lesson, strikes, 0, 16);

  expect(result.notes[1].outcome).toBe('hit');
  expect(result.extraStrikeCount).toBe(2);
});

test('gives a strike just before a repeat to that repeat alone', () => {
  const strikes = [createStrike(firstNote, 15.9)];

  expect(judgeGongan(lesson, strikes, 0, 16).extraStrikeCount).toBe(0);
  expect(judgeGongan(lesson, strikes, 1, 16).notes[0].outcome).toBe('hit');
});

test('judges a later pass against its own gongan', () => {
  const twoGongan = createLesson(createNotatedTrack('saron', '1'.repeat(16) + '2'.repeat(16)));
  const strikes = twoGongan.notes.map(note => createStrike(note, 32));

  const result = judgeGongan(twoGongan, strikes, 3, 16);

  expect(result.notes[0].beat).toBe(16);
  expect(countOutcome(result, 'hit')).toBe(16);
});

test('accepts both kettles of a note in octaves as one hit', () => {
  const octaves = createLesson(
    createNotatedTrack('bonangBarung', '5... .... .... ....', { octaveDoubling: true }),
  );
  const strikes = octaves.notes[0].sampleIds.map(sampleId => ({ beat: 0, sampleId }));

  expect(judgeGongan(octaves, strikes, 0, 16)).toMatchObject({
    notes: [{ outcome: 'hit' }],
    extraStrikeCount: 0,
  });
});
