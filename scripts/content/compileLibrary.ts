import type { CategorySource, ExerciseSource } from '../../content/sourceTypes';
import { PHRASE_BEATS_PER_BAR } from '../../src/constants/phrase';
import type { CategoryId, Exercise, ExerciseLibrary } from '../../src/types/exercise';
import { compilePhrase } from './compilePhrase';
import { validateLibrary } from './validateLibrary';

function compileExercise(source: ExerciseSource, category: CategoryId, order: number): Exercise {
  const {
    id,
    title,
    explanation,
    suggestedBpm,
    rudimentNo = null,
    rollStrokeCount = null,
  } = source;
  try {
    return {
      id,
      order,
      category,
      isRudiment: rudimentNo !== null,
      rudimentNo,
      title,
      explanation,
      suggestedBpm,
      meter: { num: PHRASE_BEATS_PER_BAR, den: 4 },
      rollStrokeCount,
      ...compilePhrase(source.figures),
    };
  } catch (error) {
    throw new Error(`exercise id=${id}: ${String(error)}`, { cause: error });
  }
}

/** Throws if the sources break a content rule. */
export function compileLibrary(sources: readonly CategorySource[]): ExerciseLibrary {
  const library = {
    categories: sources.map(({ id, title, description }, index) => ({
      id,
      order: index + 1,
      title,
      description,
    })),
    exercises: sources
      .flatMap(({ id, exercises }) => exercises.map((source) => ({ source, categoryId: id })))
      .map(({ source, categoryId }, index) => compileExercise(source, categoryId, index + 1)),
  };
  validateLibrary(library);
  return library;
}
