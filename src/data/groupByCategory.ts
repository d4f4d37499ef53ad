import type { Category, Exercise } from '../types/exercise';
import { CATEGORIES } from './exerciseLibrary';

interface CategoryGroup {
  category: Category;
  exercises: Exercise[];
}

/** Returns the categories that contain any of `exercises`, in display order. */
export function groupByCategory(exercises: readonly Exercise[]): CategoryGroup[] {
  return CATEGORIES.map((category) => ({
    category,
    exercises: exercises.filter((exercise) => exercise.category === category.id),
  })).filter((group) => group.exercises.length > 0);
}
