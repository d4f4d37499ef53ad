import type { Preset } from '../../types/userData';
import { normalizeText } from '../../utils/text';

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Removes the differences in spelling that speech recognition cannot hear. */
function normalizeSpokenName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(/[\s・]/g, '');
}

/** Returns the preset with exactly that name, or else every preset whose name sounds the same. */
export function findPresetsBySpokenName(presets: readonly Preset[], spokenName: string): Preset[] {
  const exactName = normalizeText(spokenName);
  const exactMatches = presets.filter(({ name }) => name === exactName);
  if (exactMatches.length > 0) return exactMatches;
  const normalizedName = normalizeSpokenName(spokenName);
  return presets.filter(({ name }) => normalizeSpokenName(name) === normalizedName);
}
