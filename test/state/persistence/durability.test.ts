import fc from 'fast-check';
import { addLogEntry } from '../../../src/state/slices/logSlice';
import { createFakeStorage } from '../../fakes/createFakeStorage';
import { rejectReads } from '../../fixtures/readFaults';
import { createLogEntry, JANUARY_LOG_KEY } from '../../fixtures/userData';
import { launchPersistence, loadState } from './launchPersistence';

jest.useFakeTimers();

async function createScenario() {
  const storage = createFakeStorage();
  const confirmedIds: string[] = [];
  let app = await launchPersistence(storage);
  let entryCount = 0;

  const steps = {
    async addEntry() {
      const id = `entry-${entryCount++}`;
      app.store.dispatch(addLogEntry(createLogEntry({ id })));
      if (await app.persistence.waitUntilSaved('log')) confirmedIds.push(id);
    },
    async relaunchApp() {
      app.persistence.stop();
      app = await launchPersistence(storage);
    },
    async relaunchWithUnreadablePage() {
      const readSpy = rejectReads(storage, JANUARY_LOG_KEY);
      await steps.relaunchApp();
      readSpy.mockRestore();
    },
    startRejecting: () => storage.setRejecting(true),
    stopRejecting: () => storage.setRejecting(false),
    retryLog: () => app.persistence.retryArea('log'),
  };
  return { storage, confirmedIds, steps };
}

const stepNameArbitrary = fc.constantFrom(
  'addEntry',
  'relaunchApp',
  'relaunchWithUnreadablePage',
  'startRejecting',
  'stopRejecting',
  'retryLog',
);

test('keeps every entry whose save was confirmed, through any sequence of faults and relaunches', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepNameArbitrary, { maxLength: 30, size: 'max' }),
      async (stepNames) => {
        const { storage, confirmedIds, steps } = await createScenario();

        for (const stepName of stepNames) await steps[stepName]();
        storage.setRejecting(false);

        const { log } = await loadState(storage);
        expect(log.map(({ id }) => id)).toEqual(expect.arrayContaining(confirmedIds));
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});
