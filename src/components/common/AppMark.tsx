import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DARK_COLORS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { createMetronomeMark } from '../../utils/createMetronomeMark';
import { PrimaryGradient } from './PrimaryGradient';

interface AppMarkProps {
  size: number;
}

export function AppMark({ size }: AppMarkProps): ReactElement {
  const { colors, isDark } = useTheme();

  return (
    <View style={[styles.mark, { width: size, height: size, borderRadius: size * 0.28 }]}>
      <PrimaryGradient />
      <View>
        <Svg
          aria-hidden
          width={size * 0.76}
          height={size * 0.76}
          viewBox="0 0 100 100"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {createMetronomeMark(colors.onPrimary, isDark ? colors.onPrimary : DARK_COLORS.stop).map(
            ({ pathData, color, strokeWidth, isFilled }) => (
              <Path
                key={pathData}
                d={pathData}
                stroke={color}
                strokeWidth={strokeWidth}
                fill={isFilled ? color : 'none'}
              />
            ),
          )}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
