import { LADRANG } from '../cycle/forms';
import { parseLarasFile, serializeLarasFile } from '../library/larasFile';
import { importNotation, NotationError } from './importNotation';

const LADRANG_TEXT = 'Ladrang Wilujeng, sléndro\n2123 2126 33.. 6532 5653 2126 2123 212(6) 2x';

test('puts the melody on a saron track, in the form and tuning of the title', () => {
  expect(importNotation(LADRANG_TEXT).composition).toMatchObject({
    name: 'Ladrang Wilujeng',
    tuning: 'slendro',
    cycleShapeId: LADRANG.id,
    gonganCount: 2,
    tempo: 72,
    tracks: [{ instrument: 'saron', subdivision: 1 }],
  });
});

test('gives a cycle of its own a shape that can be stored', () => {
  const record = importNotation('Title: Waltz\nCycle: t.Nt.G\n\n123 56(1)');

  expect(parseLarasFile(serializeLarasFile(record)).cycleShape).toMatchObject({ beats: 6 });
});

test('refuses a doubtful reading', () => {
  expect(() => importNotation('Sléndro\n.6.5 .6.7 .6.7 .6.5')).toThrow(NotationError);
});
