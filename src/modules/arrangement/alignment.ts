import type { Step, Subdivision } from '../composition/track';

/**
 * Moves an end-aligned loop, whose strokes lead up to their beat, to the grid, whose steps follow
 * their beat. The strokes that lead to beat 1 wrap round to the end, after the last gong.
 */
export function alignToGrid(strokes: readonly Step[], subdivision: Subdivision): Step[] {
  return [...strokes.slice(subdivision - 1), ...strokes.slice(0, subdivision - 1)];
}
