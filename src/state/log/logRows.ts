import type { LogEntry } from '../../types/userData';
import type { EntryGroup, LogDay } from './logDays';

export type LogRow =
  | { kind: 'day'; key: string; day: LogDay }
  | { kind: 'group'; key: string; group: EntryGroup }
  | { kind: 'entry'; key: string; entry: LogEntry; sessionNumber: number };

/**
 * Flattens `days` for a virtualised list. The group whose row has `expandedKey` is followed by its
 * entries if it has several.
 */
export function getLogRows(days: readonly LogDay[], expandedKey: string | null): LogRow[] {
  const rows: LogRow[] = [];
  for (const day of days) {
    rows.push({ kind: 'day', key: day.date, day });
    for (const group of day.groups) {
      const key = `${day.date}/${group.exerciseId}`;
      const entryCount = group.entries.length;
      rows.push({ kind: 'group', key, group });
      if (entryCount === 1 || key !== expandedKey) continue;
      group.entries.forEach((entry, index) => {
        rows.push({ kind: 'entry', key: entry.id, entry, sessionNumber: entryCount - index });
      });
    }
  }
  return rows;
}
