import { Cancelled, messageOf } from '@rtd/core/base/errors';
import { watched } from '@rtd/core/base/watched';

export interface Toast {
  message: string;
  tone?: 'accent' | 'bad';
  action?: { label: string; onPress(): unknown };
}

const SHOWN_MS = 5000;
const MOST_SHOWN = 2;

export const toasts = watched<readonly Toast[]>([]);

export const dismissToast = (gone: Toast) => toasts.set(toasts.get().filter((shown) => shown !== gone));

export function toast(message: string, options?: Omit<Toast, 'message'>) {
  const added = { message, ...options };
  toasts.set([...toasts.get().filter((shown) => shown.message !== message), added].slice(-MOST_SHOWN));
  setTimeout(() => dismissToast(added), options ? 2 * SHOWN_MS : SHOWN_MS);
}

export function toastFailure(error: unknown) {
  if (!(error instanceof Cancelled)) toast(messageOf(error), { tone: 'bad' });
}
