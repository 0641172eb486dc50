import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { repository } from '@/infrastructure/database';
import type { DayKey } from '@/shared/domain/day';
import type { Entitlement } from '@/shared/domain/person.types';
import { useClockValue, useToday } from '@/shared/hooks/useNow';
import { useStored } from '@/shared/hooks/useStored';

import { historyStart, isPremium } from '../domain/access';

/** The entitlement as last stored, which holds offline until it expires. */
export const useEntitlementQuery = (): UseQueryResult<Entitlement | null> =>
  useStored(['entitlement'], ['entitlement'], () => repository.entitlement.get());

export function usePremium(): boolean {
  const entitlement = useEntitlementQuery().data ?? null;
  return useClockValue((now) => isPremium(entitlement, now));
}

/** `run(action)` does a Premium action, or opens the Premium screen over this one, which stays as it is. */
export function usePremiumAction(): { premium: boolean; run(action: () => unknown): void } {
  const premium = usePremium();
  return { premium, run: (action) => void (premium ? action() : router.push('/premium')) };
}

export function useHistoryStart(): DayKey | undefined {
  return historyStart(usePremium(), useToday());
}
