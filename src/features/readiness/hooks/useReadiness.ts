import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { repository } from '@/infrastructure/database';
import { storedReads } from '@/infrastructure/query';
import type { DayKey } from '@/shared/domain/day';
import { useToday } from '@/shared/hooks/useNow';
import { useStored } from '@/shared/hooks/useStored';

import { calculateReadiness } from '../domain/calculateReadiness';
import { derivedFrom } from '../domain/derived';
import { previewReadiness, previewStart } from '../domain/preview';
import type { Readiness } from '../domain/readiness.types';

// The database runs one job at a time, so the screen's own reads go first.
const STORE_AFTER_MS = 500;

const stored = new WeakSet<Readiness>();

const KEY = 'readiness';
const PREVIEW_KEY = ['readinessPreview'];

async function calculate(today: DayKey): Promise<Readiness> {
  const profileHr = (await repository.profile.get())?.hrRest ?? null;
  const atLaunch = storedReads.getQueriesData({ queryKey: [KEY] }).every(([, data]) => !data);
  if (atLaunch) {
    const recent = await repository.readiness.inputs({ from: previewStart(today) });
    storedReads.setQueryData(PREVIEW_KEY, previewReadiness(recent, profileHr, today));
  }
  return calculateReadiness(await repository.readiness.inputs(), profileHr, today);
}

function storeOnce(readiness: Readiness): void {
  if (stored.has(readiness)) return;
  stored.add(readiness);
  // Screens never read the stored copy, and the next one to open tries again.
  repository.readiness.store(derivedFrom(readiness)).catch(() => stored.delete(readiness));
}

/** One calculation, shared by every screen. It runs again after each write and at midnight. */
export function useReadiness(): UseQueryResult<Readiness> {
  const today = useToday();
  const query = useStored([KEY, today], () => calculate(today), { keepLast: true });
  const readiness = query.data;
  useEffect(() => {
    const timer = readiness && setTimeout(() => storeOnce(readiness), STORE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [readiness]);
  return query;
}

/** For Today, which at launch shows the last year's result while the older years are still being read. */
export function useTodayReadiness(): Pick<UseQueryResult<Readiness>, 'data' | 'isError' | 'refetch'> {
  const { data, isError, refetch } = useReadiness();
  const preview = useQuery<Readiness | null>({ queryKey: PREVIEW_KEY, queryFn: skipToken });
  return { data: data ?? preview.data ?? undefined, isError, refetch };
}
