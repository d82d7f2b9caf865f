import type { Collection } from '@rtd/core/database/documents';
import type { Storage } from '@rtd/core/storage/storage';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { useCockpit } from './contexts';

/** Queries keyed `['sessions']`, `['session', id, …]` or `['documents', name, sessionId, …]` follow each write. */
export function createQueryClient(storage?: Pick<Storage, 'sessions' | 'documents'>) {
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: 30_000 },
      mutations: { networkMode: 'always' },
    },
  });
  // A first read that is still under way began before the write, and invalidating alone would let it stand.
  const refresh = (...queryKey: string[]) =>
    void client.cancelQueries({ queryKey }).then(() => client.invalidateQueries({ queryKey }));
  storage?.sessions.onChange((sessionId) => {
    refresh('sessions');
    refresh('session', sessionId);
  });
  storage?.documents.onChange(({ collection, sessionId }) => refresh('documents', collection, sessionId));
  return client;
}

export function useSessions() {
  const { sessions } = useCockpit();
  return useQuery({ queryKey: ['sessions'], queryFn: () => sessions.list() });
}

export function useDocuments<T>(collection: Collection<T>, sessionId = '') {
  const { documents } = useCockpit();
  return useQuery({
    queryKey: ['documents', collection.name, sessionId],
    queryFn: () => documents.of(collection, sessionId).all(),
  });
}
