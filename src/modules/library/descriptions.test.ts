import { describeShapeDeletion, describeSummary } from './descriptions';

const NOW = new Date(2027, 2, 1, 0, 30);

test.each([
  [new Date(2027, 2, 1, 0, 5), 'Today'],
  [new Date(2027, 1, 28, 23, 55), 'Yesterday'],
  [new Date(2027, 0, 3), '3 Jan'],
  [new Date(2026, 2, 1), '1 Mar 2026'],
])('describes a composition saved at %s as %s', (date, expectedDate) => {
  const summary = { tuning: 'slendro', trackCount: 1, updatedAt: date.toISOString() };

  expect(describeSummary(summary, NOW)).toBe(`Sléndro · 1 track · ${expectedDate}`);
});

test.each([
  ['', 'No composition uses this shape.'],
  ['A', '“A” uses this shape.'],
  ['ABC', '“A”, “B” and “C” use this shape.'],
  ['ABCDEFG', '“A”, “B”, “C”, “D”, “E” and 2 more use this shape.'],
])('names the compositions %j before a shape is deleted', (names, expectedText) => {
  expect(describeShapeDeletion([...names])).toContain(expectedText);
});
