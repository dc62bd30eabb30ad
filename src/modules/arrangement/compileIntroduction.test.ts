import { createNotatedTrack, createPiece } from '../../../test/factories';
import { LANCARAN } from '../cycle/forms';
import { getSample } from '../instruments/samples';
import { parseSteps } from '../notation/parseSteps';
import { compileSchedule } from '../playback/compileSchedule';
import type { Schedule } from '../playback/schedule';
import { arrangeMelody } from './arrangeMelody';
import { compileIntroduction } from './compileIntroduction';
import type { BonangStyle } from './deriveParts';
import { readMelody } from './melody';

const BUKA = '.... 5672 7372 7675';

function compileWithBuka(buka: string, style?: BonangStyle) {
  const saron = createNotatedTrack();
  const parts = arrangeMelody(readMelody(saron, LANCARAN, 'pelog')!, undefined, style);
  const schedule = compileSchedule(createPiece([saron, ...parts]), LANCARAN, 'pelog');
  return compileIntroduction(schedule, parseSteps(buka), LANCARAN, 'pelog');
}

/** Returns "beat:degree" for each stroke of an instrument before beat 1. */
function listOpening(schedule: Schedule, instrument: string) {
  return schedule.tracks
    .filter(track => track.instrument === instrument)
    .flatMap(track => track.events)
    .filter(event => event.beat < 0)
    .sort((first, second) => first.beat - second.beat)
    .map(event => `${event.beat}:${getSample(event.sampleId).degree}`);
}

test('starts on the first note of the buka, and loops without it', () => {
  expect(compileWithBuka(BUKA)).toMatchObject({
    startBeat: -12,
    loopStartBeat: 0,
    loopEndBeat: 16,
  });
});

test('gives the buka to the bonang barung, ending a beat before beat 1', () => {
  expect(listOpening(compileWithBuka('7675'), 'bonangBarung')).toEqual([
    '-4:7',
    '-3:6',
    '-2:7',
    '-1:5',
  ]);
});

test('strikes gong and kenong with the last note', () => {
  const schedule = compileWithBuka(BUKA);

  expect(listOpening(schedule, 'gongAgeng')).toEqual(['-1:1']);
  expect(listOpening(schedule, 'kenong')).toEqual(['-1:5']);
});

test('leads in with ttpb .p.p on the drum', () => {
  expect(listOpening(compileWithBuka(BUKA), 'kendhang').join(' ')).toBe(
    '-8:3 -7:3 -6:2 -5:1 -3:2 -1:2',
  );
});

test('shortens the lead-in to a short buka', () => {
  expect(listOpening(compileWithBuka('75'), 'kendhang')).toEqual(['-1:2']);
});

test('the ensemble joins on the gong', () => {
  expect(listOpening(compileWithBuka(BUKA), 'saron')).toEqual(['-1:5']);
});

test('the bonang leads from the gong into beat 1', () => {
  expect(listOpening(compileWithBuka('5', 'mipil'), 'bonangBarung')).toEqual(['-1:5', '-0.5:5']);
});

test('the ensemble waits for beat 1 if the buka ends on another tone', () => {
  expect(listOpening(compileWithBuka('5672'), 'saron')).toEqual([]);
});

test('a buka of rests adds nothing', () => {
  expect(compileWithBuka('....').startBeat).toBe(0);
});
