export { healthStore } from './healthStore';
export {
  HEALTH_METRICS,
  type HealthMetric,
  type HealthRecord,
  type HealthStore,
  type Span,
} from './healthStore.types';
