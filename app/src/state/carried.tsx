// eslint-disable-next-line no-restricted-imports
import { createContext, use, useState, type Context, type ReactNode } from 'react';

const CARRIED: Context<unknown>[] = [];

/** A context that follows a sheet from the screen that opens it to the host that draws it. */
export function carriedContext<T>(initial: T) {
  const context = createContext(initial);
  CARRIED.push(context as Context<unknown>);
  return context;
}

/** Wraps the content in the values that it would have found here. */
export function useCarried(content: ReactNode) {
  // A module that loads late adds to the list, and one more wrapper would start the content afresh.
  const [contexts] = useState(() => [...CARRIED]);
  let wrapped = content;
  for (const Carried of contexts) wrapped = <Carried value={use(Carried)}>{wrapped}</Carried>;
  return wrapped;
}
