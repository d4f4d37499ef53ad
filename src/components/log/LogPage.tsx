import type { ReactElement, ReactNode } from 'react';
import { FlatList, type FlatListProps, ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useLogLayout } from '../../hooks/log/useLogLayout';
import { useAppSelector } from '../../state/hooks';
import { selectStorageStatus } from '../../state/slices/storageSlice';
import { Screen } from '../common/Screen';
import { StorageErrorCard } from '../storage/StorageErrorCard';

interface LogPageProps<Row> {
  header: ReactNode;
  /** Above the rows, or in its own column beside them on a wide window. */
  overview: ReactNode;
  /** Replaces the overview while there are no rows. */
  emptyState: ReactNode;
  rows: readonly Row[];
  renderRow: FlatListProps<Row>['renderItem'];
}

/** The frame of the Log tab's screens. `Row` has the `key` or `id` that FlatList reads. */
export function LogPage<Row extends { key: string } | { id: string }>({
  header,
  overview,
  emptyState,
  rows,
  renderRow,
}: LogPageProps<Row>): ReactElement {
  const { isTwoColumn, pageWidth, overviewWidth } = useLogLayout();
  const { readFailure } = useAppSelector((state) => selectStorageStatus(state, 'log'));
  const errorCard = (
    <StorageErrorCard area="log" style={[styles.errorCard, { width: overviewWidth }]} />
  );
  const overviewColumn = (
    <View style={{ width: overviewWidth }}>
      {errorCard}
      {overview}
    </View>
  );

  return (
    <Screen>
      <View style={[styles.page, { width: pageWidth }]}>
        {header}
        {rows.length === 0 ? (
          <ScrollView contentContainerStyle={[styles.content, styles.emptyContent]}>
            {errorCard}
            {!readFailure && emptyState}
          </ScrollView>
        ) : (
          <View style={styles.columns}>
            {isTwoColumn && (
              <ScrollView style={styles.overviewScroll} contentContainerStyle={styles.content}>
                {overviewColumn}
              </ScrollView>
            )}
            <FlatList
              data={rows}
              renderItem={renderRow}
              ListHeaderComponent={isTwoColumn ? null : overviewColumn}
              initialNumToRender={5}
              maxToRenderPerBatch={3}
              windowSize={5}
              style={styles.list}
              contentContainerStyle={[styles.content, isTwoColumn && styles.secondColumn]}
            />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignSelf: 'center' },
  columns: { flex: 1, flexDirection: 'row' },
  overviewScroll: { flexGrow: 0, flexShrink: 0 },
  list: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  secondColumn: { paddingLeft: SPACING.sm },
  emptyContent: { flexGrow: 1, justifyContent: 'center' },
  errorCard: { alignSelf: 'center', marginBottom: SPACING.md },
});
