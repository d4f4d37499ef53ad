import { memo, type ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { type ColorName, FONTS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { Drawing } from '../../notation/drawing/createDrawing';

interface NotationSvgProps {
  drawing: Drawing;
  /** Replaces the colour of every layer. */
  color?: ColorName;
}

export const NotationSvg = memo(function NotationSvg({
  drawing,
  color,
}: NotationSvgProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={drawing.width} height={drawing.height} viewBox={drawing.viewBox}>
      {drawing.pathLayers.map((layer) => {
        const paint = colors[color ?? layer.color];
        const isFilled = layer.strokeWidth === 0;
        return (
          <Path
            key={`${layer.color} ${layer.strokeWidth}`}
            d={layer.pathData}
            fill={isFilled ? paint : 'none'}
            stroke={isFilled ? 'none' : paint}
            strokeWidth={layer.strokeWidth}
          />
        );
      })}
      {drawing.textLayers.map((layer) => (
        <Text
          key={`${layer.color} ${layer.fontSize}`}
          /* eslint-disable @typescript-eslint/no-deprecated -- On Text these are the SVG character
             positions. Their types inherit the notice of the transform props of the same name. */
          x={layer.xs}
          y={layer.baselineYs}
          /* eslint-enable @typescript-eslint/no-deprecated */
          fill={colors[color ?? layer.color]}
          fontFamily={FONTS.numeral}
          fontSize={layer.fontSize}
        >
          {layer.text}
        </Text>
      ))}
    </Svg>
  );
});
