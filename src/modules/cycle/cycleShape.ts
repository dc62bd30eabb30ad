import type { InstrumentId } from '../instruments/instruments';

export const MIN_CYCLE_BEAT_COUNT = 4;
export const MAX_CYCLE_BEAT_COUNT = 64;

/** From the strongest stroke to the lightest. */
export const STROKES = ['gong', 'kenong', 'kempul', 'kethuk'] as const;

export type Stroke = (typeof STROKES)[number];

export const STROKE_INSTRUMENTS: Record<Stroke, InstrumentId> = {
  gong: 'gongAgeng',
  kenong: 'kenong',
  kempul: 'kempul',
  kethuk: 'kethuk',
};

export interface Marker {
  /** Counted from 1. */
  readonly beat: number;
  readonly stroke: Stroke;
}

/** The strokes of one gongan, saved or not. */
export interface Cycle {
  readonly beats: number;
  /** At most one per beat, in beat order. */
  readonly markers: readonly Marker[];
}

/** A named cycle. Its markers never change, because compositions refer to it by id. */
export interface CycleShape extends Cycle {
  readonly id: string;
  readonly name: string;
  readonly builtin: boolean;
  readonly createdAt: string;
}

/** Returns the stroke of each beat. Index 0 is beat 1. */
export function getBeatStrokes(cycle: Cycle): (Stroke | null)[] {
  const strokes = new Array<Stroke | null>(cycle.beats).fill(null);
  for (const { beat, stroke } of cycle.markers) {
    strokes[beat - 1] = stroke;
  }
  return strokes;
}

/** The inverse of `getBeatStrokes`. */
export function createCycle(strokes: readonly (Stroke | null)[]): Cycle {
  return {
    beats: strokes.length,
    markers: strokes.flatMap((stroke, index) => (stroke ? [{ beat: index + 1, stroke }] : [])),
  };
}

export function hasGong(cycle: Cycle): boolean {
  return cycle.markers.some(marker => marker.stroke === 'gong');
}

export function areCyclesEqual(first: Cycle, second: Cycle): boolean {
  return getBeatStrokes(first).join() === getBeatStrokes(second).join();
}
