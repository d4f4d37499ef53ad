import type { ReactElement } from 'react';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { getItemAt } from '../../utils/getItemAt';

const WIDTH = 60;
const HEIGHT = 16;
const DOT_RADIUS = 2.5;
/** Keeps a change of a few BPM from spanning the full height. */
const MIN_BPM_SPAN = 10;

interface SparklineProps {
  /** At least two values, oldest first. */
  bpms: number[];
}

export function Sparkline({ bpms }: SparklineProps): ReactElement {
  const { colors } = useTheme();
  const minBpm = Math.min(...bpms);
  const maxBpm = Math.max(...bpms);
  const centerBpm = (minBpm + maxBpm) / 2;
  const heightPerBpm = (HEIGHT - 2 * DOT_RADIUS) / Math.max(MIN_BPM_SPAN, maxBpm - minBpm);
  const stepWidth = (WIDTH - 2 * DOT_RADIUS) / (bpms.length - 1);
  const points = bpms.map((bpm, index) => ({
    x: DOT_RADIUS + index * stepWidth,
    y: HEIGHT / 2 - (bpm - centerBpm) * heightPerBpm,
  }));
  const lastPoint = getItemAt(points, -1);

  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.primary}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={colors.primary} />
    </Svg>
  );
}
