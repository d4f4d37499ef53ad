import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useLogFormatters } from '../../hooks/log/useLogFormatters';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLayout } from '../../hooks/useLayout';
import { type EntryGroup, isNewBest } from '../../state/log/logDays';
import { AppPressable } from '../common/AppPressable';
import { RowSummary } from './RowSummary';
import { RowTag } from './RowTag';
import { TrendButton } from './TrendButton';
import { getExerciseTile } from './getExerciseTile';

interface GroupRowProps {
  group: EntryGroup;
  rowKey: string;
  isExpanded: boolean;
  onExpandedKeyChange: (rowKey: string | null) => void;
}

/** One exercise on one day. A press opens its only entry, or lists its entries below it. */
export const GroupRow = memo(function GroupRow({
  group,
  rowKey,
  isExpanded,
  onExpandedKeyChange,
}: GroupRowProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { getExerciseTitle, describeSession } = useLogFormatters();
  const navigation = useAppNavigation();
  const onlyEntry = group.entries.length === 1 ? group.entries[0] : undefined;
  const title = getExerciseTitle(group.exerciseId);
  const description = describeSession(group.minutes, onlyEntry?.note);
  const countLabel = onlyEntry ? undefined : t('log.sessionCount', { count: group.entries.length });
  const bestLabel = isNewBest(group) ? t('log.newBest') : undefined;
  const bpmLabel = t('log.bpm', { bpm: group.maxBpm });

  function handlePress(): void {
    if (onlyEntry) navigation.navigate('LogEntry', { entryId: onlyEntry.id });
    else onExpandedKeyChange(isExpanded ? null : rowKey);
  }

  return (
    <View style={isLargeText ? styles.stackedRow : styles.row}>
      <AppPressable
        aria-label={[title, bpmLabel, description, countLabel, bestLabel]
          .filter(Boolean)
          .join(', ')}
        aria-expanded={onlyEntry ? undefined : isExpanded}
        accessibilityHint={onlyEntry && t('log.editHint')}
        onPress={handlePress}
        style={[styles.summary, !isLargeText && styles.fill]}
      >
        <RowSummary
          tile={getExerciseTile(group.exerciseId)}
          title={title}
          description={description}
          maxDescriptionLineCount={2}
        >
          {countLabel !== undefined && (
            <RowTag
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              label={countLabel}
              color="primary"
            />
          )}
          {bestLabel !== undefined && <RowTag icon="trophy" label={bestLabel} color="downbeat" />}
        </RowSummary>
      </AppPressable>
      <TrendButton group={group} exerciseTitle={title} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  stackedRow: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  summary: { flexDirection: 'row', alignSelf: 'stretch' },
  fill: { flex: 1 },
});
