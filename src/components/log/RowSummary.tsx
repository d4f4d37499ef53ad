import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme';
import { useLogLayout } from '../../hooks/log/useLogLayout';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { Tile } from '../common/Tile';

interface RowSummaryProps {
  title: string;
  tile?: IconName | number;
  description?: string;
  maxDescriptionLineCount?: number;
  /** Tags that follow the description, on its line where they fit. */
  children?: ReactNode;
}

/** The text of a log row. Its title is smaller than a ListRow's, to leave room for the tempo. */
export function RowSummary({
  title,
  tile,
  description,
  maxDescriptionLineCount,
  children,
}: RowSummaryProps): ReactElement {
  const { hasRowTiles } = useLogLayout();

  return (
    <View style={styles.row}>
      {tile !== undefined && hasRowTiles && <Tile content={tile} />}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <View style={styles.details}>
          {description !== undefined && (
            <AppText
              variant="caption"
              color="textMuted"
              numberOfLines={maxDescriptionLineCount}
              style={styles.description}
            >
              {description}
            </AppText>
          )}
          {children}
        </View>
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
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  description: { maxWidth: '100%' },
});
