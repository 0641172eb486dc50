import { logError } from '@/infrastructure/errorLog';

import { prepareBell } from '../bell';
import type { Notice } from './keepAlive.types';
import { waker } from './waker';

/** Lets the next part of a class take over. Android also ends an app whose service is stopped as it starts. */
const LINGER_MS = 1000;

let holds = 0;
let linger: ReturnType<typeof setTimeout> | undefined;
let steps: Promise<unknown> = Promise.resolve();

function queue(step: () => Promise<void> | undefined): void {
  steps = steps.then(step).catch((error: unknown) => logError('keepAlive.switch', error));
}

/**
 * Keeps timers, the strap and the bell going behind a locked screen until the result is called. Call it from a tap:
 * neither system lets it begin in the background.
 */
export function keepAlive(notice: Notice): () => void {
  prepareBell();
  if (holds++ === 0 && linger === undefined) queue(() => waker?.start(notice));
  clearTimeout(linger);
  linger = undefined;

  let isHeld = true;
  return () => {
    if (isHeld && --holds === 0)
      linger = setTimeout(() => {
        linger = undefined;
        queue(() => waker?.stop());
      }, LINGER_MS);
    isHeld = false;
  };
}
