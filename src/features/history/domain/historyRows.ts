import type { DayKey } from '@/shared/domain/day';
import type { KickTestSummary } from '@/shared/domain/kickTest.types';
import { monthOf } from '@/shared/domain/month';
import type { SessionSummary } from '@/shared/domain/session.types';
import { groupByClass } from '@/shared/domain/sessionList';

export type LogRecord = SessionSummary | KickTestSummary;

export type HistoryRow = { key: string } & (
  | { kind: 'sessions'; parts: SessionSummary[] }
  | { kind: 'test'; test: KickTestSummary }
  | { kind: 'month'; day: DayKey }
);

export const isSession = (record: LogRecord): record is SessionSummary => 'type' in record;

/** Each input holds the newest `limit` of its kind, so only the newest `limit` of both together are sure to have no gap. */
export const newestOf = (sessions: SessionSummary[], tests: KickTestSummary[], limit?: number): LogRecord[] =>
  [...sessions, ...tests].sort((a, b) => b.startedAt - a.startedAt).slice(0, limit);

/** A heading for each month. With `asClasses` a class is one row, which suits only a list that has all of its parts. */
export function historyRows(records: LogRecord[], asClasses: boolean): HistoryRow[] {
  const sessions = records.filter(isSession);
  const groups = asClasses ? groupByClass(sessions) : sessions.map((session) => [session]);
  const ledBy = new Map(groups.map((parts) => [parts[0].id, parts]));

  const rows: HistoryRow[] = [];
  let month = '';
  for (const record of records) {
    const { id, day } = record;
    const parts = ledBy.get(id);
    if (isSession(record) && !parts) continue;
    if (monthOf(day) !== month) rows.push({ kind: 'month', day, key: `month ${id}` });
    month = monthOf(day);
    rows.push(
      isSession(record)
        ? { kind: 'sessions', parts: parts ?? [], key: `session ${id}` }
        : { kind: 'test', test: record, key: `test ${id}` },
    );
  }
  return rows;
}
