import type { Day } from 'date-fns';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfWeek } from 'date-fns/endOfWeek';
import { startOfWeek } from 'date-fns/startOfWeek';
import { addLocalDays, type LocalDate, parseLocalDate, toLocalDate } from '../../utils/localDate';
import type { LogDay } from './logDays';

export interface DayMinutes {
  date: LocalDate;
  minutes: number;
}

/** Returns the seven days of the week of `today`. `weekStartsOn` is 0 for Sunday. */
export function getWeekMinutes(
  days: readonly LogDay[],
  today: LocalDate,
  weekStartsOn: Day,
): DayMinutes[] {
  const start = startOfWeek(parseLocalDate(today), { weekStartsOn });
  return eachDayOfInterval({ start, end: endOfWeek(start, { weekStartsOn }) })
    .map(toLocalDate)
    .map((date) => ({ date, minutes: days.find((day) => day.date === date)?.minutes ?? 0 }));
}

/**
 * Counts the consecutive practice days up to `today`. A streak that reached yesterday lasts until
 * today ends. `days` is newest first.
 */
export function countStreakDays(days: readonly LogDay[], today: LocalDate): number {
  // An entry can be dated after `today` when the device has moved to an earlier time zone.
  const pastDays = days.filter((day) => day.date <= today);
  const lastDate = pastDays[0]?.date === today ? today : addLocalDays(today, -1);

  // The streak is the prefix in which the day at each index is `index` days before `lastDate`.
  // A binary search finds its end with few date calculations, which are slow without a JIT.
  let lowIndex = 0;
  let highIndex = pastDays.length;
  while (lowIndex < highIndex) {
    const index = Math.floor((lowIndex + highIndex) / 2);
    if (pastDays[index]?.date === addLocalDays(lastDate, -index)) lowIndex = index + 1;
    else highIndex = index;
  }
  return lowIndex;
}

/** Returns each logged exercise's id once, the most recently practised first. */
export function getLoggedExerciseIds(days: readonly LogDay[]): string[] {
  const exerciseIds = new Set<string>();
  for (const day of days) {
    for (const group of day.groups) exerciseIds.add(group.exerciseId);
  }
  return [...exerciseIds];
}

export function sumMinutes(items: readonly { minutes: number }[]): number {
  return items.reduce((total, item) => total + item.minutes, 0);
}
