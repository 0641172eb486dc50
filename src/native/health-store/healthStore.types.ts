import type { SessionSummary, SessionType } from '@/shared/domain/session.types';
import type { HrvKind } from '@/shared/domain/wellness.types';

/** What each sync reads. */
export const HEALTH_METRICS = ['sleep', 'hrv', 'restingHr', 'vo2', 'workouts'] as const;
export type HealthMetric = (typeof HEALTH_METRICS)[number];

/** The pulse is read only for a workout that the owner rates. */
export type HealthKind = HealthMetric | 'pulse';

/** Epoch ms. */
export interface Span {
  start: number;
  end: number;
}

/** A stretch asleep (never merely in bed), a reading or a workout. */
export interface HealthRecord extends Span {
  id: string;
  /** Readings only: ms, bpm or ml/kg/min. */
  value?: number;
  /** Workouts only: the app that wrote it, and whether that is this one. */
  source?: { name: string; isOwn: boolean };
  /** Workouts only, where the kind is plainly one of ours. */
  type?: SessionType;
}

export interface HealthStore {
  /** The product's name, the same in every language. */
  name: string;
  hrvKind: HrvKind;
  isAvailable(): Promise<boolean>;
  /** Resolves whatever the user answers: iOS never tells an app that it may not read. */
  requestAccess(): Promise<void>;
  openSettings(): void;
  /** Empty when access was declined. */
  read(kind: HealthKind, range: Span): Promise<HealthRecord[]>;
  /** Of workouts that a read no longer returns, the ids of those that were deleted and not merely withheld. */
  deletedAmong(missing: readonly HealthRecord[]): Promise<string[]>;
  /** Writing a session again leaves one workout. */
  writeWorkout(session: SessionSummary): Promise<void>;
  deleteWorkout(sessionId: string): Promise<void>;
}
