import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLogFormatters } from '../../../hooks/log/useLogFormatters';
import { useAppSelector } from '../../../state/hooks';
import { selectPersonalBest } from '../../../state/slices/logSlice';
import { AppPressable } from '../../common/AppPressable';
import { Icon } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';
import { getExerciseTile } from '../getExerciseTile';

interface ExerciseFieldProps {
  exerciseId: string;
  onPress: () => void;
}

export function ExerciseField({ exerciseId, onPress }: ExerciseFieldProps): ReactElement {
  const { t } = useTranslation();
  const title = useLogFormatters().getExerciseTitle(exerciseId);
  const bpm = useAppSelector((state) => selectPersonalBest(state, exerciseId));

  return (
    <AppPressable aria-label={t('log.form.changeExercise', { title })} onPress={onPress}>
      <ListRow
        tile={getExerciseTile(exerciseId)}
        title={title}
        description={
          bpm === null ? t('log.form.firstSession') : t('log.form.personalBest', { bpm })
        }
        trailing={<Icon name="chevron-expand" color="textMuted" />}
      />
    </AppPressable>
  );
}
