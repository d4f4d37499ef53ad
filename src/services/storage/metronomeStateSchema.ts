import { z } from 'zod';
import {
  BAR_COUNT_RANGE,
  BPM_RANGE,
  BUILD_STEP_RANGE,
  NUMERATOR_RANGE,
  POLYRHYTHM_RANGE,
  SWING_PCT_RANGE,
  TUPLET_NEST_RANGE,
} from '../../constants/limits';
import { findStateInconsistency } from '../../rhythm/findStateInconsistency';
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

export const metronomeStateSchema: z.ZodType<MetronomeState> = fieldsSchema.superRefine(
  (state, context) => {
    const message = findStateInconsistency(state);
    if (message !== null) context.addIssue({ code: 'custom', message });
  },
  // The rules allocate the grid, which needs every count to be in range.
  { when: ({ issues }) => issues.length === 0 },
);
