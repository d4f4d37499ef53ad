import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { useAppSelector } from '../../state/hooks';
import { selectExerciseGroups } from '../../state/log/logSelectors';
import { selectPersonalBest } from '../../state/slices/logSlice';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { ExerciseTotalsCard } from '../log/progress/ExerciseTotalsCard';
import { TempoCard } from '../log/progress/TempoCard';

interface ExerciseProgressProps {
  exerciseId: string;
  width: number;
}

/** The logged totals and tempo chart, for the room below a card on a tablet. */
export function ExerciseProgress({ exerciseId, width }: ExerciseProgressProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const groups = useAppSelector((state) => selectExerciseGroups(state, exerciseId));
  const bestBpm = useAppSelector((state) => selectPersonalBest(state, exerciseId));

  if (bestBpm === null) {
    return (
      <Card>
        <ListRow
          tile="trending-up"
          title={t('log.progress.empty')}
          description={t('log.progress.emptyDescription')}
        />
      </Card>
    );
  }
  return (
    <>
      <ExerciseTotalsCard groups={groups} bestBpm={bestBpm} />
      <TempoCard groups={groups} today={today} width={width} />
    </>
  );
}
