import { Platform } from 'react-native';
import { sendMessage, watchEvents } from 'react-native-watch-connectivity';

import { logError } from '@/infrastructure/errorLog';

import type { WatchTransport } from './transport.types';

const watchConnectivity: WatchTransport = {
  listen: (onMessage) => watchEvents.addListener('message', onMessage),
  // The watch repeats its request until it has an answer.
  send: (message) => sendMessage(message, undefined, (error) => logError('watch.send', error)),
};

export const transport = Platform.OS === 'ios' && Platform.isPad ? null : watchConnectivity;
