import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Favorite } from '../../types/userData';
import { mergeById } from '../../utils/mergeById';
import { resetAllData } from '../resetAllData';

const initialState: Favorite[] = [];

export const favoritesSlice = createSlice({
  name: 'favorites',
  initialState,
  reducers: {
    toggleFavorite: {
      prepare: (exerciseId: string) => ({
        payload: { exerciseId, addedAt: new Date().toISOString() },
      }),
      reducer(favorites, { payload }: PayloadAction<Favorite>) {
        const index = favorites.findIndex(({ exerciseId }) => exerciseId === payload.exerciseId);
        if (index === -1) favorites.push(payload);
        else favorites.splice(index, 1);
      },
    },
    restoreFavorites: (favorites, action: PayloadAction<Favorite[]>) =>
      mergeById(favorites, action.payload, (favorite) => favorite.exerciseId),
  },
  extraReducers(builder) {
    builder.addCase(resetAllData, () => initialState);
  },
  selectors: {
    selectFavoriteIds: createSelector(
      [(favorites: Favorite[]) => favorites],
      (favorites): ReadonlySet<string> => new Set(favorites.map(({ exerciseId }) => exerciseId)),
    ),
    selectIsFavorite: (favorites, exerciseId: string) =>
      favorites.some((favorite) => favorite.exerciseId === exerciseId),
  },
});

export const { toggleFavorite, restoreFavorites } = favoritesSlice.actions;
export const { selectFavoriteIds, selectIsFavorite } = favoritesSlice.selectors;
