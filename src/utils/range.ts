import type { Range } from '../constants/limits';

export function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns the integer in `range` that is nearest to `value`. */
export function roundToRange(value: number, range: Range): number {
  return clampToRange(Math.round(value), range);
}

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}
