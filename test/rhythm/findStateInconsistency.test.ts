import { findStateInconsistency } from '../../src/rhythm/findStateInconsistency';
import { createMetronomeState, type MetronomeOverrides } from '../support/createMetronomeState';

test('the default state is consistent', () => {
  expect(findStateInconsistency(createMetronomeState())).toBeNull();
});

test.each<[MetronomeOverrides, string]>([
  [{ num: 7, grouping: [2, 2] }, 'grouping must sum to num=7, received [2, 2]'],
  [{ accents: ['accent'] }, 'accents must have num=4 levels, received 1'],
  [{ subdivision: 'nested' }, 'tupletNest must not be null when subdivision=nested'],
  [
    { subdivision: 'nested', tupletNest: { outer: 5, inner: 13 } },
    'tupletNest must have outer × inner ≤ 64, received 5 × 13',
  ],
  [{ accentPattern: [true] }, 'accentPattern must have 0 or 4 cells, received 1'],
])('%j is reported as: %s', (overrides, expected) => {
  expect(findStateInconsistency(createMetronomeState(overrides))).toBe(expected);
});
