import type { WatchTransport } from './transport.types';

/** Only an iPhone has the companion app. Elsewhere a watch that broadcasts its pulse pairs as a strap. */
export const transport: WatchTransport | null = null;
