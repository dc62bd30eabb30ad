import type { CycleShape } from '../../modules/cycle/cycleShape';
import type { CompositionSummary } from '../../modules/library/schemas';
import { filterByName } from '../../modules/library/search';
import { splitIntoChunks } from '../../utils/arrays';

/** Until the user expands it, a long list is cut so that the sections below stay in reach. */
const COLLAPSED_MIN_ITEM_COUNT = 6;

type FixedRowKind =
  | 'compositionsHeader'
  | 'noCompositions'
  | 'expander'
  | 'importButtons'
  | 'shapesHeader'
  | 'noShapes'
  | 'pieces'
  | 'about'
  | 'noMatches';

export type LibraryRow = { readonly key: string } & (
  | { readonly kind: FixedRowKind }
  | { readonly kind: 'compositions'; readonly items: readonly CompositionSummary[] }
  | { readonly kind: 'shapes'; readonly items: readonly CycleShape[] }
);

interface Contents {
  readonly summaries: readonly CompositionSummary[];
  readonly shapes: readonly CycleShape[];
  readonly query: string;
  readonly isExpanded: boolean;
  readonly columnCount: number;
}

function createRow(kind: FixedRowKind, isShown = true): LibraryRow[] {
  return isShown ? [{ key: kind, kind }] : [];
}

/** Flattens the Library's sections into the rows of one virtualized list. */
export function createLibraryRows(contents: Contents): LibraryRow[] {
  const { summaries, shapes, query, isExpanded, columnCount } = contents;
  const compositionRows = splitIntoChunks(filterByName(summaries, query), columnCount).map(
    (items): LibraryRow => ({ key: items[0].id, kind: 'compositions', items }),
  );
  const shapeRows = splitIntoChunks(filterByName(shapes, query), columnCount).map(
    (items): LibraryRow => ({ key: items[0].id, kind: 'shapes', items }),
  );

  if (query.trim() !== '') {
    return [
      ...createRow('compositionsHeader', compositionRows.length > 0),
      ...compositionRows,
      ...createRow('shapesHeader', shapeRows.length > 0),
      ...shapeRows,
      ...createRow('noMatches', compositionRows.length + shapeRows.length === 0),
    ];
  }

  const collapsedRowCount = Math.ceil(COLLAPSED_MIN_ITEM_COUNT / columnCount);
  const isCut = !isExpanded && compositionRows.length > collapsedRowCount + 1;
  return [
    ...createRow('compositionsHeader'),
    ...createRow('noCompositions', summaries.length === 0),
    ...(isCut ? compositionRows.slice(0, collapsedRowCount) : compositionRows),
    ...createRow('expander', isCut),
    ...createRow('importButtons'),
    ...createRow('shapesHeader'),
    ...createRow('noShapes', shapes.length === 0),
    ...shapeRows,
    ...createRow('pieces'),
    ...createRow('about'),
  ];
}
