import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import type { BeatLayer } from '../../types/timeline';

const BAR_HEIGHT = 24;
const BAR_GAP = 3;
const MIN_DOTTED_BEAT_WIDTH = 7;

interface PolymeterBarsProps {
  layer: BeatLayer;
  beatCount: number;
  barWidth: number;
  width: number;
}

/** Returns the left edge of each item of `itemWidth` that is visible within `width`. */
function getItemOffsets(itemWidth: number, width: number): number[] {
  const itemCount = Math.ceil((width - BAR_GAP) / itemWidth);
  return Array.from({ length: itemCount }, (_, index) => index * itemWidth);
}

/** A row of bars, with a dot for each beat where there is room. */
export function PolymeterBars({
  layer,
  beatCount,
  barWidth,
  width,
}: PolymeterBarsProps): ReactElement {
  const { colors } = useTheme();
  const beatWidth = barWidth / beatCount;

  return (
    <Svg width={width} height={BAR_HEIGHT}>
      {getItemOffsets(barWidth, width).map((x, barIndex) => (
        <Rect
          key={barIndex}
          transform={`translate(${x + BAR_GAP / 2} 0)`}
          width={barWidth - BAR_GAP}
          height={BAR_HEIGHT}
          rx={Math.min(7, barWidth / 4)}
          fill={colors[layer]}
        />
      ))}
      {beatWidth >= MIN_DOTTED_BEAT_WIDTH &&
        getItemOffsets(beatWidth, width).map((x, beatIndex) => (
          <Circle
            key={beatIndex}
            cx={x + beatWidth / 2}
            cy={BAR_HEIGHT / 2}
            r={
              beatIndex % beatCount === 0 ? Math.min(4, beatWidth / 5) : Math.min(2, beatWidth / 8)
            }
            fill={colors.surface}
          />
        ))}
    </Svg>
  );
}
