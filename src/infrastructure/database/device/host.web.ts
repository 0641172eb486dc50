import { logError } from '../../errorLog';
import { StorageFault } from '../storageFault';
import type { storageHost as phoneHost } from './host';

const LOCK = 'tracker-database';
/** After a reload, the page before this one needs a moment to let go. */
const HANDOVER_MS = 1000;
/** Where expo-sqlite keeps its fixed pool of files, one of which it needs for each database and each journal. */
const POOL_FOLDER = 'expo-sqlite';

let lock: Promise<void> | undefined;

/** Queues for the lock and then holds it for as long as the page lives. */
const whenFree = () =>
  (lock ??= new Promise((granted, failed) => {
    navigator.locks.request(LOCK, () => new Promise(() => granted())).catch(failed);
  }));

/** expo-sqlite fills its pool only when it is empty, so a browser closed halfway through could never write again. */
async function fillPool(files: number) {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(POOL_FOLDER, { create: true });
  const names = folder.keys();
  let present = 0;
  while (!(await names.next()).done) present++;
  if (present === 0) return;
  for (; present < files; present++) await folder.getFileHandle(crypto.randomUUID(), { create: true });
}

function lackingFeatures(): string[] {
  if (!isSecureContext) return ['HTTPS'];
  const features = {
    WebAssembly: globalThis.WebAssembly,
    'Web Workers': globalThis.Worker,
    'Web Locks': navigator.locks,
    'Origin Private File System': navigator.storage?.getDirectory,
  };
  return Object.entries(features).flatMap(([name, feature]) => (feature ? [] : name));
}

export const storageHost: typeof phoneHost = {
  async claim(databases) {
    const lacking = lackingFeatures();
    if (lacking.length) throw new StorageFault('unsupported', lacking.join(', '));
    // A second tab must not touch the pool: expo-sqlite's worker never recovers from finding it taken.
    const ours = whenFree().then(() => true);
    const taken = new Promise((waited) => setTimeout(waited, HANDOVER_MS))
      .then(() => navigator.locks.query())
      .then(({ pending = [] }) => (pending.some(({ name }) => name === LOCK) ? false : ours));
    if (!(await Promise.race([ours, taken]))) throw new StorageFault('otherTab');

    await fillPool(2 * databases);
    // Not awaited: Firefox asks the user, who may never answer.
    navigator.storage.persist().catch((error) => logError('storage.persist', error));
  },
  whenFree,
  restart: () => location.reload(),
  isPersistent: () => navigator.storage.persisted(),
};
