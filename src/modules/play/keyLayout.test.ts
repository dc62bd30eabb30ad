import { INSTRUMENT_IDS } from '../instruments/instruments';
import { describeNote } from '../instruments/note';
import { getInstrumentSamples } from '../instruments/samples';
import { TUNINGS } from '../instruments/tuning';
import { findEnteredKey, findTouchedKey, layOutKeys } from './keyLayout';
import { getCenter } from './rect';

const PHONE = { width: 358, height: 250 };
const SMALL_PHONE = { width: 320, height: 150, isEdgeToEdge: true };
const TABLET = { width: 1100, height: 260 };
const SIZES = [{ width: 288, height: 144 }, PHONE, { width: 470, height: 420 }, TABLET];

function describeRows(instrument, tuning, options) {
  return layOutKeys({ instrument, tuning, ...options }).stands.map(stand =>
    stand.keys.map(key => describeNote(key.note)).join(', '),
  );
}

describe.each(INSTRUMENT_IDS)('%s', instrument => {
  test('gives each sample a key that a touch on its centre finds', () => {
    for (const tuning of TUNINGS) {
      for (const size of SIZES) {
        const { keys } = layOutKeys({ instrument, tuning, ...size });
        const keyBounds = keys.map(key => key.bounds);

        const touchedSamples = keys
          .map(key => getCenter(key.body))
          .map(({ cx, cy }) => keys[findTouchedKey(keyBounds, cx, cy)].sample);

        expect(new Set(touchedSamples.filter(Boolean))).toEqual(
          new Set(getInstrumentSamples(instrument, tuning)),
        );
      }
    }
  });

  test.each(TUNINGS)('has %s keys at least 32 points wide on a phone', tuning => {
    const keys = [SMALL_PHONE, { width: 358, height: 180 }].flatMap(
      size => layOutKeys({ instrument, tuning, ...size }).keys,
    );

    const widths = keys.filter(key => key.sample).map(key => key.bounds.width);

    expect(Math.min(...widths)).toBeGreaterThanOrEqual(32);
  });
});

test('gives each bonang kettle 44 points on a small phone', () => {
  const { keys } = layOutKeys({ instrument: 'bonangBarung', tuning: 'pelog', ...SMALL_PHONE });

  expect(Math.min(...keys.map(key => key.bounds.width))).toBeGreaterThanOrEqual(44);
});

test('puts the Pélog bonang in bem order', () => {
  expect(describeRows('bonangBarung', 'pelog', PHONE)).toEqual([
    '4, 6, 5, 3, 2, low 1, 7',
    'low 7, 1, low 2, low 3, low 5, low 6, low 4',
  ]);
});

test('exchanges 1 and 7 on the Pélog bonang for barang', () => {
  expect(describeRows('bonangBarung', 'pelog', { ...PHONE, isBarang: true })).toEqual([
    '4, 6, 5, 3, 2, 7, low 1',
    '1, low 7, low 2, low 3, low 5, low 6, low 4',
  ]);
});

test('wraps the gendér by octave on a phone', () => {
  expect(describeRows('gender', 'pelog', PHONE)).toEqual([
    'very low 6, very low 7, low 1, low 2, low 3, low 5, low 6, low 7',
    '1, 2, 3, 5, 6, 7, high 1, high 2, high 3',
  ]);
});

test('shows the gambang in one row on a tablet', () => {
  expect(describeRows('gambang', 'pelog', TABLET)).toHaveLength(1);
});

test('ignores a finger that slides only onto the edge of a key', () => {
  const keyBounds = [{ x: 0, y: 0, width: 40, height: 100 }];

  expect(findEnteredKey(keyBounds, 2, 50)).toBe(-1);
  expect(findEnteredKey(keyBounds, 10, 50)).toBe(0);
});
