import { chunkItems } from '../../utils/chunkItems';
import { getItemAt } from '../../utils/getItemAt';
import type { LocalDate } from '../../utils/localDate';

const MAX_CHART_POINT_COUNT = 60;

export interface ChartPoint {
  date: LocalDate;
  maxBpm: number;
}

/**
 * Returns at most MAX_CHART_POINT_COUNT points, oldest first, from `dailyPoints`, which is newest
 * first. A longer history keeps both ends and the fastest day of each bucket between them, so the
 * personal best is always plotted.
 */
export function getChartPoints(dailyPoints: readonly ChartPoint[]): ChartPoint[] {
  const points = [...dailyPoints].reverse();
  if (points.length <= MAX_CHART_POINT_COUNT) return points;

  const innerPoints = points.slice(1, -1);
  const bucketSize = Math.ceil(innerPoints.length / (MAX_CHART_POINT_COUNT - 2));
  const peakPoints = chunkItems(innerPoints, bucketSize).map((bucket) =>
    bucket.reduce((peak, point) => (point.maxBpm > peak.maxBpm ? point : peak)),
  );
  return [getItemAt(points, 0), ...peakPoints, getItemAt(points, -1)];
}
