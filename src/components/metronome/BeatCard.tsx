import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isSubdivisionTooDense } from '../../rhythm/grid';
import { useAppSelector } from '../../state/hooks';
import { selectMetronome } from '../../state/slices/metronomeSlice';
import { selectDisplayBpm } from '../../state/slices/playbackSlice';
import { formatMeter } from '../../utils/formatMeter';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Card, CARD_PADDING } from '../common/Card';
import { Icon } from '../common/Icon';
import { SubdivisionStrip } from '../notation/SubdivisionStrip';
import { BeatIndicator } from './BeatIndicator';

const METER_CHARACTER_WIDTH = 15;
const CHEVRON_SIZE = 18;

interface BeatCardProps {
  width: number;
  rowHeight: number;
}

/** The beat indicator above the meter and its engraved subdivision. */
export function BeatCard({ width, rowHeight }: BeatCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const metronome = useAppSelector(selectMetronome);
  const bpm = useAppSelector(selectDisplayBpm);
  const meterText = formatMeter(metronome);
  const meterWidth = meterText.length * METER_CHARACTER_WIDTH;
  const innerWidth = width - 2 * CARD_PADDING;

  return (
    <Card style={styles.card}>
      <BeatIndicator width={innerWidth} rowHeight={rowHeight} />
      <AppPressable
        aria-label={t('home.meter', { meterText })}
        accessibilityHint={
          isSubdivisionTooDense(metronome, bpm) ? t('notation.tooDense') : undefined
        }
        onPress={() => navigation.navigate('Meter')}
        style={styles.meterRow}
      >
        <AppText variant="numeral" maxScale={1.15} style={{ width: meterWidth }}>
          {meterText}
        </AppText>
        <SubdivisionStrip
          state={{ ...metronome, bpm }}
          width={innerWidth - meterWidth - CHEVRON_SIZE}
        />
        <Icon name="chevron-forward" size={CHEVRON_SIZE} color="textMuted" />
      </AppPressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  meterRow: { flexDirection: 'row', alignItems: 'center' },
});
