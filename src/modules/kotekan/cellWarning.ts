import { formatCount } from '../../utils/text';
import { TUNING_DEGREES, TUNING_NAMES, type Tuning } from '../instruments/tuning';
import { getPlayedMelody } from './interlock';
import type { Pattern } from './pattern';

export function isDegreeUnused(degree: number | null, tuning: Tuning): boolean {
  return degree !== null && !TUNING_DEGREES[tuning].includes(degree);
}

/** Returns why the cell does not sound as it is written, or null if it does. */
export function getCellWarning(pattern: Pattern, tuning: Tuning): string | null {
  const unusedCount = pattern.cell.filter(degree => isDegreeUnused(degree, tuning)).length;
  if (unusedCount > 0) {
    return `${formatCount(unusedCount, 'note')} unused in ${TUNING_NAMES[tuning]}`;
  }
  const substitute = getPlayedMelody(pattern, tuning).find(
    (step, index) => step && step.degree !== pattern.cell[index],
  );
  return substitute ? `The gendér has no 4, so it plays ${substitute.degree}` : null;
}
