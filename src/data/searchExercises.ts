import type { Exercise } from '../types/exercise';
import { normalizeForMatching } from '../utils/normalizeForMatching';
import { EXERCISES } from './exerciseLibrary';

/** Matches an exercise's number, or part of its title in any language. A blank `query` matches all. */
export function searchExercises(query: string): readonly Exercise[] {
  const normalizedQuery = normalizeForMatching(query);
  if (normalizedQuery === '') return EXERCISES;
  return EXERCISES.filter(
    ({ order, title }) =>
      String(order) === normalizedQuery ||
      Object.values(title).some((text) => normalizeForMatching(text).includes(normalizedQuery)),
  );
}
