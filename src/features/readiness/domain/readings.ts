import type { CheckIn, HealthDay } from '@/shared/domain/wellness.types';

import type { Readings } from './readiness.types';

/** Wearables write a zero for a night that they missed. */
const present = (value: number | null | undefined): number | null => (value && value > 0 ? value : null);

/** Field by field, what the owner entered wins over the health store. */
export function mergeReadings(checkIn: CheckIn | undefined, health: HealthDay | undefined): Readings {
  const sleepMin = present(checkIn?.sleepMin);
  const restingHr = present(checkIn?.restingHr);
  const hrvEntered = present(checkIn?.hrvMs) !== null;
  const hrv = hrvEntered ? checkIn : health;
  const hrvMs = present(hrv?.hrvMs);
  return {
    sleepMin: sleepMin ?? present(health?.sleepMin),
    restingHr: restingHr ?? present(health?.restingHr),
    hrvMs,
    hrvKind: hrvMs === null ? null : (hrv?.hrvKind ?? 'rmssd'),
    vo2: present(health?.vo2),
    checkedIn: checkIn !== undefined,
    unwell: checkIn?.unwell ?? false,
    sleepFrom: sleepMin === null ? 'health' : 'checkIn',
    restingHrFrom: restingHr === null ? 'health' : 'checkIn',
    hrvFrom: hrvEntered ? 'checkIn' : 'health',
  };
}
