const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

function foldText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_ACCENTS, '').toLowerCase().replace(/[‘’]/g, "'");
}

/** Returns the items whose name contains every word of `query`, ignoring case and accents. */
export function filterByName<Item extends { readonly name: string }>(
  items: readonly Item[],
  query: string,
): readonly Item[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  return items.filter(item => {
    const name = foldText(item.name);
    return words.every(word => name.includes(word));
  });
}
