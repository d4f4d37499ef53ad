import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { getTickPoint, type ScoreGeometry, SYSTEM_ASCENT } from '../../notation/scoreGeometry';

interface ScoreCursorProps {
  geometry: ScoreGeometry;
  cursorTick: SharedValue<number | null>;
}

// In engraving units. The cursor ends above the letters, which have their own highlight.
const HALO_WIDTH = 18;
const LINE_WIDTH = 3.4;
const CURSOR_DESCENT = 15;

export function ScoreCursor({ geometry, cursorTick }: ScoreCursorProps): ReactElement {
  const { colors } = useTheme();
  const { scale } = geometry;

  const animatedStyle = useAnimatedStyle(() => {
    const tick = cursorTick.get();
    const { x, y } = getTickPoint(geometry, tick ?? 0);
    return {
      opacity: tick === null ? 0 : 1,
      transform: [{ translateX: x * scale }, { translateY: y * scale }],
    };
  });
  const frameStyle = {
    left: (-HALO_WIDTH / 2) * scale,
    top: -SYSTEM_ASCENT * scale,
    width: HALO_WIDTH * scale,
    height: (SYSTEM_ASCENT + CURSOR_DESCENT) * scale,
  };

  return (
    <Animated.View testID="score-cursor" style={[styles.cursor, frameStyle, animatedStyle]}>
      <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: colors.primary }]} />
      <View style={[styles.line, { width: LINE_WIDTH * scale, backgroundColor: colors.primary }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cursor: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  halo: { borderRadius: RADIUS.pill, opacity: 0.16 },
  line: { flex: 1, borderRadius: RADIUS.pill },
});
