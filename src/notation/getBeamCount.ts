/** Returns the beams or flags of a note: 0 up to `value` 4 (a quarter note), 1 for 8, 2 for 16. */
export function getBeamCount(value: number): number {
  return Math.max(0, Math.round(Math.log2(value)) - 2);
}
