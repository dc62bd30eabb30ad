import type { Composition } from '../src/modules/composition/composition';
import { LANCARAN } from '../src/modules/cycle/forms';
import { getTrackParts } from '../src/modules/practice/parts';
import type { PracticeSession } from '../src/modules/practice/session';

/** Returns a session that plays along with the first track of a lancaran. */
export function createSession(
  composition: Composition,
  fields: Partial<PracticeSession> = {},
): PracticeSession {
  return {
    composition,
    shape: LANCARAN,
    buka: null,
    part: getTrackParts(composition)[0],
    stage: 'along',
    speed: 1,
    loopedGonganIndex: null,
    ...fields,
  };
}
