import { formatByteCount, formatDuration } from './describeExport';

test.each([
  [40, '0:40'],
  [59.6, '1:00'],
  [3080, '51:20'],
])('formats %d seconds as %s', (durationSeconds, expected) => {
  expect(formatDuration(durationSeconds)).toBe(expected);
});

test.each([
  [7_056_044, '7.1 MB'],
  [19_400_000, '19 MB'],
  [999_900_000, '1.0 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
