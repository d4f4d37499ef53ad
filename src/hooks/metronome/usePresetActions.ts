import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../state/hooks';
import { selectMetronome } from '../../state/slices/metronomeSlice';
import * as presets from '../../state/slices/presetsSlice';
import type { Preset } from '../../types/userData';
import { useSavedToast } from '../useSavedToast';

interface PresetActions {
  saveCurrentSetup: (name: string) => void;
  renamePreset: (preset: Preset, name: string) => void;
  overwritePreset: (preset: Preset) => void;
  deletePreset: (preset: Preset) => void;
}

/** Each action reports its result in a toast, with Undo where it removes data. */
export function usePresetActions(): PresetActions {
  const { t } = useTranslation();
  const store = useAppStore();
  const showSavedToast = useSavedToast('presets');

  /** Differs from the typed name when the reducer added a suffix. */
  function getStoredName(id: string): string | undefined {
    return presets.selectPresets(store.getState()).find((preset) => preset.id === id)?.name;
  }

  return {
    saveCurrentSetup(name) {
      const id = randomUUID();
      const state = selectMetronome(store.getState());
      const createdAt = new Date().toISOString();
      store.dispatch(presets.addPreset({ id, name, state, createdAt, updatedAt: createdAt }));
      showSavedToast({ message: t('presets.saved', { name: getStoredName(id) }) });
    },
    renamePreset({ id }, name) {
      store.dispatch(presets.renamePreset({ id, name, updatedAt: new Date().toISOString() }));
      showSavedToast({ message: t('presets.renamed', { name: getStoredName(id) }) });
    },
    overwritePreset(preset) {
      const state = selectMetronome(store.getState());
      const previousOpenId = presets.selectOpenPreset(store.getState())?.id ?? null;
      const updatedAt = new Date().toISOString();
      store.dispatch(presets.overwritePreset({ id: preset.id, state, updatedAt }));
      showSavedToast({
        message: t('presets.overwritten', { name: preset.name }),
        action: {
          label: t('common.undo'),
          onPress() {
            store.dispatch(presets.overwritePreset(preset));
            store.dispatch(presets.restoreOpenPresetId(previousOpenId));
          },
        },
      });
    },
    deletePreset(preset) {
      store.dispatch(presets.deletePreset(preset.id));
      showSavedToast({
        message: t('presets.deleted', { name: preset.name }),
        action: {
          label: t('common.undo'),
          onPress: () => store.dispatch(presets.restorePresets([preset])),
        },
      });
    },
  };
}
