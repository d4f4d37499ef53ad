const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * Reads a number as people type it, with full-width characters or spaces, and rounds it.
 * Returns null for any other text.
 */
export function parseTypedInteger(text: string): number | null {
  const normalizedText = text.normalize('NFKC').replace(/\s/g, '');
  return DECIMAL_PATTERN.test(normalizedText) ? Math.round(Number(normalizedText)) : null;
}
