import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import {
  FAVORITES_FORMAT,
  LOG_FORMAT,
  PRESETS_FORMAT,
} from '../../services/storage/collectionFormats';
import type { StorageArea } from '../../types/storage';
import { restoreFavorites } from '../slices/favoritesSlice';
import { restoreLogEntries } from '../slices/logSlice';
import { restorePresets } from '../slices/presetsSlice';
import type { AppStore } from '../store';
import type { AreaBinding } from './AreaBinding';
import { createCollectionBinding } from './createCollectionBinding';
import { createSettingsBinding } from './createSettingsBinding';

export function createAreaBindings(
  store: AppStore,
  storage: KeyValueStorage,
): Record<StorageArea, AreaBinding> {
  return {
    presets: createCollectionBinding({
      storage,
      format: PRESETS_FORMAT,
      getItems: () => store.getState().presets.items,
      restoreItems: (presets) => store.dispatch(restorePresets(presets)),
    }),
    log: createCollectionBinding({
      storage,
      format: LOG_FORMAT,
      getItems: () => store.getState().log,
      restoreItems: (entries) => store.dispatch(restoreLogEntries(entries)),
    }),
    favorites: createCollectionBinding({
      storage,
      format: FAVORITES_FORMAT,
      getItems: () => store.getState().favorites,
      restoreItems: (favorites) => store.dispatch(restoreFavorites(favorites)),
    }),
    settings: createSettingsBinding(store, storage),
  };
}
