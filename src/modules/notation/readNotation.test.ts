import { KETAWANG, LADRANG, LANCARAN } from '../cycle/forms';
import { parseSteps } from './parseSteps';
import { readNotation } from './readNotation';

const GONGAN = '.6.5 .3.2 .3.2 .6.5';
const WILUJENG = '2123 2126, 33.. 6532 5653 2126, 2123 2126,';

function readSteps(text: string) {
  const { melody, problems, doubts } = readNotation(text);
  expect([...problems, ...doubts]).toEqual([]);
  return melody.steps;
}

describe('styles', () => {
  test.each([
    ['spaced beats', '. 6 . 5  . 3 . 2\n. 3 . 2  . 6 . 5', GONGAN],
    ['brackets for the gong', ". 3 . 2 6, 1 2 3   5 6 1' . . 3 . (2)", ".3.2 6,123 561'. .3.2"],
    ['plus and minus', '. 3 . 2 | . 1+ . 6 | . 6- . 5- | . 3 . 2', ".3.2 .1'.6 .6,.5, .3.2"],
    ['KepatihanPro', '2 1 2 ny\t3 5 6 p!\n3 3 . p.\t. 1 2 gy', "2126, 3561' 33.. .126,"],
    [
      'KepatihanPro without digits',
      '2 1 2 y\t2 1 y t\ne t y nt\tw e t gy',
      '2126, 216,5, 3,5,6,5, 2,3,5,6,',
    ],
    ['a dot for the low octave', "2126.) 33--^ 1'51'6) 2126.@", "2126, 33.. 1'51'6 2126,"],
    ['octave marks first', ">ompak 2123 212,6^ '33.. 6532)", "2123 2126, 3'3.. 6532"],
    ['zeros and dashes', '3231 3-16 1032 5321', '3231 3.16 1.32 5321'],
    ['(G) after the gong', '2121 2621 2121 2635(G)', '2121 2621 2121 2635'],
    ['! and two octaves', '. ! . 6 . 3/3 . 2 . 3 . 2 . ! . 6', ".1'.6 .3.2 .3.2 .1'.6"],
    [
      'i and a line of tildes',
      '6 1 2 3 5 6 i 6 5 3 2 1 3 2 1 6\n~                             ~',
      "6,123 561'6 5321 3216,",
    ],
    ['letters after the note', '2 3 2 1n 3 2 1 2¤p 2 3 2 1n 3 2 1 6Gg', '2321 3212 2321 3216'],
    ['hyphens and en dashes', '-6 – 5 - 3 – 2\n—3 −2 -6 -5', GONGAN],
    ['dots and dashes together', '.6.5 .3.2\n-3-2 -6-5', GONGAN],
    ['combining dots', '2126\u0323 3561\u0307 6532 2126\u0323', "2126, 3561' 6532 2126,"],
    ['a phone keyboard', '3… 561’6 •3•2 ．６．⑤', "3... 561'6 .3.2 .6.5"],
  ])('reads %s', (_, text, expectedNotation) => {
    expect(readSteps(text)).toEqual(parseSteps(expectedNotation));
  });

  test('reads beams as two notes in a beat', () => {
    const { melody } = readNotation('j23 5 6 5\t2 1 2 y\t2 1 2 3\t2 1 2 gy');

    expect(melody.subdivision).toBe(2);
    expect(melody.steps.slice(0, 8)).toEqual(parseSteps('235. 6.5.'));
  });

  test.each([
    ['Windows line ends and a byte order mark', text => `\ufeff${text.replaceAll('\n', '\r\n')}`],
    ['old Mac line ends', text => text.replaceAll('\n', '\r')],
    ['capitals', text => text.toUpperCase()],
    ['no-break spaces', text => text.replaceAll(' ', '\u00a0')],
    ['blank lines and indentation', text => text.replaceAll('\n', ' \n\n\t')],
  ])('reads the same with %s', (_, change) => {
    const text = `Ladrang Wilujeng, sléndro\nBuka:\n.132 6123 1132 .126\nOmpak:\n${WILUJENG} 2x`;

    expect(readSteps(change(text))).toEqual(parseSteps(`${WILUJENG} ${WILUJENG}`));
  });
});

describe('repeats', () => {
  test.each(['2x', 'x2', '(2x)', '2 ×', 'twice', '\n2x'])('repeats a line followed by %j', sign => {
    expect(readSteps(`${GONGAN} ${sign}`)).toEqual(parseSteps(GONGAN + GONGAN));
  });

  test('repeats a whole gongan that is written on two lines', () => {
    expect(readSteps('.6.5 .3.2\n.3.2 .6.5 2x')).toEqual(parseSteps(GONGAN + GONGAN));
  });

  test('repeats a gatra inside a gongan', () => {
    expect(readSteps('.5.3 3x\n.6.5')).toEqual(parseSteps('.5.3 .5.3 .5.3 .6.5'));
  });

  test('repeats from the opening bracket when the sign follows the closing one', () => {
    expect(readSteps(`${GONGAN}\n[${GONGAN}\n${GONGAN}] 2x`)).toHaveLength(5 * 16);
  });

  test('does not write out the brackets that repeat the piece', () => {
    expect(readSteps(`[: ${GONGAN} 2x\n${GONGAN} :]`)).toHaveLength(3 * 16);
  });
});

describe('text that is set aside', () => {
  test.each([
    ['buka', `Buka :   5 6 7 2   7 3 7 2  7 6 7 5\n${GONGAN}`],
    ['buka', `Buka bonang:\n5672 7372 767(5)\n${GONGAN}`],
    ['buka', `<S Buka>\n5672 7372\n767(5)\n${GONGAN}`],
    ['strokes', `t t p b . p . p\n${GONGAN}`],
    ['strokes', `p t p N  p t p N+G\n${GONGAN}`],
    ['otherPart', `${GONGAN}\nKenong :\n5 2 2 5\nKempul :\n2 2 5`],
    ['otherPart', `Peking: 5665 5332\nSaron: ${GONGAN}`],
    ['ending', `${GONGAN}\nSuwuk: .7.6 .3.2 .6.5`],
    ['label', `Gongan 1: ${GONGAN}`],
    ['label', `A. ${GONGAN}`],
    ['label', `Ompak ${GONGAN}`],
    ['label', '1. .6.5 .3.2\n2. .3.2 .6.5'],
    ['remark', `${GONGAN} (slower here)`],
    ['remark', `${GONGAN} -> ngelik`],
    ['remark', `${GONGAN}\n\nPage 2 of 3`],
    ['remark', `${GONGAN}\nYear: 2026\n--------`],
    ['title', `Class notes 2026, week 3\nDate: 12.01.2027\n${GONGAN}`],
  ])('sets aside %s in %j', (expectedKind, text) => {
    expect(readSteps(text)).toEqual(parseSteps(GONGAN));
    expect(readNotation(text).asides.map(aside => aside.kind)).toContain(expectedKind);
  });
});

describe('name, tuning and form', () => {
  test.each([
    ['KEBOGIRO, Lanc, Pl. Br.', 'KEBOGIRO', 'pelog', LANCARAN],
    ['Lancaran Manyar Sewu (Slendro Manyura)', 'Lancaran Manyar Sewu', 'slendro', LANCARAN],
    ['Tuesday class\nLdr. Pangkur Sl. 9', 'Ldr. Pangkur', 'slendro', LADRANG],
    ['Ketawang Puspawarna pélog nem', 'Ketawang Puspawarna', 'pelog', KETAWANG],
    ['Bubaran Udan Mas, barang', 'Bubaran Udan Mas', 'pelog', LANCARAN],
  ])('reads the title %j', (title, name, tuning, cycle) => {
    expect(readNotation(`${title}\n${WILUJENG}`)).toMatchObject({
      header: { name },
      tuning,
      cycle,
    });
  });

  test.each([
    ['notes on even beats', GONGAN, LANCARAN],
    ['a gong after 32 beats', `${WILUJENG})`, LADRANG],
    ['a gong after 16 full beats', '2123 2126 2123 212(6) 2x', KETAWANG],
    ['a kenong in every gatra', '6532n 6532n 2323n 6532g', LANCARAN],
  ])('infers the form from %s', (_, text, expectedCycle) => {
    expect(readNotation(text).cycle).toBe(expectedCycle);
  });

  test.each([
    ['pelog', '.6.5 .6.7 .6.7 .6.5'],
    ['slendro', GONGAN],
  ])('infers %s from the notes', (expectedTuning, text) => {
    expect(readNotation(text).tuning).toBe(expectedTuning);
  });

  test('prefers the choice of the user to the title', () => {
    const choices = { cycle: KETAWANG, tuning: 'pelog' };

    expect(readNotation(`Lancaran Ricik-Ricik, sl.\n${GONGAN}`, choices)).toMatchObject(choices);
  });
});

describe('problems', () => {
  test.each([
    ['a missing beat', `${GONGAN}\n.6.5 .3.2 3.2 .6.5`, /^Line 2 has 15 beats/],
    ['a missing gatra', `${GONGAN}\n.6.5 .3.2 .6.5\n${GONGAN}`, /^Line 2 has 12 beats/],
    ['two lines whose errors cancel', `${GONGAN} .3.2\n.6.5 .3.2 .6.5`, /^Line 1 has 20 beats/],
    ['a short last gongan', `${GONGAN}\n${GONGAN}\n.6.5 .3.2`, /^Line 3 has 8 beats/],
    ['an early gong', `Lancaran\n.6.5 .3.2 .3.(2) .6.5`, /^Line 2: the gong falls on beat 12/],
    ['gongs that contradict the title', `Ladrang\n${GONGAN})\n${GONGAN})`, /^Line 2: the gong/],
    ['an unknown symbol', `${GONGAN}\n.6.5 .3.2 .?.2 .6.5`, /^Line 2: .*“\?”/],
    ['a 9', '.6.5 .3.2 .9.2 .6.5', /^Line 1: .*“9”/],
    ['an 8', '.6.5 .3.2 .8.2 .6.5', /^Line 1: .*“8”/],
    ['a word among the notes', '.6.5 .3.2 and .3.2 .6.5', /^Line 1: .*“a”/],
    ['no notes', 'See you on Tuesday', /^No melody found/],
    ['513 beats or more', `${GONGAN} 33x`, /more than 512 beats/],
    ['20,001 characters', GONGAN.padEnd(20_001), /more than 20,000 characters/],
  ])('refuses %s', (_, text, expectedMessage) => {
    const { melody, problems } = readNotation(text);

    expect(melody).toBeNull();
    expect(problems[0]).toMatch(expectedMessage);
  });

  test('accepts exactly 512 beats', () => {
    expect(readSteps(`${GONGAN} 32x`)).toHaveLength(512);
  });
});

describe('doubts', () => {
  const AMBIGUOUS_TEXT = '6- 5- 3- 2- 3- 2- 6- 5-\n6- 5- 3- 2- 3- 2- 6- 5-';

  test('doubts a text that two styles read at different lengths', () => {
    expect(readNotation(AMBIGUOUS_TEXT).doubts).toEqual([expect.stringMatching(/two ways/)]);
  });

  test('reads in the style that the user chooses', () => {
    const style = readNotation(AMBIGUOUS_TEXT).possibleStyles[1];

    const { melody, doubts } = readNotation(AMBIGUOUS_TEXT, { style });

    expect([melody.steps.length, doubts]).toEqual([16, []]);
  });

  test('doubts a guessed form that adds gongs', () => {
    expect(readNotation(`${WILUJENG}\n${WILUJENG})`).doubts).toEqual([
      expect.stringMatching(/adds gongs/),
    ]);
  });

  test('doubts a 7 under a sléndro title', () => {
    expect(readNotation('Sléndro\n.6.5 .6.7 .6.7 .6.5').doubts).toEqual([
      'Line 2 has a 7, which is silent in Sléndro.',
    ]);
  });
});
