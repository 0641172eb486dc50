import type { DailyMetric, HrvKind, ImportedWorkout, Schedule } from '@/shared/domain/wellness.types';

export type Advice = 'kyorugi' | 'light' | 'test';
type AdviceReason = 'unwell' | 'noData' | 'testDue' | 'ready' | 'lowRecovery' | 'tired';
export type RecoveryBand = 'good' | 'fair' | 'low';
export type FormBand = 'fresh' | 'ready' | 'tired' | 'overloaded';
export type RecoveryInput = 'hrv' | 'restingHr' | 'sleep' | 'form';
export type ReadingSource = 'checkIn' | 'health';

export interface HrvBaseline {
  medianMs: number;
  /** Standard deviation of ln HRV. */
  spread: number;
}

/** What was read on one morning, and from where. */
export interface Readings extends Pick<DailyMetric, 'sleepMin' | 'hrvMs' | 'restingHr' | 'vo2'> {
  hrvKind: HrvKind | null;
  checkedIn: boolean;
  unwell: boolean;
  sleepFrom: ReadingSource;
  restingHrFrom: ReadingSource;
  hrvFrom: ReadingSource;
}

export interface RestingState {
  restingBaseline: number | null;
  /** Too few readings so far: the baseline is the profile's resting heart rate. */
  restingFromProfile: boolean;
  /** Raised mornings in the current run. */
  raisedDays: number;
  warning: boolean;
}

export interface LoadState extends Pick<DailyMetric, 'atl' | 'ctl' | 'tsb'> {
  /** The TSB with which the day began, which is the one that recovery uses. */
  openingTsb: number | null;
  settling: boolean;
}

export interface ReadinessDay extends DailyMetric, Readings, RestingState, LoadState {
  /** Of the same kind as the day's reading, or as the last one. */
  hrvBaseline: HrvBaseline | null;
}

export interface CountedImport extends ImportedWorkout {
  load: number;
  /** Why it adds less than its full length. */
  reduced: 'excluded' | 'ownSession' | 'otherImport' | null;
}

export interface Readiness {
  /** Every calendar day from the first record to today, oldest first. Empty without any record. */
  days: ReadinessDay[];
  /** Its ATL, CTL and TSB are yesterday's close until it has load. */
  today: ReadinessDay;
  advice: Advice;
  reason: AdviceReason;
  recoveryBand: RecoveryBand | null;
  formBand: FormBand | null;
  /** Null until the owner has saved a test. */
  schedule: Schedule | null;
  testDue: boolean;
  latestVo2: number | null;
  imports: CountedImport[];
}
