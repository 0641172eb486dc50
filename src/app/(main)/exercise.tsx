export { ExerciseScreen as default } from '@/features/history';
