import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NUMERATOR_RANGE } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { useTextStyle } from '../../hooks/useTextStyle';
import { DENOMINATORS, type Meter } from '../../types/metronome';
import { formatMeter } from '../../utils/formatMeter';
import { AppText } from '../common/AppText';
import { SegmentedControl } from '../common/SegmentedControl';
import { Stepper } from '../common/Stepper';
import { CommonValueChips } from '../setup/CommonValueChips';

const COMMON_METERS: readonly Meter[] = [
  { num: 2, den: 4 },
  { num: 3, den: 4 },
  { num: 4, den: 4 },
  { num: 5, den: 4 },
  { num: 6, den: 8 },
  { num: 7, den: 8 },
  { num: 9, den: 8 },
  { num: 12, den: 8 },
];

const DENOMINATOR_OPTIONS = DENOMINATORS.map((den) => ({ value: den, label: String(den) }));

// Both rows share these widths, so their controls line up and wrap together.
const LABEL_WIDTH_EM = 5;
const CONTROL_WIDTH = 228;

interface MeterFieldsProps {
  meter: Meter;
  onChange: (meter: Meter) => void;
}

export function MeterFields({ meter, onChange }: MeterFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fontSize } = useTextStyle('body');
  const labelStyle = [styles.label, { minWidth: LABEL_WIDTH_EM * fontSize }];

  return (
    <View style={styles.fields}>
      <CommonValueChips
        label={t('meter.signature.common')}
        options={COMMON_METERS}
        value={meter}
        formatValue={formatMeter}
        onChange={onChange}
      />
      <View style={styles.row}>
        <AppText aria-hidden style={labelStyle}>
          {t('meter.signature.numerator')}
        </AppText>
        <Stepper
          name={t('meter.signature.numerator')}
          value={meter.num}
          range={NUMERATOR_RANGE}
          onChange={(num) => onChange({ ...meter, num })}
          style={styles.control}
        />
      </View>
      <View style={styles.row}>
        <AppText aria-hidden style={labelStyle}>
          {t('meter.signature.denominator')}
        </AppText>
        <View style={styles.control}>
          <SegmentedControl
            label={t('meter.signature.denominator')}
            options={DENOMINATOR_OPTIONS}
            value={meter.den}
            onChange={(den) => onChange({ ...meter, den })}
            textVariant="numeralSmall"
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  // The label takes the spare width of a shared line. A wrapped control fills its own line.
  label: { flexGrow: 100 },
  control: { flexGrow: 1, minWidth: CONTROL_WIDTH },
});
