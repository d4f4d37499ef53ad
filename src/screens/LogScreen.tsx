import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SectionHeader } from '../components/common/SectionHeader';
import { CardSegment } from '../components/log/CardSegment';
import { EntryRow } from '../components/log/EntryRow';
import { GroupRow } from '../components/log/GroupRow';
import { LogPage } from '../components/log/LogPage';
import { PersonalBestList } from '../components/log/PersonalBestList';
import { SummaryCard } from '../components/log/SummaryCard';
import { useLogFormatters } from '../hooks/log/useLogFormatters';
import { useLogLayout } from '../hooks/log/useLogLayout';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useToday } from '../hooks/useToday';
import { useAppSelector } from '../state/hooks';
import { getLogRows, type LogRow } from '../state/log/logRows';
import { selectLogDays } from '../state/log/logSelectors';

export function LogScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isTwoColumn } = useLogLayout();
  const { formatDay } = useLogFormatters();
  const today = useToday();
  const days = useAppSelector(selectLogDays);
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  const rows = useMemo(() => getLogRows(days, expandedKey), [days, expandedKey]);

  function renderRow({ item: row, index }: ListRenderItemInfo<LogRow>): ReactElement {
    if (row.kind === 'day') {
      const { date, minutes } = row.day;
      return (
        <SectionHeader title={formatDay(date, today)} detail={t('log.minutes', { minutes })} />
      );
    }
    const isLastOfDay = index === rows.length - 1 || rows[index + 1]?.kind === 'day';
    return (
      <CardSegment isFirst={rows[index - 1]?.kind === 'day'} isLast={isLastOfDay}>
        {row.kind === 'group' ? (
          <GroupRow
            group={row.group}
            rowKey={row.key}
            isExpanded={row.key === expandedKey}
            onExpandedKeyChange={setExpandedKey}
          />
        ) : (
          <EntryRow
            entry={row.entry}
            title={t('log.sessionNumber', { number: row.sessionNumber })}
            isNested
          />
        )}
      </CardSegment>
    );
  }

  return (
    <LogPage
      header={
        <ScreenHeader
          title={t('log.title')}
          trailing={
            <IconButton
              icon="add"
              label={t('log.addEntry')}
              variant="primary"
              onPress={() => navigation.navigate('LogEntry', {})}
            />
          }
        />
      }
      overview={
        <>
          <SummaryCard today={today} />
          {isTwoColumn && <PersonalBestList />}
        </>
      }
      emptyState={
        <EmptyState
          icon="stats-chart"
          message={t('log.empty')}
          description={t('log.emptyDescription')}
        >
          <Button
            label={t('log.openPractice')}
            icon="musical-notes"
            onPress={() => navigation.navigate('PracticeTab')}
          />
        </EmptyState>
      }
      rows={rows}
      renderRow={renderRow}
    />
  );
}
