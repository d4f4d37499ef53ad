import { applyPreset, setBpm, setHapticsPhone } from '../../../src/state/slices/metronomeSlice';
import { selectPlaybackStatus } from '../../../src/state/slices/playbackSlice';
import {
  addPreset,
  deletePreset,
  overwritePreset,
  renamePreset,
  restorePresets,
  selectIsOpenPresetEdited,
  selectOpenPreset,
  selectPresets,
} from '../../../src/state/slices/presetsSlice';
import { type AppStore, createAppStore } from '../../../src/state/store';
import { createPreset, FULLY_EDITED_STATE } from '../../fixtures/userData';

const WARMUP = createPreset({
  id: 'warmup',
  name: 'Warmup',
  createdAt: '2027-01-01T00:00:00.000Z',
});
const SHUFFLE = createPreset({
  id: 'shuffle',
  name: 'Shuffle',
  createdAt: '2027-01-02T00:00:00.000Z',
});
const updatedAt = '2027-02-01T00:00:00.000Z';

let store: AppStore;

beforeEach(() => {
  store = createAppStore();
  store.dispatch(restorePresets([WARMUP, SHUFFLE]));
});

function getNames() {
  return selectPresets(store.getState()).map(({ name }) => name);
}

test('lists a new preset first, with its name trimmed and in NFC', () => {
  store.dispatch(addPreset(createPreset({ name: '\u3000ト\u3099リル ' })));

  expect(getNames()).toEqual(['ドリル', 'Shuffle', 'Warmup']);
});

test('adds a suffix to a new preset whose name is taken', () => {
  store.dispatch(addPreset(createPreset({ name: 'Warmup' })));

  expect(getNames()).toEqual(['Warmup (2)', 'Shuffle', 'Warmup']);
});

test('adds a suffix when a preset is renamed to the name of another', () => {
  store.dispatch(renamePreset({ id: 'warmup', name: 'Shuffle', updatedAt }));

  expect(getNames()).toEqual(['Shuffle', 'Shuffle (2)']);
});

test('adds no suffix when a preset is renamed to its own name', () => {
  store.dispatch(renamePreset({ id: 'warmup', name: 'Warmup', updatedAt }));

  expect(getNames()).toEqual(['Shuffle', 'Warmup']);
});

test('changes only state and updatedAt on overwrite', () => {
  store.dispatch(overwritePreset({ id: 'warmup', state: FULLY_EDITED_STATE, updatedAt }));

  expect(selectPresets(store.getState())).toEqual([
    SHUFFLE,
    { ...WARMUP, state: FULLY_EDITED_STATE, updatedAt },
  ]);
});

test('restores a deleted preset at its previous index', () => {
  store.dispatch(deletePreset('warmup'));
  store.dispatch(restorePresets([WARMUP]));

  expect(getNames()).toEqual(['Shuffle', 'Warmup']);
});

describe('an opened preset', () => {
  beforeEach(() => {
    store.dispatch(applyPreset(WARMUP));
  });

  test('becomes the open preset', () => {
    expect(selectOpenPreset(store.getState())).toEqual(WARMUP);
  });

  test('does not start playback', () => {
    expect(selectPlaybackStatus(store.getState())).toBe('idle');
  });

  test('is edited after a tempo change', () => {
    store.dispatch(setBpm(121));

    expect(selectIsOpenPresetEdited(store.getState())).toBe(true);
  });

  test('is not edited once the tempo is changed back', () => {
    store.dispatch(setBpm(121));
    store.dispatch(setBpm(120));

    expect(selectIsOpenPresetEdited(store.getState())).toBe(false);
  });

  test('is not edited by a device switch', () => {
    store.dispatch(setHapticsPhone(true));

    expect(selectIsOpenPresetEdited(store.getState())).toBe(false);
  });

  test('is closed by its deletion', () => {
    store.dispatch(deletePreset('warmup'));

    expect(selectOpenPreset(store.getState())).toBeNull();
  });

  test('is open again after its deletion is undone', () => {
    store.dispatch(deletePreset('warmup'));
    store.dispatch(restorePresets([WARMUP]));

    expect(selectOpenPreset(store.getState())).toEqual(WARMUP);
  });
});
