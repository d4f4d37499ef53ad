import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';

interface OptionTileProps {
  /** The accessible label. */
  label: string;
  accessibilityHint?: string;
  caption?: string;
  /** Overrides the colour that follows the selection. */
  captionColor?: ColorName;
  isSelected: boolean;
  onPress: () => void;
  renderGlyph: (color: ColorName) => ReactElement;
}

/** One option of a single-choice group, chosen by its picture. */
export function OptionTile({
  label,
  accessibilityHint,
  caption,
  captionColor,
  isSelected,
  onPress,
  renderGlyph,
}: OptionTileProps): ReactElement {
  const { colors } = useTheme();

  return (
    <AppPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      style={[
        styles.tile,
        isSelected
          ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
          : { backgroundColor: colors.surfaceInset, borderColor: colors.surfaceInset },
      ]}
    >
      {renderGlyph(isSelected ? 'primary' : 'text')}
      {caption !== undefined && (
        <AppText
          variant="captionBold"
          color={captionColor ?? (isSelected ? 'primary' : 'textMuted')}
          align="center"
        >
          {caption}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
});
