/**
 * The database answers one read at a time, and a save makes every open screen read again. So a read that only covered
 * screens are waiting for lets those of the screen in front go first.
 */

/** Long enough for the screen that follows a save to be drawn. */
const LONGEST_WAIT_MS = 500;

interface Screen {
  isFocused(): boolean;
  addListener(event: 'focus', listener: () => void): () => void;
}

interface Readers {
  /** Work that belongs to no screen has none, and never waits. */
  screens: Set<{ screen?: Screen }>;
  waiting: (() => void)[];
}

/**
 * A covered screen that shares a read with the one in front also lets it be drawn first. `draw` is called when the
 * wait is over or the screen comes back, unless the result is called before.
 */
export function drawInTurn(screen: Screen, draw: () => void): () => void {
  const timer = setTimeout(draw, LONGEST_WAIT_MS);
  const stopListening = screen.addListener('focus', draw);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}

const readersOf = new Map<string, Readers>();

/** Notes that a screen shows a read, until the result is called. */
export function showRead(read: string, screen?: Screen): () => void {
  const readers = readersOf.get(read) ?? { screens: new Set(), waiting: [] };
  const entry = { screen };
  const release = (): void => readers.waiting.splice(0).forEach((go) => go());
  readersOf.set(read, readers);
  readers.screens.add(entry);
  release();
  const stopListening = screen?.addListener('focus', release);
  return () => {
    stopListening?.();
    readers.screens.delete(entry);
    if (!readers.screens.size) readersOf.delete(read);
  };
}

export function inTurn<T>(read: string, run: () => Promise<T>): Promise<T> {
  const readers = readersOf.get(read);
  if (!readers || [...readers.screens].some(({ screen }) => screen?.isFocused() ?? true)) return run();
  return new Promise<void>((go) => {
    readers.waiting.push(go);
    setTimeout(go, LONGEST_WAIT_MS);
  }).then(run);
}
