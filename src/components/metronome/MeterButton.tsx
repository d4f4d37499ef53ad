import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMetronomeSelector } from '../../hooks/metronome/useMetronomeSelector';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isSubdivisionTooDense } from '../../rhythm/grid';
import { useAppSelector } from '../../state/hooks';
import { selectMetronome } from '../../state/slices/metronomeSlice';
import { selectDisplayBpm } from '../../state/slices/playbackSlice';
import { formatMeter } from '../../utils/formatMeter';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { LiveStrip } from '../setup/LiveStrip';

const METER_CHARACTER_WIDTH = 15;
const CHEVRON_SIZE = 18;

interface MeterButtonProps {
  width: number;
}

/** The meter and its engraved subdivision. It opens the Meter sheet. */
export function MeterButton({ width }: MeterButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const meterText = useMetronomeSelector(formatMeter);
  const isTooDense = useAppSelector((state) =>
    isSubdivisionTooDense(selectMetronome(state), selectDisplayBpm(state)),
  );
  const meterWidth = meterText.length * METER_CHARACTER_WIDTH;

  return (
    <AppPressable
      aria-label={t('home.meter', { meterText })}
      accessibilityHint={isTooDense ? t('notation.tooDense') : undefined}
      onPress={() => navigation.navigate('Meter')}
      style={styles.row}
    >
      <AppText variant="numeral" maxScale={1.15} style={{ width: meterWidth }}>
        {meterText}
      </AppText>
      <LiveStrip width={width - meterWidth - CHEVRON_SIZE} />
      <Icon name="chevron-forward" size={CHEVRON_SIZE} color="textMuted" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
