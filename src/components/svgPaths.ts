import type { Stroke } from '../modules/cycle/cycleShape';
import type { Rect } from '../modules/play/rect';
import { createRange } from '../utils/arrays';

function getEllipsePath(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0`;
}

export function getCirclePath(x: number, y: number, radius: number): string {
  return getEllipsePath(x, y, radius, radius);
}

export function getRoundedRectPath({ x, y, width, height }: Rect, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  return (
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}${arc} ${-radius} ${radius}` +
    `h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}${arc} ${radius} ${-radius}Z`
  );
}

export function getCrossPath(x: number, y: number, armLength: number): string {
  return `M${x - armLength} ${y}h${2 * armLength}M${x} ${y - armLength}v${2 * armLength}`;
}

/** Returns the dots over or under a digit of `fontSize` that is centred on (`x`, `y`). */
export function getOctaveDotPath(octave: number, x: number, y: number, fontSize: number): string {
  const dotCount = Math.abs(octave);
  const dotY = y - Math.sign(octave) * fontSize * 0.62;
  return createRange(dotCount)
    .map(index => x + (index - (dotCount - 1) / 2) * fontSize * 0.28)
    .map(dotX => getCirclePath(dotX, dotY, Math.max(1.25, fontSize * 0.1)))
    .join('');
}

/** Returns a stroke's kepatihan mark, centred on (`x`, `y`), for digits of `fontSize`. */
export function getStrokeMarkPath(stroke: Stroke, x: number, y: number, fontSize: number): string {
  const arcRadius = fontSize * 0.36;
  const arcHeight = fontSize * 0.24;
  switch (stroke) {
    case 'gong':
      // Tall enough for an octave dot, and narrow enough to clear the next digit.
      return getEllipsePath(x, y, fontSize * 0.69, fontSize * 0.82);
    case 'kenong':
      return `M${x - arcRadius} ${y + arcHeight / 2}q${arcRadius} ${-2 * arcHeight} ${2 * arcRadius} 0`;
    case 'kempul':
      return `M${x - arcRadius} ${y - arcHeight / 2}q${arcRadius} ${2 * arcHeight} ${2 * arcRadius} 0`;
    case 'kethuk':
      return getCrossPath(x, y, fontSize * 0.16);
  }
}
