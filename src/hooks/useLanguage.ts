import { useAppSelector } from '../state/hooks';
import { selectLanguage } from '../state/slices/settingsSlice';
import type { Language } from '../types/language';

/** Returns the key for a `LocalizedText`. */
export function useLanguage(): Language {
  return useAppSelector(selectLanguage);
}
