export { VideoTestScreen } from './screens/VideoTestScreen';
