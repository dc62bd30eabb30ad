import fc from 'fast-check';
import { createCompositionArbitrary, PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { createNotatedTrack, createPiece } from '../../../test/factories';
import { createRests, createTrack } from '../composition/track';
import { LANCARAN } from '../cycle/forms';
import { checkLarasFileSize, parseLarasFile, serializeLarasFile } from './larasFile';

const RECORD = { composition: createPiece([createNotatedTrack()]), cycleShape: LANCARAN };
const TEXT = serializeLarasFile(RECORD);

function editFile(edit) {
  const json = JSON.parse(TEXT);
  edit(json);
  return JSON.stringify(json);
}

test('parsing a serialized composition is the identity', () => {
  fc.assert(
    fc.property(createCompositionArbitrary(), ({ composition, shape }) => {
      const record = { composition, cycleShape: shape };

      expect(parseLarasFile(serializeLarasFile(record))).toEqual(record);
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps the most distant octaves that the editor produces', () => {
  const steps = [{ degree: 1, octave: -2 }, { degree: 7, octave: 3 }, ...createRests(14)];
  const track = createTrack('saron', steps, { octave: -2 });
  const record = { composition: createPiece([track]), cycleShape: LANCARAN };

  expect(parseLarasFile(serializeLarasFile(record))).toEqual(record);
});

test.each([
  ['a byte order mark', `\uFEFF${TEXT}`],
  ['CRLF line endings', TEXT.replaceAll('\n', '\r\n')],
  ['no indentation', editFile(() => {})],
  ['an unknown field', editFile(json => (json.comment = 'From class'))],
  ['a stroke that its instrument lacks', TEXT.replace('"open"', '"soft"')],
  ['steps spaced by hand', TEXT.replace('". 6 . 5 ', '" . 6 . 5   ')],
])('reads a file with %s', (_, text) => {
  expect(parseLarasFile(text)).toEqual(RECORD);
});

test.each([
  ['an empty file', ' \n', 'This file is empty'],
  ['plain text', 'Rehearsal on Friday', 'not a Laras composition'],
  ['other JSON', '{"formatVersion": 7}', 'not a Laras composition'],
  ['a truncated file', TEXT.slice(0, 300), 'cut short'],
  ['a newer file', '{"format": "laras", "formatVersion": 2}', 'newer version of Laras'],
  ['a missing version', editFile(json => delete json.formatVersion), 'formatVersion'],
  ['a tempo of 500', editFile(json => (json.composition.tempo = 500)), 'composition.tempo'],
  ['an unknown instrument', TEXT.replace('"saron"', '"piano"'), 'tracks[0].instrument'],
  ['an invalid step', TEXT.replace('. 6 ', '. 9 '), 'step 2 is not a note or a rest'],
  ['a short track', TEXT.replace('. 6 ', ''), 'expected 16 steps, found 14'],
  ['a cycle without a gong', editFile(json => json.cycleShape.markers.pop()), 'needs a gong'],
  ['a marker past the end', TEXT.replace('"beat": 16', '"beat": 17'), 'within the cycle'],
  ['another shape', editFile(json => (json.cycleShape.id = 'other')), 'cycleShapeId'],
  [
    'a repeated track id',
    editFile(json => json.composition.tracks.push(json.composition.tracks[0])),
    'ids must be unique',
  ],
  [
    'more than 512 beats',
    editFile(json => Object.assign(json.composition, { gonganCount: 33, tracks: [] })),
    '528 beats exceed 512',
  ],
])('names the cause for %s', (_, text, expectedMessage) => {
  expect(() => parseLarasFile(text)).toThrow(expectedMessage);
});

test('rejects a file over 5 MB', () => {
  expect(() => checkLarasFileSize(5_000_000)).not.toThrow();
  expect(() => checkLarasFileSize(5_000_001)).toThrow('over 5 MB');
});

test('refuses to write a composition that it could not read back', () => {
  const composition = { ...RECORD.composition, gonganCount: 2 };

  expect(() => serializeLarasFile({ ...RECORD, composition })).toThrow('expected 32 steps');
});
