export function getSum<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the first item with the highest value, or undefined for no items. */
export function findMaxBy<Item>(
  items: Iterable<Item>,
  getValue: (item: Item) => number,
): Item | undefined {
  let maxItem: Item | undefined;
  let maxValue = -Infinity;
  for (const item of items) {
    const value = getValue(item);
    if (value > maxValue) {
      maxItem = item;
      maxValue = value;
    }
  }
  return maxItem;
}

/** An even count gives the upper middle value, and no values give 0. */
export function getMedian(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1] ?? 0;
}
