import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { storedReads } from '@/infrastructure/query';
import type { DayKey } from '@/shared/domain/day';
import { useToday } from '@/shared/hooks/useNow';
import { useStored } from '@/shared/hooks/useStored';

import type { Readiness } from '../domain/readiness.types';
import { previewOn, readinessOn } from '../services/readinessOn';

const KEY = 'readiness';
const READS = ['profile', 'loads', 'checkIns', 'healthDays', 'importedWorkouts'] as const;
const PREVIEW_KEY = ['readinessPreview'];

async function calculate(today: DayKey): Promise<Readiness> {
  const atLaunch = storedReads.getQueriesData({ queryKey: [KEY] }).every(([, data]) => !data);
  if (atLaunch) storedReads.setQueryData(PREVIEW_KEY, await previewOn(today));
  return readinessOn(today);
}

/** One calculation, shared by every screen. It runs again at midnight, and after a write that it depends on. */
export function useReadiness(): UseQueryResult<Readiness> {
  const today = useToday();
  return useStored([KEY, today], READS, () => calculate(today), { keepLast: true });
}

/** For Today, which at launch shows the last year's result while the older years are still being read. */
export function useTodayReadiness(): Pick<UseQueryResult<Readiness>, 'data' | 'isError' | 'refetch'> {
  const { data, isError, refetch } = useReadiness();
  const preview = useQuery<Readiness | null>({ queryKey: PREVIEW_KEY, queryFn: skipToken });
  return { data: data ?? preview.data ?? undefined, isError, refetch };
}
