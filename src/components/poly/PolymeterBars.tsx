import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { BeatLayer } from '../../types/timeline';
import { DiagramNumber } from '../setup/DiagramNumber';

const BAR_GAP = 3;
const MIN_NUMBERED_BAR_WIDTH = 20;
const MIN_DOTTED_BEAT_WIDTH = 16;

interface PolymeterBarsProps {
  layer: BeatLayer;
  beatCount: number;
  barWidth: number;
  width: number;
}

/** A row of bars. Where there is room, each has its number and then a dot for each later beat. */
export function PolymeterBars({
  layer,
  beatCount,
  barWidth,
  width,
}: PolymeterBarsProps): ReactElement {
  const { colors } = useTheme();
  const barCount = Math.ceil((width - BAR_GAP) / barWidth);
  const dotCount = barWidth / beatCount >= MIN_DOTTED_BEAT_WIDTH ? beatCount - 1 : 0;

  return (
    <View style={[styles.row, { width }]}>
      {Array.from({ length: barCount }, (_, barIndex) => (
        <View
          key={barIndex}
          style={[styles.bar, { width: barWidth - BAR_GAP, backgroundColor: colors[layer] }]}
        >
          {barWidth >= MIN_NUMBERED_BAR_WIDTH && (
            <DiagramNumber color="surface">{barIndex + 1}</DiagramNumber>
          )}
          {Array.from({ length: dotCount }, (_, dotIndex) => (
            <View key={dotIndex} style={[styles.dot, { backgroundColor: colors.surface }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: BAR_GAP, overflow: 'hidden' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    height: 26,
    borderRadius: 7,
  },
  dot: { width: 4, height: 4, borderRadius: RADIUS.pill },
});
