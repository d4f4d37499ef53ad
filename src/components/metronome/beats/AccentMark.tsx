import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';

interface AccentMarkProps {
  size: number;
  color: ColorName;
}

export function AccentMark({ size, color }: AccentMarkProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size * 0.8} viewBox="0 0 14 11">
      <Path
        d="M1 1l12 4-12 4"
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
