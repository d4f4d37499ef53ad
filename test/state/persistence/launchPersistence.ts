import type { KeyValueStorage } from '../../../src/services/storage/KeyValueStorage';
import { startPersistence } from '../../../src/state/persistence/startPersistence';
import { createAppStore } from '../../../src/state/store';
import type { Language } from '../../../src/types/language';
import type { FakeStorage } from '../../fakes/createFakeStorage';

/** Starts a new store on `storage`, without waiting for the load. */
export function startLoading(storage: KeyValueStorage, defaultLanguage: Language = 'ja') {
  const store = createAppStore();
  const onSaveFailure = jest.fn();
  const persistence = startPersistence({ store, storage, defaultLanguage, onSaveFailure });
  return { store, persistence, onSaveFailure };
}

export async function launchPersistence(storage: KeyValueStorage, defaultLanguage?: Language) {
  const app = startLoading(storage, defaultLanguage);
  await settlePromises();
  return app;
}

/** Returns the state that the next launch would load. */
export async function loadState(storage: KeyValueStorage) {
  const { store } = await launchPersistence(storage);
  return store.getState();
}

/** Runs all queued storage work without advancing the fake clock, so no debounce ends. */
export function settlePromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Makes the next write take `delayMs` of fake time. */
export function delayNextWrite(storage: FakeStorage, delayMs: number) {
  const { setItem } = storage;
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    await setItem(key, value);
  });
}

/** Returns an array that receives the key of every later write. */
export function recordWrittenKeys(storage: FakeStorage) {
  const writtenKeys: string[] = [];
  const { setItem } = storage;
  jest.spyOn(storage, 'setItem').mockImplementation((key, value) => {
    writtenKeys.push(key);
    return setItem(key, value);
  });
  return writtenKeys;
}
