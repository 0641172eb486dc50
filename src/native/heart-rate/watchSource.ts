import { onWatchMessage } from '../watch';
import type { HeartRateSource } from './heartRateSource.types';
import { isPulse } from './packet';

/** The watch decides when it streams, so there is nothing to dial: the phone only listens. */
export const watchSource: HeartRateSource = {
  open: (emit) =>
    onWatchMessage((message) => {
      if (message.type === 'stopped') emit({ type: 'disconnect' });
      if (message.type === 'pulse' && isPulse(message.bpm))
        emit({ type: 'sample', t: Math.min(message.at, Date.now()), bpm: Math.round(message.bpm), rrMs: [] });
    }),
};
