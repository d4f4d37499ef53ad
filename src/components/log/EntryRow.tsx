import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useLogFormatters } from '../../hooks/log/useLogFormatters';
import { useLogLayout } from '../../hooks/log/useLogLayout';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLayout } from '../../hooks/useLayout';
import type { LogEntry } from '../../types/userData';
import { AppPressable } from '../common/AppPressable';
import { Icon } from '../common/Icon';
import { Quantity } from '../common/Quantity';
import { RowSummary } from './RowSummary';
import { RowTag } from './RowTag';

interface EntryRowProps {
  entry: LogEntry;
  title: string;
  isPersonalBest?: boolean;
  /** Indents the row below its group. */
  isNested?: boolean;
}

export const EntryRow = memo(function EntryRow({
  entry,
  title,
  isPersonalBest = false,
  isNested = false,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const { hasRowTiles } = useLogLayout();
  const { describeSession } = useLogFormatters();
  const navigation = useAppNavigation();
  const description = describeSession(entry.minutes, entry.note);
  const bpmLabel = t('log.bpm', { bpm: entry.maxBpm });
  const bestLabel = isPersonalBest ? t('log.progress.personalBest') : undefined;
  const tempo = <Quantity value={entry.maxBpm} unit={t('log.bpmUnit')} variant="numeral" />;
  const nestedStyle = [
    styles.nested,
    hasRowTiles && styles.belowTile,
    { borderColor: colors.outline },
  ];

  return (
    <AppPressable
      aria-label={[title, bpmLabel, description, bestLabel].filter(Boolean).join(', ')}
      accessibilityHint={t('log.editHint')}
      onPress={() => navigation.navigate('LogEntry', { entryId: entry.id })}
      style={[styles.row, isNested && nestedStyle]}
    >
      <RowSummary title={title} description={description}>
        {bestLabel !== undefined && <RowTag icon="trophy" label={bestLabel} color="downbeat" />}
        {isLargeText && <View style={styles.tempoLine}>{tempo}</View>}
      </RowSummary>
      {!isLargeText && tempo}
      <Icon name="chevron-forward" size={14} color="textMuted" />
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  tempoLine: { width: '100%' },
  nested: { marginLeft: SPACING.lg, borderLeftWidth: 2 },
  // Centres the border under the group's tile, and aligns the text with the group's title.
  belowTile: { marginLeft: 29, paddingLeft: 29 },
});
