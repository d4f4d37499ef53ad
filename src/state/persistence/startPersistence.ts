import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { APP_KEY_PREFIX } from '../../services/storage/storageKeys';
import type { Language } from '../../types/language';
import { STORAGE_AREAS, type StorageArea, type StorageAreaStatus } from '../../types/storage';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { resetAllData } from '../resetAllData';
import { setLanguage } from '../slices/settingsSlice';
import { selectStorageStatus, setReadFailure, setSaveResult } from '../slices/storageSlice';
import type { AppStore } from '../store';
import { createAreaBindings } from './createAreaBindings';
import { subscribeToEdits } from './subscribeToEdits';

export const SAVE_DEBOUNCE_MS = 500;

interface PersistenceOptions {
  store: AppStore;
  storage: KeyValueStorage;
  /** Used until a language is stored, and again after a reset. */
  defaultLanguage: Language;
  onSaveFailure: (area: StorageArea) => void;
}

/** No method rejects. Each boolean reports whether the operation succeeded. */
export interface Persistence {
  waitUntilLoaded: () => Promise<void>;
  /** Resolves to true if every edit of `area` dispatched so far has been written. */
  waitUntilSaved: (area: StorageArea) => Promise<boolean>;
  /** Saves now instead of after the debounce. */
  flush: () => Promise<void>;
  /** Reads the failed keys again, merges them into the store, and saves what is unsaved. */
  retryArea: (area: StorageArea) => Promise<boolean>;
  /** Removes the keys that still fail after one more read. */
  discardUnreadable: (area: StorageArea) => Promise<boolean>;
  /** Removes every key, then resets the store. If a removal fails, the store keeps its data. */
  removeAllData: () => Promise<boolean>;
  stop: () => void;
}

function isFulfilled(promise: Promise<void>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}

/**
 * Loads the stored data into `store`, then saves each edit. All storage work goes through one
 * queue, so nothing is written before loading ends and no write in flight can outlive a reset.
 */
export function startPersistence({
  store,
  storage,
  defaultLanguage,
  onSaveFailure,
}: PersistenceOptions): Persistence {
  store.dispatch(setLanguage(defaultLanguage));
  const enqueueTask = createTaskQueue();
  let bindings = createAreaBindings(store, storage);
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  function getStatus(area: StorageArea): StorageAreaStatus {
    return selectStorageStatus(store.getState(), area);
  }

  async function loadArea(area: StorageArea): Promise<void> {
    await bindings[area].load();
    const readFailure = bindings[area].areaStorage.getReadFailure();
    store.dispatch(setReadFailure({ area, readFailure }));
  }

  async function loadAllAreas(): Promise<void> {
    await Promise.all(STORAGE_AREAS.map(loadArea));
  }

  /** Retries earlier failures too, but reports one again only if its area is `editedArea`. */
  async function saveAllAreas(editedArea?: StorageArea): Promise<void> {
    clearTimeout(debounceTimer);
    for (const area of STORAGE_AREAS) {
      const shouldReportFailure = area === editedArea || !getStatus(area).hasUnsavedChanges;
      const isSaved = await isFulfilled(bindings[area].save());
      store.dispatch(setSaveResult({ area, isSaved }));
      if (!isSaved && shouldReportFailure) onSaveFailure(area);
    }
  }

  // One fault usually affects every area, so one retry covers them all.
  async function retryArea(area: StorageArea): Promise<boolean> {
    await loadAllAreas();
    await saveAllAreas();
    const { readFailure, hasUnsavedChanges } = getStatus(area);
    return readFailure === null && !hasUnsavedChanges;
  }

  async function removeFailedKeys(area: StorageArea): Promise<void> {
    const { areaStorage } = bindings[area];
    for (const key of areaStorage.getFailedKeys()) await areaStorage.removeKey(key);
  }

  async function discardUnreadable(area: StorageArea): Promise<boolean> {
    await loadArea(area);
    return (await isFulfilled(removeFailedKeys(area))) && retryArea(area);
  }

  async function removeAllKeys(): Promise<void> {
    // Removing a failed key through its area clears the failure, even if a later removal rejects.
    for (const area of STORAGE_AREAS) await removeFailedKeys(area);
    for (const key of await storage.getAllKeys()) {
      if (key.startsWith(APP_KEY_PREFIX)) await storage.removeItem(key);
    }
  }

  async function removeAllData(): Promise<boolean> {
    clearTimeout(debounceTimer);
    if (!(await isFulfilled(removeAllKeys()))) {
      // Some keys may be removed already. Rewriting them keeps storage consistent with the store.
      for (const area of STORAGE_AREAS) bindings[area].markDirty();
      await loadAllAreas();
      await saveAllAreas();
      return false;
    }
    store.dispatch(resetAllData());
    store.dispatch(setLanguage(defaultLanguage));
    bindings = createAreaBindings(store, storage);
    await loadAllAreas();
    return true;
  }

  const loading = enqueueTask(loadAllAreas);
  const flush = (): Promise<void> => enqueueTask(() => saveAllAreas());

  const unsubscribe = subscribeToEdits(store, {
    onExplicitEdit: (area) => void enqueueTask(() => saveAllAreas(area)),
    onSetupEdit() {
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(() => void flush(), SAVE_DEBOUNCE_MS);
    },
  });

  return {
    waitUntilLoaded: () => loading,
    waitUntilSaved: (area) => enqueueTask(() => !getStatus(area).hasUnsavedChanges),
    flush,
    retryArea: (area) => enqueueTask(() => retryArea(area)),
    discardUnreadable: (area) => enqueueTask(() => discardUnreadable(area)),
    removeAllData: () => enqueueTask(removeAllData),
    stop() {
      unsubscribe();
      clearTimeout(debounceTimer);
    },
  };
}
