import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { createAreaStorage } from '../../services/storage/createAreaStorage';
import { SETTINGS_KEY } from '../../services/storage/storageKeys';
import { storedSettingsSchema } from '../../services/storage/userDataSchemas';
import type { StoredSettings } from '../../types/userData';
import { isDeepEqual } from '../../utils/isDeepEqual';
import { restoreMetronome } from '../slices/metronomeSlice';
import { restoreOpenPresetId } from '../slices/presetsSlice';
import { restoreSettings } from '../slices/settingsSlice';
import type { AppStore } from '../store';
import type { AreaBinding } from './AreaBinding';

export function createSettingsBinding(store: AppStore, storage: KeyValueStorage): AreaBinding {
  const areaStorage = createAreaStorage(storage, 'settings', storedSettingsSchema);
  /** The value last loaded or saved, and the defaults until then. */
  let baseline = getCurrentSettings();
  let isDirty = false;

  function getCurrentSettings(): StoredSettings {
    const { settings, metronome, presets } = store.getState();
    return { ...settings, lastState: metronome, openPresetId: presets.openPresetId };
  }

  /** A field that was edited while the key was unreadable keeps its edited value. */
  function restoreUneditedFields(stored: StoredSettings): void {
    const current = getCurrentSettings();

    function mergeField<Field extends keyof StoredSettings>(field: Field): StoredSettings[Field] {
      return isDeepEqual(current[field], baseline[field]) ? stored[field] : current[field];
    }

    store.dispatch(restoreMetronome(mergeField('lastState')));
    store.dispatch(restoreOpenPresetId(mergeField('openPresetId')));
    store.dispatch(
      restoreSettings({
        language: mergeField('language'),
        countInBars: mergeField('countInBars'),
        keepAwake: mergeField('keepAwake'),
      }),
    );
  }

  return {
    areaStorage,
    async load() {
      const stored = (await areaStorage.readNewValues()).get(SETTINGS_KEY);
      if (!stored) return;
      restoreUneditedFields(stored);
      baseline = stored;
    },
    async save() {
      const current = getCurrentSettings();
      if (!isDirty && isDeepEqual(current, baseline)) return;
      await areaStorage.writeValue(SETTINGS_KEY, current);
      baseline = current;
      isDirty = false;
    },
    markDirty() {
      isDirty = true;
    },
  };
}
