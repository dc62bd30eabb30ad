import type { Lesson, PartNote } from './lesson';

/** A strike this close to its note is a hit. */
const HIT_TOLERANCE_SECONDS = 0.15;
/** A strike further than this from a note, or than half a step, does not belong to it. */
const MATCH_TOLERANCE_SECONDS = 0.45;

export type Outcome = 'hit' | 'early' | 'late' | 'wrongKey' | 'missed';

export interface Strike {
  /** Audible beats since the end of the lead-in. It does not wrap with the loop. */
  readonly beat: number;
  readonly sampleId: string;
}

export interface JudgedNote extends PartNote {
  readonly outcome: Outcome;
}

export interface GonganResult {
  readonly notes: readonly JudgedNote[];
  /** Strikes that belong to no note. */
  readonly extraStrikeCount: number;
}

/** Judges the gongan of `beatCount` beats that sounded `passIndex` gongan after the lead-in. */
export function judgeGongan(
  lesson: Lesson,
  strikes: readonly Strike[],
  passIndex: number,
  beatCount: number,
): GonganResult {
  const { tempo, loopEndBeat } = lesson.schedule;
  const halfStep = 0.5 / lesson.track.subdivision;
  const matchTolerance = Math.min(halfStep, (MATCH_TOLERANCE_SECONDS * tempo) / 60);
  const hitTolerance = (HIT_TOLERANCE_SECONDS * tempo) / 60;

  // Positions below are those of the loop. The first note's window opens before its gongan does.
  const startBeat = (passIndex * beatCount) % loopEndBeat;
  const isInGongan = (beat: number): boolean =>
    beat >= startBeat - halfStep && beat < startBeat + beatCount - halfStep;
  const unmatchedStrikes = new Set(
    strikes
      .map(strike => ({ ...strike, beat: strike.beat - passIndex * beatCount + startBeat }))
      .filter(strike => isInGongan(strike.beat)),
  );

  const judgeNote = (note: PartNote): Outcome => {
    const getDistance = (strike: Strike): number => Math.abs(strike.beat - note.beat);
    const nearby = [...unmatchedStrikes]
      .filter(strike => getDistance(strike) <= matchTolerance)
      .sort((first, second) => getDistance(first) - getDistance(second));
    const onKey = nearby.filter(strike => note.sampleIds.includes(strike.sampleId));
    const attempts = (onKey.length > 0 ? onKey : nearby).slice(0, note.sampleIds.length);
    attempts.forEach(strike => unmatchedStrikes.delete(strike));

    if (onKey.length === 0) {
      return nearby.length > 0 ? 'wrongKey' : 'missed';
    }
    if (getDistance(onKey[0]) <= hitTolerance) {
      return 'hit';
    }
    return onKey[0].beat < note.beat ? 'early' : 'late';
  };

  const notes = lesson.notes
    .filter(note => isInGongan(note.beat))
    .map(note => ({ ...note, outcome: judgeNote(note) }));
  return { notes, extraStrikeCount: unmatchedStrikes.size };
}

export function countOutcome({ notes }: GonganResult, outcome: Outcome): number {
  return notes.filter(note => note.outcome === outcome).length;
}

export function describeScore(result: GonganResult): string {
  const noteCount = result.notes.length;
  return noteCount > 0 ? `${countOutcome(result, 'hit')} of ${noteCount} hit` : 'your part rests';
}
