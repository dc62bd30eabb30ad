import fc from 'fast-check';
import { createCompositionArbitrary, PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { areCyclesEqual } from '../cycle/cycleShape';
import { printNotation } from './printNotation';
import { readNotation } from './readNotation';

const FRAGMENTS = [
  ..."1234567890.-,'()[]|:<>~!@^+ \n\tgGnpjkyit…/x",
  'Buka:',
  '2x',
  '.6.5 ',
  'Ladrang',
];

test.each([
  ['any text', fc.string({ unit: 'binary', size: 'medium' })],
  ['notation symbols', fc.string({ unit: fc.constantFrom(...FRAGMENTS), size: 'medium' })],
])('gives whole gongan or a problem for %s', (_, textArbitrary) => {
  fc.assert(
    fc.property(textArbitrary, text => {
      const { melody, cycle, problems } = readNotation(text);

      return melody
        ? melody.steps.length % (cycle.beats * melody.subdivision) === 0
        : problems.length > 0;
    }),
    { ...PROPERTY_OPTIONS, numRuns: 2000 },
  );
});

test('reads a printed track back unchanged', () => {
  fc.assert(
    fc.property(createCompositionArbitrary({ maxTrackCount: 3 }), ({ composition, shape }) => {
      const { name, tuning, tempo } = composition;
      for (const track of composition.tracks) {
        const reading = readNotation(printNotation(track, shape, composition));

        expect(reading.problems).toEqual([]);
        expect(track).toMatchObject({ ...reading.header.voice, ...reading.melody });
        expect(reading.header).toMatchObject({ name, tuning, tempo });
        expect(areCyclesEqual(reading.cycle, shape)).toBe(true);
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 300 },
  );
});
