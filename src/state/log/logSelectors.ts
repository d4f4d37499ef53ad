import { createSelector } from '@reduxjs/toolkit';
import { EXERCISES, findExercise } from '../../data/exerciseLibrary';
import type { Exercise } from '../../types/exercise';
import { selectLogEntries } from '../slices/logSlice';
import { selectPlayedTotal } from '../slices/practiceSlice';
import type { RootState } from '../store';
import { groupLogByDay } from './logDays';
import { getLoggedExerciseIds } from './logSummary';

const MAX_RECENT_EXERCISE_COUNT = 5;

export const selectLogDays = createSelector([selectLogEntries], groupLogByDay);

/** The library's exercises that have entries, the most recently practised first. */
export const selectLoggedExercises = createSelector([selectLogDays], (days) =>
  getLoggedExerciseIds(days).flatMap((exerciseId) => findExercise(exerciseId) ?? []),
);

/** One group for each day on which the exercise was practised, newest first. */
export const selectExerciseGroups = createSelector(
  [selectLogDays, (_state: RootState, exerciseId: string) => exerciseId],
  (days, exerciseId) =>
    days.flatMap((day) => day.groups.find((group) => group.exerciseId === exerciseId) ?? []),
);

/** Exercises that were played but not yet logged, then the last ones logged. Not memoised. */
export function selectRecentExercises(state: RootState): Exercise[] {
  const playedExercises = EXERCISES.filter(({ id }) => selectPlayedTotal(state, id) !== null);
  const recentExercises = new Set([...playedExercises, ...selectLoggedExercises(state)]);
  return [...recentExercises].slice(0, MAX_RECENT_EXERCISE_COUNT);
}
