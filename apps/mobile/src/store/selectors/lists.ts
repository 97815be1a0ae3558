import type { RecordBase, TableRecord } from '@toeboard/shared';

function areListsEqual(first: unknown[], second: unknown[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** `createSelector` options that keep a list's identity while its items stay the same. */
export const STABLE_LIST = { memoizeOptions: { resultEqualityCheck: areListsEqual } };

export function compareNewestFirst(first: RecordBase, second: RecordBase): number {
  if (first.created_at === second.created_at) return first.id < second.id ? 1 : -1;
  return first.created_at < second.created_at ? 1 : -1;
}

export function compareOldestFirst(first: RecordBase, second: RecordBase): number {
  return compareNewestFirst(second, first);
}

/** Returns a copy by ascending key, then newest first. Each key is computed once. */
export function sortRecordsByKey<Item extends TableRecord>(
  items: Item[],
  getKey: (item: Item) => number | string,
): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => {
      if (first.key === second.key)
        return compareNewestFirst(first.item.record, second.item.record);
      return first.key < second.key ? -1 : 1;
    })
    .map(({ item }) => item);
}
