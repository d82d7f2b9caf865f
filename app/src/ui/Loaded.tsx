import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Failure, Loading } from './EmptyState';
import { Progress } from './Progress';
import { Stack } from './stacks';
import { space } from './tokens';

interface LoadedProps<T> {
  query: UseQueryResult<T>;
  /** From 0 to 1, where that is known. */
  progress?: number;
  /** Completes "Loading …" and "Could not load …". */
  what: string;
  children(data: T): ReactNode;
}

export function Loaded<T>({ query, progress, what, children }: LoadedProps<T>) {
  if (query.isPending) return <Waiting label={`Loading ${what}`} progress={progress} />;
  if (query.isError) return <Failure title={`Could not load ${what}`} error={query.error} onRetry={query.refetch} />;
  return children(query.data);
}

export function Waiting({ label, progress }: { label: string; progress?: number }) {
  if (progress === undefined) return <Loading label={label} />;
  return (
    <Stack style={{ flexGrow: 1, justifyContent: 'center', padding: space.l }}>
      <Progress label={label} fraction={progress} />
    </Stack>
  );
}
