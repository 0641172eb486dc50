import type { HrvKind } from '@/shared/domain/wellness.types';

import type { HrvBaseline, Readings } from './readiness.types';
import { usualBefore, type Usual } from './usualRange';

const LEAST_SPREAD = 0.1;

/** How many standard deviations a reading lies from its baseline. HRV is skewed, so the scale is logarithmic. */
export const hrvDeviations = (hrvMs: number, baseline: HrvBaseline): number =>
  Math.log(hrvMs / baseline.medianMs) / baseline.spread;

/** SDNN and RMSSD are different measures, so each has a baseline of its own. */
export function hrvBaselines(days: readonly Readings[]): (HrvBaseline | null)[] {
  const usualFor = (kind: HrvKind): (Usual | null)[] =>
    usualBefore(
      days.map(({ hrvMs, hrvKind }) => (hrvMs !== null && hrvKind === kind ? Math.log(hrvMs) : null)),
    );
  const usuals = { rmssd: usualFor('rmssd'), sdnn: usualFor('sdnn') };

  let kind: HrvKind | null = null;
  return days.map((day, index) => {
    kind = day.hrvKind ?? kind;
    const usual = kind && usuals[kind][index];
    return usual && { medianMs: Math.exp(usual.median), spread: Math.max(LEAST_SPREAD, usual.deviation) };
  });
}
