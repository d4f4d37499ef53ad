import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { findExercise } from '../../data/exerciseLibrary';
import { useOpenExerciseCard } from '../../hooks/practice/useOpenExerciseCard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { formatBpm } from '../../rhythm/tempo';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import {
  selectDisplayBpm,
  selectPlaybackSource,
  stopPlayback,
} from '../../state/slices/playbackSlice';
import { selectExerciseOptions } from '../../state/slices/practiceSlice';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

/** Leads back to the playing source and offers Stop. Renders nothing while idle. */
export function NowPlayingBar(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const openCard = useOpenExerciseCard();
  const dispatch = useAppDispatch();
  const source = useAppSelector(selectPlaybackSource);
  const exercise = source?.kind === 'exercise' ? findExercise(source.exerciseId) : undefined;
  const bpm = useAppSelector((state) =>
    exercise ? selectExerciseOptions(state, exercise).bpm : selectDisplayBpm(state),
  );

  function showSource(): void {
    if (exercise) openCard(exercise);
    else navigation.navigate('Tabs', { screen: 'MetronomeTab' }, { pop: true });
  }

  if (source === null) return null;

  return (
    <View style={[styles.bar, { backgroundColor: colors.primaryContainer }]}>
      <Icon name={exercise ? 'musical-notes' : 'metronome'} size={24} color="primary" />
      <AppPressable onPress={showSource} style={styles.text}>
        <AppText variant="label" maxScale={1.3}>
          {exercise?.title[language] ?? t('common.tabs.MetronomeTab')}
        </AppText>
        <AppText variant="caption" color="textMuted" maxScale={1.3}>
          {t('common.nowPlaying', { bpm: formatBpm(bpm) })}
        </AppText>
      </AppPressable>
      <Button
        label={t('common.stop')}
        icon="stop"
        variant="stop"
        size="small"
        onPress={() => dispatch(stopPlayback())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  text: { flex: 1, justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
});
