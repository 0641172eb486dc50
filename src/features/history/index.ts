export { ExerciseScreen } from './screens/ExerciseScreen';
export { HistoryScreen } from './screens/HistoryScreen';
