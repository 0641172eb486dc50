export { StatusScreen as default } from '@/features/readiness';
