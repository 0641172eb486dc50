import type { HrvKind } from '@/shared/domain/wellness.types';

import type { HrvBaseline, Morning } from './readiness.types';
import { usualBefore, type Usuals } from './usualRange';

const LEAST_SPREAD = 0.1;

/** How many standard deviations a reading lies from its baseline. HRV is skewed, so the scale is logarithmic. */
export const hrvDeviations = (hrvMs: number, baseline: HrvBaseline): number =>
  Math.log(hrvMs / baseline.medianMs) / baseline.spread;

const usualsOf = (mornings: readonly Morning[], kind: HrvKind): Usuals =>
  usualBefore(
    mornings.map(({ hrvMs, hrvKind }) => (hrvMs !== null && hrvKind === kind ? Math.log(hrvMs) : null)),
  );

/** SDNN and RMSSD are different measures, so each has a baseline of its own. */
export function setHrvBaselines(mornings: readonly Morning[]): void {
  const byKind: Partial<Record<HrvKind, Usuals>> = {};
  let usuals: Usuals | undefined;
  for (let day = 0; day < mornings.length; day++) {
    const kind = mornings[day].hrvKind;
    if (kind) usuals = byKind[kind] ??= usualsOf(mornings, kind);
    if (!usuals || Number.isNaN(usuals.median[day])) continue;
    mornings[day].hrvBaseline = {
      medianMs: Math.exp(usuals.median[day]),
      spread: Math.max(LEAST_SPREAD, usuals.deviation[day]),
    };
  }
}
