import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BPM_RANGE } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useTransportButton } from '../../hooks/playback/useTransportButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectExerciseOptions, updateExerciseOptions } from '../../state/slices/practiceSlice';
import type { Exercise } from '../../types/exercise';
import type { ExerciseOptions } from '../../types/playback';
import { Button } from '../common/Button';
import { Stepper } from '../common/Stepper';

/** Fits both labels, so the row does not wrap differently when Play becomes Stop. */
const PLAY_BUTTON_WIDTH = 124;

const OPTION_ICONS = {
  clickOff: 'volume-mute-outline',
  swap: 'swap-horizontal',
  log: 'create-outline',
} as const;

interface ExerciseControlsProps {
  exercise: Exercise;
  /** Leaves out the unit and decorative icons, so that the controls stay on two rows. */
  isNarrow: boolean;
}

export function ExerciseControls({ exercise, isNarrow }: ExerciseControlsProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const exerciseId = exercise.id;
  const { bpm, isClickOn, isSwapped } = useAppSelector((state) =>
    selectExerciseOptions(state, exercise),
  );
  const transportProps = useTransportButton({ kind: 'exercise', exerciseId });
  const icons = isNarrow ? undefined : OPTION_ICONS;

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
          unit={isNarrow ? '' : 'BPM'}
          onChange={(nextBpm) => updateOptions({ bpm: nextBpm })}
          style={styles.stepper}
        />
        <Button
          style={[styles.playButton, { flexBasis: PLAY_BUTTON_WIDTH * fontScale }]}
          size={isNarrow ? 'small' : 'medium'}
          {...transportProps}
        />
      </View>
      <View style={styles.row}>
        <Button
          role="switch"
          aria-checked={isClickOn}
          label={t('practice.click')}
          icon={isClickOn ? 'checkmark' : icons?.clickOff}
          variant={isClickOn ? 'tonal' : 'secondary'}
          size="small"
          onPress={() => updateOptions({ isClickOn: !isClickOn })}
          style={styles.option}
        />
        <Button
          role="switch"
          aria-checked={isSwapped}
          label={t('practice.swapHands')}
          icon={isSwapped ? 'checkmark' : icons?.swap}
          variant={isSwapped ? 'tonal' : 'secondary'}
          size="small"
          onPress={() => updateOptions({ isSwapped: !isSwapped })}
          style={styles.option}
        />
        <Button
          label={t('practice.logSession')}
          icon={icons?.log}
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
  option: { flexGrow: 1, paddingHorizontal: 3 },
});
