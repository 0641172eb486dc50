export { TodayScreen as default } from '@/features/readiness';
