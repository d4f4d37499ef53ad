import type { LogEntry } from '../../types/userData';
import type { LocalDate } from '../../utils/localDate';

const MAX_RECENT_BPM_COUNT = 8;

/** The entries of one exercise on one date. */
export interface EntryGroup {
  date: LocalDate;
  exerciseId: string;
  /** Newest first. */
  entries: LogEntry[];
  maxBpm: number;
  minutes: number;
  /** The `maxBpm` of the exercise's last groups, oldest first, ending with this group's. */
  recentBpms: number[];
  /** True when the exercise has earlier groups and `maxBpm` exceeds them all. */
  isNewBest: boolean;
}

export interface LogDay {
  date: LocalDate;
  minutes: number;
  /** The most recently logged exercise comes first. */
  groups: EntryGroup[];
}

function groupEntriesByDate(entries: readonly LogEntry[]): Map<LocalDate, LogEntry[]> {
  const entriesByDate = new Map<LocalDate, LogEntry[]>();
  for (const entry of entries) {
    const dateEntries = entriesByDate.get(entry.date);
    if (dateEntries) dateEntries.push(entry);
    else entriesByDate.set(entry.date, [entry]);
  }
  return entriesByDate;
}

/** Compares ISO 8601 strings. `localeCompare` would call into the platform on Hermes. */
function compareNewestFirst(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? 1 : -1;
}

function createLogDay(date: LocalDate, entries: LogEntry[]): LogDay {
  const groupsByExerciseId = new Map<string, EntryGroup>();
  let minutes = 0;
  entries.sort((left, right) => compareNewestFirst(left.createdAt, right.createdAt));

  for (const entry of entries) {
    const { exerciseId } = entry;
    const group = groupsByExerciseId.get(exerciseId) ?? {
      date,
      exerciseId,
      entries: [],
      maxBpm: 0,
      minutes: 0,
      recentBpms: [],
      isNewBest: false,
    };
    group.entries.push(entry);
    group.maxBpm = Math.max(group.maxBpm, entry.maxBpm);
    group.minutes += entry.minutes;
    groupsByExerciseId.set(exerciseId, group);
    minutes += entry.minutes;
  }
  return { date, minutes, groups: [...groupsByExerciseId.values()] };
}

/** Sets `recentBpms` and `isNewBest`, which depend on earlier days. `days` is newest first. */
function assignTrends(days: readonly LogDay[]): void {
  const historiesByExerciseId = new Map<string, { bpms: number[]; bestBpm: number }>();
  for (const day of [...days].reverse()) {
    for (const group of day.groups) {
      const { exerciseId, maxBpm } = group;
      const history = historiesByExerciseId.get(exerciseId) ?? { bpms: [], bestBpm: maxBpm };
      history.bpms.push(maxBpm);
      group.recentBpms = history.bpms.slice(-MAX_RECENT_BPM_COUNT);
      group.isNewBest = maxBpm > history.bestBpm;
      if (group.isNewBest) history.bestBpm = maxBpm;
      historiesByExerciseId.set(exerciseId, history);
    }
  }
}

/** Returns the days that have entries, newest first. */
export function groupLogByDay(entries: readonly LogEntry[]): LogDay[] {
  const days = [...groupEntriesByDate(entries)]
    .map(([date, dateEntries]) => createLogDay(date, dateEntries))
    .sort((left, right) => compareNewestFirst(left.date, right.date));
  assignTrends(days);
  return days;
}
