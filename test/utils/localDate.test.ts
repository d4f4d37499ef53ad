/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import fc from 'fast-check';
import { addLocalDays, parseLocalDate, toLocalDate } from '../../src/utils/localDate';
import { setTimeZone } from '../support/setTimeZone';

const TIME_ZONES = ['Asia/Tokyo', 'America/Los_Angeles', 'America/Santiago', 'Pacific/Kiritimati'];

const dateArbitrary = fc
  .date({ min: new Date('2015-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((instant) => instant.toISOString().slice(0, 10));

test.each([
  ['Asia/Tokyo', '2027-01-08T22:00Z'],
  ['America/Los_Angeles', '2027-01-10T07:30Z'],
])('toLocalDate in %s returns the local date, not the UTC date, of %s', (timeZone, instant) => {
  setTimeZone(timeZone);

  expect(toLocalDate(new Date(instant))).toBe('2027-01-09');
});

test.each([
  ['the end of a year', 'Asia/Tokyo', '2026-12-31', '2027-01-01'],
  ['the start of a leap day', 'Asia/Tokyo', '2028-02-28', '2028-02-29'],
  ['a 23-hour day', 'America/Los_Angeles', '2027-03-14', '2027-03-15'],
  ['a 25-hour day', 'America/Los_Angeles', '2026-11-01', '2026-11-02'],
  ['a skipped midnight', 'America/Santiago', '2026-09-05', '2026-09-06'],
])('addLocalDays crosses %s in both directions', (_case, timeZone, date, nextDate) => {
  setTimeZone(timeZone);

  expect([addLocalDays(date, 1), addLocalDays(nextDate, -1)]).toEqual([nextDate, date]);
});

test.each(TIME_ZONES)('every date survives parsing and formatting in %s', (timeZone) => {
  setTimeZone(timeZone);

  fc.assert(
    fc.property(dateArbitrary, (date) => {
      expect(toLocalDate(parseLocalDate(date))).toBe(date);
    }),
    { seed: 1 },
  );
});
