import { definePreference } from '@/infrastructure/preferences';
import type { DayKey } from '@/shared/domain/day';

/** Who was ticked, so that a night that was left or cut off goes on without ticking them again. */
export const ticked = definePreference<{ day: DayKey; ids: string[] } | null>('testingNight', null);
