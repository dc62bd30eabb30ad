import { MIN_TEMPO, type Composition } from '../composition/composition';
import type { Step } from '../composition/track';
import type { CycleShape } from '../cycle/cycleShape';
import type { Part } from './parts';

/** `listen` and `along` sound the part. `alone` leaves it to the player. */
export type Stage = 'listen' | 'along' | 'alone';

export interface PracticeSession {
  /** A snapshot: later edits to the composition do not reach the session. */
  readonly composition: Composition;
  readonly shape: CycleShape;
  readonly buka: readonly Step[] | null;
  readonly part: Part;
  readonly stage: Stage;
  /** A fraction of the composition's tempo. */
  readonly speed: number;
  /** The one gongan that repeats. null plays the whole composition. */
  readonly loopedGonganIndex: number | null;
}

export function getPracticeTempo({ composition, speed }: PracticeSession): number {
  return Math.max(MIN_TEMPO, Math.round(composition.tempo * speed));
}

/** Returns the composition's gongan that sounds `passIndex` gongan after the lead-in. */
export function getGonganIndex(session: PracticeSession, passIndex: number): number {
  return session.loopedGonganIndex ?? passIndex % session.composition.gonganCount;
}
