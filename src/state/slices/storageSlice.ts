import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  type ReadFailure,
  STORAGE_AREAS,
  type StorageArea,
  type StorageAreaStatus,
} from '../../types/storage';
import { resetAllData } from '../resetAllData';

type StorageState = Record<StorageArea, StorageAreaStatus>;

const OK_STATUS: StorageAreaStatus = { readFailure: null, hasUnsavedChanges: false };

const initialState: StorageState = {
  settings: OK_STATUS,
  presets: OK_STATUS,
  favorites: OK_STATUS,
  log: OK_STATUS,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    setReadFailure(
      state,
      { payload }: PayloadAction<{ area: StorageArea; readFailure: ReadFailure | null }>,
    ) {
      state[payload.area].readFailure = payload.readFailure;
    },
    setSaveResult(state, { payload }: PayloadAction<{ area: StorageArea; isSaved: boolean }>) {
      state[payload.area].hasUnsavedChanges = !payload.isSaved;
    },
  },
  extraReducers(builder) {
    builder.addCase(resetAllData, () => initialState);
  },
  selectors: {
    selectStorageStatus: (state, area: StorageArea) => state[area],
    selectUnreadableAreas: createSelector([(state: StorageState) => state], (state) =>
      STORAGE_AREAS.filter((area) => state[area].readFailure !== null),
    ),
  },
});

export const { setReadFailure, setSaveResult } = storageSlice.actions;
export const { selectStorageStatus, selectUnreadableAreas } = storageSlice.selectors;
