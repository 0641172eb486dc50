export { OpenTestScreen } from './screens/OpenTestScreen';
export { ShareTestScreen } from './screens/ShareTestScreen';
