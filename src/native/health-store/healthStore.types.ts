import type { SessionSummary } from '@/shared/domain/session.types';
import type { HrvKind } from '@/shared/domain/wellness.types';

export type HealthMetric = 'sleep' | 'hrv' | 'restingHr' | 'vo2' | 'workouts';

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
  read(metric: HealthMetric, range: Span): Promise<HealthRecord[]>;
  /** Writing a session again leaves one workout. */
  writeWorkout(session: SessionSummary): Promise<void>;
}
