import { getBeatStrokes } from './cycleShape';
import { KETAWANG, LADRANG, LANCARAN } from './forms';

const SYMBOLS = { gong: 'G', kenong: 'N', kempul: 'P', kethuk: 't' };

test.each([
  [LANCARAN, 't.tN tPtN tPtN tPtG'],
  [KETAWANG, '.t.. .t.N .t.P .t.G'],
  [LADRANG, '.t.. .t.N .t.P .t.N .t.P .t.N .t.P .t.G'],
])('$name has its standard strokes', (form, expectedStrokes) => {
  const strokes = getBeatStrokes(form).map(stroke => (stroke ? SYMBOLS[stroke] : '.'));

  expect(strokes.join('')).toBe(expectedStrokes.replaceAll(' ', ''));
});
