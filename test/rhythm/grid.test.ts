import { getGrid, isSubdivisionTooDense } from '../../src/rhythm/grid';
import { createMetronomeState } from '../support/createMetronomeState';

const NESTED_8_BY_8 = { subdivision: 'nested', tupletNest: { outer: 8, inner: 8 } } as const;

test.each([
  ['none', 'straight', [0]],
  ['none', 'swing', [0, 0.6]],
  ['eighth', 'swing', [0, 0.6]],
  ['eighth', 'shuffle', [0, 2 / 3]],
  ['sixteenth', 'swing', [0, 0.3, 0.6, 0.8]],
  ['none', 'bounce', [0, 0.3, 0.5, 0.8]],
  ['sixteenth', 'bounce', [0, 0.3, 0.5, 0.8]],
  ['triplet', 'swing', [0, 1 / 3, 2 / 3]],
  ['quintuplet', 'bounce', [0, 0.2, 0.4, 0.6, 0.8]],
] as const)('subdivision %s with feel %s has offsets %j', (subdivision, feel, expected) => {
  expect(getGrid(createMetronomeState({ subdivision, feel, swingPct: 60 })).offsets).toEqual(
    expected,
  );
});

test('a polyrhythm replaces the beat count with A', () => {
  expect(getGrid(createMetronomeState({ poly: { mode: 'rhythm', a: 5 } })).beatCount).toBe(5);
});

test('8×8 in a quarter note at 400 BPM is not too dense', () => {
  expect(isSubdivisionTooDense(createMetronomeState(NESTED_8_BY_8), 400)).toBe(false);
});

test('8×8 in an eighth note at 400 BPM is too dense', () => {
  expect(isSubdivisionTooDense(createMetronomeState({ ...NESTED_8_BY_8, den: 8 }), 400)).toBe(true);
});

test.each([
  [250, false],
  [251, true],
])('6×10 in an eighth note, 2 ms apart at 250 BPM, is too dense at %i: %s', (bpm, expected) => {
  const tupletNest = { outer: 6, inner: 10 };
  const state = createMetronomeState({ den: 8, subdivision: 'nested', tupletNest });

  expect(isSubdivisionTooDense(state, bpm)).toBe(expected);
});
