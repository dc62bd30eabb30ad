import { normalizeLine } from './normalizeLine';
import { findForm, isFieldLine } from './notationHeader';
import { removeDecoration } from './removeDecoration';
import { isRepeatInstruction, splitAtRepeats, type Repeat } from './repeatSigns';
import { findHeadingSection, findMelodyPart, findSection, type Section } from './sectionLabels';
import { splitLine } from './splitLine';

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

interface ClassifiedLines {
  readonly notesLines: readonly NotesLine[];
  readonly asides: readonly Aside[];
  /** The lines of words before the first notes, as typed. */
  readonly headerLines: readonly string[];
}

const STROKE_LINE = /^[\s|.\-+^()]*[bdgknopt][\s|.\-+^()bdgknopt]*$/;
const LOW_OCTAVE_LINE = /^[\s~]*~\s*$/;
/** "1.", "(1)", or a bare number before a whole gatra. */
const LIST_NUMBER = /^[\s|]*(?:(\d{1,2})\.|\((\d{1,2})\)|(\d{1,2})(?=[\s|]+[^\s|]{4}))(?=\s)/;

/** Rewrites "1." as "1:" where lines are numbered in order, since "1." alone is a note and a rest. */
function markListNumbers(lines: string[]): string[] {
  const numbers = lines
    .flatMap(line => line.match(LIST_NUMBER)?.[0].match(/\d+/)?.[0] ?? [])
    .map(Number);
  const isList =
    numbers.includes(2) &&
    numbers.every((number, index) => number === 1 || number === numbers[index - 1] + 1);
  return isList ? lines.map(line => line.replace(LIST_NUMBER, '$1$2$3:')) : lines;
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

  const plainLines = sourceLines.map(removeDecoration);
  const lines = markListNumbers(plainLines.map(normalizeLine));
  const melodyPart = findMelodyPart(lines);

  lines.forEach((line, index) => {
    const lineNumber = index + 1;
    const sourceText = sourceLines[index].trim();
    const text = plainLines[index].trim();
    const previous = notesLines.at(-1)?.lineNumber === index ? notesLines.at(-1) : undefined;
    const setAside = (kind: AsideKind, asideText = text): void => {
      asides.push({ lineNumber, kind, text: asideText });
    };

    if (text === '' && sourceText !== '') {
      return setAside('remark', sourceText);
    }
    if (line.trim() === '') {
      section = hasSectionContent ? 'melody' : section;
      return;
    }
    if (previous && LOW_OCTAVE_LINE.test(line)) {
      previous.lowColumns = [...line.matchAll(/~/g)].map(match => match.index!);
      return;
    }
    if (notesLines.length === 0 && isFieldLine(sourceText)) {
      headerLines.push(sourceText);
      return setAside('title', sourceText);
    }
    if (STROKE_LINE.test(line) && line.trim() !== 'gong') {
      section = section === 'otherPart' ? 'melody' : section;
      return setAside('strokes');
    }

    const parts = splitAtRepeats(line).map(splitLine);
    const { label, notes, repeat } = parts[0];
    const { remark } = parts.at(-1)!;
    const labelSection = (notes ? findSection : findHeadingSection)(label, melodyPart);
    if (labelSection) {
      section = notes ? 'melody' : labelSection;
      hasSectionContent = false;
    }
    if (!notes) {
      if (previous && isRepeatInstruction(line)) {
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
    if (notesLines.length === 0 && findForm(label)) {
      headerLines.push(text.slice(0, label.length));
    }
    for (const part of parts.filter(candidate => candidate.notes)) {
      notesLines.push({
        lineNumber,
        text,
        notes: part.notes,
        isBuka,
        repeat: part.repeat,
        lowColumns: [],
      });
    }
    if (label && !isBuka) {
      setAside('label', label);
    }
    if (remark && !isBuka) {
      setAside('remark', remark);
    }
  });
  return { notesLines, asides, headerLines };
}

/** Returns the notes of all lines except the buka, as one text. */
export function joinMelodyNotes(lines: readonly NotesLine[]): string {
  return lines.map(line => (line.isBuka ? '' : line.notes)).join('');
}
