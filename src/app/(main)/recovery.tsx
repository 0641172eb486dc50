export { RecoveryScreen as default } from '@/features/readiness';
