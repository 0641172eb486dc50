import type { Morning } from './readiness.types';
import { usualBefore } from './usualRange';

export const RAISED_BPM = 5;
const WARNING_DAYS = 3;
const SILENT_DAYS_TO_CLEAR = 3;
const LONGEST_HOLD_DAYS = 28;

// Health stores give fractional rates, and 79.3 − 74.3 must count as 5.
const ROUNDING_BPM = 1e-9;

export const isRaised = (restingHr: number, baseline: number): boolean =>
  restingHr - baseline >= RAISED_BPM - ROUNDING_BPM;

type Baseline = Pick<Morning, 'restingBaseline' | 'restingFromProfile'>;

/** The baseline and the warning for each calendar day. */
export function setRestingStates(mornings: readonly Morning[], profileHr: number | null): void {
  const usuals = usualBefore(mornings.map((morning) => morning.restingHr));
  let held: { baseline: Baseline; since: number } | null = null;
  let raisedDays = 0;
  let silentDays = 0;

  mornings.forEach((morning, index) => {
    const reading = morning.restingHr;
    // A rate that stays up for four weeks is the new normal.
    if (held && index - held.since >= LONGEST_HOLD_DAYS) held = null;
    // The profile's figure is often a guess, so it gives way as soon as there is a measured baseline.
    if (held?.baseline.restingFromProfile && usuals[index]) held = null;
    const baseline = held?.baseline ?? {
      restingBaseline: usuals[index]?.median ?? profileHr,
      restingFromProfile: !usuals[index] && profileHr !== null,
    };
    const { restingBaseline, restingFromProfile } = baseline;

    silentDays = reading === null ? silentDays + 1 : 0;
    const outlastsSilence =
      reading === null && raisedDays >= WARNING_DAYS && silentDays < SILENT_DAYS_TO_CLEAR;
    if (reading !== null && restingBaseline !== null && isRaised(reading, restingBaseline)) {
      raisedDays += 1;
      held ??= { baseline, since: index };
    } else if (!outlastsSilence) {
      raisedDays = 0;
      held = null;
    }
    morning.restingBaseline = restingBaseline;
    morning.restingFromProfile = restingFromProfile;
    morning.raisedDays = raisedDays;
    morning.warning = raisedDays >= WARNING_DAYS;
  });
}
