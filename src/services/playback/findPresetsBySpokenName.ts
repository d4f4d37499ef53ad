import type { Preset } from '../../types/userData';
import { normalizeForMatching } from '../../utils/normalizeForMatching';
import { normalizeText } from '../../utils/text';

/** Returns the preset with exactly that name, or else every preset whose name sounds the same. */
export function findPresetsBySpokenName(presets: readonly Preset[], spokenName: string): Preset[] {
  const exactName = normalizeText(spokenName);
  const exactMatches = presets.filter(({ name }) => name === exactName);
  if (exactMatches.length > 0) return exactMatches;
  const normalizedName = normalizeForMatching(spokenName);
  return presets.filter(({ name }) => normalizeForMatching(name) === normalizedName);
}
