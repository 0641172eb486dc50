import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { repository } from '@/infrastructure/database';
import type { DayKey } from '@/shared/domain/day';
import { useToday } from '@/shared/hooks/useNow';
import { useStored } from '@/shared/hooks/useStored';

import { calculateReadiness } from '../domain/calculateReadiness';
import { derivedFrom } from '../domain/derived';
import type { Readiness } from '../domain/readiness.types';

// The database runs one job at a time, so the screen's own reads go first.
const STORE_AFTER_MS = 500;

const stored = new WeakSet<Readiness>();

async function calculate(today: DayKey): Promise<Readiness> {
  const [profile, records] = await Promise.all([repository.profile.get(), repository.readiness.inputs()]);
  return calculateReadiness(records, profile?.hrRest ?? null, today);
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
  const query = useStored(['readiness', today], () => calculate(today), { keepLast: true });
  const readiness = query.data;
  useEffect(() => {
    const timer = readiness && setTimeout(() => storeOnce(readiness), STORE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [readiness]);
  return query;
}
