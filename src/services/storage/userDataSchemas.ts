import { z } from 'zod';
import {
  BPM_RANGE,
  COUNT_IN_BARS_RANGE,
  LOG_MINUTES_RANGE,
  MAX_LOG_NOTE_LENGTH,
  MAX_PRESET_NAME_LENGTH,
} from '../../constants/limits';
import { LANGUAGES } from '../../types/language';
import type { Favorite, LogEntry, Preset, StoredSettings } from '../../types/userData';
import { countCodePoints } from '../../utils/text';
import { createIntegerSchema } from './createIntegerSchema';
import { metronomeStateSchema } from './metronomeStateSchema';

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `text must have at most ${maxLength} code points`,
    );
}

// An `exerciseId` is not looked up: a record outlives the removal of its exercise.
const idSchema = z.string().min(1);
const timestampSchema = z.iso.datetime();

export const presetSchema: z.ZodType<Preset> = z.object({
  id: idSchema,
  name: createTextSchema(MAX_PRESET_NAME_LENGTH).min(1),
  state: metronomeStateSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const favoriteSchema: z.ZodType<Favorite> = z.object({
  exerciseId: idSchema,
  addedAt: timestampSchema,
});

export const logEntrySchema: z.ZodType<LogEntry> = z.object({
  id: idSchema,
  exerciseId: idSchema,
  // A future date is legal here: the clock or the time zone may have moved back since the save.
  date: z.iso.date(),
  maxBpm: createIntegerSchema(BPM_RANGE),
  minutes: createIntegerSchema(LOG_MINUTES_RANGE),
  note: createTextSchema(MAX_LOG_NOTE_LENGTH),
  createdAt: timestampSchema,
});

export const storedSettingsSchema: z.ZodType<StoredSettings> = z.object({
  language: z.enum(LANGUAGES),
  countInBars: createIntegerSchema(COUNT_IN_BARS_RANGE),
  keepAwake: z.boolean(),
  lastState: metronomeStateSchema,
  openPresetId: idSchema.nullable(),
});
