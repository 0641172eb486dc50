import type { HealthStore } from './healthStore.types';

/** A browser has none. */
export const healthStore: HealthStore | null = null;
