export { isTestInProgress } from './store/testInProgress';

// Placeholders, replaced by the feature.
export const TestHomeScreen = (): null => null;
export const TestRunScreen = (): null => null;
export const SavedTestScreen = (): null => null;
