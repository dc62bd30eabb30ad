import fc from 'fast-check';

import { compareNotes } from '../instruments/note';
import type { Tuning } from '../instruments/tuning';
import { parseSteps } from '../notation/parseSteps';
import { deriveParts } from './deriveParts';
import type { Technique } from './pattern';

const TELU_POLOS_2116 = ".2.32.32 .1.21.21 .1.21.21 .6.1'6.1'6";
const TELU_POLOS_7357 = ".7.2'7.2'7 .3.53.53 .5.65.65 .7.2'7.2'7";
const TELU_POLOS_1476 = ".1.21.21 .4.54.54 .7.2'7.2'7 .6.1'6.1'6";

// prettier-ignore
const EXAMPLES: [Tuning, string, Technique, string, string][] = [
  ['slendro', '2353', 'nyogCag', '2.5.', '.3.3'],
  ['pelog', '35.7 6.32', 'nyogCag', '3... 6.3.', '.5.7 ...2'],
  ['slendro', '2353', 'imbal', '23..', '..53'],
  ['pelog', '35.7 6.32', 'imbal', '35.. 6...', '...7 ..32'],
  ['slendro', '21.6', 'javaneseImbal', '.5.2.5.2 .3.1.3.1 .3.1.3.1 .3.6.3.6', '6.3.6.3. 5.2.5.2. 5.2.5.2. 5.5.5.5.'],
  ['slendro', '21.6', 'telu', TELU_POLOS_2116, "5.53.53. 3.32.32. 3.32.32. 2'.2'1'.2'1'."],
  ['slendro', '21.6', 'empat', TELU_POLOS_2116, "565.65.6 353.53.5 353.53.5 2'3'2'.3'2'.3'"],
  ['pelog', '.357', 'javaneseImbal', '.5.7.5.7 .6.3.6.3 .2.5.2.5 .5.7.5.7', '6.6.6.6. 7.5.7.5. 3.6.3.6. 6.6.6.6.'],
  ['pelog', '.357', 'telu', TELU_POLOS_7357, "3'.3'2'.3'2'. 6.65.65. 7.76.76. 3'.3'2'.3'2'."],
  ['pelog', '.357', 'empat', TELU_POLOS_7357, "3'5'3'.5'3'.5' 676.76.7 72'7.2'7.2' 3'5'3'.5'3'.5'"],
  ['pelog', '1476', 'javaneseImbal', '.3.1.3.1 .1.4.1.4 .5.7.5.7 .3.6.3.6', '5.2.5.2. 2.5.2.5. 6.6.6.6. 5.5.5.5.'],
  ['pelog', '1476', 'telu', TELU_POLOS_1476, "3.32.32. 6.65.65. 3'.3'2'.3'2'. 2'.2'1'.2'1'."],
  ['pelog', '1476', 'empat', TELU_POLOS_1476, "353.53.5 61'6.1'6.1' 3'5'3'.5'3'.5' 2'3'2'.3'2'.3'"],
];

test.each(EXAMPLES)('derives %s %s as %s', (tuning, cell, technique, polos, sangsih) => {
  expect(deriveParts(parseSteps(cell), technique, tuning)).toMatchObject({
    polos: parseSteps(polos),
    sangsih: parseSteps(sangsih),
  });
});

test('replaces 5 with 4 in a barang cell', () => {
  const { sangsih } = deriveParts(parseSteps('4777'), 'telu', 'pelog');

  expect(sangsih.slice(0, 8)).toEqual(parseSteps('7.76.76.'));
});

test('is silent for a cell of rests', () => {
  const { polos, sangsih } = deriveParts(parseSteps('....'), 'telu', 'pelog');

  expect([...polos, ...sangsih]).toEqual(new Array(64).fill(null));
});

test('is silent in sléndro for a 4 and for the rest that repeats it', () => {
  const { polos } = deriveParts(parseSteps('14.2'), 'telu', 'slendro');

  expect(polos).toEqual(parseSteps('.1.21.21 ........ ........ .2.32.32'));
});

describe('on random pélog cells', () => {
  const melodies = fc.array(
    fc.integer({ min: 1, max: 7 }).map(degree => ({ degree, octave: 0 })),
    { minLength: 4, maxLength: 8 },
  );

  function getCoincidingIntervals(melody: ReturnType<typeof parseSteps>, technique: Technique) {
    const { polos, sangsih } = deriveParts(melody, technique, 'pelog');
    return polos.flatMap((step, index) =>
      step && sangsih[index] ? [Math.sign(compareNotes(sangsih[index], step))] : [],
    );
  }

  test.each([
    ['telu', 'only in unison', [0]],
    ['empat', 'only with sangsih above polos', [1]],
    ['javaneseImbal', 'never', []],
  ] as const)('the parts of %s coincide %s', (technique, _, expectedSigns) => {
    fc.assert(
      fc.property(melodies, melody => {
        expect([...new Set(getCoincidingIntervals(melody, technique))]).toEqual(expectedSigns);
      }),
      { seed: 1 },
    );
  });

  test.each(['telu', 'empat', 'javaneseImbal'] as const)(
    'each figure of %s ends on its cell step',
    technique => {
      fc.assert(
        fc.property(melodies, melody => {
          const { polos } = deriveParts(melody, technique, 'pelog');

          expect(polos.filter((_, index) => index % 8 === 7)).toEqual(melody);
        }),
        { seed: 1 },
      );
    },
  );
});
