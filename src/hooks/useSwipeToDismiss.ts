import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;

interface SwipeToDismiss {
  gesture: PanGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
}

/** Moves a sheet with a downward drag, and calls `onDismiss` after a long or fast one. */
export function useSwipeToDismiss(onDismiss: () => void): SwipeToDismiss {
  const offsetY = useSharedValue(0);

  const gesture = Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onDismiss);
      // The offset also returns after a dismissal, since a form with unsaved text can refuse it.
      offsetY.set(withTiming(0));
    });

  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return { gesture, animatedStyle };
}
