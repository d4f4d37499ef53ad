import type { StackCardStyleInterpolator, StackNavigationOptions } from '@react-navigation/stack';
import { Animated, Easing, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../context/ThemeContext';

const SLIDE_TRANSITION = {
  animation: 'timing',
  config: { duration: 260, easing: Easing.out(Easing.poly(3)) },
} as const;

const interpolateSlideUp: StackCardStyleInterpolator = ({ current: { progress }, layouts }) => ({
  cardStyle: {
    transform: [
      {
        translateY: progress.interpolate({
          inputRange: [0, 1],
          outputRange: [layouts.screen.height, 0],
        }),
      },
    ],
  },
  overlayStyle: { opacity: progress },
});

/** Presents a route as a sheet that slides up over the dimmed screen. `Sheet` handles the swipe. */
export function useSheetOptions(): StackNavigationOptions {
  const { colors } = useTheme();

  return {
    presentation: 'transparentModal',
    animation: useReducedMotion() ? 'none' : 'default',
    gestureEnabled: false,
    transitionSpec: { open: SLIDE_TRANSITION, close: SLIDE_TRANSITION },
    cardStyleInterpolator: interpolateSlideUp,
    cardOverlayEnabled: true,
    cardOverlay: ({ style }) => (
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, style]} />
    ),
  };
}
