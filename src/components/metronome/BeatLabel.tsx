import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { AccentLevel } from '../../types/metronome';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const MIN_ROW_HEIGHT_WITH_MARK = 44;
const MIN_LARGE_ROW_HEIGHT = 80;

interface BeatLabelProps {
  beatIndex: number;
  level: AccentLevel;
  rowHeight: number;
  color: ColorName;
}

/** A beat's number under its accent mark, or a mute icon. */
export function BeatLabel({ beatIndex, level, rowHeight, color }: BeatLabelProps): ReactElement {
  const { colors } = useTheme();
  const isLarge = rowHeight >= MIN_LARGE_ROW_HEIGHT;
  const markSize = isLarge ? 24 : 14;

  return (
    <View style={styles.label}>
      {level === 'accent' && rowHeight >= MIN_ROW_HEIGHT_WITH_MARK && (
        <Svg width={markSize} height={markSize * 0.8} viewBox="0 0 14 11">
          <Path
            d="M1 1l12 4-12 4"
            fill="none"
            stroke={colors[color]}
            strokeWidth={1.8}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
      {level === 'off' ? (
        <Icon name="volume-mute" size={markSize} color={color} />
      ) : (
        <AppText variant={isLarge ? 'numeralLarge' : 'numeralSmall'} color={color} maxScale={1}>
          {beatIndex + 1}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
