import { z } from 'zod';
import {
  MAX_COMPOSITION_BEAT_COUNT,
  MAX_TEMPO,
  MAX_TRACK_COUNT,
  MIN_TEMPO,
  type Composition,
} from '../composition/composition';
import { SUBDIVISIONS, type Track } from '../composition/track';
import {
  hasGong,
  MAX_CYCLE_BEAT_COUNT,
  MIN_CYCLE_BEAT_COUNT,
  STROKES,
  type Cycle,
  type CycleShape,
} from '../cycle/cycleShape';
import { ARTICULATIONS, INSTRUMENT_IDS, INSTRUMENTS } from '../instruments/instruments';
import { hasArticulation } from '../instruments/samples';
import { TUNINGS } from '../instruments/tuning';
import type { Settings } from '../settings/settingsSlice';
import { MAX_STORED_OCTAVE_OFFSET, stepsCodec } from './stepsCodec';

/** A composition is always stored and shared with its shape, so it opens whatever else is lost. */
export interface CompositionWithShape {
  readonly composition: Composition;
  readonly cycleShape: CycleShape;
}

export interface Draft extends CompositionWithShape {
  readonly isEdited: boolean;
}

/** What the Library lists without reading the composition. */
export interface CompositionSummary extends Pick<
  Composition,
  'id' | 'name' | 'tuning' | 'cycleShapeId' | 'updatedAt'
> {
  readonly trackCount: number;
}

const idSchema = z.string().min(1);
const tuningSchema = z.enum(TUNINGS);
const tempoSchema = z.int().min(MIN_TEMPO).max(MAX_TEMPO);
const dateSchema = z.iso.datetime({ offset: true });

function hasOrderedMarkers({ beats, markers }: Cycle): boolean {
  return markers.every(
    ({ beat }, index) => beat > (markers[index - 1]?.beat ?? 0) && beat <= beats,
  );
}

const cycleShapeSchema: z.ZodType<CycleShape> = z
  .object({
    id: idSchema,
    name: z.string(),
    builtin: z.boolean(),
    createdAt: dateSchema,
    beats: z.int().min(MIN_CYCLE_BEAT_COUNT).max(MAX_CYCLE_BEAT_COUNT),
    markers: z.array(z.object({ beat: z.int(), stroke: z.enum(STROKES) })),
  })
  .refine(hasOrderedMarkers, 'markers must be in beat order and within the cycle')
  .refine(hasGong, 'a cycle needs a gong');

/** A file edited by hand can name a stroke that was not recorded on its instrument. */
function ensureRecordedArticulation(track: Track): Track {
  return hasArticulation(track.instrument, track.articulation)
    ? track
    : { ...track, articulation: INSTRUMENTS[track.instrument].defaultArticulation };
}

const trackSchema: z.ZodType<Track> = z
  .object({
    id: idSchema,
    instrument: z.enum(INSTRUMENT_IDS),
    subdivision: z.literal(SUBDIVISIONS),
    volume: z.number().min(0).max(1),
    muted: z.boolean(),
    solo: z.boolean(),
    octave: z.int().min(-MAX_STORED_OCTAVE_OFFSET).max(MAX_STORED_OCTAVE_OFFSET),
    pan: z.number().min(-1).max(1),
    articulation: z.enum(ARTICULATIONS),
    octaveDoubling: z.boolean(),
    steps: stepsCodec,
  })
  .overwrite(ensureRecordedArticulation);

function hasUniqueIds(tracks: readonly Track[]): boolean {
  return new Set(tracks.map(track => track.id)).size === tracks.length;
}

const compositionSchema: z.ZodType<Composition> = z.object({
  id: idSchema,
  name: z.string(),
  tuning: tuningSchema,
  tempo: tempoSchema,
  cycleShapeId: idSchema,
  gonganCount: z.int().min(1),
  baseMuted: z.boolean(),
  source: z.enum(['user', 'traditional']),
  updatedAt: dateSchema,
  tracks: z.array(trackSchema).max(MAX_TRACK_COUNT).refine(hasUniqueIds, 'ids must be unique'),
});

function checkAgainstShape(
  { composition, cycleShape }: CompositionWithShape,
  context: z.RefinementCtx,
): void {
  const addIssue = (path: PropertyKey[], message: string): void =>
    context.addIssue({ code: 'custom', path: ['composition', ...path], message });

  const beatCount = composition.gonganCount * cycleShape.beats;
  if (composition.cycleShapeId !== cycleShape.id) {
    addIssue(['cycleShapeId'], 'must equal cycleShape.id');
  }
  if (beatCount > MAX_COMPOSITION_BEAT_COUNT) {
    addIssue(['gonganCount'], `${beatCount} beats exceed ${MAX_COMPOSITION_BEAT_COUNT}`);
  }
  composition.tracks.forEach(({ steps, subdivision }, index) => {
    if (steps.length !== beatCount * subdivision) {
      const message = `expected ${beatCount * subdivision} steps, found ${steps.length}`;
      addIssue(['tracks', index, 'steps'], message);
    }
  });
}

const compositionFields = { composition: compositionSchema, cycleShape: cycleShapeSchema };

export const compositionRecordSchema: z.ZodType<CompositionWithShape> = z
  .object(compositionFields)
  .superRefine(checkAgainstShape);

export const draftSchema: z.ZodType<Draft> = z
  .object({ isEdited: z.boolean(), ...compositionFields })
  .superRefine(checkAgainstShape);

export const cycleShapesSchema: z.ZodType<{ cycleShapes: readonly CycleShape[] }> = z.object({
  cycleShapes: z.array(cycleShapeSchema),
});

export const settingsSchema: z.ZodType<Settings> = z.object({
  tuning: tuningSchema,
  tempoDefault: tempoSchema,
  syncToRecording: z.boolean(),
  sidebarOpen: z.boolean(),
  hintDismissed: z.boolean(),
});

export const indexSchema: z.ZodType<{ summaries: readonly CompositionSummary[] }> = z.object({
  summaries: z.array(
    z.object({
      id: idSchema,
      name: z.string(),
      tuning: tuningSchema,
      cycleShapeId: idSchema,
      updatedAt: dateSchema,
      trackCount: z.int(),
    }),
  ),
});
