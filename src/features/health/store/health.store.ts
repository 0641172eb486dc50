import { definePreference } from '@/infrastructure/preferences';
import type { HealthMetric } from '@/native/health-store';

export interface LastSync {
  at: number;
  /** The kinds that the store had anything of. */
  found: HealthMetric[];
}

/** Nothing is read or written until the owner has asked for it. */
export const healthConnected = definePreference('health.connected', false);

export const lastSync = definePreference<LastSync | null>('health.lastSync', null);
