import { getEarlyBuildEndBarNumber } from '../../src/rhythm/getEarlyBuildEndBarNumber';
import { createMetronomeState, type MetronomeOverrides } from '../support/createMetronomeState';

test('returns the bar of a modulation that precedes the target', () => {
  const state = createMetronomeState({
    build: { on: true },
    modulation: { on: true, afterBars: 4 },
  });

  expect(getEarlyBuildEndBarNumber(state)).toBe(5);
});

test.each<[string, MetronomeOverrides]>([
  ['the modulation is off', { build: { on: true } }],
  [
    'the modulation is skipped',
    { build: { on: true }, modulation: { on: true, toNote: 'sixteenth' } },
  ],
  ['the target is reached first', { build: { on: true }, modulation: { on: true, afterBars: 40 } }],
])('returns null when %s', (_condition, overrides) => {
  expect(getEarlyBuildEndBarNumber(createMetronomeState(overrides))).toBeNull();
});
