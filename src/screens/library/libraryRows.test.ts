import { SHORT_SHAPE } from '../../../test/storedLibrary';
import { createRange } from '../../utils/arrays';
import { createLibraryRows } from './libraryRows';

function createRows(compositionCount: number, fields = {}) {
  return createLibraryRows({
    summaries: createRange(compositionCount).map(index => ({
      id: `${index}`,
      name: `Study ${index}`,
    })),
    shapes: [SHORT_SHAPE],
    query: '',
    isExpanded: false,
    columnCount: 1,
    ...fields,
  });
}

function getRowSizes(rows) {
  return rows.filter(row => row.kind === 'compositions').map(row => row.items.length);
}

function getKinds(rows) {
  return rows.map(row => row.kind);
}

test('fills a grid row by row', () => {
  expect(getRowSizes(createRows(7, { columnCount: 3 }))).toEqual([3, 3, 1]);
});

test('cuts a long list and offers the rest', () => {
  const rows = createRows(500);

  expect(getRowSizes(rows)).toHaveLength(6);
  expect(getKinds(rows)).toContain('expander');
});

test('lists everything once expanded', () => {
  expect(getRowSizes(createRows(500, { isExpanded: true }))).toHaveLength(500);
});

test('searches beyond the cut, and shows only the sections that match', () => {
  expect(getKinds(createRows(500, { query: '499' }))).toEqual([
    'compositionsHeader',
    'compositions',
  ]);
});

test('says when nothing matches', () => {
  expect(getKinds(createRows(9, { query: 'wayang' }))).toEqual(['noMatches']);
});
