import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACING } from '../../../constants/theme';
import type { LogForm } from '../../../hooks/log/useLogForm';
import type { LogFormField } from '../../../state/log/logForm';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { SHEET_PADDING } from '../../common/SheetScrollView';
import { DateField } from './DateField';
import { ExerciseField } from './ExerciseField';
import { NoteField } from './NoteField';
import { SessionFields } from './SessionFields';

interface EntryFieldsProps {
  form: LogForm;
  onChangeExercise: () => void;
  /** Omitted for an entry that has not been saved. */
  onDelete?: () => void;
}

/** The scrolling part of the form. A failed validation scrolls to the first invalid field. */
export function EntryFields({ form, onChangeExercise, onDelete }: EntryFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldOffsetsRef = useRef(new Map<LogFormField, number>());

  useEffect(() => {
    const field = form.lastFailure?.invalidFields[0];
    if (field === undefined) return;
    const y = fieldOffsetsRef.current.get(field);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [form.lastFailure, isMotionReduced]);

  function recordOffset({ nativeEvent }: LayoutChangeEvent, fields: LogFormField[]): void {
    for (const field of fields) fieldOffsetsRef.current.set(field, nativeEvent.layout.y);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Card onLayout={(event) => recordOffset(event, ['date'])}>
        <ExerciseField exerciseId={form.values.exerciseId} onPress={onChangeExercise} />
        <DateField
          date={form.values.date}
          error={form.isFieldInvalid('date') ? t('log.form.errors.date') : undefined}
          onChange={(date) => form.editValues({ date })}
        />
      </Card>
      <Card onLayout={(event) => recordOffset(event, ['maxBpm', 'minutes'])}>
        <SessionFields form={form} />
      </Card>
      <Card onLayout={(event) => recordOffset(event, ['note'])}>
        <NoteField form={form} />
      </Card>
      {onDelete && (
        <Button
          label={t('log.form.delete')}
          icon="trash-outline"
          variant="danger"
          size="small"
          onPress={onDelete}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SHEET_PADDING, paddingTop: SPACING.xs },
});
