import { useProfile } from '@/features/profile';
import { resolvePhysiology } from '@/shared/domain/heartRate';
import type { Physiology } from '@/shared/domain/heartRate.types';
import { useToday } from '@/shared/hooks/useNow';

import { useReadiness } from './useReadiness';

/** The profile, filled in with the resting baseline and the latest measured VO₂max. Null while those load. */
export function useOwnerPhysiology(): Physiology | null {
  const profile = useProfile();
  const today = useToday();
  const { data, isPending } = useReadiness();
  if (isPending) return null;
  // If the history cannot be read, a workout still runs on the profile alone.
  const known = { restingBaseline: data?.today.restingBaseline, measuredVo2: data?.latestVo2 };
  return resolvePhysiology(profile, Date.parse(`${today}T12:00`), known);
}
