import { LANCARAN } from '../cycle/forms';
import { getSample } from '../instruments/samples';
import { compilePerformance, getNextGongLimit, getWrittenPosition } from './performance';
import { findPiece } from './pieces';

describe('compilePerformance', () => {
  test('a piece without a buka starts on beat 1', () => {
    expect(compilePerformance(findPiece('gangsaran')!, 'pelog').startBeat).toBe(0);
  });

  test('Wilujeng plays the ompak twice, then loops over ompak and ngelik', () => {
    const schedule = compilePerformance(findPiece('wilujeng-slendro')!, 'slendro');
    const getSaronDegree = (beat: number) =>
      getSample(schedule.tracks[0].events.find(event => event.beat === beat)!.sampleId).degree;

    expect(schedule).toMatchObject({ startBeat: -15, loopStartBeat: 32, loopEndBeat: 96 });
    expect([2, 34, 66].map(getSaronDegree)).toEqual([2, 2, 6]);
  });
});

test.each([
  [-3, -3],
  [5, 5],
  [37, 5],
  [69, 37],
])('performed beat %d is written beat %d after a repeat of 32', (performed, expected) => {
  expect(getWrittenPosition(performed, 32)).toBe(expected);
});

test.each([
  ['in the first gongan', 3, 3, 15.125],
  ['during the buka, past its gong', -10, 2, 27.125],
  ['after the loop has wrapped', 20, 100, 111.125],
  ['too near the gong to stop the strokes after it', 14.9, 14.9, 31.125],
  ['just after the last gong', 79.5, 79.5, 95.125],
])('the limit is just past the next gong when asked %s', (_, position, elapsed, expectedLimit) => {
  const clock = { isPlaying: true, positionBeats: position, elapsedBeats: elapsed };

  expect(getNextGongLimit(clock, LANCARAN, 160)).toBeCloseTo(expectedLimit);
});
