import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type ColorName, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useLogFormatters } from '../../hooks/log/useLogFormatters';
import { useLayout } from '../../hooks/useLayout';
import type { DayMinutes } from '../../state/log/logSummary';
import type { LocalDate } from '../../utils/localDate';
import { AppText } from '../common/AppText';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 64;
/** Keeps a week of very short sessions from filling the chart. */
const MIN_FULL_SCALE_MINUTES = 20;

interface WeekChartProps {
  week: DayMinutes[];
  today: LocalDate;
}

export function WeekChart({ week, today }: WeekChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const { formatDate } = useLogFormatters();
  const fullScaleMinutes = Math.max(MIN_FULL_SCALE_MINUTES, ...week.map((day) => day.minutes));
  const heightPerMinute = (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / fullScaleMinutes;

  return (
    <View style={styles.chart}>
      {week.map(({ date, minutes }) => {
        const isToday = date === today;
        const labelColor = isToday ? 'primary' : 'textMuted';
        const labelVariant = isToday ? 'captionBold' : 'caption';
        const barColor: ColorName = minutes > 0 ? 'primary' : 'outlineStrong';
        const height = MIN_BAR_HEIGHT + minutes * heightPerMinute;
        return (
          <View
            key={date}
            accessible
            aria-label={`${formatDate(date, 'weekday')}: ${t('log.minutes', { minutes })}`}
            style={styles.day}
          >
            {minutes > 0 && (
              <AppText variant={labelVariant} color={labelColor} maxScale={1.4}>
                {minutes}
              </AppText>
            )}
            <View
              style={[
                styles.bar,
                !isToday && styles.otherDayBar,
                { height, backgroundColor: colors[barColor] },
              ]}
            />
            <AppText variant={labelVariant} color={labelColor}>
              {formatDate(date, isLargeText ? 'narrowWeekday' : 'shortWeekday')}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -SPACING.xs },
  day: { flex: 1, alignItems: 'center', gap: 3 },
  bar: { alignSelf: 'stretch', marginHorizontal: SPACING.xs, borderRadius: SPACING.sm },
  otherDayBar: { opacity: 0.28 },
});
