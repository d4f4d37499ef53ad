import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Tile, type TileTone } from './Tile';

export interface ListRowProps {
  title: string;
  /** One line that states the row's effect. */
  description?: string;
  tile?: IconName | number;
  tone?: TileTone;
  trailing?: ReactNode;
}

/** The layout of a row. Wrap it in `AppPressable` to make it a control. */
export function ListRow({ title, description, tile, tone, trailing }: ListRowProps): ReactElement {
  const { isLargeText } = useLayout();

  return (
    <View style={styles.row}>
      {tile !== undefined && !isLargeText && <Tile content={tile} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="subheading" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TARGET_SIZE },
  text: { flex: 1 },
});
