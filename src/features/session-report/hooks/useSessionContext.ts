import { findDay, formBand, useReadiness, type Readiness } from '@/features/readiness';
import { repository } from '@/infrastructure/database';
import { shiftDay, type DayKey } from '@/shared/domain/day';
import { sum } from '@/shared/domain/numbers';
import { useStored } from '@/shared/hooks/useStored';
import type { Reading } from '@/shared/ui/Loaded';

import type { SessionContext, TrainingState } from '../presentation/context.types';

const WEEK_DAYS = 7;
/** Enough to find what is usual. Only a personal best needs every earlier session. */
const RECENT_SESSIONS = 100;

function trainingOn(day: DayKey, { days, today, schedule }: Readiness): TrainingState {
  const weekTo = (last: DayKey): number =>
    sum(Array.from({ length: WEEK_DAYS }, (_, back) => findDay(days, shiftDay(last, -back))?.load ?? 0));
  const { tsb = null, unwell = false, warning = false } = findDay(days, day) ?? {};
  return {
    weekLoad: weekTo(day),
    previousWeekLoad: weekTo(shiftDay(day, -WEEK_DAYS)),
    form: tsb === null ? null : { tsb, band: formBand(tsb) },
    unwell,
    restingHrWarning: warning,
    // The schedule is today's, and says nothing about an earlier day.
    testDueNextDay: day === today.day && schedule !== null && schedule.nextTestDay <= shiftDay(day, 1),
  };
}

async function readWithHistory(id: string): Promise<Omit<SessionContext, 'training'> | null> {
  const session = await repository.sessions.get(id);
  if (!session) return null;
  const until = session.startedAt - 1;
  const hasBests = session.distanceM || session.rounds || session.volumeKg;
  const [earlier, lifted] = await Promise.all([
    repository.sessions.list({ type: session.type, until, limit: hasBests ? undefined : RECENT_SESSIONS }),
    session.strengthSets.length ? repository.sessions.strengthSets({ until }) : [],
  ]);
  return { session, earlier, earlierSets: lifted.flatMap(({ sets }) => sets) };
}

/** A session with what it is judged against. The data is null for an unknown id. */
export function useSessionContext(id: string): Reading<SessionContext | null> {
  const stored = useStored(['sessionReport', id], ['sessions'], () => readWithHistory(id));
  const readiness = useReadiness();
  // Straight after a save, the cached readiness does not hold this session yet.
  const current = readiness.isFetchedAfterMount || !readiness.isFetching ? readiness.data : undefined;
  return {
    data: stored.data &&
      current && { ...stored.data, training: trainingOn(stored.data.session.day, current) },
    isError: stored.isError || readiness.isError,
    refetch: () => Promise.all([stored.refetch(), readiness.refetch()]),
  };
}
