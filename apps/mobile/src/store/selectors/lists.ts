function areListsEqual(first: unknown[], second: unknown[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** `createSelector` options that keep a list's identity while its items stay the same. */
export const STABLE_LIST = { memoizeOptions: { resultEqualityCheck: areListsEqual } };

/** Returns a copy in ascending order. It computes each key once, and not for every comparison. */
export function sortByKey<Item>(
  items: Item[],
  getKey: (item: Item) => number,
  compareTiedItems: (first: Item, second: Item) => number = () => 0,
): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => first.key - second.key || compareTiedItems(first.item, second.item))
    .map(({ item }) => item);
}
