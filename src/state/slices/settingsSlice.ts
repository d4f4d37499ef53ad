import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { COUNT_IN_BARS_RANGE } from '../../constants/limits';
import type { Language } from '../../types/language';
import type { Settings } from '../../types/userData';
import { clampToRange } from '../../utils/range';
import { resetAllData } from '../resetAllData';

const initialState: Settings = { language: 'ja', countInBars: 0, keepAwake: true };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    restoreSettings: (_state, action: PayloadAction<Settings>) => action.payload,
    setLanguage(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    setCountInBars(state, action: PayloadAction<number>) {
      state.countInBars = clampToRange(action.payload, COUNT_IN_BARS_RANGE);
    },
    setKeepAwake(state, action: PayloadAction<boolean>) {
      state.keepAwake = action.payload;
    },
  },
  extraReducers(builder) {
    // The first-launch language depends on the device, so the caller sets it.
    builder.addCase(resetAllData, ({ language }) => ({ ...initialState, language }));
  },
  selectors: {
    selectLanguage: (state) => state.language,
    selectCountInBars: (state) => state.countInBars,
    selectKeepAwake: (state) => state.keepAwake,
  },
});

export const { restoreSettings, setLanguage, setCountInBars, setKeepAwake } = settingsSlice.actions;
export const { selectLanguage, selectCountInBars, selectKeepAwake } = settingsSlice.selectors;
