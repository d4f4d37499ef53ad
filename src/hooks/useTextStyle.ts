import type { TextStyle } from 'react-native';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

type ScaledTextStyle = TextStyle & { fontSize: number; lineHeight: number };

/**
 * Returns a variant at the system text size. Use it with `allowFontScaling={false}`: the app scales
 * text itself so that layouts and SVG glyphs can follow the same factor.
 */
export function useTextStyle(variant: TextVariant, maxScale = MAX_FONT_SCALE): ScaledTextStyle {
  const scale = Math.min(useTheme().fontScale, maxScale);
  const style = TEXT_VARIANTS[variant];
  return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
}
