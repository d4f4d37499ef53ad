import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING, type TextVariant } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  /** The accessible label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  textVariant?: TextVariant;
}

/** Segments wrap onto further lines when their labels do not fit. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  textVariant = 'label',
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = {
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceInset }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <AppText variant={textVariant} color={isSelected ? 'primary' : 'textMuted'}>
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.control,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control - TRACK_PADDING,
  },
});
