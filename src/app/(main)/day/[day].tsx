export { DayDetailScreen as default } from '@/features/readiness';
