import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../components/common/Sheet';
import { EntrySheet } from '../components/log/form/EntrySheet';
import { ExercisePicker } from '../components/log/form/ExercisePicker';
import { findExercise } from '../data/exerciseLibrary';
import { useAppStore } from '../state/hooks';
import {
  getEntryFormValues,
  type LogFormValues,
  selectPrefilledValues,
} from '../state/log/logForm';
import { selectLogEntries } from '../state/slices/logSlice';
import type { Exercise } from '../types/exercise';
import type { RootStackParams } from '../types/navigation';
import { getToday } from '../utils/localDate';

export function LogEntryScreen({
  route,
}: StackScreenProps<RootStackParams, 'LogEntry'>): ReactElement {
  const { entryId, exerciseId } = route.params;
  const { t } = useTranslation();
  const store = useAppStore();

  function getPrefilledValues(exercise: Exercise): LogFormValues {
    return selectPrefilledValues(store.getState(), exercise, getToday());
  }

  // The store is read once: a playing card changes its total each second, and a deleted entry
  // stays on screen while the sheet closes.
  const [savedEntry] = useState(() =>
    selectLogEntries(store.getState()).find((entry) => entry.id === entryId),
  );
  const [defaultValues, setDefaultValues] = useState(() => {
    if (savedEntry) return getEntryFormValues(savedEntry);
    const exercise = exerciseId === undefined ? undefined : findExercise(exerciseId);
    return exercise && getPrefilledValues(exercise);
  });

  function prefillForm(exercise: Exercise): void {
    setDefaultValues(getPrefilledValues(exercise));
  }

  return defaultValues ? (
    <EntrySheet defaultValues={defaultValues} savedEntry={savedEntry} onPrefill={prefillForm} />
  ) : (
    <Sheet title={t('log.picker.title')} closeLabel={t('common.cancel')}>
      <ExercisePicker onSelect={prefillForm} />
    </Sheet>
  );
}
