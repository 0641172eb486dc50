export { GpsWaitSheet } from './components/GpsWaitSheet';
export { LocationNotice } from './components/LocationNotice';
export { RunPanel } from './components/RunPanel';
export { useDistanceHint } from './hooks/useDistanceHint';
export { useLocationAccess } from './hooks/useLocationAccess';
export { locationSource } from './native/location';
export { createLiveRun, type LiveRun } from './services/liveRun';
