import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A Gregorian date in the device's time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the local start of the day. `new Date(date)` would return midnight in UTC. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function getToday(): LocalDate {
  return toLocalDate(new Date());
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}
