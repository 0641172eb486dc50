export { SessionReportScreen } from './screens/SessionReportScreen';
