import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useCardContentWidth } from '../setup/useCardContentWidth';
import { LAYER_LABEL_WIDTH, PolyrhythmLayer } from './PolyrhythmLayer';

const MAX_DOT_SIZE = 24;
const MIN_DOT_GAP = 3;

interface PolyrhythmDiagramProps {
  a: number;
  b: number;
  isOn: boolean;
}

/** One bar from left to right, with the onsets of layer A above those of layer B. */
export function PolyrhythmDiagram({ a, b, isOn }: PolyrhythmDiagramProps): ReactElement {
  const { colors } = useTheme();
  const barWidth = useCardContentWidth() - 2 * SPACING.md - LAYER_LABEL_WIDTH;
  const dotSize = Math.min(MAX_DOT_SIZE, barWidth / Math.max(a, b) - MIN_DOT_GAP);
  const layerProps = { barWidth, dotSize, isOn };

  return (
    <View style={[styles.diagram, { backgroundColor: colors.background }]}>
      <PolyrhythmLayer layer="primary" label="A" beatCount={a} {...layerProps} />
      <View style={[styles.axis, { backgroundColor: colors.outlineStrong }]} />
      <PolyrhythmLayer layer="secondary" label="B" beatCount={b} {...layerProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { padding: SPACING.md, borderRadius: RADIUS.control },
  axis: { height: 1, marginLeft: LAYER_LABEL_WIDTH },
});
