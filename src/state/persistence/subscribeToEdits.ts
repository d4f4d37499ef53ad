import { STORAGE_AREAS, type StorageArea } from '../../types/storage';
import type { Unsubscribe } from '../../types/subscription';
import type { AppStore, RootState } from '../store';

interface EditListeners {
  /** A save, a deletion or a switch: one action that the user expects to be kept at once. */
  onExplicitEdit: (area: StorageArea) => void;
  /** A change of the metronome setup. A tempo drag makes dozens in a second. */
  onSetupEdit: () => void;
}

const AREA_SELECTORS: Record<StorageArea, (state: RootState) => unknown> = {
  presets: (state) => state.presets.items,
  log: (state) => state.log,
  favorites: (state) => state.favorites,
  settings: (state) => state.settings,
};

export function subscribeToEdits(
  store: AppStore,
  { onExplicitEdit, onSetupEdit }: EditListeners,
): Unsubscribe {
  let latestState = store.getState();

  return store.subscribe(() => {
    const previousState = latestState;
    latestState = store.getState();

    function hasChanged(select: (state: RootState) => unknown): boolean {
      return select(latestState) !== select(previousState);
    }

    const editedArea = STORAGE_AREAS.find((area) => hasChanged(AREA_SELECTORS[area]));
    if (editedArea) {
      onExplicitEdit(editedArea);
    } else if (
      hasChanged((state) => state.metronome) ||
      hasChanged((state) => state.presets.openPresetId)
    ) {
      onSetupEdit();
    }
  });
}
