import type { Step } from '../../modules/composition/track';

/** A line over the written steps from `firstIndex` to `lastIndex`, which halves their length. */
interface Beam {
  readonly firstIndex: number;
  readonly lastIndex: number;
  /** 0 halves a beat, 1 halves a half. */
  readonly level: number;
}

interface Rhythm {
  /** The steps that get a symbol. The others are rests that only extend the one before. */
  readonly writtenIndexes: readonly number[];
  readonly beams: readonly Beam[];
}

/** Returns the fewest symbols and beams that write `stepCount` steps from `firstIndex`. */
export function getRhythm(
  steps: readonly Step[],
  firstIndex: number,
  stepCount: number,
  level = 0,
): Rhythm {
  if (steps.slice(firstIndex + 1, firstIndex + stepCount).every(step => step === null)) {
    return { writtenIndexes: [firstIndex], beams: [] };
  }
  const halves = [firstIndex, firstIndex + stepCount / 2].map(index =>
    getRhythm(steps, index, stepCount / 2, level + 1),
  );
  const writtenIndexes = halves.flatMap(half => half.writtenIndexes);
  return {
    writtenIndexes,
    beams: [
      { firstIndex, lastIndex: writtenIndexes.at(-1)!, level },
      ...halves.flatMap(half => half.beams),
    ],
  };
}
