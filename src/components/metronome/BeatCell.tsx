import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { type ColorName, RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { AccentLevel } from '../../types/metronome';
import type { SoundingBeat } from '../../types/playbackClock';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const DECAY_SECONDS = 0.24;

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
  hasLabel: boolean;
  soundingBeat: SharedValue<SoundingBeat | null>;
  testID: string;
}

/** Lights at its beat's onset, fades, and keeps an outline until the next beat. */
export const BeatCell = memo(function BeatCell({
  beatIndex,
  level,
  tone,
  rowHeight,
  hasLabel,
  soundingBeat,
  testID,
}: BeatCellProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { fill, content, light } = TONE_COLORS[tone];

  // This value stops changing after the decay, so a cell at rest updates no style.
  const decayProgress = useDerivedValue(() => {
    const beat = soundingBeat.get();
    return beat?.beatIndex === beatIndex ? Math.min(1, beat.elapsedSeconds / DECAY_SECONDS) : null;
  });
  const outlineStyle = useAnimatedStyle(() => ({ opacity: decayProgress.get() === null ? 0 : 1 }));
  const lightStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? 1 : 1 - (decayProgress.get() ?? 1) ** 3,
  }));

  function renderLabel(color: ColorName): ReactElement | null {
    if (!hasLabel) return null;
    if (level === 'off') return <Icon name="volume-mute" size={14} color={color} />;
    return (
      <>
        {level === 'accent' && rowHeight >= 44 && (
          <Svg width={14} height={11} viewBox="0 0 14 11">
            <Path
              d="M1 1l12 4-12 4"
              fill="none"
              stroke={colors[color]}
              strokeWidth={1.8}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        )}
        <AppText variant="numeralSmall" color={color} maxScale={1}>
          {beatIndex + 1}
        </AppText>
      </>
    );
  }

  return (
    <View
      aria-hidden
      style={[
        styles.shape,
        { height: rowHeight * HEIGHT_RATIOS[level], backgroundColor: colors[fill] },
      ]}
    >
      {tone === 'silent' && (
        <View style={[styles.overlay, styles.silent, { borderColor: colors.outlineStrong }]} />
      )}
      {renderLabel(content)}
      <Animated.View testID={testID} style={[styles.overlay, outlineStyle]}>
        <View style={[styles.overlay, styles.outline, { borderColor: colors[light] }]} />
        <Animated.View
          style={[styles.overlay, styles.shape, { backgroundColor: colors[light] }, lightStyle]}
        >
          {renderLabel('surface')}
        </Animated.View>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  shape: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile },
  overlay: { position: 'absolute', inset: 0, borderRadius: RADIUS.tile },
  silent: { borderWidth: 1, borderStyle: 'dashed' },
  outline: { borderWidth: 2 },
});
