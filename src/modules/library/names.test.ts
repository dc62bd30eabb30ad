import { createUniqueName, getNameError } from './names';

function createItems(...names: string[]) {
  return names.map(name => ({ name }));
}

test.each(['', '  \n'])('asks for a name in place of %j', text => {
  expect(getNameError(text)).toBe('Enter a name.');
});

test.each(['a', 'ꦒ', '曲', '🎶', 'e\u0301'])('allows 60 of %s and not 61', character => {
  expect(getNameError(` ${character.repeat(60)} `)).toBeNull();
  expect(getNameError(character.repeat(61))).toBe('Use 60 characters or fewer.');
});

test.each([
  ['  Slow\n study ', [], 'Slow study'],
  ['Slow\0', [], 'Slow'],
  ['Test', ['Test'], 'Test (2)'],
  ['Test', ['Test', 'Test (2)'], 'Test (3)'],
  ['Test (2)', ['Test', 'Test (2)'], 'Test (3)'],
  ['Tour (2026)', ['Tour (2026)'], 'Tour (2026) (2)'],
  ['Sore\u0301', ['Soré'], 'Soré (2)'],
  [' ', [], 'Untitled'],
])('names %j beside %j as %j', (text, takenNames, expectedName) => {
  expect(createUniqueName(text, createItems(...takenNames))).toBe(expectedName);
});

test('shortens a long name to fit its number, without splitting a character', () => {
  const name = '🎶'.repeat(60);

  expect(createUniqueName(name, createItems(name))).toBe(`${'🎶'.repeat(56)} (2)`);
});
