import type { Category, Exercise, ExerciseLibrary } from '../types/exercise';
import libraryJson from './exercises.json';

// scripts/buildContent.ts validates the file, so launch does not repeat that work.
const library = libraryJson as ExerciseLibrary;

/** In display order. */
export const CATEGORIES: readonly Category[] = library.categories;

/** In display order: rudiments 1 to 40, then the applied exercises. */
export const EXERCISES: readonly Exercise[] = library.exercises;

const exercisesById = new Map(EXERCISES.map((exercise) => [exercise.id, exercise]));

/** Returns undefined for an unknown id, which stored data can contain. */
export function findExercise(id: string): Exercise | undefined {
  return exercisesById.get(id);
}
