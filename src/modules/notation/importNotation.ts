import { createUuid } from '../../utils/createUuid';
import { isNibani } from '../composition/balungan';
import { createComposition, DEFAULT_TEMPO } from '../composition/composition';
import { createTrack } from '../composition/track';
import type { CycleShape } from '../cycle/cycleShape';
import { findBuiltinShape, LADRANG, LANCARAN } from '../cycle/forms';
import { createUniqueName } from '../library/names';
import type { CompositionWithShape } from '../library/schemas';
import { FORMS } from '../repertoire/piece';
import { readNotation, type Melody, type NotationReading } from './readNotation';

/** Its message is for the user. */
export class NotationError extends Error {}

function getUsualTempo(shape: CycleShape, melody: Melody): number {
  if (shape === LANCARAN) {
    return isNibani(melody.steps) ? FORMS.lancaran.tempo : FORMS.bubaran.tempo;
  }
  return shape === LADRANG ? FORMS.ladrang.tempo : DEFAULT_TEMPO;
}

/**
 * Returns a composition with the melody as its only track, or null if the reading has problems. A
 * cycle that is neither a form nor `chosenShape` gets a new shape.
 */
export function createNotationRecord(
  { header, cycle, tuning, melody }: NotationReading,
  chosenShape?: CycleShape,
): CompositionWithShape | null {
  if (!melody) {
    return null;
  }
  const name = createUniqueName(header.name ?? '', []);
  const cycleShape = chosenShape ??
    findBuiltinShape(cycle) ?? {
      ...cycle,
      id: createUuid(),
      name,
      builtin: false,
      createdAt: new Date().toISOString(),
    };
  const { steps, subdivision } = melody;
  const composition = createComposition(cycleShape, {
    name,
    tuning,
    tempo: header.tempo ?? getUsualTempo(cycleShape, melody),
    gonganCount: steps.length / subdivision / cycle.beats,
    tracks: [createTrack(header.voice.instrument, steps, { ...header.voice, subdivision })],
  });
  return { composition, cycleShape };
}

/** Reads notation with nobody to confirm it, so a doubt throws a `NotationError` as a problem does. */
export function importNotation(text: string): CompositionWithShape {
  const reading = readNotation(text);
  const record = createNotationRecord(reading);
  if (!record || reading.doubts.length > 0) {
    throw new NotationError([...reading.problems, ...reading.doubts].join('\n'));
  }
  return record;
}
