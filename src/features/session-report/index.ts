export { ClassReportScreen } from './screens/ClassReportScreen';
export { SessionReportScreen } from './screens/SessionReportScreen';
