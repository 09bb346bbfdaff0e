/** Returns the first item with the lowest cost, or undefined if `items` is empty. */
export function findMinimum<Item>(
  items: Iterable<Item>,
  getCost: (item: Item) => number,
): Item | undefined {
  let best: { item: Item; cost: number } | undefined;
  for (const item of items) {
    const cost = getCost(item);
    if (!best || cost < best.cost) best = { item, cost };
  }
  return best?.item;
}
