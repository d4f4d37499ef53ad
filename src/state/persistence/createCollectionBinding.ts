import { z } from 'zod';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import type { CollectionFormat } from '../../services/storage/collectionFormats';
import { createAreaStorage } from '../../services/storage/createAreaStorage';
import { paginateItems } from '../../services/storage/paginateItems';
import type { AreaBinding } from './AreaBinding';

interface CollectionBindingOptions<Item> {
  storage: KeyValueStorage;
  format: CollectionFormat<Item>;
  getItems: () => readonly Item[];
  restoreItems: (items: Item[]) => void;
}

function haveSameItems<Item>(left: readonly Item[], right: readonly Item[]): boolean {
  return left.length === right.length && left.every((item, index) => item === right[index]);
}

export function createCollectionBinding<Item>({
  storage,
  format,
  getItems,
  restoreItems,
}: CollectionBindingOptions<Item>): AreaBinding {
  const pageSchema = z.object({ items: z.array(format.itemSchema) });
  const areaStorage = createAreaStorage(storage, format.area, pageSchema);
  const dirtyKeys = new Set<string>();
  let pages = new Map<string, Item[]>();
  let paginatedItems: readonly Item[] | null = null;

  function updatePages(items: readonly Item[]): void {
    // Choosing a page for an item requires knowing which keys exist.
    if (items.length > 0) areaStorage.assertListed();
    const nextPages = paginateItems(items, {
      format,
      previousPages: pages,
      reservedKeys: areaStorage.getFailedKeys(),
    });
    for (const [key, pageItems] of nextPages) {
      if (!haveSameItems(pageItems, pages.get(key) ?? [])) dirtyKeys.add(key);
    }
    pages = nextPages;
    paginatedItems = items;
  }

  return {
    areaStorage,
    async load() {
      const newPages = [...(await areaStorage.readNewValues())];
      if (newPages.length === 0) return;
      restoreItems(newPages.flatMap(([, page]) => page.items));
      for (const [key, page] of newPages) pages.set(key, page.items);
    },
    async save() {
      if (getItems() !== paginatedItems) updatePages(getItems());
      for (const [key, items] of pages) {
        if (!dirtyKeys.has(key)) continue;
        if (items.length > 0) await areaStorage.writeValue(key, { items });
        else await areaStorage.removeKey(key);
        dirtyKeys.delete(key);
      }
    },
    markDirty() {
      for (const key of pages.keys()) dirtyKeys.add(key);
    },
  };
}
