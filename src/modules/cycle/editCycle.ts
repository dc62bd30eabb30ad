import { createRange } from '../../utils/arrays';
import { createCycle, getBeatStrokes, type Cycle, type Stroke } from './cycleShape';

const TAP_ORDER: readonly (Stroke | null)[] = [null, 'kethuk', 'kempul', 'kenong', 'gong'];

/** Changes the marker on `beat`, counted from 1, to the next in the tap order. */
export function advanceMarker(cycle: Cycle, beat: number): Cycle {
  const strokes = getBeatStrokes(cycle);
  strokes[beat - 1] = TAP_ORDER[(TAP_ORDER.indexOf(strokes[beat - 1]) + 1) % TAP_ORDER.length];
  return createCycle(strokes);
}

/** Changes the beat count. A gong on the final beat stays on the final beat. */
export function resizeCycle(cycle: Cycle, beatCount: number): Cycle {
  const strokes = getBeatStrokes(cycle);
  const endsWithGong = strokes[cycle.beats - 1] === 'gong';
  if (endsWithGong) {
    strokes.pop();
  }
  return createCycle(
    createRange(beatCount).map(index =>
      endsWithGong && index === beatCount - 1 ? 'gong' : (strokes[index] ?? null),
    ),
  );
}
