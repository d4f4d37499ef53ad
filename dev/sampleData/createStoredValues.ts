import { DEFAULT_METRONOME_STATE } from '../../src/constants/defaultMetronomeState';
import {
  type CollectionFormat,
  FAVORITES_FORMAT,
  LOG_FORMAT,
  PRESETS_FORMAT,
} from '../../src/services/storage/collectionFormats';
import { paginateItems } from '../../src/services/storage/paginateItems';
import { SETTINGS_KEY } from '../../src/services/storage/storageKeys';
import { serializeValue } from '../../src/services/storage/storedValue';
import { settingsSlice } from '../../src/state/slices/settingsSlice';
import type { Favorite, LogEntry, Preset, StoredSettings } from '../../src/types/userData';

export interface UserData {
  /** Omitted fields take their defaults, with Japanese as the language. */
  settings: Partial<StoredSettings>;
  presets: Preset[];
  favorites: Favorite[];
  log: LogEntry[];
}

function serializeSettings(settings: Partial<StoredSettings>): string {
  return serializeValue({
    ...settingsSlice.getInitialState(),
    lastState: DEFAULT_METRONOME_STATE,
    openPresetId: null,
    ...settings,
  });
}

function serializePages<Item>(
  items: Item[],
  format: CollectionFormat<Item>,
): Record<string, string> {
  const pages = paginateItems(items, { format, previousPages: new Map(), reservedKeys: [] });
  return Object.fromEntries(
    [...pages].map(([key, pageItems]) => [key, serializeValue({ items: pageItems })]),
  );
}

/** Returns the keys and values that the app would have stored for `userData`. */
export function createStoredValues(userData: Partial<UserData>): Record<string, string> {
  const { settings, presets = [], favorites = [], log = [] } = userData;
  return {
    ...(settings && { [SETTINGS_KEY]: serializeSettings(settings) }),
    ...serializePages(presets, PRESETS_FORMAT),
    ...serializePages(favorites, FAVORITES_FORMAT),
    ...serializePages(log, LOG_FORMAT),
  };
}
