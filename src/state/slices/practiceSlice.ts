import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { clampBpm } from '../../rhythm/tempo';
import type { Exercise } from '../../types/exercise';
import type { ExerciseOptions, PlayedInterval } from '../../types/playback';
import { resetAllData } from '../resetAllData';

interface PlayedTotal {
  highestBpm: number;
  durationSeconds: number;
}

/** Both records are keyed by exercise id, and last until the app closes. */
interface PracticeState {
  editedOptions: Record<string, Partial<ExerciseOptions>>;
  playedTotals: Record<string, PlayedTotal | null>;
}

const initialState: PracticeState = { editedOptions: {}, playedTotals: {} };

export const practiceSlice = createSlice({
  name: 'practice',
  initialState,
  reducers: {
    updateExerciseOptions(
      state,
      { payload }: PayloadAction<{ exerciseId: string } & Partial<ExerciseOptions>>,
    ) {
      const { exerciseId, ...changes } = payload;
      if (changes.bpm !== undefined) changes.bpm = clampBpm(changes.bpm);
      state.editedOptions[exerciseId] = { ...state.editedOptions[exerciseId], ...changes };
    },
    addPlayedInterval(state, { payload }: PayloadAction<PlayedInterval>) {
      const total = state.playedTotals[payload.exerciseId];
      state.playedTotals[payload.exerciseId] = {
        highestBpm: Math.max(total?.highestBpm ?? 0, payload.bpm),
        durationSeconds: (total?.durationSeconds ?? 0) + payload.durationSeconds,
      };
    },
    clearPlayedTotal(state, { payload: exerciseId }: PayloadAction<string>) {
      state.playedTotals[exerciseId] = null;
    },
  },
  extraReducers(builder) {
    builder.addCase(resetAllData, () => initialState);
  },
  selectors: {
    selectExerciseOptions: createSelector(
      [
        (state: PracticeState, exercise: Exercise) => state.editedOptions[exercise.id],
        (_state: PracticeState, exercise: Exercise) => exercise.suggestedBpm,
      ],
      (editedOptions, suggestedBpm): ExerciseOptions => ({
        bpm: suggestedBpm,
        isClickOn: true,
        isSwapped: false,
        ...editedOptions,
      }),
    ),
    /** Null if the card has not played since it was cleared. Changes each second while it plays. */
    selectPlayedTotal: (state, exerciseId: string) => state.playedTotals[exerciseId] ?? null,
  },
});

export const { updateExerciseOptions, addPlayedInterval, clearPlayedTotal } = practiceSlice.actions;
export const { selectExerciseOptions, selectPlayedTotal } = practiceSlice.selectors;
