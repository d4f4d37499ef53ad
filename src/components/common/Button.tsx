import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PrimaryGradient } from './PrimaryGradient';
import { BUTTON_COLORS, type ButtonVariant } from './buttonVariants';

const SIZES = {
  small: {
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADIUS.control,
    iconSize: 16,
    textVariant: 'label',
    maxScale: 1.5,
  },
  medium: {
    minHeight: 52,
    borderRadius: RADIUS.control,
    iconSize: 20,
    textVariant: 'subheading',
    maxScale: 2,
  },
  large: {
    minHeight: 72,
    borderRadius: RADIUS.card,
    iconSize: 24,
    textVariant: 'title',
    maxScale: 1.15,
  },
} as const;

interface ButtonProps extends AppPressableProps {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = BUTTON_COLORS[variant];
  const { minHeight, borderRadius, iconSize, textVariant, maxScale } = SIZES[size];

  return (
    <AppPressable
      aria-label={label}
      style={[
        styles.button,
        { minHeight, borderRadius, backgroundColor: background && colors[background] },
        style,
      ]}
      {...pressableProps}
    >
      {variant === 'primary' && <PrimaryGradient />}
      {icon && <Icon name={icon} size={iconSize} color={content} />}
      <AppText
        variant={textVariant}
        color={content}
        align="center"
        maxScale={maxScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    overflow: 'hidden',
  },
  label: { flexShrink: 1 },
});
