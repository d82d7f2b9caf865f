import { withItsCorners } from '@rtd/core/analysis/brought';
import { cornerMapsPreference } from '@rtd/core/analysis/debrief/corners';
import { correctionsPreference } from '@rtd/core/channels/corrections';
import type { Collection } from '@rtd/core/database/documents';
import type { EntryKind } from '@rtd/core/database/entry';
import type { Settings } from '@rtd/core/database/preferences';
import { cars } from '@rtd/core/garage/cars';
import type { Session } from '@rtd/core/sessions/session';
import type { Storage } from '@rtd/core/storage/storage';
import {
  QueryClient,
  useQuery,
  type Query,
  type QueryFunctionContext,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useCockpit } from './contexts';

/** A write to a session's own row or samples, or to the items of one kind that an owner has. */
type Write = { to: 'session'; owner: string } | { to: 'shelf'; kind: string; owner: string };

type Follows = (write: Write) => boolean;

/** Something to read from storage, with React Query's options. */
export interface Stored<T, Selected = T> extends Omit<UseQueryOptions<T, Error, Selected>, 'queryFn' | 'meta'> {
  /** The pit wall has no storage to give, so what it shows too reads through a `SampleReader` instead. */
  read(storage: Storage, context: QueryFunctionContext): T | Promise<T>;
  /** The writes after which it is read again. */
  follows?: Follows;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { follows?: Follows };
  }
}

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: 30_000 },
      mutations: { networkMode: 'always' },
    },
  });

async function readAgain(client: QueryClient, predicate: (query: Query) => boolean) {
  // A first read that is still under way began before the write, and invalidating alone would let it stand.
  await client.cancelQueries({ predicate });
  await client.invalidateQueries({ predicate });
}

/** A correction changes what every stored sample reads as. */
export const followCorrection = (client: QueryClient) => readAgain(client, ({ meta }) => Boolean(meta));

export function followWrites(client: QueryClient, { sessions, documents, entries, preferences }: Storage) {
  const refresh = (write: Write) => readAgain(client, ({ meta }) => meta?.follows?.(write) ?? false);
  preferences.onAnyChange((key) => key === correctionsPreference.key && followCorrection(client));
  sessions.onMoved(() => followCorrection(client));
  sessions.onChange((owner) => refresh({ to: 'session', owner }));
  documents.onChange(({ collection, sessionId }) => refresh({ to: 'shelf', kind: collection, owner: sessionId }));
  entries.onChange((change) => refresh({ to: 'shelf', ...change }));
}

export const queryOf = <T, Selected>({ read, follows, ...options }: Stored<T, Selected>, storage: Storage) => ({
  ...options,
  queryFn: (context: QueryFunctionContext) => read(storage, context),
  meta: { follows },
});

/** The one way in which a screen reads stored state. */
export const useStored = <T, Selected = T>(stored: Stored<T, Selected>) => useQuery(queryOf(stored, useCockpit()));

export const writesToSession =
  (id?: string): Follows =>
  ({ to, owner }) =>
    to === 'session' && owner === id;

export const writesToShelf =
  ({ name }: { name: string }, owner = ''): Follows =>
  (write) =>
    write.to === 'shelf' && write.kind === name && write.owner === owner;

export const allSessions: Stored<Session[]> = {
  queryKey: ['sessions'],
  read: ({ sessions }) => sessions.list(),
  follows: ({ to }) => to === 'session',
};

export const sessionWithId = (id: string): Stored<Session | null> => ({
  queryKey: ['session', id],
  read: async ({ sessions }) => (await sessions.get(id)) ?? null,
  follows: writesToSession(id),
});

export const settingsOf = (sessionId: string): Stored<Settings> => ({
  queryKey: ['settings', sessionId],
  read: async ({ sessions, entries }) =>
    withItsCorners(await sessions.settingsOf(sessionId), await entries.all(sessionId)),
  follows: (write) => writesToShelf(cars)(write) || writesToShelf({ name: cornerMapsPreference.key }, sessionId)(write),
  structuralSharing: false,
});

export const documentsOf = <T>(collection: Collection<T>, owner = ''): Stored<T[]> => ({
  queryKey: ['documents', collection.name, owner],
  read: ({ documents }) => documents.of(collection, owner).all(),
  follows: writesToShelf(collection, owner),
});

export const entriesOf = <T>(kind: EntryKind<T>, owner = ''): Stored<T[]> => ({
  queryKey: ['entries', kind.name, owner],
  read: ({ entries }) => entries.of(kind, owner).all(),
  follows: writesToShelf(kind, owner),
});
