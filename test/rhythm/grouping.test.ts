import fc from 'fast-check';
import {
  getDefaultGrouping,
  getGroupingSuggestions,
  isGroupingValid,
  toggleGroupStart,
} from '../../src/rhythm/grouping';
import { metronomeStateArbitrary } from '../support/metronomeStateArbitrary';

test.each([
  [7, 4, [7]],
  [4, 8, [4]],
  [5, 8, [2, 3]],
  [6, 8, [3, 3]],
  [7, 8, [2, 2, 3]],
  [8, 8, [2, 2, 2, 2]],
  [9, 16, [3, 3, 3]],
] as const)('%i/%i is grouped %j by default', (num, den, expected) => {
  expect(getDefaultGrouping({ num, den })).toEqual(expected);
});

test('7/8 suggests the default, its rotations and one group', () => {
  expect(getGroupingSuggestions({ num: 7, den: 8 })).toEqual([
    [2, 2, 3],
    [3, 2, 2],
    [2, 3, 2],
    [7],
  ]);
});

test('13/8 suggests 3+3+3+2+2', () => {
  expect(getGroupingSuggestions({ num: 13, den: 8 })).toContainEqual([3, 3, 3, 2, 2]);
});

test('a one-beat meter has one suggestion', () => {
  expect(getGroupingSuggestions({ num: 1, den: 4 })).toEqual([[1]]);
});

test('every suggestion is valid for its meter', () => {
  fc.assert(
    fc.property(metronomeStateArbitrary, (state) =>
      getGroupingSuggestions(state).every((grouping) => isGroupingValid(grouping, state.num)),
    ),
    { seed: 1 },
  );
});

test('toggling a beat inside a group splits the group', () => {
  expect(toggleGroupStart([4, 3], 2)).toEqual([2, 2, 3]);
});

test('toggling a group start joins two groups', () => {
  expect(toggleGroupStart([2, 2, 3], 4)).toEqual([2, 5]);
});

test('toggling the first beat changes nothing', () => {
  expect(toggleGroupStart([2, 3], 0)).toEqual([2, 3]);
});
