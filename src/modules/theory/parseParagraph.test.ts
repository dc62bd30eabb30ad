import { parseParagraph } from './parseParagraph';

test('separates terms and tappable names from the text, keeping its parentheses', () => {
  expect(parseParagraph('The [gong](gongAgeng) ends a *gongan* (a cycle).')).toEqual([
    { kind: 'text', text: 'The ' },
    { kind: 'sound', text: 'gong', exampleId: 'gongAgeng' },
    { kind: 'text', text: ' ends a ' },
    { kind: 'term', text: 'gongan' },
    { kind: 'text', text: ' (a cycle).' },
  ]);
});
