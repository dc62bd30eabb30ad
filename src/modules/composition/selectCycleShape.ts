import type { CycleShape } from '../cycle/cycleShape';
import type { WithCycleShapes } from '../cycle/cycleShapesSlice';
import { findCycleShape } from '../cycle/forms';
import type { WithComposition } from './compositionSlice';

/** Returns the open composition's shape. Whatever opens a composition supplies its shape first. */
export function selectCycleShape(state: WithComposition & WithCycleShapes): CycleShape {
  const { cycleShapeId } = state.composition.current;
  const shape = findCycleShape(state.cycleShapes, cycleShapeId);
  if (!shape) {
    throw new Error(`The open composition refers to an unknown cycleShapeId: ${cycleShapeId}`);
  }
  return shape;
}
