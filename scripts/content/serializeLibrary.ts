import type { ExerciseLibrary } from '../../src/types/exercise';

const INNERMOST_OBJECT_PATTERN = /\{[^{}]*\}/g;

/** Returns JSON with one event or note per line, which keeps diffs short. */
export function serializeLibrary(library: ExerciseLibrary): string {
  const json = JSON.stringify(library, null, 2);
  return `${json.replace(INNERMOST_OBJECT_PATTERN, (object) => object.replace(/\n\s*/g, ' '))}\n`;
}
