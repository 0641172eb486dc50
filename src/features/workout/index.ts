export { LiveSessionScreen } from './screens/LiveSessionScreen';
export { PastSessionScreen } from './screens/PastSessionScreen';
export { WorkoutPickerScreen } from './screens/WorkoutPickerScreen';
export { isWorkoutLive, startWorkout } from './services/liveWorkout';
export { EffortField } from './components/EffortField';
export { sessionOf } from './domain/recording';
export { useSaveSession } from './hooks/mutations';
