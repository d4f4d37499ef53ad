import { createSampleId } from '../../../dev/sampleData/createSampleId';
import { LOG_FORMAT } from '../../../src/services/storage/collectionFormats';
import { MAX_PAGE_ITEM_COUNT, paginateItems } from '../../../src/services/storage/paginateItems';
import { serializeValue } from '../../../src/services/storage/storedValue';
import type { LogEntry } from '../../../src/types/userData';
import {
  createLogEntries,
  createLogEntry,
  createPreset,
  FULLY_EDITED_STATE,
} from '../../fixtures/userData';

function getPageSizes(entries: LogEntry[], options = {}) {
  const pages = paginateItems(entries, {
    format: LOG_FORMAT,
    previousPages: new Map(),
    reservedKeys: [],
    ...options,
  });
  return Object.fromEntries([...pages].map(([key, items]) => [key, items.length]));
}

test('starts a new page after 500 items', () => {
  expect(getPageSizes(createLogEntries(501))).toEqual({
    'kizami/log/v1/2027-01/0': 500,
    'kizami/log/v1/2027-01/1': 1,
  });
});

test('skips a reserved key', () => {
  expect(getPageSizes([createLogEntry()], { reservedKeys: ['kizami/log/v1/2027-01/0'] })).toEqual({
    'kizami/log/v1/2027-01/1': 1,
  });
});

test('leaves an item on its page although an earlier page has capacity', () => {
  const previousPages = new Map([['kizami/log/v1/2027-01/3', [createLogEntry()]]]);

  expect(getPageSizes([createLogEntry()], { previousPages })).toEqual({
    'kizami/log/v1/2027-01/3': 1,
  });
});

// JSON writes a control character as six bytes, the most that any code point takes.
test.each([
  [
    'log entries',
    createLogEntry({
      id: createSampleId(0),
      exerciseId: 'x'.repeat(64),
      note: '\u0001'.repeat(200),
    }),
  ],
  [
    'presets',
    createPreset({
      id: createSampleId(0),
      name: '\u0001'.repeat(40),
      state: {
        ...FULLY_EDITED_STATE,
        num: 32,
        grouping: Array(32).fill(1),
        accents: Array(32).fill('accent'),
        accentPattern: Array(64).fill(false),
      },
    }),
  ],
])('keeps a full page of the largest %s under 1 MB', (_description, item) => {
  const value = serializeValue({ items: Array(MAX_PAGE_ITEM_COUNT).fill(item) });

  expect(Buffer.byteLength(value)).toBeLessThan(1_000_000);
});
