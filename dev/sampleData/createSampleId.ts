/** Returns the same well-formed UUID for the same `index`. */
export function createSampleId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}
