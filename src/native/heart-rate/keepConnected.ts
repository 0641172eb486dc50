import { SAMPLE_HOLD_MS } from '@/shared/domain/heartRate';

import type { BluetoothFault, HeartRateEvent, HeartRateSource, Reading } from './heartRateSource.types';

export const RETRY_MS = 5000;

export interface ConnectionListener {
  onReading(reading: Reading): void;
  /** Comes again with each failed retry. `silence` means that the device never said that it had gone. */
  onLost(cause: BluetoothFault | 'disconnect' | 'silence'): void;
}

/** Listens to a source until the result is called, and reopens it whenever it drops or falls silent. */
export function keepConnected(source: HeartRateSource, listener: ConnectionListener): () => void {
  let endAttempt: (() => void) | undefined;
  let attemptedAt = 0;
  let silence: ReturnType<typeof setTimeout> | undefined;
  let retries: ReturnType<typeof setInterval> | undefined;

  function stopTimers(): void {
    clearTimeout(silence);
    clearInterval(retries);
    retries = undefined;
  }

  function lose(cause: Parameters<ConnectionListener['onLost']>[0]): void {
    clearTimeout(silence);
    retries ??= setInterval(attempt, RETRY_MS);
    listener.onLost(cause);
  }

  function awaitSample(): void {
    stopTimers();
    silence = setTimeout(() => lose('silence'), SAMPLE_HOLD_MS);
  }

  function handle(event: HeartRateEvent): void {
    if (event.type === 'disconnect') {
      // Behind a locked screen no timer may run, so the event itself dials again, unless a dial has only just failed.
      const isDue = Date.now() - attemptedAt >= RETRY_MS;
      if (isDue) stopTimers();
      lose(event.fault ?? 'disconnect');
      if (isDue) attempt();
      return;
    }
    // A fresh link gets the full wait too: a strap needs some seconds to find a pulse.
    awaitSample();
    if (event.type === 'sample') listener.onReading({ t: event.t, bpm: event.bpm, rrMs: event.rrMs });
  }

  function attempt(): void {
    endAttempt?.();
    attemptedAt = Date.now();
    let isCurrent = true;
    const close = source.open((event) => isCurrent && handle(event));
    endAttempt = () => {
      isCurrent = false;
      close();
    };
  }

  awaitSample();
  attempt();
  return () => {
    stopTimers();
    endAttempt?.();
  };
}
