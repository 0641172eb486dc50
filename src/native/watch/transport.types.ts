import type { PhoneMessage } from './protocol';

export interface WatchTransport {
  /** The result stops listening. */
  listen(onMessage: (raw: unknown) => void): () => void;
  /** Lost without notice when the watch is out of reach. */
  send(message: PhoneMessage): void;
}
