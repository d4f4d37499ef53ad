import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useLayout } from '../../../hooks/useLayout';
import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon, type IconName } from '../../common/Icon';
import { BUTTON_COLORS } from '../../common/buttonVariants';

const MIN_WIDTH_WITH_ICONS = 380;

export const BADGE_COLORS = {
  active: BUTTON_COLORS.tonal,
  warning: BUTTON_COLORS.danger,
  inactive: { background: 'surfaceInset', content: 'textMuted' },
  prominent: { background: 'text', content: 'background' },
} as const;

interface BadgeProps {
  text: string;
  /** The accessible label, where `text` alone does not say what the badge is. */
  label?: string;
  icon?: IconName;
  tone?: keyof typeof BADGE_COLORS;
  /** Note glyphs before the text. */
  glyphs?: ReactNode;
  onPress: () => void;
}

export function Badge({
  text,
  label = text,
  icon,
  tone = 'active',
  glyphs,
  onPress,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { sizeClass, contentWidth, isLargeText } = useLayout();
  const isLarge = sizeClass === 'tablet' && !isLargeText;
  // Without icons, three badges share a row on the smallest phones and in landscape.
  const isNarrow = sizeClass === 'phoneLandscape' || contentWidth < MIN_WIDTH_WITH_ICONS;
  const { background, content } = BADGE_COLORS[tone];

  return (
    <AppPressable aria-label={label} onPress={onPress} style={styles.target}>
      <View
        style={[
          styles.badge,
          isLarge && styles.largeBadge,
          isNarrow && styles.narrowBadge,
          { backgroundColor: background && colors[background] },
        ]}
      >
        {icon && !isNarrow && <Icon name={icon} size={isLarge ? 20 : 14} color={content} />}
        {glyphs}
        <AppText
          variant={isLarge ? 'heading' : 'captionBold'}
          color={content}
          style={[styles.text, tone === 'inactive' && styles.inactiveText]}
        >
          {text}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 3,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 34,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
  largeBadge: { gap: 6, minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.md },
  narrowBadge: { paddingHorizontal: 5 },
  text: { flexShrink: 1 },
  inactiveText: { textDecorationLine: 'line-through' },
});
