import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useLogFormatters } from '../../../hooks/log/useLogFormatters';
import type { ChartPoint } from '../../../state/log/chartPoints';
import { getItemAt } from '../../../utils/getItemAt';
import type { LocalDate } from '../../../utils/localDate';
import { AppText } from '../../common/AppText';
import { RowTag } from '../RowTag';
import { TempoChart } from './TempoChart';

interface TempoTrendProps {
  /** At least one point, oldest first. */
  points: ChartPoint[];
  today: LocalDate;
  cardWidth: number;
}

/** The chart with its gain and a readout of the tapped point, which is the last one at first. */
export function TempoTrend({ points, today, cardWidth }: TempoTrendProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDay } = useLogFormatters();
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const lastPoint = getItemAt(points, -1);
  const selectedPoint = points.find((point) => point.date === selectedDate) ?? lastPoint;
  const gain = lastPoint.maxBpm - getItemAt(points, 0).maxBpm;

  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="subheading">
          {t('log.progress.chartTitle')}
        </AppText>
        {gain > 0 && (
          <View
            accessible
            aria-label={t('log.progress.gainLabel', { gain })}
            style={[styles.gain, { backgroundColor: colors.primaryContainer }]}
          >
            <RowTag icon="trending-up" label={t('log.progress.gain', { gain })} color="primary" />
          </View>
        )}
      </View>
      <AppText variant="caption" color="textMuted">
        <AppText variant="captionBold">{t('log.bpm', { bpm: selectedPoint.maxBpm })}</AppText>
        {t('log.detailSeparator')}
        {formatDay(selectedPoint.date, today)}
      </AppText>
      <View style={styles.chart}>
        <TempoChart
          points={points}
          width={cardWidth - 2 * SPACING.xs}
          selectedIndex={points.indexOf(selectedPoint)}
          onSelect={(point) => setSelectedDate(point.date)}
        />
      </View>
      {points.length === 1 && (
        <AppText variant="caption" color="textMuted" align="center">
          {t('log.progress.singlePointHint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  gain: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.pill },
  // The chart has margins of its own, so it extends into the card's padding.
  chart: { alignSelf: 'center', marginTop: SPACING.xs, marginBottom: -SPACING.sm },
});
