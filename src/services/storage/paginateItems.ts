import type { CollectionFormat } from './collectionFormats';

/** An item takes under 1.7 kB of JSON, so a page stays under 1 MB. Android reads at most 2 MB. */
export const MAX_PAGE_ITEM_COUNT = 500;

interface PaginationOptions<Item> {
  format: CollectionFormat<Item>;
  previousPages: ReadonlyMap<string, readonly Item[]>;
  /** Keys that must not be written. New items go to the next page instead. */
  reservedKeys: readonly string[];
}

/**
 * Splits `items` into pages, by key. An item never leaves its previous page, so an edit is one
 * write and a kill between two writes cannot lose or repeat it. An emptied page stays in the result.
 */
export function paginateItems<Item>(
  items: readonly Item[],
  { format, previousPages, reservedKeys }: PaginationOptions<Item>,
): Map<string, Item[]> {
  const itemsById = new Map(items.map((item) => [format.getId(item), item]));
  const newItems = new Set(items);
  const pages = new Map<string, Item[]>();

  for (const [key, previousItems] of previousPages) {
    const pageItems = previousItems.flatMap((item) => itemsById.get(format.getId(item)) ?? []);
    for (const item of pageItems) newItems.delete(item);
    pages.set(key, pageItems);
  }

  function hasCapacity(key: string): boolean {
    return !reservedKeys.includes(key) && (pages.get(key)?.length ?? 0) < MAX_PAGE_ITEM_COUNT;
  }

  for (const item of newItems) {
    const baseKey = format.getBaseKey(item);
    let pageIndex = 0;
    while (!hasCapacity(`${baseKey}/${pageIndex}`)) pageIndex++;

    const key = `${baseKey}/${pageIndex}`;
    const pageItems = pages.get(key) ?? [];
    pageItems.push(item);
    pages.set(key, pageItems);
  }
  return pages;
}
