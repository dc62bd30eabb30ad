/** Returns the integers from 0 to `count` - 1. */
export function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** Splits `items` into runs of `chunkSize`. The last may be shorter. */
export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return createRange(Math.ceil(items.length / chunkSize)).map(index =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
