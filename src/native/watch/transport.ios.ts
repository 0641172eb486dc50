import { Platform } from 'react-native';
import { sendMessage, watchEvents } from 'react-native-watch-connectivity';

import type { WatchTransport } from './transport.types';

const watchConnectivity: WatchTransport = {
  listen: (onMessage) => watchEvents.addListener('message', onMessage),
  // The watch repeats its request until it has an answer.
  send: (message) => sendMessage(message, undefined, () => undefined),
};

export const transport = Platform.OS === 'ios' && Platform.isPad ? null : watchConnectivity;
