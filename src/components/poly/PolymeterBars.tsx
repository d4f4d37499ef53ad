import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { BeatLayer } from '../../types/timeline';
import { DiagramNumber } from '../setup/DiagramNumber';

const BAR_GAP = 3;
const DOT_SIZE = 4;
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
  const beatWidth = barWidth / beatCount;
  const dotCount = beatWidth >= MIN_DOTTED_BEAT_WIDTH ? beatCount - 1 : 0;

  return (
    <View style={[styles.row, { width }]}>
      {Array.from({ length: barCount }, (_, barIndex) => (
        <View
          key={barIndex}
          style={[styles.bar, { width: barWidth - BAR_GAP, backgroundColor: colors[layer] }]}
        >
          <View style={dotCount > 0 ? styles.firstBeat : styles.wholeBar}>
            {barWidth >= MIN_NUMBERED_BAR_WIDTH && (
              <DiagramNumber color="surface">{barIndex + 1}</DiagramNumber>
            )}
          </View>
          {Array.from({ length: dotCount }, (_, dotIndex) => (
            <View
              key={dotIndex}
              style={[
                styles.dot,
                { left: (dotIndex + 1) * beatWidth, backgroundColor: colors.surface },
              ]}
            />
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
    height: 26,
    borderRadius: 7,
  },
  wholeBar: { flex: 1, alignItems: 'center' },
  firstBeat: { width: MIN_DOTTED_BEAT_WIDTH, alignItems: 'center' },
  // Every mark has the same offset from its onset, so simultaneous beats line up across the rows.
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: (MIN_DOTTED_BEAT_WIDTH - DOT_SIZE) / 2,
    borderRadius: RADIUS.pill,
  },
});
