import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

/** Ionicons, and the metronome that the set lacks. */
export type IconName = keyof typeof Ionicons.glyphMap | 'metronome' | 'metronome-outline';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the accessible label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const tint = useTheme().colors[color];

  if (name === 'metronome' || name === 'metronome-outline') {
    return (
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox="0 0 24 24"
        stroke={tint}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d="M9.4 3h5.2L19.5 21h-15z"
          fill={tint}
          fillOpacity={name === 'metronome' ? 0.22 : 0}
        />
        <Path d="M5.8 16.5h12.4M12 16.5 19.5 6" fill="none" />
      </Svg>
    );
  }
  return <Ionicons aria-hidden name={name} size={size} color={tint} />;
}
