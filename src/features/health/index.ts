export { UnreadKinds } from './components/UnreadKinds';
export { RATED_PREFIX } from './domain/origin';
export { useHealthAccess } from './hooks/useHealthAccess';
export { useHealthSync } from './hooks/useHealthSync';
export { useImportedWorkout, useWorkoutPulse } from './hooks/useImportedWorkout';
export { HealthAccessScreen } from './screens/HealthAccessScreen';
