import type { Range } from '../constants/limits';
import { clampToRange } from '../utils/range';

/** Returns the integer in `range` that is nearest to `value`. */
export function roundToRange(value: number, range: Range): number {
  return clampToRange(Math.round(value), range);
}
