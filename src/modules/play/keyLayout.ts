import { clamp } from '../../utils/math';
import { INSTRUMENTS, type Articulation, type InstrumentId } from '../instruments/instruments';
import type { Tuning } from '../instruments/tuning';
import { getKeys, type Key, type PlacedKey, type Stand } from './keys';
import { layOutBars } from './layOutBars';
import { layOutDrums } from './layOutDrums';
import { layOutBonang, layOutGongs, type BonangOrder } from './layOutGongs';
import { containsPoint, insetRect, type Rect } from './rect';

/** How an instrument is built, which decides how it is laid out and drawn. */
export type Construction =
  'saron' | 'gender' | 'gambang' | 'bonang' | 'kenong' | 'gong' | 'kendhang';

export interface KeyLayout {
  readonly instrument: InstrumentId;
  readonly construction: Construction;
  readonly width: number;
  readonly height: number;
  /** The thickness of the frame above and below the keys. */
  readonly frameHeight: number;
  readonly stands: readonly Stand[];
  readonly keys: readonly PlacedKey[];
}

const BOXED_KETTLES: readonly InstrumentId[] = ['kenong', 'kethuk', 'kempyang'];

/** How far into a key a sliding finger must be, as a fraction of the key's size. */
const SLIDE_INSET = 0.15;

const LAYOUT_FUNCTIONS: Record<
  Construction,
  (keys: readonly Key[], area: Rect, bonangOrder: BonangOrder) => Stand[]
> = {
  saron: layOutBars,
  gender: layOutBars,
  gambang: layOutBars,
  bonang: layOutBonang,
  kenong: layOutGongs,
  gong: layOutGongs,
  kendhang: layOutDrums,
};

interface LayoutOptions {
  readonly instrument: InstrumentId;
  readonly tuning: Tuning;
  readonly articulation?: Articulation;
  /** Sets a Pélog bonang out for barang instead of bem. */
  readonly isBarang?: boolean;
  /** Lets the keys cover the sides of the frame, so that they stay wide enough to strike. */
  readonly isEdgeToEdge?: boolean;
  readonly width: number;
  readonly height: number;
}

export function layOutKeys(options: LayoutOptions): KeyLayout {
  const { instrument, tuning, articulation, isBarang, isEdgeToEdge, width, height } = options;
  const pelogOrder = isBarang ? 'barang' : 'bem';
  const construction = BOXED_KETTLES.includes(instrument)
    ? 'kenong'
    : INSTRUMENTS[instrument].family;
  const frameHeight = clamp(Math.min(height * 0.1, width * 0.065), 16, 34);
  // A bar has a gap beside it, but a rack or a barrel needs room for its outline.
  const minInset = hasBars({ construction }) ? 0 : 4;
  const sideInset = isEdgeToEdge ? minInset : clamp(width * 0.034, 9, 30);
  const area = insetRect({ x: 0, y: 0, width, height }, sideInset, frameHeight);
  const stands = LAYOUT_FUNCTIONS[construction](
    getKeys(instrument, tuning, articulation),
    area,
    tuning === 'pelog' ? pelogOrder : tuning,
  );
  const keys = stands.flatMap(stand => stand.keys);
  return { instrument, construction, width, height, frameHeight, stands, keys };
}

export function hasBars({ construction }: Pick<KeyLayout, 'construction'>): boolean {
  return LAYOUT_FUNCTIONS[construction] === layOutBars;
}

/** Returns the index of the key under a finger that has just landed, or -1. */
export function findTouchedKey(keyBounds: readonly Rect[], x: number, y: number): number {
  'worklet';
  return keyBounds.findIndex(bounds => containsPoint(bounds, x, y));
}

/** Like `findTouchedKey`, but ignores the edges, where a resting finger would strike two keys. */
export function findEnteredKey(keyBounds: readonly Rect[], x: number, y: number): number {
  'worklet';
  return keyBounds.findIndex(bounds =>
    containsPoint(insetRect(bounds, Math.min(bounds.width, bounds.height) * SLIDE_INSET), x, y),
  );
}
