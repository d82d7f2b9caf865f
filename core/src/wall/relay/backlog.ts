import { takeWhile } from 'es-toolkit';
import type { Clock } from '../../base/clock.ts';
import { MOST_OFFER_CHARS, MOST_PIECES, type Offer } from '../../official/offers.ts';

/** Days of any recorded feed. Past it, the oldest goes. */
const MOST_HELD_CHARS = 40_000_000;
/** Lines wait for the next heartbeat, but no longer than this. */
const LONGEST_WAIT_MS = 1500;

/** The lines that the server has yet to take, in numbered pieces that each end with a heartbeat. */
export function createBacklog(clock: Pick<Clock, 'monotonicMs'>) {
  const pieces: { text: string; heardMs: number }[] = [];
  let [first, heldChars] = [0, 0];
  let open: { text: string; sinceMs: number } | undefined;

  function forgetBefore(next: number) {
    for (const { text } of pieces.splice(0, next - first)) heldChars -= text.length;
    first = Math.max(first, next);
  }

  function close() {
    if (!open) return;
    pieces.push({ text: open.text, heardMs: clock.monotonicMs() });
    heldChars += open.text.length;
    open = undefined;
    while (heldChars > MOST_HELD_CHARS) forgetBefore(first + 1);
  }

  return {
    add(line: string, isHeartbeat: boolean) {
      open = { text: open ? `${open.text}\n${line}` : line, sinceMs: open?.sinceMs ?? clock.monotonicMs() };
      if (isHeartbeat || open.text.length > MOST_OFFER_CHARS / 2) close();
    },
    step: () => void (open && clock.monotonicMs() - open.sinceMs >= LONGEST_WAIT_MS && close()),
    forgetBefore,
    /** The number that the next piece will have. */
    end: () => first + pieces.length,
    /** How long the oldest has waited. Undefined with none. */
    waitedMs: () => (pieces.length > 0 ? clock.monotonicMs() - pieces[0].heardMs : undefined),
    offer(): Omit<Offer, 'relayId'> {
      let chars = 0;
      const offered = takeWhile(pieces.slice(0, MOST_PIECES), ({ text }) => (chars += text.length) <= MOST_OFFER_CHARS);
      const nowMs = clock.monotonicMs();
      return { first, pieces: offered.map(({ text, heardMs }) => ({ text, ageMs: Math.round(nowMs - heardMs) })) };
    },
  };
}

export type Backlog = ReturnType<typeof createBacklog>;
