import { createContext, type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { type Colors, DARK_COLORS, LIGHT_COLORS, MAX_FONT_SCALE } from '../constants/theme';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The system text size as a multiplier, up to MAX_FONT_SCALE. */
  fontScale: number;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark';
  // A change of the system text size is reported as a change of window dimensions.
  useWindowDimensions();
  const fontScale = Math.min(useServices().getFontScale(), MAX_FONT_SCALE);
  const theme = useMemo(
    () => ({ colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark, fontScale }),
    [isDark, fontScale],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}
