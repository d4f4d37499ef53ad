import fc from 'fast-check';
import { DEFAULT_METRONOME_STATE } from '../../../src/constants/defaultMetronomeState';
import { applyPreset, restoreMetronome } from '../../../src/state/slices/metronomeSlice';
import { addPreset } from '../../../src/state/slices/presetsSlice';
import { createFakeStorage } from '../../fakes/createFakeStorage';
import format1 from '../../fixtures/storageFormat1.json';
import {
  createPreset,
  DECEMBER_LOG_KEY,
  FAVORITES_KEY,
  FORMAT_1_VALUES,
  FULLY_EDITED_STATE,
  JANUARY_LOG_KEY,
  PRESETS_KEY,
  SETTINGS_KEY,
} from '../../fixtures/userData';
import { metronomeStateArbitrary } from '../../support/metronomeStateArbitrary';
import {
  launchPersistence,
  loadState,
  recordWrittenKeys,
  settlePromises,
  startLoading,
} from './launchPersistence';

jest.useFakeTimers();

test('opens the fixture of format version 1', async () => {
  const state = await loadState(createFakeStorage(FORMAT_1_VALUES));

  expect(state).toMatchObject({
    settings: { language: 'en', countInBars: 2, keepAwake: false },
    metronome: format1[SETTINGS_KEY].lastState,
    presets: {
      items: format1[PRESETS_KEY].items,
      openPresetId: '3f0c1a52-7d1e-4b8a-9c64-0e5b2f7a9d11',
    },
    favorites: format1[FAVORITES_KEY].items,
    log: [...format1[DECEMBER_LOG_KEY].items, ...format1[JANUARY_LOG_KEY].items],
  });
});

test('starts a fresh install with the default settings in the default language', async () => {
  const { store } = await launchPersistence(createFakeStorage(), 'en');

  expect(store.getState().settings).toEqual({ language: 'en', countInBars: 0, keepAwake: true });
});

test.each([
  ['a fresh install', {}],
  ['stored data', FORMAT_1_VALUES],
])('writes nothing when launched on %s', async (_description, values) => {
  const storage = createFakeStorage(values);
  const writtenKeys = recordWrittenKeys(storage);

  await launchPersistence(storage, 'en');
  await jest.runAllTimersAsync();

  expect(writtenKeys).toEqual([]);
});

test('writes nothing while a read is pending', async () => {
  const storage = createFakeStorage(FORMAT_1_VALUES);
  const writtenKeys = recordWrittenKeys(storage);
  jest.spyOn(storage, 'getItem').mockReturnValueOnce(new Promise(() => undefined));
  const { store } = startLoading(storage);

  store.dispatch(addPreset(createPreset()));
  await jest.runAllTimersAsync();

  expect(writtenKeys).toEqual([]);
});

test('merges a preset saved during loading with the stored ones', async () => {
  const storage = createFakeStorage(FORMAT_1_VALUES);
  const { store } = startLoading(storage);

  store.dispatch(addPreset(createPreset()));
  await settlePromises();

  expect((await loadState(storage)).presets.items).toMatchObject([
    { name: 'Warmup' },
    { name: '変拍子 🥁' },
  ]);
});

test('restores any legal setup after a relaunch', async () => {
  await fc.assert(
    fc.asyncProperty(metronomeStateArbitrary, async (state) => {
      const storage = createFakeStorage();
      const { store, persistence } = await launchPersistence(storage);

      store.dispatch(restoreMetronome(state));
      await persistence.flush();

      expect((await loadState(storage)).metronome).toEqual(state);
    }),
    { seed: 1, numRuns: 100 },
  );
});

describe('a preset with every field changed, opened after a relaunch', () => {
  async function openPresetAfterRelaunch() {
    const storage = createFakeStorage();
    const firstLaunch = await launchPersistence(storage);
    firstLaunch.store.dispatch(addPreset(createPreset({ state: FULLY_EDITED_STATE })));
    await settlePromises();
    const { store } = await launchPersistence(storage);
    store.dispatch(applyPreset(store.getState().presets.items[0]));
    return store;
  }

  test('gives the saved state, apart from the three device switches', async () => {
    const store = await openPresetAfterRelaunch();

    expect(store.getState().metronome).toEqual({
      ...FULLY_EDITED_STATE,
      hapticsPhone: false,
      hapticsWatch: false,
      liveStatus: true,
    });
  });

  test('leaves no trainer or poly on once a plain preset is opened', async () => {
    const store = await openPresetAfterRelaunch();

    store.dispatch(applyPreset(createPreset({ id: 'plain' })));

    expect(store.getState().metronome).toEqual(DEFAULT_METRONOME_STATE);
  });
});
