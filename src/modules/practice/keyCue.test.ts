import { getKeyCue } from './keyCue';

const NOTES = [
  { beat: 1, sampleIds: ['first'] },
  { beat: 3, sampleIds: ['second'] },
];

test.each([
  { beat: -12, expected: 'first' },
  { beat: 1.05, expected: 'first' },
  { beat: 1.5, expected: 'second' },
  { beat: 3.5, expected: 'first' },
  { beat: 10, expected: 'second' },
])('lights the $expected key at beat $beat of a 4-beat loop', ({ beat, expected }) => {
  expect(getKeyCue(NOTES, 4, beat).nextSampleIds).toEqual([expected]);
});

test('grows from one note to the next', () => {
  expect([1.5, 2, 3].map(beat => getKeyCue(NOTES, 4, beat).progress)).toEqual([0.25, 0.5, 1]);
});

test('fades the note that has just sounded', () => {
  expect(getKeyCue(NOTES, 4, 3.25)).toMatchObject({
    soundingSampleIds: ['second'],
    soundingLevel: 0.75,
  });
});

test('shows nothing as sounding during the lead-in', () => {
  expect(getKeyCue(NOTES, 4, -0.5).soundingSampleIds).toEqual([]);
});

test('lights nothing for a part that only rests', () => {
  expect(getKeyCue([], 4, 1).nextSampleIds).toEqual([]);
});
