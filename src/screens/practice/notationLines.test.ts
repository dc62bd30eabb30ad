import { createNotatedTrack, createPiece } from '../../../test/factories';
import { createSession } from '../../../test/practiceSession';
import { compileLesson } from '../../modules/practice/lesson';
import { getNotationLines } from './notationLines';

const piece = createPiece([createNotatedTrack('saron', '1'.repeat(16) + '2'.repeat(16))]);

function describeLines(session, startBeat, endBeat) {
  return getNotationLines(session, compileLesson(session, 'pelog'), startBeat, endBeat).map(
    line => `${line.startBeat}: ${line.instrument} ${line.steps[0].degree}`,
  );
}

test('starts with the count-in', () => {
  expect(describeLines(createSession(piece), -6, 2)).toEqual(['-4: kendhang 3', '0: saron 1']);
});

test('continues from the last gongan into the first', () => {
  expect(describeLines(createSession(piece), 30, 34)).toEqual(['28: saron 2', '32: saron 1']);
});

test('repeats a looped gongan', () => {
  const session = createSession(piece, { loopedGonganIndex: 1 });

  expect(describeLines(session, 14, 18)).toEqual(['12: saron 2', '16: saron 2']);
});
