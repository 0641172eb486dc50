import type { UseQueryResult } from '@tanstack/react-query';

import { useHistoryStart } from '@/features/premium';
import { repository } from '@/infrastructure/database';
import { shiftDay, type DayKey } from '@/shared/domain/day';
import type { SessionType } from '@/shared/domain/session.types';
import { useStored } from '@/shared/hooks/useStored';

import { historyRows, type HistoryRow } from '../domain/historyRows';

export type HistoryFilter = 'all' | 'tests' | SessionType;

interface History {
  rows: HistoryRow[];
  hasMore: boolean;
  /** The free tier is hiding older records. */
  hidesOlder: boolean;
}

async function read(
  filter: HistoryFilter,
  query: { from?: DayKey; to?: DayKey; limit: number },
): Promise<HistoryRow[]> {
  const [sessions, tests] = await Promise.all([
    filter === 'tests'
      ? []
      : repository.sessions.list({ ...query, type: filter === 'all' ? undefined : filter }),
    filter === 'all' || filter === 'tests' ? repository.tests.list(null, query) : [],
  ]);
  return historyRows(sessions, tests, query.limit);
}

/** The owner's newest `limit` records. A Club test is never among them. */
export function useHistory(filter: HistoryFilter, limit: number): UseQueryResult<History> {
  const from = useHistoryStart();
  return useStored(
    ['history', filter, from, limit],
    ['sessions', 'tests'],
    async () => {
      const rows = await read(filter, { from, limit });
      const older = from ? await read(filter, { to: shiftDay(from, -1), limit: 1 }) : [];
      return {
        rows,
        hasMore: rows.filter(({ kind }) => kind !== 'month').length === limit,
        hidesOlder: older.length > 0,
      };
    },
    { keepLast: true },
  );
}
