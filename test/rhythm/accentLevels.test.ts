import { getPrimaryLevels, getSecondaryLevels } from '../../src/rhythm/accentLevels';
import { createMetronomeState, type MetronomeOverrides } from '../support/createMetronomeState';

const EDITED_ACCENTS: MetronomeOverrides = { num: 3, accents: ['off', 'accent', 'normal'] };

test('a polyrhythm whose A equals num keeps the accents of the meter', () => {
  const state = createMetronomeState({ ...EDITED_ACCENTS, poly: { mode: 'rhythm', a: 3 } });

  expect(getPrimaryLevels(state)).toEqual(['off', 'accent', 'normal']);
});

test('any other polyrhythm accents only the first onset of A', () => {
  const state = createMetronomeState({ ...EDITED_ACCENTS, poly: { mode: 'rhythm', a: 2 } });

  expect(getPrimaryLevels(state)).toEqual(['accent', 'normal']);
});

test('accent practice replaces the accents of the meter', () => {
  const state = createMetronomeState({ ...EDITED_ACCENTS, accentPattern: [false, false, true] });

  expect(getPrimaryLevels(state)).toEqual(['normal', 'normal', 'accent']);
});

test.each([
  ['none', []],
  ['rhythm', ['normal', 'normal']],
  ['meter', ['accent', 'normal', 'normal']],
] as const)('poly mode %s has the secondary levels %j', (mode, expected) => {
  const state = createMetronomeState({ poly: { mode, b: 2, meter2: { num: 3, den: 4 } } });

  expect(getSecondaryLevels(state)).toEqual(expected);
});
