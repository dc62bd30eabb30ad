/** The instruments that every picker shows first. */
export const MAIN_INSTRUMENT_IDS = [
  'saron',
  'bonangBarung',
  'bonangPanerus',
  'gender',
  'gambang',
  'kenong',
  'kempul',
  'gongAgeng',
  'kendhang',
] as const;

/** The rest of the set, shown under "More". */
export const MORE_INSTRUMENT_IDS = [
  'saronDemung',
  'saronPeking',
  'slenthem',
  'genderPanerus',
  'gongSuwukan',
  'kethuk',
  'kempyang',
] as const;

export const INSTRUMENT_IDS = [...MAIN_INSTRUMENT_IDS, ...MORE_INSTRUMENT_IDS] as const;

export type InstrumentId = (typeof INSTRUMENT_IDS)[number];

export const ARTICULATIONS = ['open', 'muted', 'soft'] as const;

export type Articulation = (typeof ARTICULATIONS)[number];

export type InstrumentFamily = 'saron' | 'bonang' | 'gender' | 'gambang' | 'gong' | 'kendhang';

export interface Instrument {
  readonly name: string;
  /** A few plain words that follow the name for a newcomer. */
  readonly role: string;
  readonly family: InstrumentFamily;
  /** Stereo position in the ensemble, from -1 (left) to 1 (right). */
  readonly pan: number;
  /** Whether the player stops the previous note when striking the next. */
  readonly isDamped: boolean;
  /** Whether it has one pitch per tuning, and therefore ignores a note's degree. */
  readonly hasSinglePitch: boolean;
  /** Whether it plays the balungan unchanged or doubled, so kenong and kempul can follow it. */
  readonly playsBalungan: boolean;
  readonly defaultArticulation: Articulation;
}

const RINGING = {
  isDamped: false,
  hasSinglePitch: false,
  playsBalungan: false,
  defaultArticulation: 'open',
} as const;
const DAMPED = { ...RINGING, isDamped: true } as const;
const SARON = { ...DAMPED, family: 'saron', playsBalungan: true } as const;
const BONANG = { ...DAMPED, family: 'bonang' } as const;
const GENDER = { ...DAMPED, family: 'gender' } as const;
const GONG = { ...RINGING, family: 'gong' } as const;
const SINGLE_GONG = { ...GONG, hasSinglePitch: true } as const;

export const INSTRUMENTS: Record<InstrumentId, Instrument> = {
  saron: { ...SARON, name: 'Saron', role: 'plays the core melody', pan: 0.1 },
  saronDemung: { ...SARON, name: 'Demung', role: 'plays the melody low', pan: -0.15 },
  saronPeking: { ...SARON, name: 'Peking', role: 'doubles the melody high', pan: 0.35 },
  bonangBarung: { ...BONANG, name: 'Bonang barung', role: 'leads the melody', pan: -0.35 },
  bonangPanerus: { ...BONANG, name: 'Bonang panerus', role: 'decorates on top', pan: 0.45 },
  gender: { ...GENDER, name: 'Gendér', role: 'weaves soft patterns', pan: -0.25 },
  genderPanerus: { ...GENDER, name: 'Gendér panerus', role: 'the higher gendér', pan: 0.3 },
  slenthem: { ...GENDER, name: 'Slenthem', role: 'hums the melody', pan: 0, playsBalungan: true },
  gambang: { ...RINGING, family: 'gambang', name: 'Gambang', role: 'runs on wood', pan: -0.45 },
  kenong: { ...GONG, name: 'Kenong', role: 'ends each phrase', pan: 0.25 },
  kempul: { ...GONG, name: 'Kempul', role: 'falls between kenong', pan: -0.2 },
  gongAgeng: { ...SINGLE_GONG, name: 'Gong ageng', role: 'closes the cycle', pan: 0 },
  gongSuwukan: { ...SINGLE_GONG, name: 'Gong suwukan', role: 'the smaller gong', pan: -0.1 },
  kethuk: {
    ...SINGLE_GONG,
    name: 'Kethuk',
    role: 'keeps the pulse',
    pan: 0.3,
    defaultArticulation: 'muted',
  },
  kempyang: { ...SINGLE_GONG, name: 'Kempyang', role: 'ticks on the odd beats', pan: 0.4 },
  kendhang: { ...RINGING, family: 'kendhang', name: 'Kendhang', role: 'drums the tempo', pan: 0 },
};
