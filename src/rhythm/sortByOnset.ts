/** Sorts `items` in place and returns them. */
export function sortByOnset<Item extends { onsetSeconds: number }>(items: Item[]): Item[] {
  return items.sort((left, right) => left.onsetSeconds - right.onsetSeconds);
}
