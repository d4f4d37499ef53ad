import { i18n } from '../../src/i18n';
import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';
import { APP_KEY_PREFIX } from '../../src/services/storage/storageKeys';
import { createSampleData } from '../sampleData/createSampleData';
import { createStoredValues } from '../sampleData/createStoredValues';

/** Replaces all of the app's stored data with samples in the current language. */
export async function writeSampleData(storage: KeyValueStorage): Promise<void> {
  const language = i18n.language === 'en' ? 'en' : 'ja';
  const storedValues = createStoredValues(createSampleData({ language }));
  for (const key of await storage.getAllKeys()) {
    if (key.startsWith(APP_KEY_PREFIX)) await storage.removeItem(key);
  }
  for (const [key, value] of Object.entries(storedValues)) await storage.setItem(key, value);
}
