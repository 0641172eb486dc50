export { AthleteFormScreen as default } from '@/features/club';
