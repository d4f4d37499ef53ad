import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { type LogFormField, type LogFormValues, parseLogForm } from '../../state/log/logForm';
import type { LogEntry } from '../../types/userData';
import { isDeepEqual } from '../../utils/isDeepEqual';
import { getToday } from '../../utils/localDate';

interface ValidationFailure {
  values: LogFormValues;
  invalidFields: LogFormField[];
}

export interface LogForm {
  values: LogFormValues;
  isEdited: boolean;
  /** A new object after each failed validation. */
  lastFailure: ValidationFailure | null;
  /** A field stops being invalid when its rejected value is edited. */
  isFieldInvalid: (field: LogFormField) => boolean;
  editValues: (changes: Partial<LogFormValues>) => void;
  /** Returns the entry to save, or null after marking the invalid fields. */
  validateEntry: () => LogEntry | null;
}

/** Fields that the user has not edited follow `defaultValues`. */
export function useLogForm(defaultValues: LogFormValues, savedEntry?: LogEntry): LogForm {
  const [editedValues, setEditedValues] = useState<Partial<LogFormValues>>({});
  const [lastFailure, setLastFailure] = useState<ValidationFailure | null>(null);
  const values = { ...defaultValues, ...editedValues };

  return {
    values,
    isEdited: !isDeepEqual(values, defaultValues),
    lastFailure,
    isFieldInvalid: (field) =>
      lastFailure?.values[field] === values[field] && lastFailure.invalidFields.includes(field),
    editValues: (changes) => setEditedValues((current) => ({ ...current, ...changes })),
    validateEntry() {
      const identity = savedEntry ?? { id: randomUUID(), createdAt: new Date().toISOString() };
      const result = parseLogForm(values, identity, getToday());
      if (result.isValid) return result.entry;
      setLastFailure({ values, invalidFields: result.invalidFields });
      return null;
    },
  };
}
