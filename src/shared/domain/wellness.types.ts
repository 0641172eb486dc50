import type { Dated, DayKey } from './day';
import type { SessionType } from './session.types';

export const HRV_KINDS = ['rmssd', 'sdnn'] as const;
export type HrvKind = (typeof HRV_KINDS)[number];

export const BODY_AREAS = [
  'neck',
  'shoulders',
  'arms',
  'ribs',
  'back',
  'hips',
  'thighs',
  'hamstrings',
  'knees',
  'shins',
  'ankles',
  'feet',
] as const;
export type BodyArea = (typeof BODY_AREAS)[number];

/** What the owner entered or measured in the morning. It wins over the health store. */
export interface CheckIn {
  day: DayKey;
  sleepMin: number | null;
  restingHr: number | null;
  hrvMs: number | null;
  hrvKind: HrvKind | null;
  unwell: boolean;
  weightKg: number | null;
  /** Null leaves the day before's areas standing. */
  sore: BodyArea[] | null;
}

/** One day as read from the health store. */
export interface HealthDay {
  day: DayKey;
  sleepMin: number | null;
  restingHr: number | null;
  hrvMs: number | null;
  hrvKind: HrvKind | null;
  vo2: number | null;
}

/** Another app's workout. Our own exports are never stored as one. */
export interface ImportedWorkout extends Dated {
  id: string;
  endedAt: number;
  sourceName: string;
  /** Where the other app's kind of workout is plainly one of ours. */
  type: SessionType | null;
  /** Left out of the load by the owner. */
  excluded: boolean;
}

export interface Competition {
  id: string;
  day: DayKey;
  name: string;
}

/** Calculated from the records, and never stored. */
export interface DailyMetric {
  day: DayKey;
  sleepMin: number | null;
  hrvMs: number | null;
  restingHr: number | null;
  vo2: number | null;
  load: number;
  externalLoad: number;
  recovery: number | null;
  atl: number;
  ctl: number;
  tsb: number | null;
}

export const RETEST_REASONS = ['regular', 'restingHr', 'overloaded', 'fitnessRose'] as const;

export interface Schedule {
  nextTestDay: DayKey;
  reason: (typeof RETEST_REASONS)[number];
}
