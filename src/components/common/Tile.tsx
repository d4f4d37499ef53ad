import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type TileTone = 'primary' | 'downbeat' | 'error';

interface TileProps {
  /** An icon, or a number such as an exercise's. */
  content: IconName | number;
  tone?: TileTone;
}

/** The tinted square that leads a row or card. */
export function Tile({ content, tone = 'primary' }: TileProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Container`] }]}>
      {typeof content === 'number' ? (
        <AppText variant="numeralSmall" color={tone} maxScale={1.4}>
          {content}
        </AppText>
      ) : (
        <Icon name={content} color={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
