import { QueryClient } from '@tanstack/react-query';

// Everything is local: nothing waits for a network, and data goes stale only through a write.
export const storedReads = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false, structuralSharing: false },
    mutations: { networkMode: 'always' },
  },
});

/** Call after a write. Open screens read again, and no other screen can start from what was cached. */
export function refreshStored(): Promise<void> {
  storedReads.removeQueries({ type: 'inactive' });
  return storedReads.invalidateQueries();
}
