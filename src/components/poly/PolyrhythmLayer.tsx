import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { getPolyrhythmPositions } from '../../rhythm/poly';
import type { BeatLayer } from '../../types/timeline';
import { AppText } from '../common/AppText';
import { DiagramNumber } from '../setup/DiagramNumber';
import { CurrentBeatRing } from './CurrentBeatRing';

export const LAYER_LABEL_WIDTH = 34;
const LAYER_HEIGHT = 36;
const MIN_NUMBERED_DOT_SIZE = 18;

interface PolyrhythmLayerProps {
  layer: BeatLayer;
  label: string;
  beatCount: number;
  barWidth: number;
  dotSize: number;
  isOn: boolean;
}

/** A dot for each onset, with a stem to the axis: downward for `primary`, upward for `secondary`. */
export function PolyrhythmLayer({
  layer,
  label,
  beatCount,
  barWidth,
  dotSize,
  isOn,
}: PolyrhythmLayerProps): ReactElement {
  const backgroundColor = useTheme().colors[layer];
  const flexDirection = layer === 'primary' ? 'column' : 'column-reverse';

  return (
    <View style={{ height: LAYER_HEIGHT, flexDirection }}>
      <AppText variant="numeralSmall" color={layer} maxScale={1}>
        {label}
      </AppText>
      {getPolyrhythmPositions(beatCount).map((position, beatIndex) => (
        <View
          key={beatIndex}
          style={[
            styles.onset,
            { flexDirection, left: LAYER_LABEL_WIDTH + position * barWidth - dotSize / 2 },
          ]}
        >
          <View style={[styles.dot, { width: dotSize, height: dotSize, backgroundColor }]}>
            {dotSize >= MIN_NUMBERED_DOT_SIZE && (
              <DiagramNumber color="surface">{beatIndex + 1}</DiagramNumber>
            )}
          </View>
          <View style={[styles.stem, { backgroundColor }]} />
        </View>
      ))}
      {isOn && (
        <View style={[styles.onset, { flexDirection, left: LAYER_LABEL_WIDTH - dotSize / 2 }]}>
          <CurrentBeatRing
            layer={layer}
            dotSize={dotSize}
            beatWidth={barWidth / beatCount}
            beatCount={beatCount}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  onset: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center' },
  dot: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  stem: { flex: 1, width: 2 },
});
