import { findExercise } from '../../data/exerciseLibrary';
import type { IconName } from '../common/Icon';

/** Returns the exercise's number, or an icon for an id that the library does not have. */
export function getExerciseTile(exerciseId: string): IconName | number {
  return findExercise(exerciseId)?.order ?? 'help';
}
