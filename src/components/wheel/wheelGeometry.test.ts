import { createRange } from '../../utils/arrays';
import {
  findNearestBeat,
  getBeatPoint,
  getPlayheadAngle,
  getSoundingBeat,
  getWheelGeometry,
  getWheelPoint,
} from './wheelGeometry';

test('puts the last beat at the top', () => {
  const geometry = getWheelGeometry(200, 16);

  const point = getBeatPoint(geometry, 16);

  expect(point.x).toBeCloseTo(100);
  expect(point.y).toBeCloseTo(100 - geometry.ringRadius);
});

test.each([4, 7, 16, 64])('finds each of %i beats from a point near its angle', beatCount => {
  const geometry = getWheelGeometry(200, beatCount);
  const beats = createRange(beatCount).map(index => index + 1);

  for (const offsetBeats of [-0.45, 0.45]) {
    const points = beats.map(beat =>
      getWheelPoint(200, 60, ((beat + offsetBeats) / beatCount) * 360),
    );
    expect(points.map(point => findNearestBeat(geometry, point))).toEqual(beats);
  }
});

test.each([
  { positionBeats: 0, expectedAngle: 22.5, expectedBeat: 1 },
  { positionBeats: 15, expectedAngle: 0, expectedBeat: 16 },
  { positionBeats: 35.5, expectedAngle: 101.25, expectedBeat: 4 },
  { positionBeats: -1, expectedAngle: 0, expectedBeat: 16 },
  { positionBeats: -4.5, expectedAngle: 281.25, expectedBeat: 12 },
])('shows position $positionBeats on beat $expectedBeat', row => {
  expect(getPlayheadAngle(row.positionBeats, 16)).toBe(row.expectedAngle);
  expect(getSoundingBeat(row.positionBeats, 16)).toBe(row.expectedBeat);
});
