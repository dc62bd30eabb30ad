import { MAX_TEMPO, MIN_TEMPO } from '../composition/composition';
import { SUBDIVISIONS, type Subdivision, type Track } from '../composition/track';
import {
  createCycle,
  getBeatStrokes,
  hasGong,
  MAX_CYCLE_BEAT_COUNT,
  MIN_CYCLE_BEAT_COUNT,
  STROKES,
  type Cycle,
  type Stroke,
} from '../cycle/cycleShape';
import { KETAWANG, LADRANG, LANCARAN } from '../cycle/forms';
import { INSTRUMENT_IDS, INSTRUMENTS } from '../instruments/instruments';
import { getArticulations } from '../instruments/samples';
import type { Tuning } from '../instruments/tuning';
import { normalizeLine } from './normalizeLine';

/** The settings of a track that notation carries. */
type NotatedVoice = Pick<Track, 'instrument' | 'octave' | 'articulation' | 'octaveDoubling'>;

/** What the lines above the notes say. A field is undefined if they do not say. */
export interface NotationHeader {
  readonly name?: string;
  readonly tuning?: Tuning;
  readonly cycle?: Cycle;
  readonly tempo?: number;
  readonly subdivision: Subdivision;
  readonly voice: NotatedVoice;
}

export const FIELD_NAMES = {
  name: 'Title',
  form: 'Form',
  cycle: 'Cycle',
  tuning: 'Tuning',
  tempo: 'Tempo',
  instrument: 'Instrument',
  subdivision: 'Notes per beat',
  octave: 'Octave',
  articulation: 'Stroke',
  octaveDoubling: 'Octave doubling',
} as const;

const FIELD_LINE = new RegExp(`^(${Object.values(FIELD_NAMES).join('|')})\\s*:`, 'i');

const STROKE_LETTERS: Record<Stroke, string> = { gong: 'G', kenong: 'N', kempul: 'P', kethuk: 't' };

const FORM_WORDS: readonly (readonly [Cycle, RegExp])[] = [
  [LANCARAN, /\b(lancaran|lanc|lnc|lcr|bubaran|bbr|gangsaran)\b/],
  [KETAWANG, /\b(ketawang|ktw)\b/],
  [LADRANG, /\b(ladrang|ladr|ldr)\b/],
];

/** A tuning's own name comes first, then the modes that belong to only one tuning. */
const TUNING_WORDS: readonly (readonly [Tuning, RegExp])[] = [
  ['pelog', /\b(pelog|pl)\b/],
  ['slendro', /\b(s[ae]?lendr[oa]|slend|sl)\b/],
  ['pelog', /\b(barang|br|lima)\b/],
  ['slendro', /\b(manyur[ao]|myr|sanga|songo)\b/],
];

/** Where a title's name ends and its form, tuning or mode begins. */
const NAME_END = /[,:([]|\s[-–]\s|\s(laras|p[eé]log|pl|sl[eé]ndro|sl)\b/i;

export function isFieldLine(line: string): boolean {
  return FIELD_LINE.test(line);
}

function readField(lines: readonly string[], name: string): string | undefined {
  const pattern = new RegExp(`^${name}\\s*:(.*)`, 'i');
  return lines.map(line => line.match(pattern)?.[1].trim()).find(value => value !== undefined);
}

/** Returns what the first of `texts` that has one of the words means. */
function findMeaning<Meaning>(
  words: readonly (readonly [Meaning, RegExp])[],
  texts: readonly string[],
): Meaning | undefined {
  return texts
    .map(text => words.find(([, pattern]) => pattern.test(normalizeLine(text)))?.[0])
    .find(meaning => meaning !== undefined);
}

export function findForm(text: string): Cycle | undefined {
  return findMeaning(FORM_WORDS, [text]);
}

/** Returns one letter or dot per beat. */
export function formatCycle(cycle: Cycle): string[] {
  return getBeatStrokes(cycle).map(stroke => (stroke ? STROKE_LETTERS[stroke] : '.'));
}

function parseCycle(text: string): Cycle | undefined {
  const letters = text.replace(/\s/g, '');
  const cycle = createCycle(
    [...letters].map(
      letter => STROKES.find(stroke => STROKE_LETTERS[stroke].toLowerCase() === letter) ?? null,
    ),
  );
  const isInRange = cycle.beats >= MIN_CYCLE_BEAT_COUNT && cycle.beats <= MAX_CYCLE_BEAT_COUNT;
  return /^[.gnpt]+$/.test(letters) && isInRange && hasGong(cycle) ? cycle : undefined;
}

export function readHeader(lines: readonly string[]): NotationHeader {
  const readValue = (field: keyof typeof FIELD_NAMES): string =>
    normalizeLine(readField(lines, FIELD_NAMES[field]) ?? '');
  const proseLines = lines.filter(line => !isFieldLine(line) && /\p{L}/u.test(line));
  const titleField = readField(lines, FIELD_NAMES.name);
  const titleLine = proseLines.find(findForm) ?? proseLines.at(0);
  const titleTexts = [titleField ?? '', titleLine ?? '', ...proseLines];

  const tempo = parseInt(readValue('tempo'), 10);
  const instrument =
    INSTRUMENT_IDS.find(id => normalizeLine(INSTRUMENTS[id].name) === readValue('instrument')) ??
    'saron';
  return {
    name:
      titleField ||
      titleLine
        ?.replace(/[<>*_#]/g, '')
        .split(NAME_END)[0]
        .trim() ||
      undefined,
    tuning: findMeaning(TUNING_WORDS, [readValue('tuning'), ...titleTexts]),
    cycle:
      parseCycle(readValue('cycle')) ?? findMeaning(FORM_WORDS, [readValue('form'), ...titleTexts]),
    tempo: tempo >= MIN_TEMPO && tempo <= MAX_TEMPO ? tempo : undefined,
    subdivision: SUBDIVISIONS.find(count => count === Number(readValue('subdivision'))) ?? 1,
    voice: {
      instrument,
      octave: [-2, -1, 1, 2].find(octave => octave === Number(readValue('octave'))) ?? 0,
      articulation:
        getArticulations(instrument).find(name => name === readValue('articulation')) ??
        INSTRUMENTS[instrument].defaultArticulation,
      octaveDoubling: readValue('octaveDoubling') === 'yes',
    },
  };
}
