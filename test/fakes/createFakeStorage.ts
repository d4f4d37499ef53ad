import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  /** The stored values, readable and writable whatever the switch says. */
  values: Map<string, string>;
  /** While on, every call rejects and changes nothing. */
  setRejecting: (isRejecting: boolean) => void;
}

export function createFakeStorage(initialValues: Record<string, string> = {}): FakeStorage {
  const values = new Map(Object.entries(initialValues));
  let isRejecting = false;

  function runOperation<Result>(description: string, operation: () => Result): Promise<Result> {
    return isRejecting
      ? Promise.reject(new Error(`fake storage rejected ${description}`))
      : Promise.resolve(operation());
  }

  return {
    values,
    setRejecting(nextIsRejecting) {
      isRejecting = nextIsRejecting;
    },
    getItem: (key) => runOperation(`getItem(${key})`, () => values.get(key) ?? null),
    setItem: (key, value) =>
      runOperation(`setItem(${key})`, () => {
        values.set(key, value);
      }),
    removeItem: (key) =>
      runOperation(`removeItem(${key})`, () => {
        values.delete(key);
      }),
    getAllKeys: () => runOperation('getAllKeys()', () => [...values.keys()]),
  };
}
