import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { BPM_RANGE } from '../../../constants/limits';
import { useTheme } from '../../../context/ThemeContext';

// Lengths are in a view box of radius 100.
const TICK_COUNT = 58;
const SWEEP_RADIANS = 1.5 * Math.PI;

function getTickPath(tickIndex: number, innerRadius: number): string {
  const angle = (tickIndex / (TICK_COUNT - 1) - 0.5) * SWEEP_RADIANS;
  const getPoint = (radius: number): string =>
    `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
  return `M${getPoint(innerRadius)}L${getPoint(98)}`;
}

const TICK_PATHS = Array.from({ length: TICK_COUNT }, (_, tickIndex) => getTickPath(tickIndex, 91));

interface DialFaceProps {
  bpm: number;
  size: number;
}

/** The disc and its ring of ticks, which fills from the lowest tempo to `bpm`. */
export function DialFace({ bpm, size }: DialFaceProps): ReactElement {
  const { colors } = useTheme();
  const tickIndex = Math.round(
    ((bpm - BPM_RANGE.min) / (BPM_RANGE.max - BPM_RANGE.min)) * (TICK_COUNT - 1),
  );

  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="-100 -100 200 200"
      strokeLinecap="round"
      style={StyleSheet.absoluteFill}
    >
      <Path d={TICK_PATHS.slice(tickIndex).join('')} stroke={colors.outline} strokeWidth={2} />
      <Path
        d={TICK_PATHS.slice(0, tickIndex + 1).join('')}
        stroke={colors.primary}
        strokeWidth={2}
      />
      <Path d={getTickPath(tickIndex, 86)} stroke={colors.primary} strokeWidth={4} />
      <Circle r={78} fill={colors.surface} stroke={colors.surfaceInset} strokeWidth={6} />
    </Svg>
  );
}
