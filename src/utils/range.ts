import type { Range } from '../constants/limits';

export function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}
