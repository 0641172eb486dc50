import { shiftDay, type DayKey } from '@/shared/domain/day';
import type { Entitlement } from '@/shared/domain/person.types';

export const FREE_HISTORY_DAYS = 7;

/** The one rule behind saving tests, full history, PDF export and Club. */
export const isPremium = (entitlement: Entitlement | null, now: number): boolean =>
  entitlement !== null && now < entitlement.premiumUntil;

/** The first day that History shows, or undefined for all of it. Today is one of the free days. */
export const historyStart = (premium: boolean, today: DayKey): DayKey | undefined =>
  premium ? undefined : shiftDay(today, 1 - FREE_HISTORY_DAYS);
