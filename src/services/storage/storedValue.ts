import { z } from 'zod';
import type { ReadFailure } from '../../types/storage';
import type { KeyValueStorage } from './KeyValueStorage';
import { SCHEMA_VERSION } from './storageKeys';

type ReadResult<Value> = { value: Value } | { failure: ReadFailure };

const versionSchema = z.object({ schemaVersion: z.int().positive() });

export function serializeValue(value: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...value });
}

function parseValue<Value>(text: string, schema: z.ZodType<Value>): ReadResult<Value> {
  try {
    const json: unknown = JSON.parse(text);
    return versionSchema.parse(json).schemaVersion > SCHEMA_VERSION
      ? { failure: 'newerSchema' }
      : { value: schema.parse(json) };
  } catch {
    return { failure: 'corrupt' };
  }
}

/** Reads a key that `getAllKeys` listed. */
export function readValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<ReadResult<Value>> {
  return storage.getItem(key).then(
    // AsyncStorage returns null for a value that was truncated to nothing.
    (text) => parseValue(text ?? '', schema),
    () => ({ failure: 'unreadable' }),
  );
}
