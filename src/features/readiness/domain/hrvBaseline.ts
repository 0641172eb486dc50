import type { HrvKind } from '@/shared/domain/wellness.types';

import type { HrvBaseline, Morning } from './readiness.types';
import { usualBefore, type Usual } from './usualRange';

const LEAST_SPREAD = 0.1;

/** How many standard deviations a reading lies from its baseline. HRV is skewed, so the scale is logarithmic. */
export const hrvDeviations = (hrvMs: number, baseline: HrvBaseline): number =>
  Math.log(hrvMs / baseline.medianMs) / baseline.spread;

/** SDNN and RMSSD are different measures, so each has a baseline of its own. */
export function setHrvBaselines(mornings: readonly Morning[]): void {
  const usuals: Partial<Record<HrvKind, (Usual | null)[]>> = {};
  const usualFor = (kind: HrvKind): (Usual | null)[] =>
    (usuals[kind] ??= usualBefore(
      mornings.map(({ hrvMs, hrvKind }) => (hrvMs !== null && hrvKind === kind ? Math.log(hrvMs) : null)),
    ));

  let kind: HrvKind | null = null;
  mornings.forEach((morning, index) => {
    kind = morning.hrvKind ?? kind;
    const usual = kind && usualFor(kind)[index];
    morning.hrvBaseline = usual && {
      medianMs: Math.exp(usual.median),
      spread: Math.max(LEAST_SPREAD, usual.deviation),
    };
  });
}
