import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../state/hooks';
import { selectFavoriteIds } from '../../state/slices/favoritesSlice';
import { selectLogEntries } from '../../state/slices/logSlice';
import { selectPresets } from '../../state/slices/presetsSlice';
import { AppText } from '../common/AppText';

export function DataCounts(): ReactElement {
  const { t, i18n } = useTranslation();
  const { isLargeText } = useLayout();
  const presets = useAppSelector(selectPresets);
  const favoriteIds = useAppSelector(selectFavoriteIds);
  const logEntries = useAppSelector(selectLogEntries);
  const counts = [
    { label: t('settings.counts.presets'), count: presets.length },
    { label: t('settings.counts.favorites'), count: favoriteIds.size },
    { label: t('settings.counts.log'), count: logEntries.length },
  ];

  return (
    <View style={!isLargeText && styles.columns}>
      {counts.map(({ label, count }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${count}`}
          style={isLargeText ? styles.row : styles.column}
        >
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <AppText variant={isLargeText ? 'numeral' : 'numeralLarge'}>
            {count.toLocaleString(i18n.language)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.sm },
  column: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
