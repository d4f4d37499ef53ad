import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../state/hooks';
import { selectFavoriteIds } from '../../state/slices/favoritesSlice';
import { selectLogEntries } from '../../state/slices/logSlice';
import { selectPresets } from '../../state/slices/presetsSlice';
import { StatisticsRow } from '../common/StatisticsRow';

export function DataCounts(): ReactElement {
  const { t } = useTranslation();
  const presets = useAppSelector(selectPresets);
  const favoriteIds = useAppSelector(selectFavoriteIds);
  const logEntries = useAppSelector(selectLogEntries);

  return (
    <StatisticsRow
      statistics={[
        { label: t('settings.counts.presets'), value: presets.length },
        { label: t('settings.counts.favorites'), value: favoriteIds.size },
        { label: t('settings.counts.log'), value: logEntries.length },
      ]}
    />
  );
}
