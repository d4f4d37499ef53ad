import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/common/EmptyState';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SectionHeader } from '../components/common/SectionHeader';
import { CardSegment } from '../components/log/CardSegment';
import { EntryRow } from '../components/log/EntryRow';
import { LogPage } from '../components/log/LogPage';
import { ExerciseActions } from '../components/log/progress/ExerciseActions';
import { ExerciseTotalsCard } from '../components/log/progress/ExerciseTotalsCard';
import { TempoCard } from '../components/log/progress/TempoCard';
import { SPACING } from '../constants/theme';
import { findExercise } from '../data/exerciseLibrary';
import { useLogFormatters } from '../hooks/log/useLogFormatters';
import { useLogLayout } from '../hooks/log/useLogLayout';
import { useToday } from '../hooks/useToday';
import { useAppSelector } from '../state/hooks';
import { selectExerciseGroups } from '../state/log/logSelectors';
import { selectPersonalBest } from '../state/slices/logSlice';
import type { LogStackParams } from '../types/navigation';
import type { LogEntry } from '../types/userData';

export function ExerciseProgressScreen({
  navigation,
  route,
}: StackScreenProps<LogStackParams, 'ExerciseProgress'>): ReactElement {
  const { exerciseId } = route.params;
  const { t } = useTranslation();
  const { formatDay, getExerciseTitle } = useLogFormatters();
  const { overviewWidth } = useLogLayout();
  const today = useToday();
  const groups = useAppSelector((state) => selectExerciseGroups(state, exerciseId));
  const bestBpm = useAppSelector((state) => selectPersonalBest(state, exerciseId));
  const entries = useMemo(() => groups.flatMap((group) => group.entries), [groups]);
  // `entries` is newest first, so this is the session that first reached the best tempo.
  const bestEntry = entries.filter((entry) => entry.maxBpm === bestBpm).at(-1);
  const exercise = findExercise(exerciseId);
  const actions = exercise && <ExerciseActions exercise={exercise} />;

  function renderRow({ item: entry, index }: ListRenderItemInfo<LogEntry>): ReactElement {
    return (
      <>
        {index === 0 && (
          <SectionHeader
            title={t('log.progress.history')}
            detail={t('log.sessionCount', { count: entries.length })}
          />
        )}
        <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
          <EntryRow
            entry={entry}
            title={formatDay(entry.date, today)}
            isPersonalBest={entry === bestEntry}
          />
        </CardSegment>
      </>
    );
  }

  return (
    <LogPage
      header={
        <ScreenHeader title={getExerciseTitle(exerciseId)} onBack={() => navigation.popTo('Log')} />
      }
      overview={
        bestBpm !== null && (
          <View style={styles.overview}>
            <ExerciseTotalsCard groups={groups} bestBpm={bestBpm} />
            <TempoCard groups={groups} today={today} width={overviewWidth} />
            {actions}
          </View>
        )
      }
      emptyState={
        <EmptyState
          icon="trending-up"
          message={t('log.progress.empty')}
          description={exercise && t('log.progress.emptyDescription')}
        >
          {actions}
        </EmptyState>
      }
      rows={entries}
      renderRow={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
});
