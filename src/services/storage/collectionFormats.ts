import type { z } from 'zod';
import type { StorageArea } from '../../types/storage';
import type { Favorite, LogEntry, Preset } from '../../types/userData';
import { getVersionedKey } from './storageKeys';
import { favoriteSchema, logEntrySchema, presetSchema } from './userDataSchemas';

export interface CollectionFormat<Item> {
  area: StorageArea;
  itemSchema: z.ZodType<Item>;
  getId: (item: Item) => string;
  /** Returns the key of the item's page without the page index. */
  getBaseKey: (item: Item) => string;
}

export const PRESETS_FORMAT: CollectionFormat<Preset> = {
  area: 'presets',
  itemSchema: presetSchema,
  getId: (preset) => preset.id,
  getBaseKey: () => getVersionedKey('presets'),
};

export const FAVORITES_FORMAT: CollectionFormat<Favorite> = {
  area: 'favorites',
  itemSchema: favoriteSchema,
  getId: (favorite) => favorite.exerciseId,
  getBaseKey: () => getVersionedKey('favorites'),
};

export const LOG_FORMAT: CollectionFormat<LogEntry> = {
  area: 'log',
  itemSchema: logEntrySchema,
  getId: (entry) => entry.id,
  getBaseKey: (entry) => `${getVersionedKey('log')}/${entry.createdAt.slice(0, 'YYYY-MM'.length)}`,
};
