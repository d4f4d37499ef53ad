import { selectLoggedExercises, selectRecentExercises } from '../../../src/state/log/logSelectors';
import { addPlayedInterval } from '../../../src/state/slices/practiceSlice';
import { createAppStore } from '../../../src/state/store';
import { createLogEntry } from '../../fixtures/userData';

const LOG = [
  createLogEntry({ exerciseId: 'flam', date: '2027-01-06' }),
  createLogEntry({ exerciseId: 'flam', date: '2027-01-07' }),
  createLogEntry({ exerciseId: 'drag', date: '2027-01-08' }),
  createLogEntry({ exerciseId: 'removed-exercise', date: '2027-01-09' }),
];

test('selectLoggedExercises lists each known exercise once, the latest first', () => {
  const store = createAppStore({ log: LOG });

  expect(selectLoggedExercises(store.getState()).map(({ id }) => id)).toEqual(['drag', 'flam']);
});

test('selectRecentExercises starts with an exercise that was played but not logged', () => {
  const store = createAppStore({ log: LOG });
  store.dispatch(addPlayedInterval({ exerciseId: 'flam', bpm: 100, durationSeconds: 60 }));

  expect(selectRecentExercises(store.getState()).map(({ id }) => id)).toEqual(['flam', 'drag']);
});
