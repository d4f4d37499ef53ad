/** The kinds of stored data. Each is loaded, saved and discarded without touching the others. */
export const STORAGE_AREAS = ['presets', 'log', 'favorites', 'settings'] as const;
export type StorageArea = (typeof STORAGE_AREAS)[number];

/** `unreadable` is a rejected call; `corrupt` is invalid JSON or a wrong shape. */
export type ReadFailure = 'unreadable' | 'corrupt' | 'newerSchema';

export interface StorageAreaStatus {
  readFailure: ReadFailure | null;
  /** True from a failed save until the next successful one. */
  hasUnsavedChanges: boolean;
}
