import { resetAllData } from '../../../src/state/resetAllData';
import {
  selectExerciseOptions,
  updateExerciseOptions,
} from '../../../src/state/slices/practiceSlice';
import { createAppStore } from '../../../src/state/store';
import type { Exercise } from '../../../src/types/exercise';

const EXERCISE = { id: 'flam', suggestedBpm: 80 } as Exercise;
const DEFAULT_OPTIONS = { bpm: 80, isClickOn: true, isSwapped: false };

test('a card starts at its suggested tempo with the click on', () => {
  expect(selectExerciseOptions(createAppStore().getState(), EXERCISE)).toEqual(DEFAULT_OPTIONS);
});

test('an edit keeps the other options', () => {
  const store = createAppStore();

  store.dispatch(updateExerciseOptions({ exerciseId: 'flam', bpm: 140 }));
  store.dispatch(updateExerciseOptions({ exerciseId: 'flam', isSwapped: true }));

  expect(selectExerciseOptions(store.getState(), EXERCISE)).toEqual({
    bpm: 140,
    isClickOn: true,
    isSwapped: true,
  });
});

test('the tempo is clamped', () => {
  const store = createAppStore();

  store.dispatch(updateExerciseOptions({ exerciseId: 'flam', bpm: 500 }));

  expect(selectExerciseOptions(store.getState(), EXERCISE).bpm).toBe(400);
});

test("an edit of another card keeps the identity of this card's options", () => {
  const store = createAppStore();
  const options = selectExerciseOptions(store.getState(), EXERCISE);

  store.dispatch(updateExerciseOptions({ exerciseId: 'drag', bpm: 140 }));

  expect(selectExerciseOptions(store.getState(), EXERCISE)).toBe(options);
});

test('a reset of all data restores the defaults', () => {
  const store = createAppStore();
  store.dispatch(updateExerciseOptions({ exerciseId: 'flam', bpm: 140 }));

  store.dispatch(resetAllData());

  expect(selectExerciseOptions(store.getState(), EXERCISE)).toEqual(DEFAULT_OPTIONS);
});
