import type { Collection } from '@rtd/core/database/documents';
import type { Storage } from '@rtd/core/storage/storage';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { useCockpit } from './contexts';

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: 30_000 },
      mutations: { networkMode: 'always' },
    },
  });

export function followWrites(client: QueryClient, storage: Storage) {
  // A first read that is still under way began before the write, and invalidating alone would let it stand.
  const refresh = (...queryKey: string[]) =>
    void client.cancelQueries({ queryKey }).then(() => client.invalidateQueries({ queryKey }));
  storage.sessions.onChange((sessionId) => {
    refresh('sessions');
    refresh('session', sessionId);
  });
  storage.documents.onChange(({ collection, sessionId }) => refresh('documents', collection, sessionId));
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
