import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { Tile } from '../common/Tile';

interface RowSummaryProps {
  title: string;
  tile?: IconName | number;
  description?: string;
  /** A line below the description. */
  children?: ReactNode;
}

/** The text of a log row. Its title is smaller than a ListRow's, to leave room for the tempo. */
export function RowSummary({ title, tile, description, children }: RowSummaryProps): ReactElement {
  const { isLargeText } = useLayout();

  return (
    <View style={styles.row}>
      {tile !== undefined && !isLargeText && <Tile content={tile} />}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
  },
  text: { flex: 1 },
});
