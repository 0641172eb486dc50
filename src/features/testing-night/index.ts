export { TestingNightScreen } from './screens/TestingNightScreen';
