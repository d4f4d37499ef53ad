import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;
const THUMB_DURATION_MS = 140;

interface ToggleRowProps extends Omit<ListRowProps, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** Dims only the switch, so that the description can say why it is disabled. */
  disabled?: boolean;
}

/** A row that is one switch, so the whole row is its target. */
export function ToggleRow({
  isOn,
  onChange,
  disabled = false,
  ...rowProps
}: ToggleRowProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: THUMB_DURATION_MS }) },
    ],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.description}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      {({ pressed }) => (
        <ListRow
          {...rowProps}
          trailing={
            <View
              style={[
                styles.track,
                { backgroundColor: isOn ? colors.primary : colors.outline },
                (pressed || disabled) && styles.dimmed,
              ]}
            >
              <Animated.View
                style={[
                  styles.thumb,
                  { backgroundColor: isOn ? colors.onPrimary : colors.outlineStrong },
                  thumbStyle,
                ]}
              />
            </View>
          }
        />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 30 + THUMB_TRAVEL, padding: 4, borderRadius: RADIUS.pill },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
  dimmed: { opacity: 0.45 },
});
