import { createSampleData } from '../../dev/sampleData/createSampleData';
import { createStoredValues } from '../../dev/sampleData/createStoredValues';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { loadState } from '../state/persistence/launchPersistence';

jest.useFakeTimers({ now: new Date(2027, 0, 9, 7) });

test.each(['ja', 'en'] as const)('the app loads all of the %s sample data', async (language) => {
  const sampleData = createSampleData({ language, presetCount: 14 });

  const state = await loadState(createFakeStorage(createStoredValues(sampleData)));

  expect(state).toMatchObject({ ...sampleData, presets: { items: sampleData.presets } });
});

test('gives the same data on every call', () => {
  expect(createSampleData()).toEqual(createSampleData());
});

test('dates the newest entry today', () => {
  expect(createSampleData().log[0].date).toBe('2027-01-09');
});
