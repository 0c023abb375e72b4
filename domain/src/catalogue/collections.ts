export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Ties go to the lowest key, so the result does not depend on the order of the non-empty `items`. */
export function findLargestGroup<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  const groups = [...groupItems(items, getKey)].sort(
    ([leftKey, left], [rightKey, right]) =>
      right.length - left.length || (leftKey < rightKey ? -1 : 1),
  );
  return groups[0][1];
}

export function findMostFrequentText(texts: readonly string[]): string {
  return findLargestGroup(texts, (text) => text)[0];
}
