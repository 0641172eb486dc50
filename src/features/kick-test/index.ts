export { SavedTestScreen } from './screens/SavedTestScreen';
export { TestHomeScreen } from './screens/TestHomeScreen';
export { TestRunScreen } from './screens/TestRunScreen';
export { isTestInProgress } from './store/testInProgress';
