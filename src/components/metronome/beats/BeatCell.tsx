import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';
import { RADIUS } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import type { AccentLevel } from '../../../types/metronome';
import type { SoundingBeat } from '../../../types/playbackClock';
import { BeatLabel } from './BeatLabel';

const DECAY_SECONDS = 0.24;
const MIN_LABELLED_SLOT_WIDTH = 22;
/** A cell too narrow for a label needs more colour to be seen. */
const UNLABELLED_RESTING_INTENSITY = 0.22;

/** Height tells the levels apart where a cell is too narrow for a mark. */
const HEIGHT_RATIOS: Record<AccentLevel, number> = { accent: 1, normal: 0.7, off: 0.5 };

const TONE_COLORS = {
  downbeat: { fill: 'downbeatContainer', content: 'downbeat', light: 'downbeat' },
  accent: { fill: 'primaryContainer', content: 'primary', light: 'primary' },
  normal: { fill: 'surfaceInset', content: 'textMuted', light: 'primary' },
  secondary: { fill: 'secondaryContainer', content: 'secondary', light: 'secondary' },
  silent: { fill: 'surface', content: 'textMuted', light: 'textMuted' },
} as const;

export type BeatTone = keyof typeof TONE_COLORS;

interface BeatCellProps {
  beatIndex: number;
  level: AccentLevel;
  tone: BeatTone;
  rowHeight: number;
  /** The cell's share of the row, including gaps. */
  slotWidth: number;
  soundingBeat: SharedValue<SoundingBeat | null>;
  testID: string;
}

/** Lights at its beat's onset, fades, and keeps an outline until the next beat. */
export const BeatCell = memo(function BeatCell({
  beatIndex,
  level,
  tone,
  rowHeight,
  slotWidth,
  soundingBeat,
  testID,
}: BeatCellProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { fill, content, light } = TONE_COLORS[tone];
  const hasLabel = slotWidth >= MIN_LABELLED_SLOT_WIDTH;
  const restingIntensity = hasLabel || tone === 'silent' ? 0 : UNLABELLED_RESTING_INTENSITY;

  // Null during other beats. It stops changing after the decay, so a cell at rest updates no style.
  const intensity = useDerivedValue(() => {
    const beat = soundingBeat.get();
    if (beat?.beatIndex !== beatIndex) return null;
    return isMotionReduced ? 1 : Math.max(0, 1 - (beat.elapsedSeconds / DECAY_SECONDS) ** 3);
  });
  const outlineStyle = useAnimatedStyle(() => ({ opacity: intensity.get() === null ? 0 : 1 }));
  const lightStyle = useAnimatedStyle(() => ({
    opacity: Math.max(intensity.get() ?? 0, restingIntensity),
  }));
  // The label switches colour in one step, because a cross-fade passes through an unreadable grey.
  const litLabelStyle = useAnimatedStyle(() => ({ opacity: (intensity.get() ?? 0) > 0.5 ? 1 : 0 }));
  const labelProps = { beatIndex, level, rowHeight, slotWidth };

  return (
    <View
      aria-hidden
      style={[
        styles.cell,
        { height: rowHeight * HEIGHT_RATIOS[level], backgroundColor: colors[fill] },
      ]}
    >
      {tone === 'silent' && (
        <View style={[styles.overlay, styles.silent, { borderColor: colors.outlineStrong }]} />
      )}
      <Animated.View style={[styles.overlay, { backgroundColor: colors[light] }, lightStyle]} />
      <Animated.View
        testID={testID}
        style={[styles.overlay, styles.outline, { borderColor: colors[light] }, outlineStyle]}
      />
      {hasLabel && (
        <>
          <BeatLabel {...labelProps} color={content} />
          <Animated.View style={[styles.overlay, litLabelStyle]}>
            <BeatLabel {...labelProps} color="surface" />
          </Animated.View>
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { borderRadius: RADIUS.tile },
  overlay: { position: 'absolute', inset: 0, borderRadius: RADIUS.tile },
  silent: { borderWidth: 1, borderStyle: 'dashed' },
  outline: { borderWidth: 2 },
});
