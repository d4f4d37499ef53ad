import { z } from 'zod';
import {
  BAR_COUNT_RANGE,
  BPM_RANGE,
  BUILD_STEP_RANGE,
  MAX_NESTED_SUBDIVISION_COUNT,
  NUMERATOR_RANGE,
  POLYRHYTHM_RANGE,
  SWING_PCT_RANGE,
  TUPLET_NEST_RANGE,
} from '../../constants/limits';
import {
  ACCENT_LEVELS,
  DENOMINATORS,
  FEELS,
  type MetronomeState,
  NOTE_VALUES,
  POLY_MODES,
  SOUND_SETS,
  SUBDIVISIONS,
} from '../../types/metronome';
import { createIntegerSchema } from './createIntegerSchema';

const bpmSchema = createIntegerSchema(BPM_RANGE);
const beatCountSchema = createIntegerSchema(NUMERATOR_RANGE);
const barCountSchema = createIntegerSchema(BAR_COUNT_RANGE);
const nestCountSchema = createIntegerSchema(TUPLET_NEST_RANGE);
const polyCountSchema = createIntegerSchema(POLYRHYTHM_RANGE);
const gainSchema = z.number().min(0).max(1);
const meterSchema = z.object({ num: beatCountSchema, den: z.literal(DENOMINATORS) });

const fieldsSchema = z.object({
  bpm: bpmSchema,
  ...meterSchema.shape,
  grouping: z.array(beatCountSchema),
  subdivision: z.enum(SUBDIVISIONS),
  tupletNest: z.object({ outer: nestCountSchema, inner: nestCountSchema }).nullable(),
  accents: z.array(z.enum(ACCENT_LEVELS)),
  feel: z.enum(FEELS),
  swingPct: createIntegerSchema(SWING_PCT_RANGE),
  drop: z.object({ on: z.boolean(), playBars: barCountSchema, muteBars: barCountSchema }),
  build: z.object({
    on: z.boolean(),
    stepBpm: createIntegerSchema(BUILD_STEP_RANGE),
    everyBars: barCountSchema,
    targetBpm: bpmSchema,
  }),
  accentPattern: z.array(z.boolean()),
  poly: z.object({
    mode: z.enum(POLY_MODES),
    a: polyCountSchema,
    b: polyCountSchema,
    meter2: meterSchema,
  }),
  // The resulting tempo is not checked: a later change of `bpm` may put it out of range.
  modulation: z.object({
    on: z.boolean(),
    afterBars: barCountSchema,
    fromNote: z.enum(NOTE_VALUES),
    toNote: z.enum(NOTE_VALUES),
  }),
  soundSet: z.enum(SOUND_SETS),
  volumes: z.object({ accent: gainSchema, beat: gainSchema, sub: gainSchema }),
  hapticsPhone: z.boolean(),
  hapticsWatch: z.boolean(),
  liveStatus: z.boolean(),
});

function checkCrossFieldRules(state: MetronomeState, context: z.RefinementCtx): void {
  const { num, grouping, accents, subdivision, tupletNest } = state;

  function addIssue(field: keyof MetronomeState, requirement: string): void {
    context.addIssue({ code: 'custom', path: [field], message: `${field} must ${requirement}` });
  }

  if (grouping.reduce((sum, beatCount) => sum + beatCount, 0) !== num) {
    addIssue('grouping', `sum to num=${num}, received [${grouping.join(', ')}]`);
  }
  if (accents.length !== num) {
    addIssue('accents', `have num=${num} levels, received ${accents.length}`);
  }
  if (subdivision === 'nested' && !tupletNest) {
    addIssue('tupletNest', 'not be null when subdivision=nested');
  }
  if (tupletNest && tupletNest.outer * tupletNest.inner > MAX_NESTED_SUBDIVISION_COUNT) {
    addIssue(
      'tupletNest',
      `have outer × inner ≤ ${MAX_NESTED_SUBDIVISION_COUNT}, received ${tupletNest.outer} × ${tupletNest.inner}`,
    );
  }
}

export const metronomeStateSchema: z.ZodType<MetronomeState> =
  fieldsSchema.superRefine(checkCrossFieldRules);
