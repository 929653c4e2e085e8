export function groupBy<TItem, TKey>(
  items: Iterable<TItem>,
  getKey: (item: TItem) => TKey,
): Map<TKey, TItem[]> {
  const groups = new Map<TKey, TItem[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Returns a copy in ascending order of `getKey`, which is called once per item. */
export function sortBy<TItem>(
  items: readonly TItem[],
  getKey: (item: TItem) => number | string,
): TItem[] {
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}

/** Returns the fields of `values` that differ from `original`. */
export function pickChangedFields<TValues extends object>(
  original: TValues,
  values: TValues,
): Partial<TValues> {
  const entries = Object.entries(values).filter(
    ([name, value]) => value !== original[name as keyof TValues],
  );
  return Object.fromEntries(entries) as Partial<TValues>;
}
