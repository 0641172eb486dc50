export { EffortField } from './components/effort/EffortField';
export { sessionOf } from './domain/recording';
export { useSaveSession } from './hooks/mutations';
export { useWorkoutDraft } from './hooks/useWorkoutDraft';
export { LiveSessionScreen } from './screens/LiveSessionScreen';
export { EditSessionScreen, PastSessionScreen } from './screens/SessionFormScreen';
export { WorkoutPickerScreen } from './screens/WorkoutPickerScreen';
export { isWorkoutLive, startWorkout } from './services/liveWorkout';
