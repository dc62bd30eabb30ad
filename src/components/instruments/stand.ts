import type { Stand } from '../../modules/play/keys';
import type { Rect } from '../../modules/play/rect';
import type { GetFill } from './Materials';

export interface StandProps {
  stand: Stand;
  getFill: GetFill;
}

export function getSoundingBodies(stand: Stand): Rect[] {
  return stand.keys.filter(key => key.sample).map(key => key.body);
}
