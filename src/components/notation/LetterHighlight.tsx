import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { createDrawing } from '../../notation/drawing/createDrawing';
import {
  ACCENT_FONT_SIZE,
  LETTER_BASELINE_OFFSET,
  TAP_FONT_SIZE,
} from '../../notation/score/engraveSticking';
import {
  HIGHLIGHT_BOUNDS,
  layoutHighlightedLetter,
} from '../../notation/score/layoutHighlightedLetter';
import { findSoundingStrokeIndex } from '../../notation/score/strokes';
import { getTickPoint, type ScoreGeometry } from '../../notation/scoreGeometry';
import type { Hand, StrokeEvent } from '../../types/exercise';
import { NotationSvg } from './NotationSvg';

interface LetterHighlightProps {
  hand: Hand;
  strokes: readonly StrokeEvent[];
  geometry: ScoreGeometry;
  cursorTick: SharedValue<number | null>;
}

const CORNER_RADIUS = 4.5;
const ACCENT_SCALE = ACCENT_FONT_SIZE / TAP_FONT_SIZE;
const CENTER_Y = (HIGHLIGHT_BOUNDS.top + HIGHLIGHT_BOUNDS.bottom) / 2;
/** A view scales about its centre, so an enlarged letter is raised back onto the baseline. */
const ACCENT_SHIFT_Y = (CENTER_Y - LETTER_BASELINE_OFFSET) * (ACCENT_SCALE - 1);

/** Covers the sounding letter with an inverted copy while `hand` plays it. */
export function LetterHighlight({
  hand,
  strokes,
  geometry,
  cursorTick,
}: LetterHighlightProps): ReactElement {
  const { colors } = useTheme();
  const { scale } = geometry;
  const drawing = useMemo(() => createDrawing(layoutHighlightedLetter(hand, scale)), [hand, scale]);

  // An index changes once a stroke, so the style is not recomputed on every display frame.
  const strokeIndex = useDerivedValue(() => {
    const tick = cursorTick.get();
    return tick === null ? -1 : findSoundingStrokeIndex(strokes, tick);
  });
  const animatedStyle = useAnimatedStyle(() => {
    const stroke = strokes[strokeIndex.get()];
    const { x, y } = getTickPoint(geometry, stroke?.tick ?? 0);
    return {
      opacity: stroke?.hand === hand ? 1 : 0,
      transform: [
        { translateX: x * scale },
        { translateY: (stroke?.accent ? y + ACCENT_SHIFT_Y : y) * scale },
        { scale: stroke?.accent ? ACCENT_SCALE : 1 },
      ],
    };
  });
  const frameStyle = {
    left: HIGHLIGHT_BOUNDS.left * scale,
    top: HIGHLIGHT_BOUNDS.top * scale,
    borderRadius: CORNER_RADIUS * scale,
    backgroundColor: colors.primary,
  };

  return (
    <Animated.View
      testID={`letter-highlight-${hand}`}
      style={[styles.highlight, frameStyle, animatedStyle]}
    >
      <NotationSvg drawing={drawing} color="onPrimary" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  highlight: { position: 'absolute', pointerEvents: 'none' },
});
