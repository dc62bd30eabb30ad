/** A sign such as "2x" or "twice". */
export interface Repeat {
  readonly count: number;
  /** Whether it follows a closing bracket, and so repeats from the opening one. */
  readonly isBracketed: boolean;
}

const COUNT_WORDS: Readonly<Record<string, number>> = {
  twice: 2,
  two: 2,
  dua: 2,
  three: 3,
  tiga: 3,
  four: 4,
  empat: 4,
};

// In "5 x 2", the 5 is a note.
export const REPEAT_SIGN =
  /(?:\(|(?<=^|[\s\])|:])|(?<=\d)(?=x))(?:(\d{1,2}|two|dua|three|tiga|four|empat) ?(?:x(?! \d\W*$)|kali|times)|x ?(\d{1,2})|(twice))\)?(?=$|[\s\]:|])/;
const REPEAT_WORD = /\b(repeat(ed)?|(di)?ulangi?)\b/;
const PLAY_WORD = /\b(play(ed)?|(di)?main(kan)?)\b/;
/** The space after a sign that has notes on both sides. */
const INNER_REPEAT_END = /(?<=[1-7.)',]\s{1,9}(?:\dx|x\d))\s(?=[^a-z1-7]*[1-7][^a-z1-7]*[1-7])/;

export function findRepeat(text: string): Repeat | null {
  const sign = text.match(REPEAT_SIGN);
  if (!sign) {
    return null;
  }
  const count = sign[1] ?? sign[2] ?? sign[3];
  return {
    count: COUNT_WORDS[count] ?? Math.max(1, Number(count)),
    isBracketed: text.slice(0, sign.index).includes(']'),
  };
}

/** Whether a line says "2x" or "repeat twice" and nothing else, unlike "practise 2x a week". */
export function isRepeatInstruction(line: string): boolean {
  const otherText = line.replace(REPEAT_SIGN, '').replace(REPEAT_WORD, '').replace(PLAY_WORD, '');
  return REPEAT_SIGN.test(line) && !/\p{L}/u.test(otherText);
}

/** Whether the words may ask for a repeat, as "Ompak (2x)", "(repeat)" and "1-2:" do. */
export function mentionsRepeat(text: string): boolean {
  return REPEAT_SIGN.test(text) || REPEAT_WORD.test(text) || /^\s*\d+[,-] ?\d+:/.test(text);
}

/** Divides ".5.3 3x .6.5" after the sign, so that each part has at most one, at its end. */
export function splitAtRepeats(line: string): string[] {
  return line.split(INNER_REPEAT_END);
}
