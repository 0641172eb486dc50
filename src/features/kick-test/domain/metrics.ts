import type { HrSample } from '@/shared/domain/heartRate.types';
import type { KickTestSummary, TestSet } from '@/shared/domain/kickTest.types';
import { clamp, median, sum } from '@/shared/domain/numbers';
import type { Sex } from '@/shared/domain/person.types';
import type { Protocol } from '@/shared/domain/protocol';

import { lastSetEnd, testMs } from './timetable';

const PULSE_WINDOW_MS = 3000;
export const ADULT_AGE = 18;

/** What the VO₂ estimate takes as ordinary. The slopes are this project's own, and were fitted to nothing. */
const USUAL_KICKS: Record<Sex, number> = { male: 200, female: 185 };
const KICKS_SPREAD = 30;
export const USUAL_RECOVERY = { bpm: 15, spread: 7 };
const VO2_PER_SPREAD = { kicks: 1.5, recovery: 0.5 };

/** The kicks that stand one by one, whatever count was typed over them. */
export const listedKicks = (set: TestSet): number => set.leftKicks + set.rightKicks;

export const cameraCount = (set: TestSet): number => set.cameraKicks ?? listedKicks(set);

export const isTyped = (set: TestSet): boolean => set.kicks !== listedKicks(set);

export function fatigueIndex(counts: readonly number[]): number | null {
  const best = Math.max(...counts);
  return best > 0 && counts.length > 1 ? ((best - Math.min(...counts)) / best) * 100 : null;
}

/** How far the total fell short of every set being the best one. */
export function decrement(counts: readonly number[]): number | null {
  const ideal = counts.length * Math.max(...counts);
  return ideal > 0 ? (100 * (ideal - sum(counts))) / ideal : null;
}

export const asymmetry = (left: number, right: number): number | null =>
  left + right > 0 ? (Math.abs(left - right) / (left + right)) * 100 : null;

function pulseAt(samples: readonly HrSample[], end: number): number | null {
  const fresh = samples.filter(({ t, bpm }) => bpm > 0 && t >= end - PULSE_WINDOW_MS && t <= end);
  const bpm = median(fresh.map((sample) => sample.bpm));
  return bpm === null ? null : Math.round(bpm);
}

export function heartRateRecovery(
  samples: readonly HrSample[],
  protocol: Protocol,
): Pick<KickTestSummary, 'hrEndSet3' | 'hrEndRest3' | 'hrRecovery'> {
  if (!protocol.recoveryMs) return { hrEndSet3: null, hrEndRest3: null, hrRecovery: null };
  const hrEndSet3 = pulseAt(samples, lastSetEnd(protocol));
  const hrEndRest3 = pulseAt(samples, testMs(protocol));
  const hrRecovery = hrEndSet3 === null || hrEndRest3 === null ? null : hrEndSet3 - hrEndRest3;
  return { hrEndSet3, hrEndRest3, hrRecovery };
}

export function estimateVo2(baseVo2: number, sex: Sex, kicks: number, recoveryBpm: number): number {
  const spreads = (excess: number, spread: number) => clamp(excess / spread, -2, 2);
  return (
    baseVo2 +
    VO2_PER_SPREAD.kicks * spreads(kicks - USUAL_KICKS[sex], KICKS_SPREAD) +
    VO2_PER_SPREAD.recovery * spreads(recoveryBpm - USUAL_RECOVERY.bpm, USUAL_RECOVERY.spread)
  );
}

export type SetFigure = 'avgVelocityMs' | 'avgPowerW' | 'impactHeightCm';

/** A figure over the whole test, each set weighted by its kicks. Withheld when it would rest on under half of them. */
export function overall(sets: readonly TestSet[], figure: SetFigure): number | null {
  const measured = sets.filter((set) => set[figure] !== null);
  const kicks = sum(measured.map(listedKicks));
  if (kicks === 0 || kicks * 2 < sum(sets.map(listedKicks))) return null;
  return sum(measured.map((set) => (set[figure] ?? 0) * listedKicks(set))) / kicks;
}
