import { createSelector, createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { LogEntry } from '../../types/userData';
import { mergeById } from '../../utils/mergeById';
import { resetAllData } from '../resetAllData';

/** The entries are in no particular order. */
const initialState: LogEntry[] = [];

const getPersonalBests = createSelector(
  [(entries: LogEntry[]) => entries],
  (entries): ReadonlyMap<string, number> => {
    const bpmByExerciseId = new Map<string, number>();
    for (const { exerciseId, maxBpm } of entries) {
      if (maxBpm > (bpmByExerciseId.get(exerciseId) ?? 0)) bpmByExerciseId.set(exerciseId, maxBpm);
    }
    return bpmByExerciseId;
  },
);

export const logSlice = createSlice({
  name: 'log',
  initialState,
  // The reducers read `current(entries)`: iterating the draft would create a proxy for each entry.
  reducers: {
    addLogEntry: (entries, { payload }: PayloadAction<LogEntry>) => [...current(entries), payload],
    updateLogEntry: (entries, { payload }: PayloadAction<Omit<LogEntry, 'createdAt'>>) =>
      current(entries).map((entry) =>
        entry.id === payload.id ? { ...payload, createdAt: entry.createdAt } : entry,
      ),
    deleteLogEntry: (entries, { payload: id }: PayloadAction<string>) =>
      current(entries).filter((entry) => entry.id !== id),
    /** Adds loaded entries, or a deleted one for Undo. */
    restoreLogEntries: (entries, { payload }: PayloadAction<LogEntry[]>) =>
      mergeById(current(entries), payload, (entry) => entry.id),
  },
  extraReducers(builder) {
    builder.addCase(resetAllData, () => initialState);
  },
  selectors: {
    selectLogEntries: (entries) => entries,
    /** Returns the highest logged BPM of an exercise, or null if it has no entry. */
    selectPersonalBest: (entries, exerciseId: string) =>
      getPersonalBests(entries).get(exerciseId) ?? null,
  },
});

export const { addLogEntry, updateLogEntry, deleteLogEntry, restoreLogEntries } = logSlice.actions;
export const { selectLogEntries, selectPersonalBest } = logSlice.selectors;
