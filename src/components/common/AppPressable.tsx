import type { ReactElement } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { commitNumberDraft } from '../../utils/numberDraft';

export interface AppPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the app's pressed and disabled looks. Its role defaults to `button`. */
export function AppPressable({
  style,
  disabled,
  onPressIn,
  ...pressableProps
}: AppPressableProps): ReactElement {
  function handlePressIn(event: GestureResponderEvent): void {
    // At touch-down, so that `onPress` comes from a render that has the typed value.
    commitNumberDraft();
    onPressIn?.(event);
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPressIn={handlePressIn}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
