import { createSelector, createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { Preset } from '../../types/userData';
import { isDeepEqual } from '../../utils/isDeepEqual';
import { mergeById } from '../../utils/mergeById';
import { getUniquePresetName } from '../../utils/presetName';
import { normalizeText } from '../../utils/text';
import { resetAllData } from '../resetAllData';
import { applyPreset, metronomeSlice, selectMetronome } from './metronomeSlice';

interface PresetsState {
  /** Newest first. Names are unique. */
  items: Preset[];
  /** The preset last opened or saved. It outlives a deletion, so that Undo reopens the preset. */
  openPresetId: string | null;
}

const initialState: PresetsState = { items: [], openPresetId: null };

function getNames(presets: readonly Preset[]): Set<string> {
  return new Set(presets.map(({ name }) => name));
}

/** Among presets with one name, the first keeps it and the others take a suffix. */
function renameDuplicates(presets: readonly Preset[]): Preset[] {
  const takenNames = getNames(presets);
  const visitedNames = new Set<string>();
  return presets.map((preset) => {
    if (!visitedNames.has(preset.name)) {
      visitedNames.add(preset.name);
      return preset;
    }
    const name = getUniquePresetName(preset.name, takenNames);
    takenNames.add(name);
    return { ...preset, name };
  });
}

export const presetsSlice = createSlice({
  name: 'presets',
  initialState,
  reducers: {
    /** `name` must have passed `getPresetNameError`, here and in `renamePreset`. */
    addPreset(state, { payload }: PayloadAction<Preset>) {
      const { items } = current(state);
      const name = getUniquePresetName(normalizeText(payload.name), getNames(items));
      return { items: [{ ...payload, name }, ...items], openPresetId: payload.id };
    },
    renamePreset(state, { payload }: PayloadAction<Pick<Preset, 'id' | 'name' | 'updatedAt'>>) {
      const otherPresets = current(state).items.filter(({ id }) => id !== payload.id);
      const preset = state.items.find(({ id }) => id === payload.id);
      if (!preset) return;
      preset.name = getUniquePresetName(normalizeText(payload.name), getNames(otherPresets));
      preset.updatedAt = payload.updatedAt;
    },
    overwritePreset(state, { payload }: PayloadAction<Pick<Preset, 'id' | 'state' | 'updatedAt'>>) {
      const preset = state.items.find(({ id }) => id === payload.id);
      if (!preset) return;
      preset.state = payload.state;
      preset.updatedAt = payload.updatedAt;
      state.openPresetId = preset.id;
    },
    deletePreset(state, { payload: id }: PayloadAction<string>) {
      state.items = current(state).items.filter((preset) => preset.id !== id);
    },
    /** Adds loaded presets, or a deleted one for Undo. Their names may have been reused since. */
    restorePresets(state, { payload }: PayloadAction<Preset[]>) {
      const oldestFirst = mergeById(current(state).items, payload, ({ id }) => id).sort(
        (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt),
      );
      state.items = renameDuplicates(oldestFirst).reverse();
    },
    restoreOpenPresetId(state, { payload }: PayloadAction<string | null>) {
      state.openPresetId = payload;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(applyPreset, (state, { payload: preset }) => {
        state.openPresetId = preset.id;
      })
      .addCase(resetAllData, () => initialState);
  },
  selectors: {
    selectPresets: (state) => state.items,
    selectOpenPreset: createSelector(
      [(state: PresetsState) => state],
      ({ items, openPresetId }) => items.find(({ id }) => id === openPresetId) ?? null,
    ),
  },
});

export const {
  addPreset,
  renamePreset,
  overwritePreset,
  deletePreset,
  restorePresets,
  restoreOpenPresetId,
} = presetsSlice.actions;
export const { selectPresets, selectOpenPreset } = presetsSlice.selectors;

/** Whether opening the open preset again would change the setup. False if no preset is open. */
export const selectIsOpenPresetEdited = createSelector(
  [selectOpenPreset, selectMetronome],
  (preset, metronome) =>
    preset !== null &&
    !isDeepEqual(metronomeSlice.reducer(metronome, applyPreset(preset)), metronome),
);
