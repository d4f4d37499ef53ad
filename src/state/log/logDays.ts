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
  /** The exercise's group on its previous practice day. */
  previous: EntryGroup | undefined;
  /** The exercise's highest tempo up to and including `date`. */
  bestBpm: number;
}

export interface LogDay {
  date: LocalDate;
  minutes: number;
  /** Newest first, by each group's first entry. */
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

/** `localeCompare` would call into the platform on Hermes, and ISO 8601 strings do not need it. */
function compareByCreation(left: LogEntry, right: LogEntry): number {
  if (left.createdAt === right.createdAt) return 0;
  return left.createdAt < right.createdAt ? -1 : 1;
}

/** Call it for the oldest day first: it reads and updates `latestGroups`, keyed by exercise id. */
function createLogDay(
  date: LocalDate,
  entries: LogEntry[],
  latestGroups: Map<string, EntryGroup>,
): LogDay {
  const day: LogDay = { date, minutes: 0, groups: [] };
  for (const entry of entries.sort(compareByCreation)) {
    const { exerciseId, maxBpm, minutes } = entry;
    const latest = latestGroups.get(exerciseId);
    const bestBpm = Math.max(latest?.bestBpm ?? 0, maxBpm);
    day.minutes += minutes;
    if (latest?.date === date) {
      latest.entries.unshift(entry);
      latest.maxBpm = Math.max(latest.maxBpm, maxBpm);
      latest.minutes += minutes;
      latest.bestBpm = bestBpm;
    } else {
      const group = {
        date,
        exerciseId,
        entries: [entry],
        maxBpm,
        minutes,
        previous: latest,
        bestBpm,
      };
      latestGroups.set(exerciseId, group);
      day.groups.push(group);
    }
  }
  day.groups.reverse();
  return day;
}

/** Returns the days that have entries, newest first. */
export function groupLogByDay(entries: readonly LogEntry[]): LogDay[] {
  const entriesByDate = groupEntriesByDate(entries);
  const latestGroups = new Map<string, EntryGroup>();
  return [...entriesByDate.keys()]
    .sort()
    .map((date) => createLogDay(date, entriesByDate.get(date) ?? [], latestGroups))
    .reverse();
}

/** An exercise's first day has no earlier best to exceed. */
export function isNewBest({ maxBpm, previous }: EntryGroup): boolean {
  return previous !== undefined && maxBpm > previous.bestBpm;
}

/** Returns the tempos of the exercise's last practice days, oldest first, ending with `lastGroup`. */
export function getRecentBpms(lastGroup: EntryGroup): number[] {
  const bpms: number[] = [];
  let group: EntryGroup | undefined = lastGroup;
  while (group && bpms.length < MAX_RECENT_BPM_COUNT) {
    bpms.unshift(group.maxBpm);
    group = group.previous;
  }
  return bpms;
}
