import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { PHRASE_BEATS_PER_BAR } from '../../constants/phrase';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useCountInBeatIndex } from '../../hooks/playback/useCountInBeatIndex';
import { AppText } from '../common/AppText';

interface DotProps {
  dotIndex: number;
  beatIndex: SharedValue<number | null>;
}

function Dot({ dotIndex, beatIndex }: DotProps): ReactElement {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: dotIndex <= (beatIndex.get() ?? -1) ? 1 : 0.35 }],
  }));

  return (
    <Animated.View style={[styles.dot, { backgroundColor: colors.downbeat }, animatedStyle]} />
  );
}

interface CountInDotsProps {
  exerciseId: string;
}

/** Covers its parent, so that the card keeps its height during the count-in. */
export function CountInDots({ exerciseId }: CountInDotsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const beatIndex = useCountInBeatIndex(exerciseId);

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <AppText variant="captionBold" color="downbeat">
        {t('practice.countIn')}
      </AppText>
      {Array.from({ length: PHRASE_BEATS_PER_BAR }, (_, dotIndex) => (
        <Dot key={dotIndex} dotIndex={dotIndex} beatIndex={beatIndex} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  dot: { width: 14, height: 14, borderRadius: RADIUS.pill },
});
