export { AthleteScreen as default } from '@/features/squad';
