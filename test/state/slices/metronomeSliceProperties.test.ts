import fc from 'fast-check';
import { metronomeStateSchema } from '../../../src/services/storage/metronomeStateSchema';
import { metronomeSlice } from '../../../src/state/slices/metronomeSlice';
import {
  DENOMINATORS,
  FEELS,
  NOTE_VALUES,
  POLY_MODES,
  SUBDIVISIONS,
} from '../../../src/types/metronome';
import { metronomeStateArbitrary } from '../../support/metronomeStateArbitrary';

const { actions, reducer } = metronomeSlice;

fc.configureGlobal({ seed: 1, numRuns: 300 });

/** Includes negative, fractional and over-limit values. */
const numberArbitrary = fc.oneof(
  fc.integer({ min: -1, max: 20 }),
  fc.integer({ min: -100, max: 5000 }).map((tenths) => tenths / 10),
);
const meterArbitrary = fc.record({ num: numberArbitrary, den: fc.constantFrom(...DENOMINATORS) });
const noteArbitrary = fc.constantFrom(...NOTE_VALUES);

const actionArbitrary = fc.oneof(
  numberArbitrary.map(actions.setBpm),
  meterArbitrary.map(actions.setMeter),
  fc.array(numberArbitrary, { maxLength: 3 }).map(actions.setGrouping),
  numberArbitrary.map(actions.cycleAccent),
  fc.constantFrom(...SUBDIVISIONS).map(actions.setSubdivision),
  fc.record({ outer: numberArbitrary, inner: numberArbitrary }).map(actions.setTupletNest),
  fc.constantFrom(...FEELS).map(actions.setFeel),
  numberArbitrary.map(actions.setSwingPct),
  fc.record({ playBars: numberArbitrary, muteBars: numberArbitrary }).map(actions.updateDrop),
  fc
    .record({ stepBpm: numberArbitrary, everyBars: numberArbitrary, targetBpm: numberArbitrary })
    .map(actions.updateBuild),
  fc.boolean().map(actions.setAccentPractice),
  numberArbitrary.map(actions.toggleAccentCell),
  fc
    .record({
      mode: fc.constantFrom(...POLY_MODES),
      a: numberArbitrary,
      b: numberArbitrary,
      meter2: meterArbitrary,
    })
    .map(actions.updatePoly),
  fc
    .record({
      on: fc.boolean(),
      afterBars: numberArbitrary,
      fromNote: noteArbitrary,
      toNote: noteArbitrary,
    })
    .map(actions.setModulation),
  numberArbitrary.map((volume) => actions.setVolume({ channel: 'beat', volume })),
);

const editedStateArbitrary = fc
  .tuple(metronomeStateArbitrary, fc.array(actionArbitrary))
  .map(([state, edits]) => edits.reduce(reducer, state));

test('any sequence of edits leaves a state that storage can load', () => {
  fc.assert(
    fc.property(editedStateArbitrary, (state) => {
      expect(metronomeStateSchema.parse(state)).toEqual(state);
    }),
  );
});
