import type { InstrumentId } from '../../instruments/instruments';

/** Channels count from 0 here, so this is the channel that DAWs show as 10. */
export const DRUM_CHANNEL = 9;
export const CHANNEL_COUNT = 16;

const CELESTA = 8;
const GLOCKENSPIEL = 9;
const VIBRAPHONE = 11;
const MARIMBA = 12;
const TUBULAR_BELLS = 14;
const KALIMBA = 108;
const STEEL_DRUMS = 114;
const STANDARD_DRUM_KIT = 0;

/** General MIDI program numbers, counted from 0. */
export const PROGRAMS: Record<InstrumentId, number> = {
  saron: VIBRAPHONE,
  saronDemung: VIBRAPHONE,
  saronPeking: GLOCKENSPIEL,
  bonangBarung: STEEL_DRUMS,
  bonangPanerus: STEEL_DRUMS,
  gender: CELESTA,
  genderPanerus: CELESTA,
  slenthem: VIBRAPHONE,
  gambang: MARIMBA,
  kenong: TUBULAR_BELLS,
  kempul: TUBULAR_BELLS,
  gongAgeng: TUBULAR_BELLS,
  gongSuwukan: TUBULAR_BELLS,
  kethuk: KALIMBA,
  kempyang: KALIMBA,
  kendhang: STANDARD_DRUM_KIT,
};

const HIGH_BONGO = 60;
const LOW_BONGO = 61;
const MUTE_HIGH_CONGA = 62;
const OPEN_HIGH_CONGA = 63;
const LOW_CONGA = 64;

/** General MIDI has five hand drum sounds, so similar strokes share a key. */
export const DRUM_KEYS_BY_STROKE: Record<string, number> = {
  dha: LOW_CONGA,
  dhung: OPEN_HIGH_CONGA,
  tak: MUTE_HIGH_CONGA,
  tong: HIGH_BONGO,
  thung: OPEN_HIGH_CONGA,
  lung: LOW_BONGO,
  dlang: LOW_CONGA,
  'ciblon tak': MUTE_HIGH_CONGA,
};
