import { attemptAsync, noop } from 'es-toolkit';
import type { Clock } from '../base/clock.ts';
import { Cancelled } from '../base/errors.ts';
import { LinkError } from './problems.ts';
import { onAbort, within } from './signals.ts';
import type { Link, LinkListener, Transport } from './transport.ts';

export const CONNECT_WITHIN_MS = 5000;
/** Time enough to answer a pairing question. */
export const OPEN_WITHIN_MS = 30_000;

/** Limits an opening, unless the transport waits for its device. */
export const inTimeToOpen = <T>(
  { waitsForDevice }: Transport,
  clock: Clock,
  signal: AbortSignal,
  open: (signal: AbortSignal) => Promise<T>,
) => (waitsForDevice ? open(signal) : within(clock, OPEN_WITHIN_MS, signal, open));

/** What an adapter tells of its device. */
export interface Wiring extends Omit<LinkListener, 'onClosed'> {
  onLost(error?: unknown): void;
  /** Registers an undoing. They run last first, however the link ends. On one that has ended, it runs now and throws. */
  defer(undo: () => unknown): void;
}

/** Keeps the promises of Transport for every adapter: one close, nothing after it, and nothing left behind. */
export function openLink(
  listener: LinkListener,
  signal: AbortSignal,
  connect: (wiring: Wiring) => Promise<Omit<Link, 'close'>>,
): Promise<Link> {
  return new Promise((resolve, reject) => {
    const undoings: (() => unknown)[] = [];
    let phase: 'opening' | 'open' | 'ended' = 'opening';
    let undone: Promise<unknown> = Promise.resolve();

    // A device that has gone refuses to be tidied up, which is no news.
    const tidy = (undo: () => unknown) => (undone = undone.then(() => attemptAsync(async () => undo())));

    function end(reason: 'requested' | 'lost', error?: unknown) {
      const was = phase;
      phase = 'ended';
      undoings.splice(0).reverse().forEach(tidy);
      if (was === 'open') listener.onClosed(reason);
      if (was === 'opening') void undone.then(() => reject(error ?? new LinkError('unreachable')));
      return undone.then(noop);
    }

    const wiring: Wiring = {
      onBytes: (bytes) => phase !== 'ended' && listener.onBytes(bytes),
      onCharacteristics: listener.onCharacteristics,
      onWaiting: () => phase === 'opening' && listener.onWaiting?.(),
      onLost: (error) => void end('lost', error),
      defer(undo) {
        if (phase !== 'ended') return void undoings.push(undo);
        void tidy(undo);
        throw new Cancelled();
      },
    };

    function opened({ write, route }: Omit<Link, 'close'>) {
      if (phase === 'ended') return;
      phase = 'open';
      resolve({
        route,
        write: (bytes) =>
          phase === 'open' ? write(bytes) : Promise.reject(new LinkError('lost', 'The link has closed.')),
        close: () => end('requested'),
      });
    }

    const stopWatching = onAbort(signal, () => phase === 'opening' && end('requested', new Cancelled()));
    if (!signal.aborted) void connect(wiring).then(opened, wiring.onLost);
    undoings.unshift(stopWatching);
  });
}
