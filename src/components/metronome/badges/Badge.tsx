import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon, type IconName } from '../../common/Icon';
import { BUTTON_COLORS } from '../../common/buttonVariants';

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
  const { background, content } = BADGE_COLORS[tone];

  return (
    <AppPressable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.badge, { backgroundColor: background && colors[background] }]}>
        {icon && <Icon name={icon} size={14} color={content} />}
        {glyphs}
        <AppText
          variant="captionBold"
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
  text: { flexShrink: 1 },
  inactiveText: { textDecorationLine: 'line-through' },
});
