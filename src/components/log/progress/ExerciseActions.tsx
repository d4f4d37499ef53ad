import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useOpenExerciseCard } from '../../../hooks/practice/useOpenExerciseCard';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Exercise } from '../../../types/exercise';
import { Button } from '../../common/Button';

interface ExerciseActionsProps {
  exercise: Exercise;
}

export function ExerciseActions({ exercise }: ExerciseActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openCard = useOpenExerciseCard();

  return (
    <View style={styles.row}>
      <Button
        label={t('log.progress.openCard')}
        icon="musical-notes"
        variant="tonal"
        onPress={() => openCard(exercise)}
        style={styles.button}
      />
      <Button
        label={t('log.addEntry')}
        icon="add"
        onPress={() => navigation.navigate('LogEntry', { exerciseId: exercise.id })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
