import type { Clock } from '../base/clock.ts';
import type { Speech } from '../base/ports.ts';
import { watched, type Watched } from '../base/watched.ts';

/** "Pit now" from two laps ago is worse than no message. */
export const MESSAGE_LIFE_MS = 60_000;
const SHOWN_MS = 60_000;
/** Long enough to be read and spoken, before a newer message takes its place. */
const SHOWN_AT_LEAST_MS = 8000;
const MOST_WAITING = 10;

export interface Incoming {
  source: 'wall' | 'logger' | 'podium';
  text: string;
  expiresInMs: number;
  onDisplayed(): void;
  onAnswer(answer: Answer): void;
}

export interface ShownMessage extends Pick<Incoming, 'source' | 'text'> {
  id: number;
  /** On the monotonic clock. */
  sentMs: number;
  answers: readonly Answer[];
}

export type Answer = 'YES' | 'NO' | 'OK';

/** Messages to the driver from every source, shown and spoken one at a time. */
export function createInbox({ clock, speech }: { clock: Clock; speech?: Speech }) {
  const shown = watched<ShownMessage | null>(null);
  let waiting: (Incoming & { expiresMs: number })[] = [];
  let current: (Incoming & { shownMs: number }) | undefined;
  let count = 0;

  function step() {
    if (!current && waiting.length === 0) return;
    const nowMs = clock.monotonicMs();
    waiting = waiting.filter(({ expiresMs }) => expiresMs > nowMs);
    if (current && nowMs - current.shownMs < (waiting.length > 0 ? SHOWN_AT_LEAST_MS : SHOWN_MS)) return;

    const next = waiting.shift();
    current = next && { ...next, shownMs: nowMs };
    if (!next) return shown.set(null);
    const { source, text, expiresMs } = next;
    const answers: Answer[] = text.trimEnd().endsWith('?') ? ['YES', 'NO'] : ['OK'];
    shown.set({ id: ++count, source, text, answers, sentMs: expiresMs - MESSAGE_LIFE_MS });
    speech?.say(text);
    next.onDisplayed();
  }

  return {
    /** The message that is shown. */
    state: shown as Watched<ShownMessage | null>,
    step,
    receive(message: Incoming) {
      waiting = [...waiting, { ...message, expiresMs: clock.monotonicMs() + message.expiresInMs }].slice(-MOST_WAITING);
      step();
    },
    /** Ignored if that message is no longer the one shown. */
    answer(id: number, answer: Answer) {
      if (shown.get()?.id !== id) return;
      current?.onAnswer(answer);
      current = undefined;
      shown.set(null);
      step();
    },
  };
}

export type Inbox = ReturnType<typeof createInbox>;
