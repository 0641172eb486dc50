import type { Dated, DayKey } from './day';

export const HRV_KINDS = ['rmssd', 'sdnn'] as const;
export type HrvKind = (typeof HRV_KINDS)[number];

/** What the owner entered or measured in the morning. It wins over the health store. */
export interface CheckIn {
  day: DayKey;
  sleepMin: number | null;
  restingHr: number | null;
  hrvMs: number | null;
  hrvKind: HrvKind | null;
  unwell: boolean;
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
