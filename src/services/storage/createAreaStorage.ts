import type { z } from 'zod';
import type { ReadFailure, StorageArea } from '../../types/storage';
import type { KeyValueStorage } from './KeyValueStorage';
import { getAreaKeyPrefix } from './storageKeys';
import { readValue, serializeValue } from './storedValue';

/** The keys of one area. It refuses to write a key whose stored value it could not read. */
export interface AreaStorage<Value> {
  /** Returns the values that no earlier call returned, by key. Never rejects. */
  readNewValues: () => Promise<Map<string, Value>>;
  getReadFailure: () => ReadFailure | null;
  getFailedKeys: () => string[];
  /** Throws until the keys have been listed, because any key might then hold unread data. */
  assertListed: () => void;
  writeValue: (key: string, value: Value) => Promise<void>;
  removeKey: (key: string) => Promise<void>;
}

export function createAreaStorage<Value extends object>(
  storage: KeyValueStorage,
  area: StorageArea,
  schema: z.ZodType<Value>,
): AreaStorage<Value> {
  const keyPrefix = getAreaKeyPrefix(area);
  const loadedKeys = new Set<string>();
  const failuresByKey = new Map<string, ReadFailure>();
  let isListed = false;

  async function listNewKeys(): Promise<string[]> {
    try {
      const keys = await storage.getAllKeys();
      isListed = true;
      return keys.filter((key) => key.startsWith(keyPrefix) && !loadedKeys.has(key));
    } catch {
      // `getReadFailure` reports this through `isListed`.
      return [];
    }
  }

  function assertListed(): void {
    if (!isListed) throw new Error(`the keys of area=${area} have not been listed`);
  }

  return {
    async readNewValues() {
      const valuesByKey = new Map<string, Value>();
      const reads = (await listNewKeys()).map(async (key) => {
        const result = await readValue(storage, key, schema);
        if ('failure' in result) {
          failuresByKey.set(key, result.failure);
          return;
        }
        failuresByKey.delete(key);
        loadedKeys.add(key);
        valuesByKey.set(key, result.value);
      });
      await Promise.all(reads);
      return valuesByKey;
    },
    getReadFailure() {
      const [firstFailure = null] = failuresByKey.values();
      return isListed ? firstFailure : 'unreadable';
    },
    getFailedKeys: () => [...failuresByKey.keys()],
    assertListed,
    async writeValue(key, value) {
      assertListed();
      if (failuresByKey.has(key)) throw new Error(`key=${key} holds a value that was not read`);
      loadedKeys.add(key);
      // One invalid field would make the whole key corrupt at the next launch.
      await storage.setItem(key, serializeValue(schema.parse(value)));
    },
    async removeKey(key) {
      await storage.removeItem(key);
      failuresByKey.delete(key);
    },
  };
}
