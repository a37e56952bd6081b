export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function splitIntoBatches<Item>(
  items: readonly Item[],
  batchSize: number,
): Item[][] {
  const batches: Item[][] = [];
  for (let start = 0; start < items.length; start += batchSize) {
    batches.push(items.slice(start, start + batchSize));
  }
  return batches;
}

export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Fisher-Yates shuffle of a copy. `getRandom` returns a number in [0, 1). */
export function shuffleItems<Item>(
  items: readonly Item[],
  getRandom: () => number,
): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index--) {
    const swapIndex = Math.floor(getRandom() * (index + 1));
    [shuffled[index], shuffled[swapIndex]] = [
      shuffled[swapIndex],
      shuffled[index],
    ];
  }
  return shuffled;
}

/** Orders by UTF-16 code unit, independent of the locale. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** A copy without `item` if it is present, and with `item` appended otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}
