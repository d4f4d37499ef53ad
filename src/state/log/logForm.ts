import { secondsInMinute } from 'date-fns/constants';
import { LOG_MINUTES_RANGE } from '../../constants/limits';
import { logEntrySchema } from '../../services/storage/userDataSchemas';
import type { Exercise } from '../../types/exercise';
import type { LogEntry } from '../../types/userData';
import type { LocalDate } from '../../utils/localDate';
import { parseTypedInteger } from '../../utils/parseTypedInteger';
import { roundToRange } from '../../utils/range';
import { normalizeText } from '../../utils/text';
import { selectExerciseOptions, selectPlayedTotal } from '../slices/practiceSlice';
import type { RootState } from '../store';

/** Offered when the exercise's card has not played. */
const DEFAULT_MINUTES = 10;

/** In the order of the form. */
const LOG_FORM_FIELDS = ['date', 'maxBpm', 'minutes', 'note'] as const;
export type LogFormField = (typeof LOG_FORM_FIELDS)[number];

/** An entry's editable fields, as typed. */
export type LogFormValues = Record<LogFormField | 'exerciseId', string>;

type LogFormResult =
  { isValid: true; entry: LogEntry } | { isValid: false; invalidFields: LogFormField[] };

export function getEntryFormValues(entry: LogEntry): LogFormValues {
  const { exerciseId, date, maxBpm, minutes, note } = entry;
  return { exerciseId, date, maxBpm: String(maxBpm), minutes: String(minutes), note };
}

/** Returns the highest tempo and the time played on the card, or else the card's tempo. */
export function selectPrefilledValues(
  state: RootState,
  exercise: Exercise,
  today: LocalDate,
): LogFormValues {
  const playedTotal = selectPlayedTotal(state, exercise.id);
  const maxBpm = playedTotal?.highestBpm ?? selectExerciseOptions(state, exercise).bpm;
  const minutes = playedTotal
    ? roundToRange(playedTotal.durationSeconds / secondsInMinute, LOG_MINUTES_RANGE)
    : DEFAULT_MINUTES;
  return {
    exerciseId: exercise.id,
    date: today,
    maxBpm: String(maxBpm),
    minutes: String(minutes),
    note: '',
  };
}

/** Applies the storage schema, and the one rule that only the form has: no date after `today`. */
export function parseLogForm(
  values: LogFormValues,
  { id, createdAt }: Pick<LogEntry, 'id' | 'createdAt'>,
  today: LocalDate,
): LogFormResult {
  const result = logEntrySchema.safeParse({
    id,
    exerciseId: values.exerciseId,
    date: values.date,
    maxBpm: parseTypedInteger(values.maxBpm),
    minutes: parseTypedInteger(values.minutes),
    note: normalizeText(values.note),
    createdAt,
  });
  const isFutureDate = values.date > today;
  if (result.success && !isFutureDate) return { isValid: true, entry: result.data };

  const invalidKeys = new Set(result.error?.issues.map((issue) => issue.path[0]));
  if (isFutureDate) invalidKeys.add('date');
  return {
    isValid: false,
    invalidFields: LOG_FORM_FIELDS.filter((field) => invalidKeys.has(field)),
  };
}
