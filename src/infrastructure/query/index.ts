import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';

import { repository, type Topic } from '../database';
import { logError } from '../errorLog';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { reads: readonly Topic[] };
  }
}

// Everything is local: nothing waits for a network, and data goes stale only through a write.
export const storedReads = new QueryClient({
  queryCache: new QueryCache({ onError: (error, { queryKey: [name] }) => logError(`read.${name}`, error) }),
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false, structuralSharing: false },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

const changed = new Set<Topic>();

/** Open screens read again, and no other screen can start from what was cached. */
function refreshChanged(): void {
  const topics = [...changed];
  changed.clear();
  const predicate = ({ meta }: Query): boolean => topics.some((topic) => meta?.reads.includes(topic));
  storedReads.removeQueries({ predicate, type: 'inactive' });
  // A first read that is under way would otherwise be taken as the new answer.
  void storedReads.cancelQueries({ predicate }).then(() => storedReads.invalidateQueries({ predicate }));
}

repository.onChange(({ topics }) => {
  // One write may announce several changes.
  if (!changed.size) void Promise.resolve().then(refreshChanged);
  topics.forEach((topic) => changed.add(topic));
});
