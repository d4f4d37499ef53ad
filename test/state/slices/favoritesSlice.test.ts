import {
  selectFavoriteIds,
  selectIsFavorite,
  toggleFavorite,
} from '../../../src/state/slices/favoritesSlice';
import { createAppStore } from '../../../src/state/store';

test('adds a favourite on the first toggle', () => {
  const store = createAppStore();

  store.dispatch(toggleFavorite('flam'));

  expect(selectIsFavorite(store.getState(), 'flam')).toBe(true);
});

test('removes only the favourite that is toggled again', () => {
  const store = createAppStore();
  store.dispatch(toggleFavorite('flam'));
  store.dispatch(toggleFavorite('drag'));

  store.dispatch(toggleFavorite('flam'));

  expect(selectFavoriteIds(store.getState())).toEqual(new Set(['drag']));
});
