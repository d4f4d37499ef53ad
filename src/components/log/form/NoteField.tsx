import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_LOG_NOTE_LENGTH } from '../../../constants/limits';
import type { LogForm } from '../../../hooks/log/useLogForm';
import { countCodePoints, normalizeText } from '../../../utils/text';
import { AppText } from '../../common/AppText';
import { TextField } from '../../common/TextField';

interface NoteFieldProps {
  form: LogForm;
}

export function NoteField({ form }: NoteFieldProps): ReactElement {
  const { t } = useTranslation();
  const length = countCodePoints(normalizeText(form.values.note));
  const error = t('log.form.errors.note', { max: MAX_LOG_NOTE_LENGTH, length });

  return (
    <View>
      <TextField
        label={t('log.form.note')}
        placeholder={t('log.form.notePlaceholder')}
        value={form.values.note}
        error={form.isFieldInvalid('note') ? error : undefined}
        multiline
        // The field grows with its text, and the form scrolls instead.
        scrollEnabled={false}
        onChangeText={(note) => form.editValues({ note })}
      />
      <AppText
        variant="caption"
        color={length > MAX_LOG_NOTE_LENGTH ? 'error' : 'textMuted'}
        style={styles.counter}
      >
        {`${length} / ${MAX_LOG_NOTE_LENGTH}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { position: 'absolute', top: 0, right: 0 },
});
