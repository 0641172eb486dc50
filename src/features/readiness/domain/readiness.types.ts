import type { DayKey } from '@/shared/domain/day';
import type { SessionType } from '@/shared/domain/session.types';
import type {
  BodyArea,
  CheckIn,
  DailyMetric,
  HealthDay,
  HrvKind,
  ImportedWorkout,
  Schedule,
} from '@/shared/domain/wellness.types';

export type RecoveryBand = 'good' | 'fair' | 'low';
export type FormBand = 'fresh' | 'ready' | 'tired' | 'overloaded';
export type RecoveryInput = 'hrv' | 'restingHr' | 'sleep' | 'form';
export type ReadingSource = 'checkIn' | 'health';

export interface DayLoad {
  day: DayKey;
  load: number;
}

/** The owner's records, in any order. */
export interface OwnerRecords {
  sessions: readonly (DayLoad & {
    type: SessionType;
    startedAt: number;
    endedAt: number;
    hasStartTime: boolean;
  })[];
  ownerTests: readonly (DayLoad & { setsRetest: boolean })[];
  checkIns: readonly CheckIn[];
  healthDays: readonly HealthDay[];
  importedWorkouts: readonly ImportedWorkout[];
}

export interface HrvBaseline {
  medianMs: number;
  /** Standard deviation of ln HRV. */
  spread: number;
}

/** What is known of one morning, and what its readings are held against. */
export interface Morning extends Pick<DailyMetric, 'sleepMin' | 'hrvMs' | 'restingHr' | 'vo2'> {
  hrvKind: HrvKind | null;
  sleepFrom: ReadingSource;
  restingHrFrom: ReadingSource;
  hrvFrom: ReadingSource;
  weightKg: number | null;
  checkedIn: boolean;
  /** Without a check-in, these two are carried over from the last one. */
  unwell: boolean;
  sore: readonly BodyArea[];
  /** Of the same kind as the day's reading, or as the last one. */
  hrvBaseline: HrvBaseline | null;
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

export interface ReadinessDay extends DailyMetric, Morning, LoadState {
  /** The sum of the day's loads as each is shown, rounded. Totals on screen use it, so that they add up. */
  wholeLoad: number;
}

export interface CountedImport extends ImportedWorkout {
  load: number;
  /** Why it adds less than its full length. */
  reduced: 'excluded' | 'copyExcluded' | 'ownSession' | 'partlyOwn' | 'otherImport' | null;
}

/** The one thing that the app says about a day. */
export type Verdict =
  | { advice: 'rest'; reason: 'unwell' }
  | { advice: 'done'; reason: 'trained' }
  | { advice: 'test'; reason: 'testDue' }
  | { advice: 'kyorugi'; reason: 'ready' }
  | { advice: 'light'; reason: 'noData' | 'lowRecovery' | 'tired' };

export type Advice = Verdict['advice'];

/** The most that tomorrow can suit. Its morning readings can only bring that down. */
export interface Outlook {
  advice: Advice;
  /** The form with which it will begin. */
  tsb: number | null;
  warning: boolean;
}

export type Readiness = Verdict & {
  /** Every calendar day from the first record to today, oldest first. Empty without any record. */
  days: ReadinessDay[];
  /** Its ATL, CTL and TSB are yesterday's close until its load lowers TSB. */
  today: ReadinessDay;
  tomorrow: Outlook;
  /** Null until the owner has saved a test. */
  schedule: Schedule | null;
  testDue: boolean;
  latestVo2: number | null;
  sessions: OwnerRecords['sessions'];
  ownerTests: OwnerRecords['ownerTests'];
  imports: CountedImport[];
};
