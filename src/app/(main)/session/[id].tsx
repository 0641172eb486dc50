export { SessionReportScreen as default } from '@/features/session-report';
