import fc from 'fast-check';
import {
  BAR_COUNT_RANGE,
  BPM_RANGE,
  BUILD_STEP_RANGE,
  MAX_NESTED_SUBDIVISION_COUNT,
  NUMERATOR_RANGE,
  POLYRHYTHM_RANGE,
  SWING_PCT_RANGE,
  TUPLET_NEST_RANGE,
} from '../../src/constants/limits';
import { getAccentGridSize } from '../../src/rhythm/accentPattern';
import { toggleGroupStart } from '../../src/rhythm/grouping';
import {
  ACCENT_LEVELS,
  DENOMINATORS,
  FEELS,
  NOTE_VALUES,
  POLY_MODES,
  SOUND_SETS,
  SUBDIVISIONS,
  type MetronomeState,
} from '../../src/types/metronome';

/** Like `fc.record`, without the null-prototype objects that no stored state has. */
function createRecordArbitrary<Value>(model: { [Key in keyof Value]: fc.Arbitrary<Value[Key]> }) {
  return fc.record(model, { noNullPrototype: true }) as fc.Arbitrary<Value>;
}

function createArrayArbitrary<Item>(itemArbitrary: fc.Arbitrary<Item>, length: number) {
  return fc.array(itemArbitrary, { minLength: length, maxLength: length });
}

// Half of the bar counts are small, so that trainers act within a short test window.
const barCountArbitrary = fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer(BAR_COUNT_RANGE));

const volumeArbitrary = fc.oneof(
  fc.constant(1),
  fc.integer({ min: 0, max: 20 }).map((step) => step / 20),
);

const meterArbitrary = createRecordArbitrary({
  num: fc.integer(NUMERATOR_RANGE),
  den: fc.constantFrom(...DENOMINATORS),
});

const tupletNestArbitrary = fc.integer(TUPLET_NEST_RANGE).chain((outer) =>
  createRecordArbitrary({
    outer: fc.constant(outer),
    inner: fc.integer({
      min: TUPLET_NEST_RANGE.min,
      max: Math.floor(MAX_NESTED_SUBDIVISION_COUNT / outer),
    }),
  }),
);

const stateWithoutAccentPatternArbitrary = fc
  .tuple(meterArbitrary, fc.constantFrom(...SUBDIVISIONS))
  .chain(([{ num, den }, subdivision]) =>
    createRecordArbitrary<MetronomeState>({
      bpm: fc.integer(BPM_RANGE),
      num: fc.constant(num),
      den: fc.constant(den),
      grouping: fc
        .array(fc.nat(num - 1))
        .map((beatIndices) => beatIndices.reduce(toggleGroupStart, [num])),
      subdivision: fc.constant(subdivision),
      tupletNest: subdivision === 'nested' ? tupletNestArbitrary : fc.constant(null),
      accents: createArrayArbitrary(fc.constantFrom(...ACCENT_LEVELS), num),
      feel: fc.constantFrom(...FEELS),
      swingPct: fc.integer(SWING_PCT_RANGE),
      drop: createRecordArbitrary({
        on: fc.boolean(),
        playBars: barCountArbitrary,
        muteBars: barCountArbitrary,
      }),
      build: createRecordArbitrary({
        on: fc.boolean(),
        stepBpm: fc.integer(BUILD_STEP_RANGE),
        everyBars: barCountArbitrary,
        targetBpm: fc.integer(BPM_RANGE),
      }),
      accentPattern: fc.constant([]),
      poly: createRecordArbitrary({
        mode: fc.constantFrom(...POLY_MODES),
        a: fc.integer(POLYRHYTHM_RANGE),
        b: fc.integer(POLYRHYTHM_RANGE),
        meter2: meterArbitrary,
      }),
      modulation: createRecordArbitrary({
        on: fc.boolean(),
        afterBars: barCountArbitrary,
        fromNote: fc.constantFrom(...NOTE_VALUES),
        toNote: fc.constantFrom(...NOTE_VALUES),
      }),
      soundSet: fc.constantFrom(...SOUND_SETS),
      volumes: createRecordArbitrary({
        accent: volumeArbitrary,
        beat: volumeArbitrary,
        sub: volumeArbitrary,
      }),
      hapticsPhone: fc.boolean(),
      hapticsWatch: fc.boolean(),
      liveStatus: fc.boolean(),
    }),
  );

/** Any state that the reducers can reach, including a modulation that a tempo change invalidated. */
export const metronomeStateArbitrary: fc.Arbitrary<MetronomeState> =
  stateWithoutAccentPatternArbitrary.chain((state) =>
    fc
      .oneof(
        fc.constant([]),
        createArrayArbitrary(fc.boolean(), getAccentGridSize(state).cellCount),
      )
      .map((accentPattern) => ({ ...state, accentPattern })),
  );
