import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { SoundSet } from '../../types/metronome';

/** Path data in a 48 × 40 box. `body` is tinted and outlined, and `detail` is only stroked. */
const ICON_PATHS: Record<SoundSet, { body: string; detail: string }> = {
  woodblock: {
    body: 'M6 18l7-7h29v14l-7 7H6z',
    detail: 'M6 18h29l7-7M35 18v14M12 24h17',
  },
  beep: {
    body: 'M11 8h26a5 5 0 0 1 5 5v15a5 5 0 0 1-5 5H11a5 5 0 0 1-5-5V13a5 5 0 0 1 5-5z',
    detail: 'M11 21h4v-6h6v11h6V15h6v6h4',
  },
  cowbell: {
    body: 'M17 11h14l5 21q-12 5-24 0z',
    detail: 'M20 11V7a2 2 0 0 1 2-2h4a2 2 0 0 1 2 2v4M12 32q12-5 24 0',
  },
  claves: {
    body: 'M8.5 27.6l28-19a3 3 0 0 1 3.4 5l-28 19a3 3 0 0 1-3.4-5zM18.8 20.6l-10.3-7a3 3 0 0 1 3.4-5L24.2 17zM29.6 20.6l10.3 7a3 3 0 0 1-3.4 5l-12.3-8.4z',
    detail: 'M24 4v5M18.5 6l1.5 3M29.5 6 28 9',
  },
  rim: {
    body: 'M8 18a16 5 0 0 1 32 0v12a16 5 0 0 1-32 0z',
    detail: 'M8 18a16 5 0 0 0 32 0M15 22.5v11M24 23v12M33 22.5v11M20 18 43 6',
  },
  hiHat: {
    body: 'M6 17l13-4q5-5 10 0l13 4zM6 21l13 4q5 3 10 0l13-4z',
    detail: 'M24 4v6M24 27v5M17 37l7-5 7 5',
  },
};

interface SoundSetIconProps {
  soundSet: SoundSet;
  color: ColorName;
}

export function SoundSetIcon({ soundSet, color }: SoundSetIconProps): ReactElement {
  const tint = useTheme().colors[color];
  const { body, detail } = ICON_PATHS[soundSet];

  return (
    <Svg
      aria-hidden
      width={53}
      height={44}
      viewBox="0 0 48 40"
      stroke={tint}
      strokeWidth={1.7}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={body} fill={tint} fillOpacity={0.14} />
      <Path d={detail} fill="none" />
    </Svg>
  );
}
