import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  type ColorName,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  type TextVariant,
} from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps extends AppPressableProps {
  label: string;
  isSelected: boolean;
  icon?: IconName;
  textVariant?: TextVariant;
  /** The unselected fill: `surface` on the screen background, `surfaceInset` on a card. */
  background?: ColorName;
}

/** One option of a single-choice group. */
export function Chip({
  label,
  isSelected,
  icon,
  textVariant = 'label',
  background = 'surfaceInset',
  style,
  ...pressableProps
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'surface' : 'textMuted';

  return (
    <AppPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, { backgroundColor: colors[isSelected ? 'text' : background] }, style]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={15} color={contentColor} />}
      {label !== '' && (
        <AppText variant={textVariant} color={contentColor} style={styles.label}>
          {label}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
