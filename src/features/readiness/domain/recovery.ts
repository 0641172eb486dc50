import { clamp, sum } from '@/shared/domain/numbers';

import { hrvDeviations } from './hrvBaseline';
import type { ReadinessDay, RecoveryBand, RecoveryInput } from './readiness.types';

export const RECOVERY_INPUTS: readonly RecoveryInput[] = ['hrv', 'restingHr', 'sleep', 'form'];
const RECOVERY_WEIGHTS: Record<RecoveryInput, number> = {
  hrv: 30,
  restingHr: 25,
  sleep: 25,
  form: 20,
};
export const RECOVERY_EDGES = { good: 70, fair: 40 } as const;
export const SLEEP_TARGET_MIN = 480;

const SCORE_AT_BASELINE = 75;
const POINTS_PER_HRV_DEVIATION = 25;
const POINTS_PER_BPM = 7.5;
export const TSB_SCALE = { from: -30, to: 10 };

type Scored = Pick<
  ReadinessDay,
  'hrvMs' | 'hrvBaseline' | 'restingHr' | 'restingBaseline' | 'sleepMin' | 'openingTsb'
>;

const SUB_SCORES: Record<RecoveryInput, (day: Scored) => number | null> = {
  hrv: ({ hrvMs, hrvBaseline }) =>
    hrvMs === null || !hrvBaseline
      ? null
      : SCORE_AT_BASELINE + POINTS_PER_HRV_DEVIATION * hrvDeviations(hrvMs, hrvBaseline),
  restingHr: ({ restingHr, restingBaseline }) =>
    restingHr === null || restingBaseline === null
      ? null
      : SCORE_AT_BASELINE - POINTS_PER_BPM * (restingHr - restingBaseline),
  sleep: ({ sleepMin }) => (sleepMin === null ? null : (100 * sleepMin) / SLEEP_TARGET_MIN),
  form: ({ openingTsb }) =>
    openingTsb === null ? null : (100 * (openingTsb - TSB_SCALE.from)) / (TSB_SCALE.to - TSB_SCALE.from),
};

export interface RecoveryPart {
  input: RecoveryInput;
  /** 0..100 */
  score: number;
  /** The points that it could add, once the missing inputs' weight is shared out. */
  weight: number;
  points: number;
}

/** The inputs that the morning has. Their points add up to its score. */
export function recoveryParts(day: Scored): RecoveryPart[] {
  const parts: RecoveryPart[] = [];
  let known = 0;
  for (const input of RECOVERY_INPUTS) {
    const score = SUB_SCORES[input](day);
    if (score === null) continue;
    parts.push({ input, score: clamp(score, 0, 100), weight: RECOVERY_WEIGHTS[input], points: 0 });
    known += RECOVERY_WEIGHTS[input];
  }
  for (const part of parts) {
    part.points = (part.score * part.weight) / known;
    part.weight *= 100 / known;
  }
  return parts;
}

/** The sum of `recoveryParts`, without building them: it runs for every day of ten years. */
export function recoveryScore(day: Scored): number | null {
  let points = 0;
  let known = 0;
  for (let index = 0; index < RECOVERY_INPUTS.length; index++) {
    const input = RECOVERY_INPUTS[index];
    const score = SUB_SCORES[input](day);
    if (score === null) continue;
    points += clamp(score, 0, 100) * RECOVERY_WEIGHTS[input];
    known += RECOVERY_WEIGHTS[input];
  }
  return known ? Math.round(points / known) : null;
}

/** In whole points that still add up to the score: the largest remainders are the ones rounded up. */
export function wholePoints(values: readonly number[]): number[] {
  const whole = values.map(Math.floor);
  const byRemainder = values.map((_, index) => index).sort((a, b) => (values[b] % 1) - (values[a] % 1));
  for (const index of byRemainder.slice(0, Math.round(sum(values)) - sum(whole))) whole[index] += 1;
  return whole;
}

export function recoveryBand(score: number): RecoveryBand {
  if (score >= RECOVERY_EDGES.good) return 'good';
  return score >= RECOVERY_EDGES.fair ? 'fair' : 'low';
}

/** What a score stands on, and the readings that it had to leave out for want of a baseline. */
export function scoreBasis(day: Scored): { counted: RecoveryInput[]; unjudged: RecoveryInput[] } {
  const counted = recoveryParts(day).map(({ input }) => input);
  const readings = { hrv: day.hrvMs, restingHr: day.restingHr };
  return {
    counted,
    unjudged: (['hrv', 'restingHr'] as const).filter(
      (input) => readings[input] !== null && !counted.includes(input),
    ),
  };
}

/** The input that costs the most points against an ordinary morning: a full night, and the rest at baseline. */
export function weakestInput(day: Scored): RecoveryInput | undefined {
  const shortfall = ({ input, score, weight }: RecoveryPart): number =>
    ((input === 'sleep' ? 100 : SCORE_AT_BASELINE) - score) * weight;
  return recoveryParts(day).sort((a, b) => shortfall(b) - shortfall(a))[0]?.input;
}
