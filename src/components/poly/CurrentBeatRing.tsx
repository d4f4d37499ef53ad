import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useSoundingBeat } from '../../hooks/playback/useSoundingBeat';
import type { BeatLayer } from '../../types/timeline';

const RING_OUTSET = 4;

interface CurrentBeatRingProps {
  layer: BeatLayer;
  dotSize: number;
  beatWidth: number;
  beatCount: number;
}

/** Circles the sounding beat of `layer`. Its parent positions it on the first dot. */
export function CurrentBeatRing({
  layer,
  dotSize,
  beatWidth,
  beatCount,
}: CurrentBeatRingProps): ReactElement {
  const { colors } = useTheme();
  const soundingBeat = useSoundingBeat(layer);
  const size = dotSize + 2 * RING_OUTSET;

  // The index changes once a beat, so the style is not updated on every display frame.
  const beatIndex = useDerivedValue(() => soundingBeat.get()?.beatIndex ?? null);
  const animatedStyle = useAnimatedStyle(() => {
    const index = beatIndex.get();
    return {
      // The previous ratio keeps sounding for a moment after an edit.
      opacity: index !== null && index < beatCount ? 1 : 0,
      transform: [{ translateX: (index ?? 0) * beatWidth }],
    };
  });

  return (
    <Animated.View
      style={[
        styles.ring,
        { width: size, height: size, borderColor: colors[layer] },
        animatedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ring: { margin: -RING_OUTSET, borderWidth: 2, borderRadius: RADIUS.pill },
});
