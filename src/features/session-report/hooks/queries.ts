import { useTranslation } from 'react-i18next';

import { adviceAfter, findDay, useReadiness, type Readiness } from '@/features/readiness';
import { useFormat } from '@/i18n';
import { repository } from '@/infrastructure/database';
import { countedPart } from '@/shared/domain/countedPart';
import { shiftDay, type DayKey } from '@/shared/domain/day';
import { sum } from '@/shared/domain/numbers';
import { isPractised } from '@/shared/domain/practice';
import type { SessionSummary } from '@/shared/domain/session.types';
import { useStored } from '@/shared/hooks/useStored';
import type { Reading } from '@/shared/ui/Loaded';

import type { SessionContext, SessionHistory } from '../presentation/context.types';

const WEEK_DAYS = 7;
/** Enough to find what is usual. */
const RECENT_SESSIONS = 40;

function weeksTo(day: DayKey, { days }: Readiness): SessionContext['weeks'] {
  const weekTo = (last: DayKey): number =>
    sum(Array.from({ length: WEEK_DAYS }, (_, back) => findDay(days, shiftDay(last, -back))?.wholeLoad ?? 0));
  return { week: weekTo(day), previous: weekTo(shiftDay(day, -WEEK_DAYS)) };
}

async function readHistory(id: string): Promise<SessionHistory[]> {
  const { sessions } = repository;
  const whole = await sessions.get(id);
  if (!whole) return [];
  const session = countedPart(whole);
  const { type, strengthSets, practice } = session;
  const until = session.startedAt - 1;
  const [earlier, bests, earlierSets, practised] = await Promise.all([
    sessions.list({ type, until, limit: RECENT_SESSIONS }),
    sessions.bestsBefore(session),
    strengthSets.length ? sessions.distinctSets(until) : [],
    practice.length && isPractised(type) ? sessions.lastPractised(type, { until }) : [],
  ]);
  return [{ session, earlier, bests, earlierSets, practised }];
}

const readParts = async (classId: string): Promise<SessionSummary[]> =>
  (await repository.sessions.list({ classId })).reverse();

async function readClass(classId: string): Promise<SessionHistory[]> {
  const parts = await readParts(classId);
  return (await Promise.all(parts.map(({ id }) => readHistory(id)))).flat();
}

/** A session, or the parts of a class, with what each is judged against. The data is null for an unknown id. */
export function useReportContexts(kind: 'session' | 'class', id: string): Reading<SessionContext[] | null> {
  const { t } = useTranslation();
  const format = useFormat();
  const stored = useStored(
    ['report', kind, id],
    ['sessions'],
    () => (kind === 'class' ? readClass(id) : readHistory(id)),
    { eager: true },
  );
  const readiness = useReadiness();
  // Straight after a save, the cached readiness does not hold this session yet.
  const current = readiness.isFetchedAfterMount || !readiness.isFetching ? readiness.data : undefined;
  const contexts =
    current &&
    stored.data?.map((history) => ({
      ...history,
      weeks: weeksTo(history.session.day, current),
      nextDay: adviceAfter(current, history.session.day, t, format),
    }));
  return {
    data: stored.data?.length === 0 ? null : contexts,
    isError: stored.isError || readiness.isError,
    refetch: () => Promise.all([stored.refetch(), readiness.refetch()]),
  };
}

export const useClassParts = (classId: string): SessionSummary[] | undefined =>
  useStored(['classParts', classId], ['sessions'], () => readParts(classId)).data;
