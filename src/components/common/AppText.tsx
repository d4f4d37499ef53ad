import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorName, TextVariant } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useTextStyle } from '../../hooks/useTextStyle';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Caps the system text size, for text inside a shape that cannot grow. */
  maxScale?: number;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  maxScale,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const textStyle = useTextStyle(variant, maxScale);

  return (
    <Text
      allowFontScaling={false}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
