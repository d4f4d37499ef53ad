import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BPM_RANGE } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useTransportButton } from '../../hooks/playback/useTransportButton';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectExerciseOptions, updateExerciseOptions } from '../../state/slices/practiceSlice';
import type { Exercise } from '../../types/exercise';
import { Button } from '../common/Button';
import { Stepper } from '../common/Stepper';

/** Fits both labels, so the row does not wrap differently when Play becomes Stop. */
const PLAY_BUTTON_WIDTH = 124;

interface ExerciseTransportProps {
  exercise: Exercise;
  /** Leaves out the unit, so that both controls fit on one row. */
  isNarrow: boolean;
}

/** A card's tempo and its Play button. */
export function ExerciseTransport({ exercise, isNarrow }: ExerciseTransportProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const dispatch = useAppDispatch();
  const exerciseId = exercise.id;
  const bpm = useAppSelector((state) => selectExerciseOptions(state, exercise).bpm);
  const transportProps = useTransportButton({ kind: 'exercise', exerciseId });

  return (
    <View style={styles.row}>
      <Stepper
        name={t('common.tempo')}
        value={bpm}
        range={BPM_RANGE}
        unit={isNarrow ? '' : 'BPM'}
        onChange={(nextBpm) => dispatch(updateExerciseOptions({ exerciseId, bpm: nextBpm }))}
        style={styles.stepper}
      />
      <Button
        style={[styles.playButton, { flexBasis: PLAY_BUTTON_WIDTH * fontScale }]}
        size={isNarrow ? 'small' : 'medium'}
        {...transportProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  stepper: { flexGrow: 1, minHeight: 52 },
  playButton: { flexGrow: 4, flexShrink: 1, paddingHorizontal: SPACING.sm },
});
