import { getModulationPreview } from '../../src/rhythm/modulation';
import { createMetronomeState } from '../support/createMetronomeState';

test.each([
  [120, 'quarter', 'dottedQuarter', 80, true],
  [120, 'dottedEighth', 'quarter', 90, true],
  [120, 'quarter', 'quarterTriplet', 180, true],
  [300, 'eighthTriplet', 'sixteenth', 400, true],
  [201, 'quarter', 'eighth', 402, false],
  [40, 'quarter', 'half', 20, true],
  [39, 'quarter', 'half', 19.5, false],
] as const)('%i BPM, %s to %s gives %f, valid: %s', (bpm, fromNote, toNote, toBpm, isValid) => {
  const state = createMetronomeState({ bpm, modulation: { fromNote, toNote } });

  expect(getModulationPreview(state)).toEqual({ fromBpm: bpm, toBpm, isValid });
});

test('the preview starts from the tempo that a build has reached', () => {
  const state = createMetronomeState({
    bpm: 110,
    build: { on: true, stepBpm: 5, everyBars: 2 },
    modulation: { afterBars: 4 },
  });

  expect(getModulationPreview(state)).toEqual({ fromBpm: 120, toBpm: 80, isValid: true });
});
