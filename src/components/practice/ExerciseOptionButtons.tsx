import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectExerciseOptions, updateExerciseOptions } from '../../state/slices/practiceSlice';
import type { Exercise } from '../../types/exercise';
import { Button } from '../common/Button';

const ICONS = {
  clickOff: 'volume-mute-outline',
  swap: 'swap-horizontal',
  log: 'create-outline',
} as const;

interface ExerciseOptionButtonsProps {
  exercise: Exercise;
  /** Leaves out the decorative icons, so that the buttons fit on one row. */
  isNarrow: boolean;
}

export function ExerciseOptionButtons({
  exercise,
  isNarrow,
}: ExerciseOptionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const exerciseId = exercise.id;
  const { isClickOn, isSwapped } = useAppSelector((state) =>
    selectExerciseOptions(state, exercise),
  );
  const icons = isNarrow ? undefined : ICONS;

  return (
    <View style={styles.row}>
      <Button
        role="switch"
        aria-checked={isClickOn}
        label={t('practice.click')}
        icon={isClickOn ? 'checkmark' : icons?.clickOff}
        variant={isClickOn ? 'tonal' : 'secondary'}
        size="small"
        onPress={() => dispatch(updateExerciseOptions({ exerciseId, isClickOn: !isClickOn }))}
        style={styles.button}
      />
      <Button
        role="switch"
        aria-checked={isSwapped}
        label={t('practice.swapHands')}
        icon={isSwapped ? 'checkmark' : icons?.swap}
        variant={isSwapped ? 'tonal' : 'secondary'}
        size="small"
        onPress={() => dispatch(updateExerciseOptions({ exerciseId, isSwapped: !isSwapped }))}
        style={styles.button}
      />
      <Button
        label={t('practice.logSession')}
        icon={icons?.log}
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('LogEntry', { exerciseId })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: 3 },
});
