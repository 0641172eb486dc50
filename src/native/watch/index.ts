import { readWatchMessage, type PhoneMessage, type WatchMessage } from './protocol';
import { transport } from './transport';

export type { WatchMessage };

export const hasWatchApp = (): boolean => transport !== null;

export function onWatchMessage(listener: (message: WatchMessage) => void): () => void {
  const stop = transport?.listen((raw) => {
    const message = readWatchMessage(raw, Date.now());
    if (message) listener(message);
  });
  return () => stop?.();
}

export const tellWatch = (message: PhoneMessage): void => transport?.send(message);
