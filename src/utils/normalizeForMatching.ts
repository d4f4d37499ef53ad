const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Removes differences of width, case, kana script and spacing, for spoken or typed queries. */
export function normalizeForMatching(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(/[\s・]/g, '');
}
