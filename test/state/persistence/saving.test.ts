import { createStoredValues } from '../../../dev/sampleData/createStoredValues';
import { toggleFavorite } from '../../../src/state/slices/favoritesSlice';
import {
  addLogEntry,
  deleteLogEntry,
  restoreLogEntries,
  updateLogEntry,
} from '../../../src/state/slices/logSlice';
import { setBpm } from '../../../src/state/slices/metronomeSlice';
import { addPreset } from '../../../src/state/slices/presetsSlice';
import { setCountInBars } from '../../../src/state/slices/settingsSlice';
import { createFakeStorage } from '../../fakes/createFakeStorage';
import {
  createLogEntries,
  createLogEntry,
  createPreset,
  FAVORITES_KEY,
  FORMAT_1_VALUES,
  JANUARY_LOG_KEY,
  PRESETS_KEY,
  SETTINGS_KEY,
} from '../../fixtures/userData';
import {
  delayNextWrite,
  launchPersistence,
  loadState,
  recordWrittenKeys,
  settlePromises,
} from './launchPersistence';

jest.useFakeTimers();

async function launchWithValues(values = FORMAT_1_VALUES) {
  const storage = createFakeStorage(values);
  return { storage, ...(await launchPersistence(storage)) };
}

test.each([
  { action: addPreset(createPreset()), expectedKeys: [PRESETS_KEY, SETTINGS_KEY] },
  { action: addLogEntry(createLogEntry()), expectedKeys: [JANUARY_LOG_KEY] },
  { action: toggleFavorite('flam'), expectedKeys: [FAVORITES_KEY] },
  { action: setCountInBars(1), expectedKeys: [SETTINGS_KEY] },
])('writes $action.type without a debounce', async ({ action, expectedKeys }) => {
  const { storage, store } = await launchWithValues();
  const writtenKeys = recordWrittenKeys(storage);

  store.dispatch(action);
  await settlePromises();

  expect(writtenKeys).toEqual(expectedKeys);
});

test('writes a tempo drag once, to the settings key only', async () => {
  const { storage, store } = await launchWithValues();
  const writtenKeys = recordWrittenKeys(storage);

  store.dispatch(setBpm(121));
  await jest.advanceTimersByTimeAsync(400);
  store.dispatch(setBpm(122));
  await jest.advanceTimersByTimeAsync(400);
  store.dispatch(setBpm(123));
  await jest.advanceTimersByTimeAsync(500);

  expect(writtenKeys).toEqual([SETTINGS_KEY]);
});

test('does not let a slow write overwrite a later one', async () => {
  const { storage, store } = await launchWithValues();
  delayNextWrite(storage, 1000);

  store.dispatch(setCountInBars(0));
  await settlePromises();
  store.dispatch(setCountInBars(1));
  await jest.runAllTimersAsync();

  expect((await loadState(storage)).settings.countInBars).toBe(1);
});

test('saves an entry added while its page is being written', async () => {
  const { storage, store } = await launchWithValues({});
  delayNextWrite(storage, 1000);

  store.dispatch(addLogEntry(createLogEntry({ id: 'first' })));
  await settlePromises();
  store.dispatch(addLogEntry(createLogEntry({ id: 'second' })));
  await jest.runAllTimersAsync();

  expect((await loadState(storage)).log).toMatchObject([{ id: 'first' }, { id: 'second' }]);
});

test('writes nothing after stop', async () => {
  const { storage, store, persistence } = await launchWithValues({});
  store.dispatch(setBpm(90));

  persistence.stop();
  store.dispatch(toggleFavorite('flam'));
  await jest.runAllTimersAsync();

  expect(storage.values.size).toBe(0);
});

describe('pages', () => {
  const oneEntryValues = createStoredValues({ log: [createLogEntry()] });

  test('keeps an entry in the key of its createdAt month when its date is edited', async () => {
    const { storage, store } = await launchWithValues(oneEntryValues);
    const writtenKeys = recordWrittenKeys(storage);

    store.dispatch(updateLogEntry(createLogEntry({ date: '2026-11-30' })));
    await settlePromises();

    expect(writtenKeys).toEqual([JANUARY_LOG_KEY]);
  });

  test('removes the key of a page whose last entry is deleted', async () => {
    const { storage, store } = await launchWithValues(oneEntryValues);

    store.dispatch(deleteLogEntry('entry-1'));
    await settlePromises();

    expect(storage.values.size).toBe(0);
  });

  test('stores a deleted entry again after Undo', async () => {
    const { storage, store } = await launchWithValues(oneEntryValues);
    store.dispatch(deleteLogEntry('entry-1'));
    await settlePromises();

    store.dispatch(restoreLogEntries([createLogEntry()]));
    await settlePromises();

    expect((await loadState(storage)).log).toEqual([createLogEntry()]);
  });

  test('deletes from the first of three pages with a single write', async () => {
    const { storage, store } = await launchWithValues(
      createStoredValues({ log: createLogEntries(1200) }),
    );
    const writtenKeys = recordWrittenKeys(storage);

    store.dispatch(deleteLogEntry('entry-0'));
    await settlePromises();

    expect(writtenKeys).toEqual([JANUARY_LOG_KEY]);
    expect((await loadState(storage)).log).toHaveLength(1199);
  });

  test('refuses to write an invalid entry, which would corrupt its page', async () => {
    const { storage, store, onSaveFailure } = await launchWithValues();

    store.dispatch(addLogEntry(createLogEntry({ minutes: NaN })));
    await settlePromises();

    expect(onSaveFailure).toHaveBeenCalledWith('log');
    expect(storage.values.get(JANUARY_LOG_KEY)).toBe(FORMAT_1_VALUES[JANUARY_LOG_KEY]);
  });
});

describe('a rejected write', () => {
  async function addEntryWhileRejecting() {
    const app = await launchWithValues({});
    app.storage.setRejecting(true);
    app.store.dispatch(addLogEntry(createLogEntry()));
    await settlePromises();
    return app;
  }

  test('is reported', async () => {
    const { onSaveFailure, persistence } = await addEntryWhileRejecting();

    expect(onSaveFailure.mock.calls).toEqual([['log']]);
    expect(await persistence.waitUntilSaved('log')).toBe(false);
  });

  test('keeps the value in memory', async () => {
    const { store } = await addEntryWhileRejecting();

    expect(store.getState().log).toEqual([createLogEntry()]);
  });

  test('is retried on the next save of any area', async () => {
    const { storage, store } = await addEntryWhileRejecting();
    storage.setRejecting(false);

    store.dispatch(toggleFavorite('flam'));
    await settlePromises();

    expect((await loadState(storage)).log).toEqual([createLogEntry()]);
  });

  test('is retried by retryArea', async () => {
    const { storage, persistence } = await addEntryWhileRejecting();
    storage.setRejecting(false);

    await persistence.retryArea('log');

    expect((await loadState(storage)).log).toEqual([createLogEntry()]);
  });

  test('is reported again for another edit of its area', async () => {
    const { store, onSaveFailure } = await addEntryWhileRejecting();

    store.dispatch(addLogEntry(createLogEntry({ id: 'entry-2' })));
    await settlePromises();

    expect(onSaveFailure).toHaveBeenCalledTimes(2);
  });

  test('is not reported again by an automatic retry', async () => {
    const { persistence, onSaveFailure } = await addEntryWhileRejecting();

    await persistence.flush();

    expect(onSaveFailure).toHaveBeenCalledTimes(1);
  });
});
