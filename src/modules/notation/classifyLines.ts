import { normalizeLine } from './normalizeLine';
import { isFieldLine } from './notationHeader';
import { splitLine, type Repeat } from './splitLine';

export type AsideKind = 'title' | 'label' | 'buka' | 'ending' | 'strokes' | 'otherPart' | 'remark';

/** Text that is recognised and left out of the melody. */
export interface Aside {
  readonly lineNumber: number;
  readonly kind: AsideKind;
  readonly text: string;
}

export interface NotesLine {
  readonly lineNumber: number;
  readonly text: string;
  readonly notes: string;
  readonly isBuka: boolean;
  repeat: Repeat | null;
  /** The columns of the `~` signs on the next line, which lower the notes above them. */
  lowColumns: readonly number[];
}

export interface ClassifiedLines {
  readonly notesLines: readonly NotesLine[];
  readonly asides: readonly Aside[];
  /** The lines of words before the first notes, as typed. */
  readonly headerLines: readonly string[];
}

type Section = 'melody' | 'buka' | 'ending' | 'otherPart';

/** The first match names the section, so "Buka bonang" is a buka. */
const SECTION_LABELS: readonly (readonly [Section, RegExp])[] = [
  ['buka', /^\W*(s )?(buk[ao]|intro)/],
  ['ending', /^\W*(s )?(suwuk|ending)\b/],
  [
    'otherPart',
    /^\W*(kenong|kempul|keth?uk|kempyang|kendh?ang|drums?|bonang|peking|gender|gambang|gerong|vocal|saron panerus)\b/,
  ],
  [
    'melody',
    /^\W*(s )?([ou]mpak|(nge)?lik|merong|m?inggah|balungan|gongan|saron|demung|slenth?em|melody|lagu)\b|[:>]\s*$/,
  ],
];

const STROKE_LINE = /^[\s|.\-+^()]*[bdgknopt][\s|.\-+^()bdgknopt]*$/;
const LOW_OCTAVE_LINE = /^[\s~]*~\s*$/;
const LIST_NUMBER = /^\s*(\d{1,2})\.(?=\s)/;
const MAX_LABEL_WORD_COUNT = 3;

function findSection(label: string): Section | undefined {
  const isShort = label.trim().split(/\s+/).length <= MAX_LABEL_WORD_COUNT || /:\s*$/.test(label);
  return isShort ? SECTION_LABELS.find(([, pattern]) => pattern.test(label))?.[0] : undefined;
}

/** Rewrites "1." as "1:" where lines are numbered in order, since "1." alone is a note and a rest. */
function markListNumbers(lines: string[]): string[] {
  const numbers = lines.flatMap(line => line.match(LIST_NUMBER)?.[1] ?? []).map(Number);
  const isList = numbers.length > 1 && numbers.every((number, index) => number === index + 1);
  return isList ? lines.map(line => line.replace(LIST_NUMBER, '$1:')) : lines;
}

/** Separates the lines that hold notes from titles, labels, drum lines and remarks. */
export function classifyLines(source: string): ClassifiedLines {
  const sourceLines = source.split(/\r\n|[\r\n\v\f\u0085\u2028\u2029]/);
  const notesLines: NotesLine[] = [];
  const asides: Aside[] = [];
  const headerLines: string[] = [];
  /** What a label on a line of its own says of the lines below it. */
  let section: Section = 'melody';
  let hasSectionContent = false;

  markListNumbers(sourceLines.map(normalizeLine)).forEach((line, index) => {
    const lineNumber = index + 1;
    const text = sourceLines[index].trim();
    const previous = notesLines.at(-1)?.lineNumber === index ? notesLines.at(-1) : undefined;
    const setAside = (kind: AsideKind, asideText = text): void => {
      asides.push({ lineNumber, kind, text: asideText });
    };

    if (line.trim() === '') {
      section = hasSectionContent ? 'melody' : section;
      return;
    }
    if (previous && LOW_OCTAVE_LINE.test(line)) {
      previous.lowColumns = [...line.matchAll(/~/g)].map(match => match.index!);
      return;
    }
    if (notesLines.length === 0 && isFieldLine(text)) {
      headerLines.push(text);
      return setAside('title');
    }
    if (STROKE_LINE.test(line) && line.trim() !== 'gong') {
      hasSectionContent ||= section === 'otherPart';
      return setAside('strokes');
    }

    const { label, notes, remark, repeat } = splitLine(line);
    const labelSection = findSection(label);
    if (labelSection) {
      section = notes ? 'melody' : labelSection;
      hasSectionContent = false;
    }
    if (!notes) {
      if (previous && repeat && !labelSection) {
        previous.repeat = repeat;
      } else if (labelSection || notesLines.length > 0) {
        setAside(labelSection ? 'label' : 'remark');
      } else {
        headerLines.push(text);
        setAside('title');
      }
      return;
    }

    const lineSection = labelSection ?? section;
    hasSectionContent = true;
    if (lineSection === 'ending' || lineSection === 'otherPart') {
      return setAside(lineSection);
    }
    const isBuka = lineSection === 'buka';
    section = 'melody';
    notesLines.push({ lineNumber, text, notes, isBuka, repeat, lowColumns: [] });
    if (label && !isBuka) {
      setAside('label', label);
    }
    if (remark && !isBuka) {
      setAside('remark', remark);
    }
  });
  return { notesLines, asides, headerLines };
}
