import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { favoritesSlice } from './slices/favoritesSlice';
import { logSlice } from './slices/logSlice';
import { metronomeSlice } from './slices/metronomeSlice';
import { playbackSlice } from './slices/playbackSlice';
import { practiceSlice } from './slices/practiceSlice';
import { presetsSlice } from './slices/presetsSlice';
import { settingsSlice } from './slices/settingsSlice';
import { storageSlice } from './slices/storageSlice';

const rootReducer = combineSlices(
  favoritesSlice,
  logSlice,
  metronomeSlice,
  playbackSlice,
  practiceSlice,
  presetsSlice,
  settingsSlice,
  storageSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;
export type AppDispatch = AppStore['dispatch'];

export function createAppStore(preloadedState?: Partial<RootState>): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    // Both development checks walk the whole log on every action, which stalls a tempo drag.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
