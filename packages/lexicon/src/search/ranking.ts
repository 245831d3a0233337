/** Returns `items` by decreasing score. Items of equal score keep their order. */
export function sortByScore<Item>(items: Item[], getScore: (item: Item) => number): Item[] {
  return items
    .map((item, index) => ({ item, index, score: getScore(item) }))
    .sort((first, second) => second.score - first.score || first.index - second.index)
    .map(({ item }) => item);
}

/** Keeps the first item of each key. */
export function deduplicateBy<Item>(items: Item[], getKey: (item: Item) => unknown): Item[] {
  const seenKeys = new Set<unknown>();
  return items.filter((item) => !seenKeys.has(getKey(item)) && seenKeys.add(getKey(item)));
}

export function deduplicateEntries<Row extends { id: number }>(rows: Row[]): Row[] {
  return deduplicateBy(rows, ({ id }) => id);
}
