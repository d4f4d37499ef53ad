import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useLogFormatters } from '../../../hooks/log/useLogFormatters';
import { useLanguage } from '../../../hooks/useLanguage';
import { useToday } from '../../../hooks/useToday';
import {
  addLocalDays,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from '../../../utils/localDate';
import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { FieldError } from '../../common/FieldError';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';

interface DateFieldProps {
  date: LocalDate;
  error?: string;
  onChange: (date: LocalDate) => void;
}

/** A day stepper around a button that opens the system calendar: a dialog on Android, inline on iOS. */
export function DateField({ date, error, onChange }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDay } = useLogFormatters();
  const language = useLanguage();
  const dateText = formatDay(date, useToday());
  const [isInlinePickerOpen, setIsInlinePickerOpen] = useState(false);
  const borderColor = error === undefined ? colors.surfaceInset : colors.error;
  const pickerProps = {
    mode: 'date',
    value: parseLocalDate(date),
    onValueChange: (_event: unknown, pickedDate: Date) => onChange(toLocalDate(pickedDate)),
  } as const;

  function togglePicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsInlinePickerOpen(!isInlinePickerOpen);
  }

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="captionBold" color="textMuted">
        {t('log.form.date')}
      </AppText>
      <View style={[styles.stepper, { backgroundColor: colors.surfaceInset, borderColor }]}>
        <IconButton
          icon="chevron-back"
          label={t('log.form.previousDay')}
          onPress={() => onChange(addLocalDays(date, -1))}
        />
        <AppPressable
          aria-label={t('log.form.chooseDate', { date: dateText })}
          onPress={togglePicker}
          style={styles.dateButton}
        >
          <AppText variant="subheading" align="center" maxScale={1.4} style={styles.dateText}>
            {dateText}
          </AppText>
          <Icon name={isInlinePickerOpen ? 'caret-up' : 'caret-down'} size={12} color="textMuted" />
        </AppPressable>
        <IconButton
          icon="chevron-forward"
          label={t('log.form.nextDay')}
          onPress={() => onChange(addLocalDays(date, 1))}
        />
      </View>
      {error !== undefined && <FieldError message={error} />}
      {isInlinePickerOpen && (
        <DateTimePicker
          {...pickerProps}
          display="inline"
          locale={language}
          accentColor={colors.primary}
          style={styles.inlinePicker}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  dateButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  dateText: { flexShrink: 1 },
  inlinePicker: { alignSelf: 'center' },
});
