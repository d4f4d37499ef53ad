import {
  addLogEntry,
  deleteLogEntry,
  restoreLogEntries,
  selectLogEntries,
  selectPersonalBest,
  updateLogEntry,
} from '../../../src/state/slices/logSlice';
import { type AppStore, createAppStore } from '../../../src/state/store';
import { createLogEntry } from '../../fixtures/userData';

const FAST_ENTRY = createLogEntry({ id: 'fast', exerciseId: 'flam', maxBpm: 140 });
const SLOW_ENTRY = createLogEntry({ id: 'slow', exerciseId: 'flam', maxBpm: 90 });

let store: AppStore;

beforeEach(() => {
  store = createAppStore();
  store.dispatch(addLogEntry(FAST_ENTRY));
  store.dispatch(addLogEntry(SLOW_ENTRY));
});

test('updates one entry and keeps its createdAt', () => {
  store.dispatch(
    updateLogEntry(
      createLogEntry({ id: 'fast', maxBpm: 150, createdAt: '2030-01-01T00:00:00.000Z' }),
    ),
  );

  expect(selectLogEntries(store.getState())).toEqual([{ ...FAST_ENTRY, maxBpm: 150 }, SLOW_ENTRY]);
});

test('does not restore an entry that is present', () => {
  store.dispatch(restoreLogEntries([FAST_ENTRY]));

  expect(selectLogEntries(store.getState())).toEqual([FAST_ENTRY, SLOW_ENTRY]);
});

test('takes the highest BPM of an exercise as its personal best', () => {
  expect(selectPersonalBest(store.getState(), 'flam')).toBe(140);
});

test('has no personal best for an exercise without entries', () => {
  expect(selectPersonalBest(store.getState(), 'drag')).toBeNull();
});

test('lowers the personal best when its entry is deleted', () => {
  store.dispatch(deleteLogEntry('fast'));

  expect(selectPersonalBest(store.getState(), 'flam')).toBe(90);
});
