import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BPM_RANGE } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTransportButton } from '../../hooks/useTransportButton';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectExerciseOptions, updateExerciseOptions } from '../../state/slices/practiceSlice';
import type { Exercise } from '../../types/exercise';
import type { ExerciseOptions } from '../../types/playback';
import { Button } from '../common/Button';
import { Stepper } from '../common/Stepper';

/** Fits both labels, so the row does not wrap differently when Play becomes Stop. */
const PLAY_BUTTON_WIDTH = 140;

interface ExerciseControlsProps {
  exercise: Exercise;
}

export function ExerciseControls({ exercise }: ExerciseControlsProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const exerciseId = exercise.id;
  const { bpm, isClickOn, isSwapped } = useAppSelector((state) =>
    selectExerciseOptions(state, exercise),
  );
  const transportProps = useTransportButton({ kind: 'exercise', exerciseId });

  function updateOptions(changes: Partial<ExerciseOptions>): void {
    dispatch(updateExerciseOptions({ exerciseId, ...changes }));
  }

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <Stepper
          name={t('common.tempo')}
          value={bpm}
          range={BPM_RANGE}
          unit="BPM"
          onChange={(nextBpm) => updateOptions({ bpm: nextBpm })}
          style={styles.stepper}
        />
        <Button
          style={[styles.playButton, { flexBasis: PLAY_BUTTON_WIDTH * fontScale }]}
          {...transportProps}
        />
      </View>
      <View style={styles.row}>
        <Button
          role="switch"
          aria-checked={isClickOn}
          label={t('practice.click')}
          icon={isClickOn ? 'checkmark' : 'volume-mute-outline'}
          variant={isClickOn ? 'tonal' : 'secondary'}
          size="small"
          onPress={() => updateOptions({ isClickOn: !isClickOn })}
          style={styles.option}
        />
        <Button
          role="switch"
          aria-checked={isSwapped}
          label={t('practice.swapHands')}
          icon={isSwapped ? 'checkmark' : 'swap-horizontal'}
          variant={isSwapped ? 'tonal' : 'secondary'}
          size="small"
          onPress={() => updateOptions({ isSwapped: !isSwapped })}
          style={styles.option}
        />
        <Button
          label={t('practice.logSession')}
          icon="create-outline"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('LogEntry', { exerciseId })}
          style={styles.option}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  stepper: { flexGrow: 1, minHeight: 52 },
  playButton: { flexGrow: 4, flexShrink: 1, paddingHorizontal: SPACING.sm },
  option: { flexGrow: 1, paddingHorizontal: 6 },
});
