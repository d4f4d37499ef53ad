import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from 'react-native-chart-kit/v2';
import { FONTS } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useLogFormatters } from '../../../hooks/log/useLogFormatters';
import { type SizeClass, useLayout } from '../../../hooks/useLayout';
import { useTextStyle } from '../../../hooks/useTextStyle';
import type { ChartPoint } from '../../../state/log/chartPoints';
import { getItemAt } from '../../../utils/getItemAt';
import { parseLocalDate } from '../../../utils/localDate';

const CHART_HEIGHTS: Record<SizeClass, number> = { phone: 190, phoneLandscape: 150, tablet: 300 };
/** Also keeps the ticks at whole numbers when every point has the same tempo. */
const BPM_AXIS_MARGIN = 4;
const MAX_DOT_COUNT = 20;
/** A longer chart is labelled with months and years. */
const MAX_DAY_LABEL_SPAN_DAYS = 180;
/** The library reserves a fixed height for axis labels. */
const MAX_AXIS_FONT_SCALE = 1.3;

interface TempoChartProps {
  /** At least one point, oldest first. */
  points: ChartPoint[];
  width: number;
  selectedIndex: number;
  onSelect: (point: ChartPoint) => void;
}

export function TempoChart({
  points,
  width,
  selectedIndex,
  onSelect,
}: TempoChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sizeClass } = useLayout();
  const { fontSize } = useTextStyle('caption', MAX_AXIS_FONT_SCALE);
  const { formatDate } = useLogFormatters();
  const first = getItemAt(points, 0);
  const last = getItemAt(points, -1);
  const bpms = points.map((point) => point.maxBpm);
  const peakBpm = Math.max(...bpms);
  const spanDays = differenceInCalendarDays(parseLocalDate(last.date), parseLocalDate(first.date));
  const axisPatternName = spanDays > MAX_DAY_LABEL_SPAN_DAYS ? 'axisMonth' : 'axisDay';
  const summary = t(
    points.length === 1 ? 'log.progress.singlePointSummary' : 'log.progress.chartSummary',
    {
      firstBpm: first.maxBpm,
      firstDate: formatDate(first.date, 'dayWithYear'),
      lastBpm: last.maxBpm,
      lastDate: formatDate(last.date, 'dayWithYear'),
      peakBpm,
    },
  );

  return (
    <LineChart
      accessibilityLabel={summary}
      data={points.map(({ date, maxBpm }) => ({ date: parseLocalDate(date), maxBpm }))}
      xKey="date"
      series={[{ yKey: 'maxBpm', color: colors.primary, strokeWidth: 2.5 }]}
      width={width}
      height={CHART_HEIGHTS[sizeClass]}
      yDomain={{
        min: Math.min(...bpms) - BPM_AXIS_MARGIN,
        max: peakBpm + BPM_AXIS_MARGIN,
        nice: true,
      }}
      curve="monotone"
      area
      areaFill={{ fromOpacity: 0.22, toOpacity: 0 }}
      showHorizontalGridLines
      legend={false}
      labelMinGap={2 * fontSize}
      formatXLabel={(_date, index) => formatDate(getItemAt(points, index).date, axisPatternName)}
      dots={{ visible: points.length <= MAX_DOT_COUNT, radius: 3 }}
      activeDot={{ visible: true, radius: 6, fill: 'series', stroke: 'background', strokeWidth: 2 }}
      crosshair={{ color: colors.outlineStrong, strokeDasharray: [3, 4] }}
      selectedIndex={selectedIndex}
      interaction={{ mode: 'tap', onSelect: ({ index }) => onSelect(getItemAt(points, index)) }}
      theme={{
        background: colors.surface,
        plotBackground: colors.surface,
        grid: colors.outline,
        axis: colors.outline,
        text: colors.text,
        mutedText: colors.textMuted,
        typography: { fontFamily: FONTS.numeral, axisLabelSize: fontSize },
      }}
    />
  );
}
