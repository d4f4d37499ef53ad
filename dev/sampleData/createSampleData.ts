import type { Language } from '../../src/types/language';
import { createSampleLog, SAMPLE_EXERCISES } from './createSampleLog';
import { createSamplePresets } from './createSamplePresets';
import type { UserData } from './createStoredValues';

const FAVORITE_COUNT = 4;

interface SampleDataOptions {
  language?: Language;
  presetCount?: number;
  logEntryCount?: number;
  now?: Date;
}

/** The same options give the same data. `createStoredValues` turns it into keys and values. */
export function createSampleData({
  language = 'ja',
  presetCount = 6,
  logEntryCount = 80,
  now = new Date(),
}: SampleDataOptions = {}): UserData {
  return {
    settings: { language },
    presets: createSamplePresets(presetCount, language, now),
    favorites: SAMPLE_EXERCISES.slice(0, FAVORITE_COUNT).map(({ id }) => ({
      exerciseId: id,
      addedAt: now.toISOString(),
    })),
    log: createSampleLog(logEntryCount, language, now),
  };
}
