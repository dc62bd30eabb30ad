import { createNotatedTrack } from '../../../test/factories';
import { createCycle } from '../../modules/cycle/cycleShape';
import { LANCARAN } from '../../modules/cycle/forms';
import { parseSteps } from '../../modules/notation/parseSteps';
import { getRhythm } from './beams';
import { engraveLine } from './engraveLine';
import { layOutPage, TICKS_PER_BEAT } from './layOutPage';
import { fitLine, getLineWidth, getMetrics, getStepX } from './metrics';
import { createBukaPhrase, createPhrase, describePhrase, splitPhrase } from './phrase';

const METRICS = getMetrics(20, 1);
const FOUR_BEATS = createCycle([null, 'kempul', null, 'gong']);

function countShapes(path: string) {
  return path.split('M').length - 1;
}

describe('getRhythm', () => {
  test.each([
    ['2...', [0], []],
    ['2.3.', [0, 2], ['0-2']],
    ['2.35', [0, 2, 3], ['0-3', '2-3']],
    ['.2..', [0, 1, 2], ['0-2', '0-1']],
    ['2353', [0, 1, 2, 3], ['0-3', '0-1', '2-3']],
  ])('writes the beat %s with the fewest symbols', (notation, expectedIndexes, expectedBeams) => {
    const { writtenIndexes, beams } = getRhythm(parseSteps(notation), 0, 4);

    expect(writtenIndexes).toEqual(expectedIndexes);
    expect(beams.map(beam => `${beam.firstIndex}-${beam.lastIndex}`)).toEqual(expectedBeams);
  });
});

describe('engraveLine', () => {
  test('marks every stroke of a lancaran', () => {
    const { markPaths } = engraveLine(createPhrase(createNotatedTrack(), LANCARAN, 0, 16), METRICS);

    // A kethuk's cross is two lines.
    expect(Object.values(markPaths).map(countShapes)).toEqual([1, 3, 3, 16]);
  });

  test("adds the track's octave to the dots", () => {
    const track = createNotatedTrack('gambang', "1 2, 3' .", { octave: 1 });
    const { octaveDotPath } = engraveLine(createPhrase(track, FOUR_BEATS, 0, 4), METRICS);

    expect(countShapes(octaveDotPath)).toBe(1 + 0 + 2);
  });

  test('writes drum strokes as letters', () => {
    const phrase = createPhrase(createNotatedTrack('kendhang', '3.21'), FOUR_BEATS, 0, 4);

    expect(engraveLine(phrase, METRICS).symbols.map(({ text }) => text)).toEqual(['t', 'p', 'b']);
  });
});

describe('lines', () => {
  test('gatra are counted back from the gong', () => {
    const lines = splitPhrase(createBukaPhrase(parseSteps('56 7372 7675')), 1);

    expect(lines.map(line => [line.startBeat, line.steps.length])).toEqual([
      [-10, 2],
      [-8, 4],
      [-4, 4],
    ]);
  });

  test.each([
    [334, 1, 1, 4],
    [264, 1, 1, 2],
    [334, 4, 1, 1],
    [334, 1, 1.5, 2],
  ] as const)(
    '%d points at %dx and text scale %d hold %d gatra',
    (width, subdivision, fontScale, expectedCount) => {
      expect(fitLine(width, subdivision, 8, fontScale).gatraCount).toBe(expectedCount);
    },
  );

  test('a full line is as wide as the space given', () => {
    const phrase = createPhrase(createNotatedTrack(), LANCARAN, 0, 16);

    expect(getLineWidth(phrase, fitLine(334, 1, 4, 1).metrics)).toBeCloseTo(334);
  });
});

test('the cursor stays on a note until the next symbol', () => {
  const track = createNotatedTrack('saron', '2. 35 .. 6.', { subdivision: 2 });
  const phrase = createPhrase(track, FOUR_BEATS, 0, 4);
  const section = { label: null, phrase };
  const { cursorPath } = layOutPage([section], () => ({ gatraCount: 1, metrics: METRICS }), 16);

  expect(cursorPath.xs.slice(0, 2 * TICKS_PER_BEAT)).toEqual(
    [0, 0, 0, 0, 2, 2, 3, 3].map(stepIndex => getStepX(phrase, METRICS, stepIndex)),
  );
});

test('a screen reader hears the notes and their strokes', () => {
  const phrase = createPhrase(createNotatedTrack('saron', '.1.6,'), FOUR_BEATS, 0, 4);

  expect(describePhrase(phrase)).toBe('rest, 1 with kempul, rest, low 6 with gong');
});
