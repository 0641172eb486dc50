export { ClassReportScreen as default } from '@/features/session-report';
