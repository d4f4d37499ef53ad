import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../state/hooks';
import { selectLoggedExercises } from '../../state/log/logSelectors';
import { selectPersonalBest } from '../../state/slices/logSlice';
import type { Exercise } from '../../types/exercise';
import { AppPressable } from '../common/AppPressable';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Quantity } from '../common/Quantity';
import { SectionHeader } from '../common/SectionHeader';
import { RowSummary } from './RowSummary';

function PersonalBestRow({ exercise }: { exercise: Exercise }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = exercise.title[useLanguage()];
  const bpm = useAppSelector((state) => selectPersonalBest(state, exercise.id));
  if (bpm === null) return null;

  return (
    <AppPressable
      aria-label={`${t('log.form.personalBest', { bpm })}, ${title}`}
      onPress={() => navigation.navigate('ExerciseProgress', { exerciseId: exercise.id })}
      style={styles.row}
    >
      <RowSummary tile={exercise.order} title={title} />
      <Quantity value={bpm} unit={t('log.bpmUnit')} variant="numeral" />
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </AppPressable>
  );
}

export function PersonalBestList(): ReactElement | null {
  const { t } = useTranslation();
  const exercises = useAppSelector(selectLoggedExercises);
  if (exercises.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('log.summary.personalBests')} />
      <Card style={styles.card}>
        {exercises.map((exercise) => (
          <PersonalBestRow key={exercise.id} exercise={exercise} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
