import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Failure, Loading } from './EmptyState';

interface LoadedProps<T> {
  query: UseQueryResult<T>;
  /** Completes "Loading …" and "Could not load …". */
  what: string;
  children(data: T): ReactNode;
}

export function Loaded<T>({ query, what, children }: LoadedProps<T>) {
  if (query.isPending) return <Loading label={`Loading ${what}`} />;
  if (query.isError) return <Failure title={`Could not load ${what}`} error={query.error} onRetry={query.refetch} />;
  return children(query.data);
}
