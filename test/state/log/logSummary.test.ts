/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { groupLogByDay } from '../../../src/state/log/logDays';
import { countStreakDays, getWeekMinutes } from '../../../src/state/log/logSummary';
import { createLogEntry } from '../../fixtures/userData';
import { setTimeZone } from '../../support/setTimeZone';

const SUNDAY = 0;
const MONDAY = 1;

/** Each date gets an entry of 10 minutes. */
function createDays(dates: string[]) {
  return groupLogByDay(dates.map((date) => createLogEntry({ date, minutes: 10 })));
}

beforeAll(() => setTimeZone('America/Los_Angeles'));

describe('countStreakDays', () => {
  test.each([
    ['is 0 without entries', [], '2027-01-09', 0],
    ['includes today', ['2027-01-08', '2027-01-09'], '2027-01-09', 2],
    ['lasts while today has no entry yet', ['2027-01-07', '2027-01-08'], '2027-01-09', 2],
    ['ends after a whole day without an entry', ['2027-01-06', '2027-01-07'], '2027-01-09', 0],
    ['stops at a gap', ['2027-01-06', '2027-01-07', '2027-01-09'], '2027-01-09', 1],
    ['counts a day with two entries once', ['2027-01-09', '2027-01-09'], '2027-01-09', 1],
    ['ignores an entry dated after today', ['2027-01-09', '2027-01-10'], '2027-01-09', 1],
    ['crosses the end of a year', ['2026-12-31', '2027-01-01'], '2027-01-01', 2],
    ['crosses the end of February', ['2027-02-28', '2027-03-01'], '2027-03-01', 2],
    ['stops at a missed leap day', ['2028-02-28', '2028-03-01'], '2028-03-01', 1],
    ['crosses a 23-hour day', ['2027-03-13', '2027-03-14', '2027-03-15'], '2027-03-15', 3],
    ['stops at a missed 23-hour day', ['2027-03-13', '2027-03-15'], '2027-03-15', 1],
    ['crosses a 25-hour day', ['2026-10-31', '2026-11-01', '2026-11-02'], '2026-11-02', 3],
  ])('%s', (_case, dates, today, expected) => {
    expect(countStreakDays(createDays(dates), today)).toBe(expected);
  });
});

describe('getWeekMinutes', () => {
  test('sums each day of the week and excludes the adjacent weeks', () => {
    const days = createDays(['2027-01-02', '2027-01-03', '2027-01-09', '2027-01-09', '2027-01-10']);

    const week = getWeekMinutes(days, '2027-01-06', SUNDAY);

    expect(week.map((day) => day.minutes)).toEqual([10, 0, 0, 0, 0, 0, 20]);
  });

  test.each([
    ['a Sunday, in a week from Sunday', '2027-01-10', SUNDAY, '2027-01-10', '2027-01-16'],
    ['a Sunday, in a week from Monday', '2027-01-10', MONDAY, '2027-01-04', '2027-01-10'],
    ['the end of a year', '2027-01-01', SUNDAY, '2026-12-27', '2027-01-02'],
    ['the start of daylight saving', '2027-03-16', SUNDAY, '2027-03-14', '2027-03-20'],
    ['the end of daylight saving', '2026-11-01', MONDAY, '2026-10-26', '2026-11-01'],
  ] as const)(
    'returns the seven days around %s',
    (_case, today, weekStartsOn, firstDate, lastDate) => {
      const dates = getWeekMinutes([], today, weekStartsOn).map((day) => day.date);

      expect([dates.length, dates[0], dates[6]]).toEqual([7, firstDate, lastDate]);
    },
  );
});
