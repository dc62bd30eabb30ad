import { filterByName } from './search';

const ITEMS = [{ name: 'Gendér Étude' }, { name: 'Sari’s walk' }, { name: '夜の曲 (2)' }];

test.each([
  ['gender', 'Gendér Étude'],
  ['ÉTUDE  gend', 'Gendér Étude'],
  ["sari's", 'Sari’s walk'],
  ['曲 (', '夜の曲 (2)'],
])('finds by %j', (query, name) => {
  expect(filterByName(ITEMS, query)).toEqual([{ name }]);
});

test('requires every word', () => {
  expect(filterByName(ITEMS, 'gender walk')).toEqual([]);
});

test('keeps every item for a blank query', () => {
  expect(filterByName(ITEMS, ' ')).toEqual(ITEMS);
});
