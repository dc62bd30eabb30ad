import { createRange } from '../../utils/arrays';
import {
  areCyclesEqual,
  createCycle,
  STROKES,
  type Cycle,
  type CycleShape,
  type Stroke,
} from './cycleShape';

function createForm(
  id: string,
  name: string,
  beatsByStroke: Record<Stroke, readonly number[]>,
): CycleShape {
  const strokes = createRange(beatsByStroke.gong[0]).map(
    index => STROKES.find(stroke => beatsByStroke[stroke].includes(index + 1)) ?? null,
  );
  return {
    id,
    name,
    builtin: true,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...createCycle(strokes),
  };
}

// In each form the first kempul position after the gong, the wela, is silent.
export const LANCARAN = createForm('6c617261-7300-4000-8000-000000000001', 'Lancaran', {
  gong: [16],
  kenong: [4, 8, 12],
  kempul: [6, 10, 14],
  kethuk: [1, 3, 5, 7, 9, 11, 13, 15],
});

export const KETAWANG = createForm('6c617261-7300-4000-8000-000000000002', 'Ketawang', {
  gong: [16],
  kenong: [8],
  kempul: [12],
  kethuk: [2, 6, 10, 14],
});

export const LADRANG = createForm('6c617261-7300-4000-8000-000000000003', 'Ladrang', {
  gong: [32],
  kenong: [8, 16, 24],
  kempul: [12, 20, 28],
  kethuk: [2, 6, 10, 14, 18, 22, 26, 30],
});

export const BUILTIN_SHAPES: readonly CycleShape[] = [LANCARAN, KETAWANG, LADRANG];

export function findCycleShape(
  customShapes: readonly CycleShape[],
  shapeId: string,
): CycleShape | undefined {
  return [...BUILTIN_SHAPES, ...customShapes].find(shape => shape.id === shapeId);
}

/** Returns the form that has the same strokes as `cycle`. */
export function findBuiltinShape(cycle: Cycle): CycleShape | undefined {
  return BUILTIN_SHAPES.find(shape => areCyclesEqual(shape, cycle));
}
