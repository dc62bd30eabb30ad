import { createUuid } from '../../utils/createUuid';
import type { CycleShape } from '../cycle/cycleShape';
import type { Tuning } from '../instruments/tuning';
import type { Track } from './track';

export const MAX_TRACK_COUNT = 12;
export const MAX_COMPOSITION_BEAT_COUNT = 512;
export const MIN_TEMPO = 40;
export const MAX_TEMPO = 200;
export const DEFAULT_TEMPO = 96;
export const UNTITLED_NAME = 'Untitled';

export interface Composition {
  readonly id: string;
  readonly name: string;
  /** The tuning when it was last saved. Playback follows the tuning setting instead. */
  readonly tuning: Tuning;
  readonly tempo: number;
  readonly cycleShapeId: string;
  readonly gonganCount: number;
  readonly baseMuted: boolean;
  readonly tracks: readonly Track[];
  readonly source: 'user' | 'traditional';
  readonly updatedAt: string;
}

/** Returns a new composition of one gongan with no tracks, unless `fields` says otherwise. */
export function createComposition(
  shape: CycleShape,
  fields: Partial<Composition> = {},
): Composition {
  return {
    id: createUuid(),
    name: UNTITLED_NAME,
    tuning: 'pelog',
    tempo: DEFAULT_TEMPO,
    cycleShapeId: shape.id,
    gonganCount: 1,
    baseMuted: false,
    tracks: [],
    source: 'user',
    updatedAt: new Date().toISOString(),
    ...fields,
  };
}
