import type { UseQueryResult } from '@tanstack/react-query';

import { useHistoryStart } from '@/features/premium';
import { i18n, useLanguage } from '@/i18n';
import { repository, type LiftingSession } from '@/infrastructure/database';
import { storedReads } from '@/infrastructure/query';
import { shiftDay, type DayKey } from '@/shared/domain/day';
import { weeksOf } from '@/shared/domain/month';
import type { SessionType } from '@/shared/domain/session.types';
import { lastTouched } from '@/shared/domain/sessionList';
import { byExercise, findExercise } from '@/shared/domain/strength';
import { useStored } from '@/shared/hooks/useStored';
import { practiceName } from '@/shared/presentation/practiceText';

import { isSession, newestOf, type LogRecord } from '../domain/historyRows';
import { matcherOf, searchable } from '../domain/search';

export interface HistoryView {
  filter: 'all' | 'tests' | SessionType;
  search: string;
  /** The calendar's month, or null for the whole log. */
  month: DayKey | null;
  limit: number;
}

export interface History {
  /** What was asked for. While the next answer is read, this one stays on screen. */
  view: HistoryView;
  records: LogRecord[];
  hasMore: boolean;
  /** The free tier is hiding older records. */
  hidesOlder: boolean;
}

interface Span {
  from?: DayKey;
  to?: DayKey;
  limit?: number;
}

async function readIndex(): Promise<{ id: string; text: string }[]> {
  const words = await repository.sessions.words();
  const shown = new Map(
    [...new Set(words.flatMap(({ names }) => names))].map((name) => [name, practiceName(name, i18n.t)]),
  );
  return words.map(({ id, notes, names }) => ({
    id,
    text: searchable([notes, ...names.map((name) => shown.get(name) ?? name)]),
  }));
}

/** Read once for all the letters of a search, and dropped when a session changes. */
const indexQuery = () => ({
  queryKey: ['searchIndex', i18n.language],
  queryFn: readIndex,
  meta: { reads: ['sessions'] as const },
});

/** Gets a search ready while the keyboard comes up. */
export const prepareSearch = (): void => void storedReads.prefetchQuery(indexQuery());

async function readHistory(view: HistoryView, freeFrom?: DayKey): Promise<History> {
  const { filter, search, month } = view;
  const matches = matcherOf(search);
  const index = search ? await storedReads.fetchQuery(indexQuery()) : undefined;
  const ids = index?.flatMap(({ id, text }) => (matches(text) ? id : []));

  async function read(span: Span, touchedSince?: DayKey): Promise<LogRecord[]> {
    const [sessions, tests] = await Promise.all([
      filter === 'tests'
        ? []
        : repository.sessions.list({
            ...span,
            touchedSince,
            ids,
            type: filter === 'all' ? undefined : filter,
          }),
      filter === 'all' || filter === 'tests'
        ? repository.tests.list(null, { ...span, limit: search ? undefined : span.limit })
        : [],
    ]);
    const wanted = tests.filter(
      ({ day, notes }) => day >= (touchedSince ?? day) && matches(searchable([notes])),
    );
    return newestOf(sessions, wanted, span.limit);
  }

  const days = month && weeksOf(month).flat();
  const span: Span = days ? { from: days[0], to: days[days.length - 1] } : { limit: view.limit };
  const records = await read(span, freeFrom);
  const history = { view, records, hasMore: records.length === span.limit };
  if (!freeFrom) return { ...history, hidesOlder: false };

  const to = [span.to ?? freeFrom, shiftDay(freeFrom, -1)].sort()[0];
  const older = await read({ from: span.from, to, limit: records.length + 1 });
  return {
    ...history,
    hidesOlder: older.some((record) => !isSession(record) || lastTouched(record) < freeFrom),
  };
}

/** The owner's records, newest first. A Club test is never among them. */
export function useHistory(view: HistoryView): UseQueryResult<History> {
  const freeFrom = useHistoryStart();
  const key = ['history', view, freeFrom, useLanguage()];
  return useStored(key, ['sessions', 'tests'], () => readHistory(view, freeFrom), { keepLast: true });
}

async function readExercise(name: string): Promise<LiftingSession[] | null> {
  const sessions = (await repository.sessions.strengthSets()).flatMap((session) => {
    const sets = findExercise(byExercise(session.sets), name)?.sets;
    return sets ? { ...session, sets } : [];
  });
  return sessions.length ? sessions : null;
}

/** One exercise's sets in each session that had it, newest first. Null if none did. */
export const useExercise = (name: string): UseQueryResult<LiftingSession[] | null> =>
  useStored(['exercise', name], ['sessions'], () => readExercise(name));
