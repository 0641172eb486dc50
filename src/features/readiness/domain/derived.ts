import type { DailyMetric, RestingBaseline, Schedule } from '@/shared/domain/wellness.types';

import type { Readiness } from './readiness.types';

/** The part of a calculation that is kept in the database. */
export function derivedFrom({ days, today, schedule }: Readiness): {
  days: DailyMetric[];
  baseline: RestingBaseline;
  schedule: Schedule | null;
} {
  return {
    days: days.map(
      ({ day, sleepMin, hrvMs, restingHr, vo2, load, externalLoad, recovery, atl, ctl, tsb }) => ({
        day,
        sleepMin,
        hrvMs,
        restingHr,
        vo2,
        load,
        externalLoad,
        recovery,
        atl,
        ctl,
        tsb,
      }),
    ),
    baseline: { restingHr: today.restingBaseline, hrvMs: today.hrvBaseline?.medianMs ?? null },
    schedule,
  };
}
