import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useLayout } from '../../hooks/useLayout';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectIsFavorite, toggleFavorite } from '../../state/slices/favoritesSlice';
import { selectPersonalBest } from '../../state/slices/logSlice';
import { selectIsExercisePlaying, selectPlaybackStatus } from '../../state/slices/playbackSlice';
import type { Exercise } from '../../types/exercise';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Tile } from '../common/Tile';
import { CountInDots } from './CountInDots';
import { SuggestedTempo } from './SuggestedTempo';

interface ExerciseHeaderProps {
  exercise: Exercise;
  /** Leaves out the tile and uses a smaller title, so that the title fits on one line. */
  isNarrow: boolean;
}

export function ExerciseHeader({ exercise, isNarrow }: ExerciseHeaderProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isLargeText } = useLayout();
  const dispatch = useAppDispatch();
  const isFavorite = useAppSelector((state) => selectIsFavorite(state, exercise.id));
  const personalBest = useAppSelector((state) => selectPersonalBest(state, exercise.id));
  const isCountIn = useAppSelector(
    (state) =>
      selectIsExercisePlaying(state, exercise.id) && selectPlaybackStatus(state) === 'countIn',
  );

  return (
    <View style={styles.header}>
      {!isLargeText && !isNarrow && <Tile content={exercise.order} />}
      <View style={styles.text}>
        <AppText role="heading" variant={isNarrow ? 'subheading' : 'heading'} maxScale={1.6}>
          {exercise.title[language]}
        </AppText>
        <View style={styles.details}>
          <SuggestedTempo bpm={exercise.suggestedBpm} hasLabel />
          {personalBest !== null && (
            <AppText variant="captionBold" color="primary">
              {t('practice.personalBest', { bpm: personalBest })}
            </AppText>
          )}
          {isCountIn && <CountInDots exerciseId={exercise.id} />}
        </View>
      </View>
      <IconButton
        role="checkbox"
        aria-checked={isFavorite}
        icon={isFavorite ? 'star' : 'star-outline'}
        color={isFavorite ? 'stop' : 'textMuted'}
        label={t('practice.favorite')}
        size={48}
        onPress={() => dispatch(toggleFavorite(exercise.id))}
        style={styles.star}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  star: { marginHorizontal: -SPACING.sm },
});
