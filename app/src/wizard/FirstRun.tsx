import type { ReactNode } from 'react';

export function FirstRun({ children }: { children: ReactNode }) {
  return children;
}
