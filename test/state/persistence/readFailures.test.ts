import { toggleFavorite } from '../../../src/state/slices/favoritesSlice';
import { addLogEntry } from '../../../src/state/slices/logSlice';
import { setBpm } from '../../../src/state/slices/metronomeSlice';
import { addPreset } from '../../../src/state/slices/presetsSlice';
import { setCountInBars } from '../../../src/state/slices/settingsSlice';
import { selectUnreadableAreas } from '../../../src/state/slices/storageSlice';
import type { AppStore, RootState } from '../../../src/state/store';
import { createFakeStorage, type FakeStorage } from '../../fakes/createFakeStorage';
import { READ_FAULTS, rejectReads } from '../../fixtures/readFaults';
import {
  createLogEntry,
  createPreset,
  FAVORITES_KEY,
  FORMAT_1_VALUES,
  JANUARY_LOG_KEY,
  PRESETS_KEY,
  SETTINGS_KEY,
} from '../../fixtures/userData';
import { launchPersistence, loadState, settlePromises } from './launchPersistence';

jest.useFakeTimers();

const INTACT_SUMMARY = { bpm: 96, presetCount: 1, favoriteCount: 1, entryCount: 2 };

function summarizeState({ metronome, presets, favorites, log }: RootState) {
  return {
    bpm: metronome.bpm,
    presetCount: presets.items.length,
    favoriteCount: favorites.length,
    entryCount: log.length,
  };
}

async function editEveryArea(store: AppStore) {
  store.dispatch(addPreset(createPreset()));
  store.dispatch(addLogEntry(createLogEntry()));
  store.dispatch(toggleFavorite('flam'));
  store.dispatch(setBpm(200));
  await jest.runAllTimersAsync();
}

describe.each([
  { key: SETTINGS_KEY, area: 'settings', expectedLoss: { bpm: 120 } },
  { key: PRESETS_KEY, area: 'presets', expectedLoss: { presetCount: 0 } },
  { key: FAVORITES_KEY, area: 'favorites', expectedLoss: { favoriteCount: 0 } },
  { key: JANUARY_LOG_KEY, area: 'log', expectedLoss: { entryCount: 1 } },
] as const)('$key', ({ key, area, expectedLoss }) => {
  describe.each(READ_FAULTS)('with $description', ({ injectFault, readFailure }) => {
    let storage: FakeStorage;

    beforeEach(() => {
      storage = createFakeStorage(FORMAT_1_VALUES);
      injectFault(storage, key);
    });

    test('reports the failure for its area only', async () => {
      const state = await loadState(storage);

      expect(selectUnreadableAreas(state)).toEqual([area]);
      expect(state.storage[area].readFailure).toBe(readFailure);
    });

    test('loads every other key', async () => {
      expect(summarizeState(await loadState(storage))).toEqual({
        ...INTACT_SUMMARY,
        ...expectedLoss,
      });
    });

    test('keeps its bytes through further edits and a failed retry', async () => {
      const originalValue = storage.values.get(key);
      const { store, persistence } = await launchPersistence(storage);

      await editEveryArea(store);

      expect(await persistence.retryArea(area)).toBe(false);
      expect(storage.values.get(key)).toBe(originalValue);
    });

    test('is the only key that a discard removes', async () => {
      const { persistence } = await launchPersistence(storage);

      expect(await persistence.discardUnreadable(area)).toBe(true);
      expect(Object.fromEntries(storage.values)).toEqual({ ...FORMAT_1_VALUES, [key]: undefined });
    });
  });

  test('is merged with the edits made meanwhile after a successful retry', async () => {
    const storage = createFakeStorage(FORMAT_1_VALUES);
    const readSpy = rejectReads(storage, key);
    const { store, persistence } = await launchPersistence(storage);
    await editEveryArea(store);
    readSpy.mockRestore();

    await persistence.retryArea(area);

    const expected = { bpm: 200, presetCount: 2, favoriteCount: 2, entryCount: 3 };
    expect(summarizeState(store.getState())).toEqual(expected);
    expect(summarizeState(await loadState(storage))).toEqual(expected);
  });
});

describe('a key that was unreadable at launch only', () => {
  async function launchWithRejectedRead(key: string) {
    const storage = createFakeStorage(FORMAT_1_VALUES);
    const readSpy = rejectReads(storage, key);
    const app = await launchPersistence(storage);
    readSpy.mockRestore();
    return { storage, ...app };
  }

  test('does not stop a new preset from surviving a kill before any retry', async () => {
    const { storage, store } = await launchWithRejectedRead(PRESETS_KEY);

    store.dispatch(addPreset(createPreset()));
    await settlePromises();

    expect((await loadState(storage)).presets.items).toMatchObject([
      { name: 'Warmup' },
      { name: '変拍子 🥁' },
    ]);
  });

  test('keeps its preset name when a newer preset took the same one', async () => {
    const { store, persistence } = await launchWithRejectedRead(PRESETS_KEY);
    store.dispatch(addPreset(createPreset({ name: '変拍子 🥁' })));

    await persistence.retryArea('presets');

    expect(store.getState().presets.items).toMatchObject([
      { id: 'preset-1', name: '変拍子 🥁 (2)' },
      { name: '変拍子 🥁' },
    ]);
  });

  test('lets a favourite that is now on two pages be removed from both', async () => {
    const { storage, store, persistence } = await launchWithRejectedRead(FAVORITES_KEY);
    store.dispatch(toggleFavorite('five-stroke-roll'));
    await persistence.retryArea('favorites');

    store.dispatch(toggleFavorite('five-stroke-roll'));
    await settlePromises();

    expect((await loadState(storage)).favorites).toEqual([]);
  });

  test('makes a settings edit count as unsaved', async () => {
    const { store, persistence } = await launchWithRejectedRead(SETTINGS_KEY);

    store.dispatch(setCountInBars(1));

    expect(await persistence.waitUntilSaved('settings')).toBe(false);
  });

  test('supplies the settings that were not edited before the retry', async () => {
    const { store, persistence } = await launchWithRejectedRead(SETTINGS_KEY);
    store.dispatch(setCountInBars(1));

    await persistence.retryArea('settings');

    expect(store.getState().settings).toEqual({ language: 'en', countInBars: 1, keepAwake: false });
  });

  test('is loaded instead of removed by a discard', async () => {
    const { store, persistence } = await launchWithRejectedRead(PRESETS_KEY);

    await persistence.discardUnreadable('presets');

    expect(store.getState().presets.items).toMatchObject([{ name: '変拍子 🥁' }]);
  });

  // AsyncStorage on iOS stops listing a key after its file failed to open.
  test('stays unreadable if it is no longer listed', async () => {
    const { storage, persistence } = await launchWithRejectedRead(PRESETS_KEY);
    jest.spyOn(storage, 'getAllKeys').mockResolvedValue([]);

    expect(await persistence.retryArea('presets')).toBe(false);
  });
});

describe('a rejected getAllKeys', () => {
  async function launchWithoutKeyList() {
    const storage = createFakeStorage(FORMAT_1_VALUES);
    const listSpy = jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('cannot list'));
    return { storage, listSpy, ...(await launchPersistence(storage)) };
  }

  test('makes every area unreadable', async () => {
    const { store } = await launchWithoutKeyList();

    expect(selectUnreadableAreas(store.getState())).toEqual([
      'presets',
      'log',
      'favorites',
      'settings',
    ]);
  });

  test('reports no failed save before an edit', async () => {
    const { persistence, onSaveFailure } = await launchWithoutKeyList();

    await persistence.flush();

    expect(onSaveFailure).not.toHaveBeenCalled();
  });

  test('blocks every write', async () => {
    const { storage, store } = await launchWithoutKeyList();

    await editEveryArea(store);

    expect(Object.fromEntries(storage.values)).toEqual(FORMAT_1_VALUES);
  });

  test('makes a new preset count as unsaved', async () => {
    const { store, persistence } = await launchWithoutKeyList();

    store.dispatch(addPreset(createPreset()));

    expect(await persistence.waitUntilSaved('presets')).toBe(false);
  });

  test('makes a discard fail', async () => {
    const { persistence } = await launchWithoutKeyList();

    expect(await persistence.discardUnreadable('presets')).toBe(false);
  });

  test('is resolved for every area by one successful retry', async () => {
    const { storage, listSpy, store, persistence } = await launchWithoutKeyList();
    await editEveryArea(store);
    listSpy.mockRestore();

    await persistence.retryArea('presets');

    expect(summarizeState(await loadState(storage))).toEqual({
      bpm: 200,
      presetCount: 2,
      favoriteCount: 2,
      entryCount: 3,
    });
  });
});

test('reports a key of a later format version as a newer schema', async () => {
  const state = await loadState(
    createFakeStorage({ 'kizami/presets/v2/0': '{"schemaVersion":2}' }),
  );

  expect(state.storage.presets.readFailure).toBe('newerSchema');
});
