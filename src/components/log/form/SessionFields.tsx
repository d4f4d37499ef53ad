import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BPM_RANGE, LOG_MINUTES_RANGE } from '../../../constants/limits';
import { SPACING } from '../../../constants/theme';
import type { LogForm } from '../../../hooks/log/useLogForm';
import { useLayout } from '../../../hooks/useLayout';
import { Chip } from '../../common/Chip';
import { TextField } from '../../common/TextField';

const NUMBER_FIELDS = [
  { field: 'maxBpm', range: BPM_RANGE },
  { field: 'minutes', range: LOG_MINUTES_RANGE },
] as const;
const MINUTE_PRESETS = ['5', '10', '15', '30'];

interface SessionFieldsProps {
  form: LogForm;
}

/** The tempo and the length of a session. */
export function SessionFields({ form }: SessionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();

  return (
    <>
      <View style={[styles.fields, !isLargeText && styles.columns]}>
        {NUMBER_FIELDS.map(({ field, range: { min, max } }) => (
          <TextField
            key={field}
            label={t(`log.form.${field}`)}
            value={form.values[field]}
            error={
              form.isFieldInvalid(field) ? t(`log.form.errors.${field}`, { min, max }) : undefined
            }
            inputMode="numeric"
            selectTextOnFocus
            textVariant={isLargeText ? 'numeral' : 'numeralLarge'}
            onChangeText={(text) => form.editValues({ [field]: text })}
            style={!isLargeText && styles.column}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label={t('log.form.minutePresets')} style={styles.presets}>
        {MINUTE_PRESETS.map((minutes) => (
          <Chip
            key={minutes}
            label={t('log.minutes', { minutes })}
            isSelected={form.values.minutes === minutes}
            onPress={() => form.editValues({ minutes })}
            style={[styles.preset, isLargeText && styles.largePreset]}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  preset: { flexGrow: 1, minWidth: '22%', paddingHorizontal: SPACING.xs },
  largePreset: { minWidth: '45%' },
});
