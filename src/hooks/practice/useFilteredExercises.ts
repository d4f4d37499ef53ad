import { useMemo } from 'react';
import { EXERCISES } from '../../data/exerciseLibrary';
import { useAppSelector } from '../../state/hooks';
import { selectFavoriteIds } from '../../state/slices/favoritesSlice';
import type { Exercise } from '../../types/exercise';

export type ExerciseFilter = 'all' | 'rudiments' | 'favorites';

/** Returns the exercises that each filter shows. */
export function useFilteredExercises(): Record<ExerciseFilter, readonly Exercise[]> {
  const favoriteIds = useAppSelector(selectFavoriteIds);

  return useMemo(
    () => ({
      all: EXERCISES,
      rudiments: EXERCISES.filter(({ isRudiment }) => isRudiment),
      favorites: EXERCISES.filter(({ id }) => favoriteIds.has(id)),
    }),
    [favoriteIds],
  );
}
