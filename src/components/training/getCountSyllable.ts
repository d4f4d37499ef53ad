const OFF_BEAT_SYLLABLES: Record<number, string[]> = { 2: ['&'], 4: ['e', '&', 'a'] };

/** Returns what a drummer counts on a note, as in "1 e & a". The later notes of a tuplet give null. */
export function getCountSyllable(
  beatIndex: number,
  subdivisionIndex: number,
  subdivisionCount: number,
): string | null {
  if (subdivisionIndex === 0) return String(beatIndex + 1);
  return OFF_BEAT_SYLLABLES[subdivisionCount]?.[subdivisionIndex - 1] ?? null;
}
