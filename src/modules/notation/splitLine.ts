import { GATRA_BEAT_COUNT } from '../arrangement/gatra';

/** A sign such as "2x" or "twice". */
export interface Repeat {
  readonly count: number;
  /** Whether it follows a closing bracket, and so repeats from the opening one. */
  readonly isBracketed: boolean;
}

/** A normalized line, divided into its notes and the words around them. */
export interface LineParts {
  /** The words, tag or number before the notes; the whole line if it has no notes. */
  readonly label: string;
  /** The notes at their original columns, or '' if there are none. */
  readonly notes: string;
  readonly remark: string;
  readonly repeat: Repeat | null;
}

const LABEL_WORD =
  /\b(buka|buko|intro|[ou]mpak|ngelik|lik|merong|[mi]{1,2}nggah|suwuk|balungan|gongan|saron|demung|slenth?em|peking|bonang|kenong|kempul|keth?uk|kendh?ang|gong)\b/;
/** A tag, a `>section`, a word and its number before a colon, or a list's "a." or "1)". */
const LEADING_LABEL =
  /^\s*(<[^>]*>|>\s*\p{L}+|\p{L}[\p{L} .]{0,30}\d{0,2}(-\d{1,2})?\s*:(?!\])|[a-f][.)]\s|\d{1,2}([,-] ?\d{1,2})?[:)]\s)/u;
const REPEAT_SIGN =
  /(?<=^|[\s\])|:])\(?(?:(\d{1,2}) ?(?:x|kali|times)|x ?(\d{1,2})|twice)\)?(?=$|[\s\]:|])/;
const DATE_OR_ADDRESS =
  /\b\d{1,2}[./-]\d{1,2}[./-](19|20)\d\d\b|\b(19|20)\d\d-\d\d-\d\d\b|:\/\/|www\./;
/** What follows a label such as "Page:" or "Year:". */
const NUMBER_VALUE = /^\s*(\d{1,3}|(19|20)\d\d)\s*$/;
const DIVIDER = /^\s*([-=_*]{3}|[-=_*]{5,})\s*$/;
/** The letters that some style uses as a note or a mark. */
const NOTATION_LETTERS = /^[qwertyuignpjk]+$/;
/** The notes that are not digits. `t` is left out, because drum lines use it too. */
const LETTER_NOTE = /[qweryui!@#$%&]/;

function blankOut(text: string): string {
  return ' '.repeat([...text].length);
}

function countSymbols(text: string): number {
  return text.match(/[\d.\-qwertyui!@#$%&]/g)?.length ?? 0;
}

function findWords(text: string): RegExpMatchArray[] {
  const letterRuns = [...text.matchAll(/\p{L}{2,}/gu)];
  // In a sentence, a run such as "week" is a word too, although KepatihanPro could read it.
  const isSentence = letterRuns.some(
    ([run]) => !NOTATION_LETTERS.test(run) && !LABEL_WORD.test(run),
  );
  return letterRuns.filter(
    ([run]) =>
      LABEL_WORD.test(run) || !NOTATION_LETTERS.test(run) || (isSentence && run.length > 2),
  );
}

function hasNotes(text: string): boolean {
  if (/[1-9]/.test(text)) {
    return true;
  }
  if (/^[\s.\-0|()]+$/.test(text)) {
    return /[.\-0]/.test(text) && !DIVIDER.test(text);
  }
  const isWord = /^\s*\p{L}+[.!]?\s*$/u.test(text);
  const isLetterNotes = LETTER_NOTE.test(text) && !/[a-dfhlmosvxz]/.test(text) && !isWord;
  return isLetterNotes && countSymbols(text) >= GATRA_BEAT_COUNT;
}

/** Returns the range from the first to the last run of notes between the words of `text`. */
function findNotesRange(text: string): [start: number, end: number] | null {
  const words = findWords(text);
  if (words.length === 0) {
    return hasNotes(text) ? [0, text.length] : null;
  }
  const ranges = [0, ...words.map(word => word.index! + word[0].length)]
    .map((start, index) => [start, words[index]?.index ?? text.length])
    .filter(([start, end]) => {
      const run = text.slice(start, end);
      // A year or a page number follows a word too, so an unknown label needs two gatra.
      const isExpected = start === 0 || LABEL_WORD.test(text.slice(Math.max(0, start - 20), start));
      return /[1-7]/.test(run) && countSymbols(run) >= (isExpected ? 1 : 2) * GATRA_BEAT_COUNT;
    });
  return ranges.length > 0 ? [ranges[0][0], ranges.at(-1)![1]] : null;
}

function findRepeat(text: string): Repeat | null {
  const sign = text.match(REPEAT_SIGN);
  return (
    sign && {
      count: Math.max(1, Number(sign[1] ?? sign[2] ?? 2)),
      isBracketed: text.slice(0, sign.index).includes(']'),
    }
  );
}

/** Blanks or simplifies the signs that every style shares, keeping the notes at their columns. */
function removeCommonSigns(text: string): string {
  return (
    text
      .replace(REPEAT_SIGN, blankOut)
      .replace(/<[^<>]*>/g, blankOut)
      // "2635(G)" marks a gong.
      .replace(/ ?\((?:n\+)?g+\)/g, mark => ')'.padEnd(mark.length))
      // "3/3" is one note in two octaves.
      .replace(/(?<!\d)([1-7])[',]?\/\1[',]?(?!\d)/g, (pair, digit) => digit.padEnd(pair.length))
      // A remark in brackets, or the sign that leads to one.
      .replace(/\((?=\p{L}{3})|(?<=\p{L}{3})\)|(-*>|→|\/\/|\s[#*]) *(?=\p{L}{3})/gu, blankOut)
  );
}

export function splitLine(line: string): LineParts {
  const leadingLabel = line.match(LEADING_LABEL)?.[0] ?? '';
  const afterLabel = blankOut(leadingLabel) + line.slice(leadingLabel.length);
  const repeat = findRepeat(afterLabel);
  const text = removeCommonSigns(afterLabel);

  const range = DATE_OR_ADDRESS.test(line) ? null : findNotesRange(text);
  if (!range || (leadingLabel && NUMBER_VALUE.test(text))) {
    return { label: line, notes: '', remark: '', repeat };
  }
  const [start, end] = range;
  return {
    label: `${leadingLabel} ${text.slice(0, start).trim()}`.trim(),
    notes: blankOut(text.slice(0, start)) + text.slice(start, end),
    remark: text.slice(end).trim(),
    repeat,
  };
}
