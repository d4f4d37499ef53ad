import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { Meter } from '../../types/metronome';
import type { BeatLayer } from '../../types/timeline';
import { formatMeter } from '../../utils/formatMeter';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { useCardContentWidth } from '../setup/useCardContentWidth';
import { PolymeterBars } from './PolymeterBars';
import { layoutPolymeter } from './layoutPolymeter';

const LABEL_WIDTH = 46;
const ELLIPSIS_SIZE = 14;

interface PolymeterDiagramProps {
  primaryMeter: Meter;
  secondaryMeter: Meter;
}

/** The bars of both meters on one time scale, from one shared downbeat to the next. */
export function PolymeterDiagram({
  primaryMeter,
  secondaryMeter,
}: PolymeterDiagramProps): ReactElement {
  const { colors } = useTheme();
  const width = useCardContentWidth() - 2 * SPACING.md - LABEL_WIDTH;
  const { primaryBarWidth, secondaryBarWidth, isTruncated } = layoutPolymeter(
    primaryMeter,
    secondaryMeter,
    width,
  );

  function renderLayer(layer: BeatLayer, meter: Meter, barWidth: number): ReactElement {
    return (
      <View style={styles.layer}>
        <AppText variant="numeralSmall" color={layer} maxScale={1} style={styles.label}>
          {formatMeter(meter)}
        </AppText>
        <PolymeterBars
          layer={layer}
          beatCount={meter.num}
          barWidth={barWidth}
          width={isTruncated ? width - ELLIPSIS_SIZE - SPACING.sm : width}
        />
        {isTruncated && <Icon name="ellipsis-horizontal" size={ELLIPSIS_SIZE} color={layer} />}
      </View>
    );
  }

  return (
    <View style={[styles.diagram, { backgroundColor: colors.background }]}>
      {renderLayer('primary', primaryMeter, primaryBarWidth)}
      {renderLayer('secondary', secondaryMeter, secondaryBarWidth)}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { gap: 6, padding: SPACING.md, borderRadius: RADIUS.control },
  layer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  label: { width: LABEL_WIDTH },
});
