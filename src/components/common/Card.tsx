import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

export const CARD_PADDING = SPACING.lg;

/** Returns the fill and shadow of a card, for controls that look like one. */
export function useSurfaceStyle(): ViewStyle {
  const { colors } = useTheme();
  return { backgroundColor: colors.surface, boxShadow: `0 4px 14px ${colors.shadow}` };
}

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.card, useSurfaceStyle(), style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: CARD_PADDING, gap: SPACING.md },
});
