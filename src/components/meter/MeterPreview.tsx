import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useMetronomeSelector } from '../../hooks/metronome/useMetronomeSelector';
import { formatMeter } from '../../utils/formatMeter';
import { AppText } from '../common/AppText';
import { CARD_PADDING } from '../common/Card';
import { LiveStrip } from '../setup/LiveStrip';
import { useCardContentWidth } from '../setup/useCardContentWidth';

const SIGNATURE_WIDTH = 36;

/** The time signature and the bar as they are written. */
export function MeterPreview(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const width = useCardContentWidth();
  const meter = useMetronomeSelector(({ num, den }) => ({ num, den }));

  return (
    <View style={[styles.preview, { backgroundColor: colors.primaryContainer }]}>
      <View
        accessible
        role="img"
        aria-label={t('home.meter', { meterText: formatMeter(meter) })}
        style={styles.signature}
      >
        <AppText variant="numeral" color="primary" maxScale={1}>
          {meter.num}
        </AppText>
        <AppText variant="numeral" color="primary" maxScale={1} style={styles.denominator}>
          {meter.den}
        </AppText>
      </View>
      <LiveStrip width={width - SIGNATURE_WIDTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  signature: { alignItems: 'center', width: SIGNATURE_WIDTH, paddingRight: SPACING.sm },
  denominator: { marginTop: -SPACING.sm },
});
