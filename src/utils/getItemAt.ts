/** Reads an index that must exist. A negative `index` counts from the end. */
export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index);
  if (item === undefined) throw new RangeError(`no item at index=${index} of ${items.length}`);
  return item;
}
