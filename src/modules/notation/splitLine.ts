import { GATRA_BEAT_COUNT } from '../arrangement/gatra';
import { blankOut } from './removeDecoration';
import { findRepeat, REPEAT_SIGN, type Repeat } from './repeatSigns';

/** A normalized line, divided into its notes and the words around them. */
interface LineParts {
  /** The words, tag or number before the notes; the whole line if it has no notes. */
  readonly label: string;
  /** The notes at their original columns, or '' if there are none. */
  readonly notes: string;
  readonly remark: string;
  readonly repeat: Repeat | null;
}

const LABEL_WORD =
  /\b(buka|buko|intro|[ou]mpak|ngelik|lik|merong|[mi]{1,2}nggah|suwuk|balungan|gongan|saron|demung|slenth?em|peking|bonang|kenong|kempul|keth?uk|kendh?ang|gong)\b/;
/** The kinds of label that may start a line of notes. `\S{4}` is a whole gatra. */
const LEADING_LABELS: readonly RegExp[] = [
  // "<S Buka>" and ">ompak".
  /^\s*(<[^>]*>|>\s*\p{L}+)/u,
  // "Gongan 1:" and "Baris 2 =".
  /^\s*\p{L}[\p{L} .]{0,30}\d{0,2}(-\d{1,2})?\s*(:(?!\])|=\s)/u,
  /^\s*(bk|swk)\.\s/,
  /^\s*(gongan|baris|line) \d{1,2}\s+(?=\S{4})/,
  // "a.", "[b]" and "| c |". A bare "e" is a note in KepatihanPro.
  /^[\s|]*([[(]?[a-f][\]).]|[a-d])\s/,
  /^\s*(i{2,3}|iv|vi{0,3}|[i1](?=\.\s+\S{4}))\.\s/,
  // "1)", "2:" and "3-4:".
  /^\s*\d{1,2}([,-] ?\d{1,2})?[:)]\s/,
];
/** Digits that are not a melody: a row that counts beats, a scale or a telephone number. */
const OTHER_NUMBERS =
  /^\W*(beats?|counts?|hitungan|ketukan|sabetan|scale|laras|info|tel|phone|hp|wa)\b[^:]{0,12}:|7\W+8\W+9\W+10|\p{L}{2} \| 1 \| 2 \| 3/u;
/** What follows a label such as "Page:" or "Year:". */
const NUMBER_VALUE = /^\s*(\d{1,3}|(19|20)\d\d)\s*$/;
const DIVIDER = /^\s*([-=_*]{3}|[-=_*]{5,}|[|+](?=.*---)[-|+: ]+)\s*$/;
/** The letters that some style uses as a note or a mark. */
const NOTATION_LETTERS = /^[qwertyuignpjk]+$/;
/** The notes that are not digits. `t` is left out, because drum lines use it too. */
const LETTER_NOTE = /[qweryui!@#$%&]/;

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
  const isWord = /^\s*\p{L}+[.!]?\s*$/u.test(text) || /\p{L}{2} ?- ?\p{L}{2}/u.test(text);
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

/** Blanks or simplifies the signs that every style shares, keeping the notes at their columns. */
function removeCommonSigns(text: string): string {
  return (
    text
      .replace(REPEAT_SIGN, blankOut)
      .replace(/<[^<>]*>/g, blankOut)
      // "2635(G)", "2635 gong" and "263[5]" mark a gong.
      .replace(/ ?\((?:n\+)?g+\)|(?<=[1-7][',]?) +\(?gong\)?\s*$/g, mark => ')'.padEnd(mark.length))
      .replace(/\[([1-7][',]?)\]/g, '($1)')
      // "5(N)" and "5 N" are "5N".
      .replace(/(?<=[1-7][',]?)(?: ?\(([npt])\)| ([gnp])(?!\S))/g, (mark, enclosed, spaced) =>
        (enclosed ?? spaced).padEnd(mark.length),
      )
      // "2-1-2-3" is a gatra of four notes, and so is "2, 1, 2, 3", since a low 1 is rare.
      .replace(/^[\s|]*([1-7](-[1-7]){3}[\s|]*)+$/, notes => notes.replace(/-/g, ' '))
      .replace(/^\s*(?=.*1,)([1-7], )+[1-7]\s*$/, notes => notes.replace(/,/g, ' '))
      // Up to two underscores are double bars. More are rests.
      .replace(/^(?=.*\d)([^_]*_){3}.*/, notes => notes.replace(/_/g, '.'))
      // "3/3" is one note in two octaves.
      .replace(/(?<!\d)([1-7])[',]?\/\1[',]?(?!\d)/g, (pair, digit) => digit.padEnd(pair.length))
      // A remark in brackets, or the sign that leads to one.
      .replace(/\((?=\p{L}{3})|(?<=\p{L}{3})\)|(-*>|→|\/\/|\s[#*]) *(?=\p{L}{3})/gu, blankOut)
  );
}

export function splitLine(line: string): LineParts {
  const leadingLabel = LEADING_LABELS.map(pattern => line.match(pattern)?.[0]).find(Boolean) ?? '';
  const afterLabel = blankOut(leadingLabel) + line.slice(leadingLabel.length);
  const repeat = findRepeat(afterLabel);
  const text = removeCommonSigns(afterLabel);

  const range = OTHER_NUMBERS.test(line) ? null : findNotesRange(text);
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
