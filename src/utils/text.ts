/** Returns typed text in the form that is stored: trimmed and in NFC. */
export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Unlike `text.length`, counts an emoji or a rare kanji outside the BMP once. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
