export { healthStore } from './healthStore';
export type { HealthMetric, HealthRecord, HealthStore, Span } from './healthStore.types';
