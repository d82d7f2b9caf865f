import type { Clock } from '../base/clock.ts';
import type { Stop } from '../base/listeners.ts';

/** Runs the action at once if the signal has already aborted. */
export function onAbort(signal: AbortSignal, action: () => void): Stop {
  if (signal.aborted) action();
  else signal.addEventListener('abort', action);
  return () => signal.removeEventListener('abort', action);
}

export const untilAborted = (signal: AbortSignal) => new Promise<void>((resolve) => onAbort(signal, () => resolve()));

/** Gives the work a signal that also aborts when its time is up. */
export async function within<T>(
  clock: Clock,
  limitMs: number,
  signal: AbortSignal,
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const limited = new AbortController();
  const stops = [clock.after(limitMs, () => limited.abort()), onAbort(signal, () => limited.abort())];
  try {
    return await work(limited.signal);
  } finally {
    stops.forEach((stop) => stop());
  }
}
