import { toggleFavorite } from '../../../src/state/slices/favoritesSlice';
import { setBpm } from '../../../src/state/slices/metronomeSlice';
import { startPlayback } from '../../../src/state/slices/playbackSlice';
import { addPreset } from '../../../src/state/slices/presetsSlice';
import { selectUnreadableAreas } from '../../../src/state/slices/storageSlice';
import { createAppStore } from '../../../src/state/store';
import { createFakeStorage } from '../../fakes/createFakeStorage';
import { createPreset, FORMAT_1_VALUES, PRESETS_KEY, SETTINGS_KEY } from '../../fixtures/userData';
import { delayNextWrite, launchPersistence, loadState, settlePromises } from './launchPersistence';

jest.useFakeTimers();

test('removes every key, including corrupt ones and those of a newer version', async () => {
  const storage = createFakeStorage({
    ...FORMAT_1_VALUES,
    [PRESETS_KEY]: '{',
    'kizami/goals/v2': '{"schemaVersion":2}',
  });
  const { persistence } = await launchPersistence(storage);

  await persistence.removeAllData();
  await jest.runAllTimersAsync();

  expect(storage.values.size).toBe(0);
});

test('returns a playing app to the state of a first launch', async () => {
  const { store, persistence } = await launchPersistence(createFakeStorage(FORMAT_1_VALUES));
  store.dispatch(startPlayback({ kind: 'metronome' }));

  await persistence.removeAllData();

  expect(store.getState()).toEqual(createAppStore().getState());
});

test('cancels a debounced write', async () => {
  const storage = createFakeStorage();
  const { store, persistence } = await launchPersistence(storage);
  store.dispatch(setBpm(200));

  await persistence.removeAllData();
  await jest.runAllTimersAsync();

  expect(storage.values.size).toBe(0);
});

test('removes the key of a write that was in flight', async () => {
  const storage = createFakeStorage();
  const { store, persistence } = await launchPersistence(storage);
  delayNextWrite(storage, 1000);
  store.dispatch(toggleFavorite('flam'));
  await settlePromises();

  void persistence.removeAllData();
  await jest.runAllTimersAsync();

  expect(storage.values.size).toBe(0);
});

test('saves later edits without restoring old data', async () => {
  const storage = createFakeStorage(FORMAT_1_VALUES);
  const { store, persistence } = await launchPersistence(storage);
  await persistence.removeAllData();

  store.dispatch(addPreset(createPreset()));
  await settlePromises();

  expect(await loadState(storage)).toMatchObject({
    presets: { items: [{ name: 'Warmup' }] },
    favorites: [],
    log: [],
  });
});

test('keeps the data in memory when storage rejects the reset', async () => {
  const storage = createFakeStorage(FORMAT_1_VALUES);
  const { store, persistence } = await launchPersistence(storage);
  storage.setRejecting(true);

  expect(await persistence.removeAllData()).toBe(false);
  expect(store.getState().log).toHaveLength(2);
});

test('clears the read failure of a key that was removed before a rejected removal', async () => {
  const storage = createFakeStorage({ [PRESETS_KEY]: '{', [SETTINGS_KEY]: '{' });
  const { store, persistence } = await launchPersistence(storage);
  const { removeItem } = storage;
  jest
    .spyOn(storage, 'removeItem')
    .mockImplementationOnce(removeItem)
    .mockRejectedValueOnce(new Error('cannot remove'));

  await persistence.removeAllData();

  expect(selectUnreadableAreas(store.getState())).toEqual(['settings']);
});

test('writes back the removed keys when a later removal is rejected', async () => {
  const storage = createFakeStorage(FORMAT_1_VALUES);
  const { persistence } = await launchPersistence(storage);
  const { removeItem } = storage;
  jest
    .spyOn(storage, 'removeItem')
    .mockImplementationOnce(removeItem)
    .mockImplementationOnce(removeItem)
    .mockRejectedValue(new Error('cannot remove'));

  await persistence.removeAllData();

  expect(Object.fromEntries(storage.values)).toEqual(FORMAT_1_VALUES);
});
