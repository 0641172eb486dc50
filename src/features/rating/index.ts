export { RateWorkoutScreen } from './screens/RateWorkoutScreen';
