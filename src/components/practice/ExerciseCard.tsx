import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useExerciseTick } from '../../hooks/playback/useExerciseTick';
import type { CardLayout } from '../../hooks/practice/usePracticeLayout';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../state/hooks';
import { selectIsExercisePlaying } from '../../state/slices/playbackSlice';
import { selectExerciseOptions } from '../../state/slices/practiceSlice';
import type { Exercise } from '../../types/exercise';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Score } from '../notation/Score';
import { ExerciseHeader } from './ExerciseHeader';
import { ExerciseOptionButtons } from './ExerciseOptionButtons';
import { ExerciseTransport } from './ExerciseTransport';

const MIN_REGULAR_WIDTH = 330;

interface ExerciseCardProps {
  exercise: Exercise;
  layout: CardLayout;
}

export const ExerciseCard = memo(function ExerciseCard({
  exercise,
  layout: { scoreWidth, beatsPerSystem, isCompact },
}: ExerciseCardProps): ReactElement {
  const language = useLanguage();
  const isPlaying = useAppSelector((state) => selectIsExercisePlaying(state, exercise.id));
  const isSwapped = useAppSelector((state) => selectExerciseOptions(state, exercise).isSwapped);
  const cursorTick = useExerciseTick(exercise.id);
  const explanation = <AppText color="textMuted">{exercise.explanation[language]}</AppText>;
  const isNarrow = scoreWidth < MIN_REGULAR_WIDTH;
  const transport = <ExerciseTransport exercise={exercise} isNarrow={isNarrow} />;
  // Four systems fill a phone's screen, so Play goes above the first one.
  const isTransportFirst = beatsPerSystem === 2;
  const isExplanationLast = isCompact || isTransportFirst;

  return (
    <Card role="group" aria-label={exercise.title[language]} style={styles.card}>
      <ExerciseHeader exercise={exercise} isNarrow={isNarrow} />
      {!isExplanationLast && explanation}
      {isTransportFirst && transport}
      <View style={styles.score}>
        <Score
          exercise={exercise}
          isSwapped={isSwapped}
          width={scoreWidth}
          beatsPerSystem={beatsPerSystem}
          cursorTick={isPlaying ? cursorTick : undefined}
        />
      </View>
      {!isTransportFirst && transport}
      <ExerciseOptionButtons exercise={exercise} isNarrow={isNarrow} />
      {isExplanationLast && explanation}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md, paddingHorizontal: 14 },
  score: { alignItems: 'center', marginVertical: SPACING.xs },
});
