import type { DayKey } from '@/shared/domain/day';
import type { KickTestSummary } from '@/shared/domain/kickTest.types';
import type { SessionSummary } from '@/shared/domain/session.types';

type Entry = { kind: 'session'; record: SessionSummary } | { kind: 'test'; record: KickTestSummary };

export type HistoryRow = (Entry | { kind: 'month'; day: DayKey }) & { key: string };

/**
 * Sessions and tests in one list, newest first, with a heading for each month. Each input holds the newest
 * `limit` of its kind, so only the newest `limit` of both together are sure to have no gap.
 */
export function historyRows(
  sessions: SessionSummary[],
  tests: KickTestSummary[],
  limit: number,
): HistoryRow[] {
  const entries: Entry[] = [
    ...sessions.map((record) => ({ kind: 'session' as const, record })),
    ...tests.map((record) => ({ kind: 'test' as const, record })),
  ];
  entries.sort((a, b) => b.record.startedAt - a.record.startedAt);

  const rows: HistoryRow[] = [];
  let month = '';
  for (const entry of entries.slice(0, limit)) {
    const { id, day } = entry.record;
    if (day.slice(0, 7) !== month) rows.push({ kind: 'month', day, key: `month ${entry.kind} ${id}` });
    month = day.slice(0, 7);
    rows.push({ ...entry, key: `${entry.kind} ${id}` });
  }
  return rows;
}
