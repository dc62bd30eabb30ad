import { createFileName } from './fileName';

test.each(['Evening sketch', 'Gendèr 1.5', 'ꦒꦩꦼꦭꦤ꧀', '夜の曲', 'لحن', '👩‍👩‍👧 🎵'])(
  'keeps the title %s unchanged',
  title => {
    expect(createFileName(title, 'wav')).toBe(`${title}.wav`);
  },
);

test.each([
  ['../a/b: "c" 🎵', "a-b - 'c' 🎵.wav"],
  ['C:\\music|3/4', 'C-music-3-4.wav'],
  ['Why? <now>*', 'Why now.wav'],
  ['two\r\n\tlines\u0000', 'two lines.wav'],
  ['.hidden.', 'hidden.wav'],
  ['a\u202Eb\uD83C', 'ab.wav'],
  ['Con', 'Con_.wav'],
  ['/..?', 'Untitled.wav'],
])('makes the title %j safe', (title, expected) => {
  expect(createFileName(title, 'wav')).toBe(expected);
});

test('shortens a long title between characters and keeps the part', () => {
  const fileName = createFileName('🎵'.repeat(60), 'wav', 'Gendér panerus 12');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  expect(fileName).toMatch(/^🎵+ - Gendér panerus 12\.wav$/u);
});
