import type { AreaStorage } from '../../services/storage/createAreaStorage';

/** Synchronises one area of the store with its stored keys. Its calls must not overlap. */
export interface AreaBinding {
  areaStorage: Pick<AreaStorage<unknown>, 'getReadFailure' | 'getFailedKeys' | 'removeKey'>;
  /** Merges the keys that have not been loaded yet into the store. Never rejects. */
  load: () => Promise<void>;
  /** Writes what changed since the last successful call. */
  save: () => Promise<void>;
  /** Makes the next `save` write everything again. */
  markDirty: () => void;
}
