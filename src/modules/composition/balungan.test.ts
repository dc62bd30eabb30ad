import { createNotatedTrack } from '../../../test/factories';
import { parseSteps } from '../notation/parseSteps';
import { fillRests, findBalunganTrack, getBeatSteps, isNibani } from './balungan';

test('findBalunganTrack takes the first melody instrument, even if muted', () => {
  const slenthem = createNotatedTrack('slenthem', '1', { muted: true });

  expect(findBalunganTrack([createNotatedTrack('gambang'), slenthem, createNotatedTrack()])).toBe(
    slenthem,
  );
});

test('getBeatSteps skips the steps between beats', () => {
  expect(getBeatSteps(createNotatedTrack('saron', '1235', { subdivision: 2 }))).toEqual(
    parseSteps('13'),
  );
});

test('fillRests holds each note, around the end of the loop too', () => {
  expect(fillRests(parseSteps('.6.5'))).toEqual(parseSteps('5665'));
});

test('fillRests returns null for steps without a note', () => {
  expect(fillRests(parseSteps('....'))).toBeNull();
});

test.each([
  ['.6.5', true],
  ['26.5', false],
])('isNibani of %s is %s', (notation, expected) => {
  expect(isNibani(parseSteps(notation))).toBe(expected);
});
