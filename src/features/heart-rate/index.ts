export { HeartRateBanner } from './components/HeartRateBanner';
export { HeartRatePicker } from './components/HeartRatePicker';
export { LivePulse } from './components/LivePulse';
export { useHeartRateHold } from './hooks/useHeartRateHold';
export { HeartRateDevicesScreen } from './screens/HeartRateDevicesScreen';
export { recordHeartRate, type HeartRateRecording } from './services/recordHeartRate';
export {
  chooseHeartRateSource,
  currentHeartRateSource,
  onHeartRate,
  useHeartRate,
} from './store/connection.store';
