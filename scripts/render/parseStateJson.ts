import { z } from 'zod';
import { DEFAULT_METRONOME_STATE } from '../../src/constants/defaultMetronomeState';
import { BPM_RANGE, NUMERATOR_RANGE } from '../../src/constants/limits';
import { getDefaultGrouping, getGroupingAccents } from '../../src/rhythm/grouping';
import { getModulationPreview } from '../../src/rhythm/modulation';
import { DEFAULT_TUPLET_NEST } from '../../src/rhythm/subdivision';
import { createIntegerSchema } from '../../src/services/storage/createIntegerSchema';
import { metronomeStateSchema } from '../../src/services/storage/metronomeStateSchema';
import { DENOMINATORS, type MetronomeState } from '../../src/types/metronome';
import { getItemAt } from '../../src/utils/getItemAt';

type JsonObject = Record<string, unknown>;

const beatCountSchema = createIntegerSchema(NUMERATOR_RANGE);
const meterFieldsSchema = z.object({
  num: beatCountSchema.default(DEFAULT_METRONOME_STATE.num),
  den: z.literal(DENOMINATORS).default(DEFAULT_METRONOME_STATE.den),
  grouping: z.array(beatCountSchema).optional(),
});

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function parseWithSchema<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { path, message } = getItemAt(result.error.issues, 0);
  throw new Error(path.length > 0 ? `${path.join('.')}: ${message}` : message);
}

/** Adds the fields that the app derives when the meter, grouping or subdivision is chosen. */
function getDefaultsFor(fields: JsonObject): JsonObject {
  const { grouping: chosenGrouping, ...meter } = parseWithSchema(meterFieldsSchema, fields);
  const grouping = chosenGrouping ?? getDefaultGrouping(meter);
  return {
    ...DEFAULT_METRONOME_STATE,
    grouping,
    accents: getGroupingAccents(grouping),
    tupletNest: fields.subdivision === 'nested' ? DEFAULT_TUPLET_NEST : null,
  };
}

/** Merges nested objects too. An unknown field throws, because the schema would drop a typo. */
function mergeFields(defaults: JsonObject, fields: JsonObject, pathPrefix = ''): JsonObject {
  const mergedFields = { ...defaults };
  for (const [name, value] of Object.entries(fields)) {
    if (!Object.hasOwn(defaults, name)) throw new Error(`${pathPrefix}${name}: unknown field`);
    const defaultValue = defaults[name];
    mergedFields[name] =
      isJsonObject(defaultValue) && isJsonObject(value)
        ? mergeFields(defaultValue, value, `${pathPrefix}${name}.`)
        : value;
  }
  return mergedFields;
}

/** Returns the default state with the fields of `jsonText` over it. Throws on the first bad field. */
export function parseStateJson(jsonText: string): MetronomeState {
  // NFKC converts full-width characters, and `trim` removes a byte order mark.
  const fields: unknown = JSON.parse(jsonText.normalize('NFKC').trim());
  if (!isJsonObject(fields)) throw new Error('expected a JSON object of MetronomeState fields');

  const state = parseWithSchema(metronomeStateSchema, mergeFields(getDefaultsFor(fields), fields));
  const { toBpm, isValid } = getModulationPreview(state);
  if (state.modulation.on && !isValid) {
    throw new RangeError(
      `modulation: the resulting tempo must be from ${BPM_RANGE.min} to ${BPM_RANGE.max}, received ${toBpm}`,
    );
  }
  return state;
}
