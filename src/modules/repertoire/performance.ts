import { compileIntroduction } from '../arrangement/compileIntroduction';
import type { Cycle } from '../cycle/cycleShape';
import type { Tuning } from '../instruments/tuning';
import type { PlaybackClock } from '../playback/audioEngine';
import { compileSchedule } from '../playback/compileSchedule';
import type { Schedule } from '../playback/schedule';
import { arrangePiece, parseBuka } from './arrangePiece';
import type { Piece } from './piece';

/** Less than the shortest step, so the gong stroke sounds and the step after it does not. */
export const BEATS_AFTER_GONG = 1 / 8;
/** The engine renders ahead of what is heard, so a gong sooner than this may have passed. */
const MIN_ENDING_SECONDS = 0.3;

/** Returns the beats at the start of a performance that repeat the piece's first gongan. */
export function getRepeatedBeatCount(piece: Piece): number {
  return piece.repeatsFirstGongan ? piece.form.shape.beats : 0;
}

/** Returns the piece as it is performed: the buka and any opening repeat once, then the loop. */
export function compilePerformance(piece: Piece, tuning: Tuning): Schedule {
  const { shape } = piece.form;
  const gongan = piece.repeatsFirstGongan ? [piece.gongan[0], ...piece.gongan] : piece.gongan;
  const schedule = {
    ...compileSchedule(arrangePiece({ ...piece, gongan }, tuning), shape, tuning),
    loopStartBeat: getRepeatedBeatCount(piece),
  };
  return compileIntroduction(schedule, parseBuka(piece) ?? [], shape, tuning);
}

/** Converts a position in a performance to the position in the written piece. */
export function getWrittenPosition(performedBeat: number, repeatedBeatCount: number): number {
  'worklet';
  return performedBeat < repeatedBeatCount ? performedBeat : performedBeat - repeatedBeatCount;
}

/** Returns the `elapsedBeatLimit` that ends playback on the next gong after the buka's. */
export function getNextGongLimit(clock: PlaybackClock, cycle: Cycle, tempo: number): number {
  const earliestBeat = Math.max(0, clock.positionBeats + (MIN_ENDING_SECONDS * tempo) / 60);
  const gongBeat = Math.ceil((earliestBeat + 1) / cycle.beats) * cycle.beats - 1;
  return clock.elapsedBeats + (gongBeat - clock.positionBeats) + BEATS_AFTER_GONG;
}
