import type { Day } from 'date-fns';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EXERCISES } from '../../data/exerciseLibrary';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../state/hooks';
import { selectLogDays, selectLoggedExercises } from '../../state/log/logSelectors';
import { countStreakDays, getWeekMinutes, sumMinutes } from '../../state/log/logSummary';
import type { Language } from '../../types/language';
import type { LocalDate } from '../../utils/localDate';
import { Card } from '../common/Card';
import { StatisticsRow } from '../common/StatisticsRow';
import { WeekChart } from './WeekChart';

/** Japanese calendars start on Sunday, and British ones on Monday. */
const WEEK_START_DAYS: Record<Language, Day> = { ja: 0, en: 1 };

interface SummaryCardProps {
  today: LocalDate;
}

export function SummaryCard({ today }: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const days = useAppSelector(selectLogDays);
  const loggedExercises = useAppSelector(selectLoggedExercises);
  const week = getWeekMinutes(days, today, WEEK_START_DAYS[language]);
  const streakDayCount = useMemo(() => countStreakDays(days, today), [days, today]);

  return (
    <Card>
      <StatisticsRow
        statistics={[
          {
            label: t('log.summary.thisWeek'),
            value: sumMinutes(week),
            unit: t('log.summary.minuteUnit'),
          },
          {
            label: t('log.summary.streak'),
            value: streakDayCount,
            unit: t('log.summary.dayUnit', { count: streakDayCount }),
          },
          {
            label: t('log.summary.exercises'),
            value: loggedExercises.length,
            unit: `/ ${EXERCISES.length}`,
          },
        ]}
      />
      <WeekChart week={week} today={today} />
    </Card>
  );
}
