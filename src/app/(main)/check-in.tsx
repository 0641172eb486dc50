export { CheckInScreen as default } from '@/features/readiness';
