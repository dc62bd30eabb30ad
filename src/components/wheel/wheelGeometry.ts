import { modulo } from '../../utils/math';

export interface WheelGeometry {
  readonly size: number;
  readonly beatCount: number;
  /** The radius of the circle that the markers sit on. */
  readonly ringRadius: number;
  readonly ringWidth: number;
  readonly hubRadius: number;
  /** The distance between the centres of neighbouring beats. */
  readonly beatSpacing: number;
  readonly markerSize: number;
  readonly gongSize: number;
}

export interface Point {
  readonly x: number;
  readonly y: number;
}

export function getWheelGeometry(size: number, beatCount: number): WheelGeometry {
  const ringWidth = size * 0.13;
  const gongSize = ringWidth * 1.16;
  const ringRadius = (size - gongSize) / 2;
  const beatSpacing = 2 * ringRadius * Math.sin(Math.PI / beatCount);
  const markerSize = Math.min(gongSize, beatSpacing * 1.3);
  return {
    size,
    beatCount,
    ringRadius,
    ringWidth,
    hubRadius: size * 0.215,
    beatSpacing,
    markerSize,
    gongSize: Math.min(gongSize, beatSpacing * 1.4),
  };
}

/** Returns the point at `radius` from the centre and `angle` degrees clockwise from the top. */
export function getWheelPoint(size: number, radius: number, angle: number): Point {
  'worklet';
  const radians = (angle * Math.PI) / 180;
  return { x: size / 2 + radius * Math.sin(radians), y: size / 2 - radius * Math.cos(radians) };
}

/** Returns the centre of `beat`, counted from 1. The last beat is at the top. */
export function getBeatPoint(geometry: WheelGeometry, beat: number): Point {
  'worklet';
  return getWheelPoint(geometry.size, geometry.ringRadius, (beat / geometry.beatCount) * 360);
}

/** Returns the beat, counted from 1, whose angle is nearest to that of `point`. */
export function findNearestBeat({ size, beatCount }: WheelGeometry, point: Point): number {
  const turns = Math.atan2(point.x - size / 2, size / 2 - point.y) / (2 * Math.PI);
  return modulo(Math.round(turns * beatCount) - 1, beatCount) + 1;
}

/** Returns degrees clockwise from the top. Position 0 is beat 1, one beat past the top. */
export function getPlayheadAngle(positionBeats: number, beatCount: number): number {
  'worklet';
  return (modulo(positionBeats + 1, beatCount) / beatCount) * 360;
}

/** Returns the beat of the cycle, counted from 1, that sounds at `positionBeats`. */
export function getSoundingBeat(positionBeats: number, beatCount: number): number {
  'worklet';
  return modulo(Math.floor(positionBeats), beatCount) + 1;
}
