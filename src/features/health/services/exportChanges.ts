import { repository } from '@/infrastructure/database';
import { logError } from '@/infrastructure/errorLog';
import type { HealthStore } from '@/native/health-store';

import { isFromElsewhere } from '../domain/origin';
import { healthConnected } from '../store/health.store';
import { inTime } from './inTime';

/** After this many in a row the cause is not the session, and the rest can wait. */
const FAILURES_TO_GIVE_UP = 3;

async function inTurn<Item>(items: readonly Item[], send: (item: Item) => Promise<void>): Promise<void> {
  let failures = 0;
  for (const item of items) {
    if (failures === FAILURES_TO_GIVE_UP || !healthConnected.get()) return;
    try {
      await send(item);
      failures = 0;
    } catch (error) {
      logError('health.write', error);
      failures++;
    }
  }
}

async function sendQueued(store: HealthStore): Promise<void> {
  await inTurn(await repository.health.pendingRetractions(), async (id) => {
    let outcome: 'done' | 'failed' = 'failed';
    try {
      if (!isFromElsewhere(id)) await inTime(store.deleteWorkout(id));
      outcome = 'done';
    } finally {
      await repository.health.markRetraction(id, outcome);
    }
  });
  await inTurn(await repository.health.pendingExports(), async (session) => {
    if (!isFromElsewhere(session.id)) await inTime(store.writeWorkout(session));
    await repository.health.markExported(session.id, session);
  });
}

let last: Promise<void> = Promise.resolve();
let waiting = false;

/** Brings the store's copies into line with the log. One run at a time, so that a deletion never overtakes its write. */
export function exportChanges(store: HealthStore): Promise<void> {
  if (waiting) return last;
  waiting = true;
  last = last.then(() => {
    waiting = false;
    return sendQueued(store).catch((error) => logError('health.write', error));
  });
  return last;
}
