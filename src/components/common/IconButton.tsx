import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, MIN_TARGET_SIZE, RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { Icon, type IconName } from './Icon';
import { PrimaryGradient } from './PrimaryGradient';
import { BUTTON_COLORS, type ButtonVariant } from './buttonVariants';

interface IconButtonProps extends AppPressableProps {
  icon: IconName;
  /** The accessible label. */
  label: string;
  variant?: ButtonVariant;
  /** Overrides the variant's icon colour. */
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size = MIN_TARGET_SIZE,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, content } = BUTTON_COLORS[variant];

  return (
    <AppPressable
      aria-label={label}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: background && colors[background] },
        style,
      ]}
      {...pressableProps}
    >
      {variant === 'primary' && <PrimaryGradient />}
      <Icon name={icon} size={size / 2} color={color ?? content} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
