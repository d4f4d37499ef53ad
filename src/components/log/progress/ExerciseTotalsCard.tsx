import { minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntryGroup } from '../../../state/log/logDays';
import { sumMinutes } from '../../../state/log/logSummary';
import { Card } from '../../common/Card';
import { StatisticsRow } from '../../common/StatisticsRow';

/** A longer total is shown in hours. */
const MAX_DISPLAYED_MINUTES = 999;

interface ExerciseTotalsCardProps {
  groups: EntryGroup[];
  bestBpm: number;
}

export function ExerciseTotalsCard({ groups, bestBpm }: ExerciseTotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const minutes = sumMinutes(groups);
  const totalTime =
    minutes > MAX_DISPLAYED_MINUTES
      ? { value: Math.round(minutes / minutesInHour), unit: t('log.summary.hourUnit') }
      : { value: minutes, unit: t('log.summary.minuteUnit') };

  return (
    <Card>
      <StatisticsRow
        statistics={[
          { label: t('log.progress.personalBest'), value: bestBpm, unit: t('log.bpmUnit') },
          { label: t('log.progress.totalTime'), ...totalTime },
          {
            label: t('log.progress.daysPractised'),
            value: groups.length,
            unit: t('log.summary.dayUnit', { count: groups.length }),
          },
        ]}
      />
    </Card>
  );
}
