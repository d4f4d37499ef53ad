import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { chunkItems } from '../../utils/chunkItems';
import { useCardContentWidth } from './useCardContentWidth';

interface CellGridProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  minCellWidth: number;
  gap?: number;
  children: ReactElement[];
}

/** Spreads equal cells evenly over the fewest rows that fit a card: eight give 4 + 4, not 7 + 1. */
export function CellGrid({
  minCellWidth,
  gap = 0,
  children: cells,
  ...viewProps
}: CellGridProps): ReactElement {
  const width = useCardContentWidth();
  const maxColumnCount = Math.max(1, Math.floor((width + gap) / (minCellWidth + gap)));
  const rowCount = Math.ceil(cells.length / maxColumnCount);
  const columnCount = Math.ceil(cells.length / rowCount);

  return (
    <View style={{ margin: -gap / 2 }} {...viewProps}>
      {chunkItems(cells, columnCount).map((rowCells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowCells.map((cell) => (
            <View key={cell.key} style={{ width: `${100 / columnCount}%`, padding: gap / 2 }}>
              {cell}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
