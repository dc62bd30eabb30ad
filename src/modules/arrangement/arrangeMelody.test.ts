import fc from 'fast-check';
import { createCompositionArbitrary, PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { createNotatedTrack, KEBO_GIRO_GONGAN } from '../../../test/factories';
import { getStepSamples, type Track } from '../composition/track';
import { createCycle, type Cycle } from '../cycle/cycleShape';
import { KETAWANG, LADRANG, LANCARAN } from '../cycle/forms';
import { getKendhangStroke } from '../instruments/kendhang';
import { getCentsBetween } from '../instruments/pitch';
import { TUNINGS, type Tuning } from '../instruments/tuning';
import { parseSteps } from '../notation/parseSteps';
import {
  arrangeMelody,
  findPartProblem,
  PART_INSTRUMENTS,
  suggestBonangStyle,
  suggestParts,
  type PartInstrument,
} from './arrangeMelody';
import { BONANG_STYLES, type BonangStyle } from './deriveParts';
import { findMelodyProblem, readMelody } from './melody';

const MLAKU_16 = '2321 3532 5653 2126';
const MLAKU_32 = `${MLAKU_16} ${MLAKU_16}`;

interface Options {
  cycle?: Cycle;
  tuning?: Tuning;
  style?: BonangStyle;
}

/** Without a cycle, the notation is one gongan with no other strokes. */
function createMelody(notation: string, { cycle, tuning = 'slendro' }: Options = {}) {
  const track = createNotatedTrack('saron', notation);
  const strokes = track.steps.map((_, index) => (index === track.steps.length - 1 ? 'gong' : null));
  return readMelody(track, cycle ?? createCycle(strokes), tuning)!;
}

function derivePart(instrument: PartInstrument, notation: string, options: Options = {}) {
  return arrangeMelody(createMelody(notation, options), [instrument], options.style)[0];
}

/** Returns the strokes as a score writes them, with each beat's strokes leading up to it. */
function getEndAligned({ steps, subdivision }: Track) {
  const splitIndex = steps.length - (subdivision - 1);
  return [...steps.slice(splitIndex), ...steps.slice(0, splitIndex)];
}

function expectOpening(track: Track, notation: string) {
  const expectedSteps = parseSteps(notation);
  expect(getEndAligned(track).slice(0, expectedSteps.length)).toEqual(expectedSteps);
}

function formatDrumStrokes(track: Track) {
  return getEndAligned(track)
    .map(step => (step ? getKendhangStroke(step.degree).symbol : '.'))
    .join('')
    .replace(/.{4}(?=.)/g, '$& ');
}

describe('demung and slenthem', () => {
  test.each(['saronDemung', 'slenthem'] as const)('%s plays the balungan itself', instrument => {
    expect(derivePart(instrument, '.2.3 .1.6,').steps).toEqual(parseSteps('.2.3 .1.6,'));
  });

  test("keep the melody track's subdivision and octave", () => {
    const track = createNotatedTrack('gender', '2321 3532', { subdivision: 2, octave: -1 });
    const melody = readMelody(track, createCycle([null, null, null, 'gong']), 'slendro')!;

    expect(arrangeMelody(melody, ['slenthem'])[0]).toMatchObject({
      subdivision: 2,
      steps: parseSteps('2,3,2,1, 3,5,3,2,'),
    });
  });
});

describe('peking', () => {
  test('repeats each tone half a beat late in irama tanggung', () => {
    expectOpening(derivePart('saronPeking', MLAKU_16), '6223 3221 1');
  });

  test('fills the rests with one stroke a beat in irama lancar', () => {
    expectOpening(derivePart('saronPeking', KEBO_GIRO_GONGAN, { cycle: LANCARAN }), '5665 5332');
  });

  test.each([
    ['slendro', '33..', '5533 5533'],
    ['slendro', '6,6,21', '116,6, 2211'],
    ['slendro', "1'1'32", "661'1' 3322"],
    ['pelog', '7732', '6677 3322'],
    ['pelog', '6627', '7766 2277'],
    ['pelog', '6621', '5566 2211'],
  ] as const)('takes an adjacent key for a held tone: %s %s', (tuning, notation, expected) => {
    expect(derivePart('saronPeking', notation, { tuning }).steps).toEqual(parseSteps(expected));
  });
});

describe('mipil', () => {
  test('the barung plays each pair twice', () => {
    expectOpening(derivePart('bonangBarung', MLAKU_16), '2323 2121');
  });

  test('the panerus plays twice as fast, with a breath', () => {
    expectOpening(derivePart('bonangPanerus', MLAKU_16), '232. 2323 212. 2121');
  });

  test('the barung holds a tone with a broken repetition', () => {
    expectOpening(derivePart('bonangBarung', '33.. 6532'), '333. 33.. 6565 3232');
  });

  test('the stroke that leads to beat 1 follows the gong on the grid', () => {
    expect(derivePart('bonangBarung', '2321 3216').steps).toEqual(
      parseSteps('323 2121 3232 1616 2'),
    );
  });

  test('pairs are counted back from the gong in a cycle of five beats', () => {
    expectOpening(derivePart('bonangBarung', '5 2321'), '15 2323 2121');
  });
});

describe('gembyang', () => {
  test.each(['bonangBarung', 'bonangPanerus'] as const)(
    '%s strikes the coming seleh on the kethuk beats',
    instrument => {
      expectOpening(
        derivePart(instrument, KEBO_GIRO_GONGAN, { cycle: LANCARAN }),
        '5.5. 2.2. 2.2.',
      );
    },
  );

  test.each(TUNINGS)('sounds in two octaves in %s', tuning => {
    const track = derivePart('bonangBarung', KEBO_GIRO_GONGAN, { cycle: LANCARAN, tuning });
    const [first, second] = getStepSamples(track, track.steps[0]!, tuning);

    expect(Math.abs(first.octave - second.octave)).toBe(1);
  });
});

describe('imbal', () => {
  const options = { cycle: LANCARAN, style: 'imbal' } as const;
  const notation = '.5.3 .5.3 .5.3 .6.5';

  test('the barung takes the on-beat strokes of 2153', () => {
    expectOpening(derivePart('bonangBarung', notation, options), '.1.3 .1.3');
  });

  test('the panerus takes the off-beat strokes of 2153', () => {
    expectOpening(derivePart('bonangPanerus', notation, options), '2.5. 2.5.');
  });

  test('both sound in the same octave', () => {
    const [barungHz, panerusHz] = (['bonangBarung', 'bonangPanerus'] as const).map(instrument => {
      const track = derivePart(instrument, notation, options);
      return getStepSamples(track, { degree: 3, octave: 0 }, 'slendro')[0].measuredHz!;
    });

    expect(Math.abs(getCentsBetween(barungHz, panerusHz))).toBeLessThan(50);
  });
});

describe('kempyang and kendhang', () => {
  test('the kempyang strikes the odd beats', () => {
    const { steps } = derivePart('kempyang', MLAKU_16, { cycle: KETAWANG });

    expect(steps.flatMap((step, index) => (step ? [index + 1] : []))).toEqual([
      1, 3, 5, 7, 9, 11, 13, 15,
    ]);
  });

  test('every gongan of a lancaran has the ordinary drum pattern', () => {
    const track = derivePart('kendhang', KEBO_GIRO_GONGAN.repeat(2), { cycle: LANCARAN });

    expect(formatDrumStrokes(track)).toBe('pppp pbpp pbpp pbpp pppp pbpp pbpp pbpp');
  });

  test('the ladrang pattern leaves out ket and thong', () => {
    expect(formatDrumStrokes(derivePart('kendhang', MLAKU_32, { cycle: LADRANG }))).toBe(
      `${'..bp '.repeat(12)}pbp. b.pb ..bp ..bp`,
    );
  });

  test.each([
    ['kempyang', LANCARAN, 'It plays only in Ketawang and Ladrang'],
    ['kendhang', KETAWANG, 'We have drum patterns only for Lancaran and Ladrang'],
  ] as const)('%s is refused with a reason in the wrong form', (instrument, cycle, expected) => {
    expect(findPartProblem(createMelody(MLAKU_16, { cycle }), instrument)).toBe(expected);
  });
});

describe('suggestions', () => {
  test.each([
    ['a nibani lancaran', KEBO_GIRO_GONGAN, LANCARAN, 'gembyang', ['kendhang']],
    ['a bubaran', MLAKU_16, LANCARAN, 'mipil', []],
    ['a ketawang', '.2.3 .2.1 .3.2 .1.6,', KETAWANG, 'mipil', ['kempyang']],
    ['a ladrang', MLAKU_32, LADRANG, 'mipil', ['kempyang', 'kendhang']],
  ] as const)('follow the form of %s', (_, notation, cycle, expectedStyle, expectedExtras) => {
    const melody = createMelody(notation, { cycle });

    expect(suggestBonangStyle(melody)).toBe(expectedStyle);
    expect(suggestParts(melody)).toEqual([
      ...['saronDemung', 'slenthem', 'saronPeking', 'bonangBarung', 'bonangPanerus'],
      ...expectedExtras,
    ]);
  });
});

describe('a track that cannot be arranged', () => {
  test.each([
    ['saron', '....', 'This track has no notes yet. Write a melody first.'],
    ['saron', '7654', 'Sléndro has no 4 or 7. Switch to Pélog, or change those notes.'],
    [
      'kendhang',
      '1212',
      'Kendhang plays no melody. Arrange from a track with notes, such as the saron.',
    ],
  ] as const)('%s %s gets a message', (instrument, notation, expectedMessage) => {
    expect(findMelodyProblem(createNotatedTrack(instrument, notation), 'slendro')).toBe(
      expectedMessage,
    );
  });
});

test('any melody, cycle and tuning gives a message, or full-length parts with no silent note', () => {
  let arrangedCount = 0;
  fc.assert(
    fc.property(
      createCompositionArbitrary({ maxTrackCount: 3 }),
      fc.constantFrom(...BONANG_STYLES),
      ({ composition: { tracks, tuning, gonganCount }, shape }, style) => {
        for (const source of tracks) {
          const melody = readMelody(source, shape, tuning);
          expect(melody === null).toBe(findMelodyProblem(source, tuning) !== null);

          for (const part of melody ? arrangeMelody(melody, PART_INSTRUMENTS, style) : []) {
            const notes = part.steps.filter(step => step !== null);
            expect(part.steps).toHaveLength(gonganCount * shape.beats * part.subdivision);
            expect(notes).not.toHaveLength(0);
            expect(notes.filter(note => !getStepSamples(part, note, tuning)[0])).toEqual([]);
            arrangedCount++;
          }
        }
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 300 },
  );
  expect(arrangedCount).toBeGreaterThan(300);
});
