import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getChartPoints } from '../../../state/log/chartPoints';
import type { EntryGroup } from '../../../state/log/logDays';
import { addLocalDays, type LocalDate } from '../../../utils/localDate';
import { Card } from '../../common/Card';
import { EmptyState } from '../../common/EmptyState';
import { SegmentedControl } from '../../common/SegmentedControl';
import { TempoTrend } from './TempoTrend';

const PERIODS = ['month', 'quarter', 'year', 'all'] as const;
type Period = (typeof PERIODS)[number];

const PERIOD_DAY_COUNTS = { month: 30, quarter: 90, year: 365 };

function filterByPeriod(groups: EntryGroup[], period: Period, today: LocalDate): EntryGroup[] {
  if (period === 'all') return groups;
  const lastExcludedDate = addLocalDays(today, -PERIOD_DAY_COUNTS[period]);
  return groups.filter((group) => group.date > lastExcludedDate);
}

interface TempoCardProps {
  /** One exercise's groups, newest first. */
  groups: EntryGroup[];
  today: LocalDate;
  /** The width that the card's parent gives it. */
  width: number;
}

export function TempoCard({ groups, today, width }: TempoCardProps): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>('all');
  const points = getChartPoints(filterByPeriod(groups, period, today));
  const hasOlderGroups = filterByPeriod(groups, 'month', today).length < groups.length;

  return (
    <Card>
      {points.length > 0 ? (
        <TempoTrend points={points} today={today} cardWidth={width} />
      ) : (
        <EmptyState icon="calendar-outline" message={t('log.progress.emptyPeriod')} />
      )}
      {hasOlderGroups && (
        <SegmentedControl
          label={t('log.progress.period')}
          options={PERIODS.map((value) => ({ value, label: t(`log.progress.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      )}
    </Card>
  );
}
