import type { Step } from '../composition/track';

/** What a mark says about the step that it touches. */
export interface Modifier {
  readonly octaveShift?: 1 | -1;
  readonly stroke?: 'gong' | 'kenong';
  /** The beats that each of the next notes lasts, under a beam over two of them. */
  readonly beamDuration?: 0.5 | 0.25;
}

/** One way of typing kepatihan. Symbols are lower case and one character long. */
export interface NotationStyle {
  /** How the preview offers this reading to the user. */
  readonly name: string;
  readonly steps: Readonly<Record<string, Step>>;
  /** Marks typed before their step. */
  readonly prefixes: Readonly<Record<string, Modifier>>;
  /** Marks typed directly after their step. */
  readonly suffixes: Readonly<Record<string, Modifier>>;
  /** Used only when no other style reads the text. */
  readonly isLastResort?: boolean;
}

const HIGH: Modifier = { octaveShift: 1 };
const LOW: Modifier = { octaveShift: -1 };
const GONG: Modifier = { stroke: 'gong' };
const KENONG: Modifier = { stroke: 'kenong' };
/** Kempul, kethuk and kempyang marks, and opening brackets: the form already places them. */
const NO_EFFECT: Modifier = {};

function mapNotes(symbols: string, octave: number): Record<string, Step> {
  return Object.fromEntries(
    [...symbols].map((symbol, index) => [symbol, { degree: index + 1, octave }]),
  );
}

const HIGH_ONE = { degree: 1, octave: 1 };
// 8 is a kendhang stroke. The reader refuses it for other instruments.
const NOTES = { ...mapNotes('12345678', 0), '!': HIGH_ONE, i: HIGH_ONE, '0': null };
const COMBINING_DOTS = { '\u0307': HIGH, '\u0323': LOW };

export const STANDARD_STYLE: NotationStyle = {
  name: 'Dots are rests',
  steps: { ...NOTES, '.': null },
  prefixes: { '(': NO_EFFECT },
  suffixes: {
    ...COMBINING_DOTS,
    "'": HIGH,
    ',': LOW,
    ')': GONG,
    g: GONG,
    n: KENONG,
    p: NO_EFFECT,
    t: NO_EFFECT,
    '^': NO_EFFECT,
  },
};

/** In order of preference, when several read a text equally well. */
export const NOTATION_STYLES: readonly NotationStyle[] = [
  STANDARD_STYLE,
  { ...STANDARD_STYLE, name: 'Dashes are rests', steps: { ...NOTES, '-': null } },
  {
    ...STANDARD_STYLE,
    name: 'A dash lowers a note',
    suffixes: { ...STANDARD_STYLE.suffixes, '+': HIGH, '-': LOW },
  },
  {
    name: 'A dot lowers a note',
    steps: { ...NOTES, '-': null },
    prefixes: {},
    suffixes: { "'": HIGH, '.': LOW, '@': GONG, ')': KENONG, '^': NO_EFFECT },
  },
  {
    name: 'Octave marks come first',
    steps: { ...NOTES, '.': null },
    prefixes: { "'": HIGH, ',': LOW },
    suffixes: { ')': GONG, '^': KENONG },
  },
  {
    name: 'KepatihanPro keys',
    steps: { ...NOTES, ...mapNotes('qwertyu', -1), ...mapNotes('!@#$%^&', 1), '.': null },
    prefixes: {
      g: GONG,
      n: KENONG,
      p: NO_EFFECT,
      '=': NO_EFFECT,
      '-': NO_EFFECT,
      j: { beamDuration: 0.5 },
      k: { beamDuration: 0.25 },
    },
    suffixes: {},
  },
  {
    ...STANDARD_STYLE,
    name: 'Dots and dashes are rests',
    steps: { ...NOTES, '.': null, '-': null },
    isLastResort: true,
  },
];
