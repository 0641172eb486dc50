export { WorkoutPickerScreen as default } from '@/features/workout';
