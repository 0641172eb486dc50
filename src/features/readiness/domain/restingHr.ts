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

/** The baseline and the warning for each calendar day. */
export function setRestingStates(mornings: readonly Morning[], profileHr: number | null): void {
  const { median } = usualBefore(mornings.map((morning) => morning.restingHr));
  /** The first morning of a raised spell, whose baseline is held. */
  let held: { morning: Morning; since: number } | null = null;
  let raisedDays = 0;
  let silentDays = 0;

  for (let day = 0; day < mornings.length; day++) {
    const morning = mornings[day];
    const reading = morning.restingHr;
    const measured = median[day] > 0;
    // A rate that stays up for four weeks is the new normal.
    if (held && day - held.since >= LONGEST_HOLD_DAYS) held = null;
    // The profile's figure is often a guess, so it gives way as soon as there is a measured baseline.
    if (held?.morning.restingFromProfile && measured) held = null;
    const baseline: number | null = held ? held.morning.restingBaseline : measured ? median[day] : profileHr;
    morning.restingBaseline = baseline;
    morning.restingFromProfile = held ? held.morning.restingFromProfile : !measured && profileHr !== null;

    silentDays = reading === null ? silentDays + 1 : 0;
    const outlastsSilence =
      reading === null && raisedDays >= WARNING_DAYS && silentDays < SILENT_DAYS_TO_CLEAR;
    if (reading !== null && baseline !== null && isRaised(reading, baseline)) {
      raisedDays += 1;
      held ??= { morning, since: day };
    } else if (!outlastsSilence) {
      raisedDays = 0;
      held = null;
    }
    morning.raisedDays = raisedDays;
    morning.warning = raisedDays >= WARNING_DAYS;
  }
}
