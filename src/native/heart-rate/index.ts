export type { BluetoothFault, HeartRateSource, Reading, Strap } from './heartRateSource.types';
export { keepConnected, RETRY_MS } from './keepConnected';
export { strapRadio } from './strapRadio';
export { watchSource } from './watchSource';
