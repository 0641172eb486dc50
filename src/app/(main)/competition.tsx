export { CompetitionScreen as default } from '@/features/readiness';
