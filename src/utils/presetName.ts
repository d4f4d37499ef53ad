import { MAX_PRESET_NAME_LENGTH } from '../constants/limits';
import { countCodePoints, normalizeText } from './text';

type PresetNameError = 'empty' | 'tooLong';

export function getPresetNameError(typedName: string): PresetNameError | null {
  const nameLength = countCodePoints(normalizeText(typedName));
  if (nameLength === 0) return 'empty';
  return nameLength > MAX_PRESET_NAME_LENGTH ? 'tooLong' : null;
}

/** Adds the lowest free suffix, " (2)" or above, and shortens `name` where the limit requires. */
export function getUniquePresetName(name: string, takenNames: ReadonlySet<string>): string {
  let uniqueName = name;
  for (let suffixNumber = 2; takenNames.has(uniqueName); suffixNumber++) {
    const suffix = ` (${suffixNumber})`;
    const baseCodePoints = Array.from(name).slice(0, MAX_PRESET_NAME_LENGTH - suffix.length);
    uniqueName = baseCodePoints.join('').trimEnd() + suffix;
  }
  return uniqueName;
}
