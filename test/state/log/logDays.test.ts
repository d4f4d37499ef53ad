import { getRecentBpms, groupLogByDay, isNewBest } from '../../../src/state/log/logDays';
import { createLogEntry } from '../../fixtures/userData';

/** Logs one tempo a day from 10 January, and returns the groups oldest first. */
function groupDailyBpms(bpms: number[]) {
  const entries = bpms.map((maxBpm, index) =>
    createLogEntry({ date: `2027-01-${10 + index}`, maxBpm }),
  );
  return groupLogByDay(entries)
    .flatMap((day) => day.groups)
    .reverse();
}

test('days are ordered newest first', () => {
  const entries = ['2026-12-31', '2027-01-09', '2027-01-02'].map((date) =>
    createLogEntry({ date }),
  );

  expect(groupLogByDay(entries).map((day) => day.date)).toEqual([
    '2027-01-09',
    '2027-01-02',
    '2026-12-31',
  ]);
});

test('a group has the highest tempo and the total minutes of its entries', () => {
  const days = groupLogByDay([
    createLogEntry({ maxBpm: 140, minutes: 5 }),
    createLogEntry({
      exerciseId: 'drag',
      maxBpm: 200,
      minutes: 1,
      createdAt: '2027-01-09T09:00:00.000Z',
    }),
    createLogEntry({ maxBpm: 120, minutes: 20 }),
  ]);

  expect(days).toMatchObject([
    {
      minutes: 26,
      groups: [
        { exerciseId: 'flam', maxBpm: 140, minutes: 25 },
        { exerciseId: 'drag', maxBpm: 200, minutes: 1 },
      ],
    },
  ]);
});

test('the most recently logged exercise leads its day', () => {
  const days = groupLogByDay([
    createLogEntry({ exerciseId: 'flam', createdAt: '2027-01-09T10:00:00.000Z' }),
    createLogEntry({ exerciseId: 'drag', createdAt: '2027-01-09T11:00:00.000Z' }),
  ]);

  expect(days).toMatchObject([{ groups: [{ exerciseId: 'drag' }, { exerciseId: 'flam' }] }]);
});

test('a new best exceeds every earlier day, so neither a first day nor a tie is one', () => {
  const groups = groupDailyBpms([100, 110, 90, 105, 110, 111]);

  expect(groups.map(isNewBest)).toEqual([false, true, false, false, false, true]);
});

test('getRecentBpms returns the last eight days up to the group', () => {
  const groups = groupDailyBpms([61, 62, 63, 64, 65, 66, 67, 68, 69, 70]);

  expect(groups.map(getRecentBpms)[8]).toEqual([62, 63, 64, 65, 66, 67, 68, 69]);
});

test('a trend ignores other exercises', () => {
  const days = groupLogByDay([
    createLogEntry({ exerciseId: 'drag', date: '2027-01-08', maxBpm: 60 }),
    createLogEntry({ exerciseId: 'flam', date: '2027-01-09', maxBpm: 100 }),
  ]);

  expect(days[0]?.groups.map(getRecentBpms)).toEqual([[100]]);
});
