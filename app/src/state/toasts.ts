import { Cancelled, messageOf } from '@rtd/core/base/errors';
import { useMemo } from 'react';
import { useLiveStore, type Store } from './live';
import { defineShared } from './shared';

export interface Toast {
  message: string;
  tone?: 'accent' | 'bad';
  action?: { label: string; onPress(): unknown };
}

const SHOWN_MS = 5000;
const MOST_SHOWN = 2;

export const shownToasts = defineShared<readonly Toast[]>('toasts', []);

export function toastsIn({ getState, dispatch }: Store) {
  const shown = () => shownToasts.get(getState());
  const dismissToast = (gone: Toast) => dispatch(shownToasts.set(shown().filter((each) => each !== gone)));

  function toast(message: string, options?: Omit<Toast, 'message'>) {
    const added = { message, ...options };
    dispatch(shownToasts.set([...shown().filter((each) => each.message !== message), added].slice(-MOST_SHOWN)));
    setTimeout(() => dismissToast(added), options ? 2 * SHOWN_MS : SHOWN_MS);
  }

  function toastFailure(error: unknown) {
    if (!(error instanceof Cancelled)) toast(messageOf(error), { tone: 'bad' });
  }

  return { toast, toastFailure, dismissToast };
}

export type Toaster = ReturnType<typeof toastsIn>;

export function useToasts() {
  const store = useLiveStore();
  return useMemo(() => toastsIn(store), [store]);
}
