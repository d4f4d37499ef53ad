import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useLogActions } from '../../../hooks/log/useLogActions';
import { useLogForm } from '../../../hooks/log/useLogForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLayout } from '../../../hooks/useLayout';
import type { LogFormValues } from '../../../state/log/logForm';
import type { Exercise } from '../../../types/exercise';
import type { LogEntry } from '../../../types/userData';
import { Button } from '../../common/Button';
import { Dialog } from '../../common/Dialog';
import { Sheet } from '../../common/Sheet';
import { SHEET_PADDING } from '../../common/SheetScrollView';
import { EntryFields } from './EntryFields';
import { ExercisePicker } from './ExercisePicker';

interface EntrySheetProps {
  defaultValues: LogFormValues;
  /** The entry to edit. Without it, saving adds an entry. */
  savedEntry?: LogEntry;
  /** Asks for the `defaultValues` of a new entry of another exercise. */
  onPrefill: (exercise: Exercise) => void;
}

export function EntrySheet({
  defaultValues,
  savedEntry,
  onPrefill,
}: EntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { addEntry, updateEntry, deleteEntry } = useLogActions();
  const form = useLogForm(defaultValues, savedEntry);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // A ref, because a second tap can arrive before the next render.
  const isClosingRef = useRef(false);
  // Above the keyboard in landscape, a footer would leave no room for the focused field.
  const isSaveInHeader = useLayout().sizeClass === 'phoneLandscape';

  usePreventRemove(form.isEdited || isPickerOpen, ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action);
    else if (isPickerOpen) setIsPickerOpen(false);
    else setIsConfirmingDiscard(true);
  });

  /** Runs `finalAction` and closes the sheet without a confirmation. Later calls do nothing. */
  function closeSheet(finalAction: () => void): void {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    finalAction();
    navigation.goBack();
  }

  function handleSave(): void {
    Keyboard.dismiss();
    const entry = form.validateEntry();
    if (entry) closeSheet(() => (savedEntry ? updateEntry(entry) : addEntry(entry)));
  }

  function handleSelectExercise(exercise: Exercise): void {
    setIsPickerOpen(false);
    if (savedEntry) form.editValues({ exerciseId: exercise.id });
    else onPrefill(exercise);
  }

  if (isPickerOpen) {
    return (
      <Sheet title={t('log.picker.title')} closeLabel={t('common.back')}>
        <ExercisePicker
          selectedExerciseId={form.values.exerciseId}
          onSelect={handleSelectExercise}
        />
      </Sheet>
    );
  }

  const saveButton = (
    <Button
      label={t('common.save')}
      size={isSaveInHeader ? 'small' : 'medium'}
      onPress={handleSave}
      style={isSaveInHeader ? styles.headerButton : styles.footerButton}
    />
  );

  return (
    <Sheet
      title={t(savedEntry ? 'log.form.editTitle' : 'log.addEntry')}
      closeLabel={t('common.cancel')}
      headerAccessory={isSaveInHeader && saveButton}
    >
      <EntryFields
        form={form}
        onChangeExercise={() => setIsPickerOpen(true)}
        onDelete={savedEntry && (() => closeSheet(() => deleteEntry(savedEntry)))}
      />
      {!isSaveInHeader && saveButton}
      {isConfirmingDiscard && (
        <Dialog
          title={t('log.form.discardTitle')}
          message={t('log.form.discardMessage')}
          confirmLabel={t('log.form.discard')}
          cancelLabel={t('log.form.keepEditing')}
          isDestructive
          onConfirm={() => closeSheet(() => setIsConfirmingDiscard(false))}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  headerButton: { paddingHorizontal: SPACING.xl },
  footerButton: {
    marginHorizontal: SHEET_PADDING,
    marginTop: SPACING.sm,
    marginBottom: SPACING.md,
  },
});
