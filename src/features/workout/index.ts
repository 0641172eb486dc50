export { LiveSessionScreen } from './screens/LiveSessionScreen';
export { PastSessionScreen } from './screens/PastSessionScreen';
export { WorkoutPickerScreen } from './screens/WorkoutPickerScreen';
export { isWorkoutLive, startWorkout } from './services/liveWorkout';
