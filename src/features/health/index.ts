export { useHealthAccess } from './hooks/useHealthAccess';
export { useHealthSync } from './hooks/useHealthSync';
export { HealthAccessScreen } from './screens/HealthAccessScreen';
