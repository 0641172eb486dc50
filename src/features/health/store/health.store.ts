import { definePreference } from '@/infrastructure/preferences';
import type { HealthMetric, HealthRecord } from '@/native/health-store';

export interface LastSync {
  /** When anything was last read. Null while every read has failed. */
  at: number | null;
  /** When each kind last had anything, in this read or an earlier one. */
  latest: Partial<Record<HealthMetric, number>>;
  /** The kinds that could not be read. */
  failed: HealthMetric[];
  /** The recent workouts that this device's store has returned. Only those can be taken as deleted from it. */
  workouts: HealthRecord[];
}

/** Nothing is read or written until the owner has asked for it. */
export const healthConnected = definePreference('health.connected', false);

export const lastSync = definePreference<LastSync | null>('health.lastRead', null);
