/** Appends each of `addedItems` whose id is not present yet. The first item with an id wins. */
export function mergeById<Item>(
  items: readonly Item[],
  addedItems: readonly Item[],
  getId: (item: Item) => string,
): Item[] {
  const itemsById = new Map<string, Item>();
  for (const item of items.concat(addedItems)) {
    const id = getId(item);
    if (!itemsById.has(id)) itemsById.set(id, item);
  }
  return [...itemsById.values()];
}
