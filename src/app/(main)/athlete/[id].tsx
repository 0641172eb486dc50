export { AthleteScreen as default } from '@/features/club';
