export const KOTEKAN_STYLES = ['nyogCag', 'imbal', 'telu', 'empat'] as const;
export type KotekanStyle = (typeof KOTEKAN_STYLES)[number];

export const PARTS = ['polos', 'sangsih'] as const;
export type Part = (typeof PARTS)[number];

export type Voice = 'bonang' | 'gender';

/** The melody to interlock: a degree or a rest for each step. */
export type Cell = readonly (number | null)[];

/** A style, or the Javanese reading of imbal. */
export type Technique = KotekanStyle | 'javaneseImbal';

/** Everything that determines the two parts, except the tuning. */
export interface Pattern {
  readonly cell: Cell;
  readonly technique: Technique;
  readonly voice: Voice;
}

export const STYLE_NAMES: Record<KotekanStyle, string> = {
  nyogCag: 'Nyog Cag',
  imbal: 'Imbal',
  telu: 'Telu',
  empat: 'Empat',
};

export const TECHNIQUE_EXPLANATIONS: Record<Technique, string> = {
  nyogCag: 'Two players take alternate notes.',
  imbal: 'A simplified imbal: two notes each, in turn.',
  javaneseImbal: 'Single strokes in turn, ending on your note.',
  telu: '“Three” tones: both play the middle one.',
  empat: '“Four” tones: the outer two sound together.',
};

export function getTechnique(style: KotekanStyle, isJavaneseImbal: boolean): Technique {
  return style === 'imbal' && isJavaneseImbal ? 'javaneseImbal' : style;
}

export interface PartLabel {
  readonly name: string;
  /** A few plain words that follow the name. */
  readonly description: string;
}

/** Returns what each player is called. Javanese imbal does not use the Balinese names. */
export function getPartLabels({ technique, voice }: Pattern): Record<Part, PartLabel> {
  if (technique !== 'javaneseImbal') {
    return {
      polos: { name: 'Polos', description: 'the basic part' },
      sangsih: { name: 'Sangsih', description: 'fills the gaps' },
    };
  }
  const isBonang = voice === 'bonang';
  return {
    polos: { name: isBonang ? 'Barung' : 'Player 1', description: 'lands on the beat' },
    sangsih: { name: isBonang ? 'Panerus' : 'Player 2', description: 'fills the gaps' },
  };
}
