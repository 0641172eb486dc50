export { RateWorkoutScreen as default } from '@/features/rating';
