import { KETAWANG } from '../cycle/forms';
import { parseSteps } from './parseSteps';
import { readNotation } from './readNotation';

const FIRST = '.6.5 .3.2 .3.2 .6.5';
const SECOND = '.6.5 .6.7 .6.7 .6.5';

function expectMelody(text: string, expectedNotation: string) {
  const { melody, problems, doubts } = readNotation(text);
  expect([...problems, ...doubts]).toEqual([]);
  expect(melody.steps).toEqual(parseSteps(expectedNotation));
}

test.each([
  ['a chat export', `[10/01/27, 19:32] Pak Budi: ${FIRST}\n[10/01/27, 19:33] Sri: ${SECOND}`],
  ['a chat export with full years', `10/01/2027, 19.32 - Budi: ${FIRST}\n${SECOND}`],
  ['a time between messages', `${FIRST}\n19:32\n${SECOND}`],
  ['a date and an address', `${FIRST} (12/01/2027)\n${SECOND} https://example.com/a1`],
  ['a quoted mail', `On Tue, Jan 5, 2027 at 3:12 PM Sri wrote:\n> ${FIRST}\n> ${SECOND}`],
  ['emphasis and quotation marks', `*${FIRST}*\n“${SECOND}”`],
  ['emoji', `${FIRST} 🙏\n${SECOND} 👍🏽`],
  ['bullets', `• ${FIRST}\n• ${SECOND}`],
  ['Roman numerals', `I. ${FIRST}\nII. ${SECOND}`],
  ['bare line numbers', `1\t${FIRST}\n2\t${SECOND}`],
  ['numbers in brackets', `(1) ${FIRST}\n(2) ${SECOND}`],
  ['letters in brackets', `[A] ${FIRST}\n[B] ${SECOND}`],
  ['numbered words', `Baris 1 = ${FIRST}\nGongan 2 ${SECOND}`],
  [
    'a table',
    '| Gongan | 1 | 2 | 3 | 4 |\n|----|----|----|----|----|\n| A | .6.5 | .3.2 | .3.2 | .6.5 |\n| B | .6.5 | .6.7 | .6.7 | .6.5 |',
  ],
  ['a row that counts beats', `Hitungan: ${'1 2 3 4 '.repeat(4)}\n${FIRST}\n${SECOND}`],
  ['a scale and a telephone number', `Laras: 2 3 5 6 7\n${FIRST}\n${SECOND}\nInfo: 0812 3456 7123`],
  ['lyrics', `${FIRST}\ni - ki  ku - wi  pi - ye\n${SECOND}`],
  ['a remark about an instrument', `${FIRST}\nKendang masuk\n${SECOND}`],
  ['a remark with a count', `${FIRST}\n${SECOND}\nLatihan 2x seminggu ya`],
  ['the same melody for two instruments', `Saron: ${FIRST}\nDemung: ${FIRST}\nSaron: ${SECOND}`],
  ['imbal above the balungan', `Saron 1: 2.5. 2.5. 2.5. 2.5.\nBal: ${FIRST}\nBal: ${SECOND}`],
  ['abbreviated parts', `Bk. .... 5672 7372 7675\n${FIRST}\nBB: 5.5. 2.2.\n${SECOND}\nSwk: .7.6`],
  ['a heading for another part', `Bonang (gembyang)\n5.5. 2.2.\n\nBalungan\n${FIRST}\n${SECOND}`],
  ['a balungan heading above the saron', `Balungan\nSaron: ${FIRST}\nSaron: ${SECOND}`],
  ['drum strokes under a heading', `Kendang kalih\npppp pbpp pbpp pbpp\n${FIRST}\n${SECOND}`],
  ['a buka on the drum', `Buka: kendang\n${FIRST}\n${SECOND}`],
  ['a buka on the line of the melody', `Buka: 5672 7372 767(5) ${FIRST}\n${SECOND}`],
  ['commas between gatra', '.6.5, .3.2, .3.2, .6.5\n.6.5, .6.7, .6.7, .6.5'],
  ['a comma after every gatra', '. 6 . 5, . 3 . 2, . 3 . 2, . 6 . (5),\n.6.5,.6.7,.6.7,.6.(5),'],
  ['underscores as rests', `_6_5 _3_2 _3_2 _6_5\n${SECOND}`],
  ['stroke letters in brackets', `.6.5(N) .3(P).2(N) .3(P).2(N) .6(P).5(G)\n${SECOND}(G)`],
  ['stroke letters after a space', `. 6 . 5 N . 3 P . 2 N . 3 P . 2 N . 6 P . 5 G\n${SECOND} G`],
])('reads two gongan from a text with %s', (_, text) => {
  expectMelody(text, FIRST + SECOND);
});

test.each(['2-1-2-3 2-1-2-6 2-1-2-3 2-1-2-6', '2, 1, 2, 3, 2, 1, 2, 6\n2, 1, 2, 3, 2, 1, 2, 6'])(
  'reads the punctuation of %j as separators',
  text => {
    expectMelody(text, '2123 2126 2123 2126');
  },
);

test.each(['2123 2126, 2123 2126,', '2126, 2126, 2126, 2123', '5,6,12, 3212, 3212, 216,5,'])(
  'reads the commas of %j as low notes',
  text => {
    expectMelody(text, text);
  },
);

test('reads the commas of a shared track as low notes', () => {
  const notes = '2123, 2126, 2123, 212(6)';

  expectMelody(`Form: Ketawang\nInstrument: Gambang\n${notes}`, notes);
});

test.each([`${FIRST} dua kali\n${SECOND}`, `${FIRST}x2\n${SECOND}`, `${FIRST} 2x / ${SECOND}`])(
  'repeats only the first gongan of %j',
  text => {
    expectMelody(text, FIRST + FIRST + SECOND);
  },
);

test('reads the 5 of "5 x 2" as a note', () => {
  expectMelody('. 6 . 5 . 3 . 2 . 3 . 2 . 6 . 5 x 2', FIRST + FIRST);
});

test.each(['2123 2126 2123 2126 gong', '2123 2126 2123 212[6]'])('finds the gong in %j', line => {
  expect(readNotation(`${line}\n${line}`).cycle).toBe(KETAWANG);
});

test('reads a title on the line of the melody', () => {
  const reading = readNotation('Ketawang Subakastawa pelog: 2123 2126 2123 2126 2x');

  expect(reading).toMatchObject({
    header: { name: 'Ketawang Subakastawa' },
    cycle: KETAWANG,
    tuning: 'pelog',
  });
});

test.each([
  ['a repeat in a heading', `Ompak (2x):\n${FIRST}\nNgelik:\n${SECOND}`, /^Line 1 .* repeat/],
  ['a repeat without a count', `${FIRST} (diulang)\n${SECOND}`, /^Line 1 .* repeat/],
  ['a range of gongan numbers', `1-2: ${FIRST}\n3: ${SECOND}`, /^Line 1 .* repeat/],
  ['a second piece', `Lancaran\n${FIRST}\nLadrang Pangkur\n${SECOND}`, /^Line 3 names another/],
  ['a buka that a sentence announces', `We start with this buka\n${FIRST}`, /^Line 1 .* buka/],
  ['a lancaran without its rests', 'Lancaran\n6 5 3 2 3 2 6 5\n6 5 6 7 6 7 6 5', /two of these/],
])('doubts %s', (_, text, expectedMessage) => {
  expect(readNotation(text).doubts).toEqual([expect.stringMatching(expectedMessage)]);
});
