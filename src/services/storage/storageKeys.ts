import type { StorageArea } from '../../types/storage';

export const SCHEMA_VERSION = 1;
export const APP_KEY_PREFIX = 'kizami/';

/** Matches the keys of every schema version, so that data from a newer app is noticed. */
export function getAreaKeyPrefix(area: StorageArea): string {
  return `${APP_KEY_PREFIX}${area}/`;
}

export function getVersionedKey(area: StorageArea): string {
  return `${getAreaKeyPrefix(area)}v${SCHEMA_VERSION}`;
}

export const SETTINGS_KEY = getVersionedKey('settings');
