import fc from 'fast-check';
import { createTrackArbitrary, PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { createNotatedTrack } from '../../../test/factories';
import { TUNINGS } from '../instruments/tuning';
import { parseSteps } from '../notation/parseSteps';
import { countSilentNotes, replaceSilentNotes } from './silentNotes';
import { getStepSamples } from './track';

test.each([
  ['saron', 'slendro', 3],
  ['saron', 'pelog', 0],
  ['gambang', 'pelog', 3],
  ['gender', 'pelog', 2],
  ['kendhang', 'slendro', 0],
  ['gongAgeng', 'slendro', 0],
])('counts the silent notes of 4.47 1235 on the %s in %s', (instrument, tuning, expectedCount) => {
  expect(countSilentNotes([createNotatedTrack(instrument, '4.47 1235')], tuning)).toBe(
    expectedCount,
  );
});

test('replaces 7 with the 1 above it', () => {
  const track = createNotatedTrack('saron', '67 7,');

  expect(replaceSilentNotes(track, 'slendro').steps).toEqual(parseSteps("61' 1"));
});

test('replaces 4 with its neighbour 3', () => {
  const track = createNotatedTrack('saron', "54.4'");

  expect(replaceSilentNotes(track, 'slendro').steps).toEqual(parseSteps("53.3'"));
});

test('after replacing, every note sounds', () => {
  fc.assert(
    fc.property(createTrackArbitrary(16), fc.constantFrom(...TUNINGS), (source, tuning) => {
      const track = replaceSilentNotes(source, tuning);

      expect(
        track.steps.filter(step => step && getStepSamples(track, step, tuning).length === 0),
      ).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
