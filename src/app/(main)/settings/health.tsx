export { HealthAccessScreen as default } from '@/features/health';
