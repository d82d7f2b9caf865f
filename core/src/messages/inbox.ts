import { inRange } from 'es-toolkit';
import type { Clock } from '../base/clock.ts';
import type { Speech } from '../base/ports.ts';
import { watched, type Watched } from '../base/watched.ts';
import type { Unanswered, UnansweredStore } from './unanswered.ts';

/** "Pit now" from two laps ago is worse than no message. */
export const MESSAGE_LIFE_MS = 60_000;
const SHOWN_MS = 60_000;
/** Long enough to be read and spoken, before a newer message takes its place. */
const SHOWN_AT_LEAST_MS = 8000;
const MOST_WAITING = 10;

export interface Incoming {
  source: Unanswered['source'];
  text: string;
  sendersId?: string;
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
  let waiting: (Incoming & { ageMs(): number })[] = [];
  let current: (Pick<Incoming, 'onAnswer'> & { shownForMs(): number }) | undefined;
  let unanswered: UnansweredStore | undefined;
  let count = 0;

  /** By whichever clock has run further, since the monotonic one stops while the phone sleeps. */
  function countingFrom(firstMs: number) {
    const [monotonicMs, utcMs] = [clock.monotonicMs(), clock.utcMs()];
    return () => firstMs + Math.max(clock.monotonicMs() - monotonicMs, clock.utcMs() - utcMs);
  }

  function putUp(message: Unanswered, onAnswer: Incoming['onAnswer']) {
    const { source, text, shownUtcMs, ageMs } = message;
    const shownForMs = clock.utcMs() - shownUtcMs;
    const answers: Answer[] = text.trimEnd().endsWith('?') ? ['YES', 'NO'] : ['OK'];
    current = { onAnswer, shownForMs: countingFrom(shownForMs) };
    shown.set({ id: ++count, source, text, answers, sentMs: clock.monotonicMs() - shownForMs - ageMs });
    unanswered?.keep(message);
    speech?.say(text);
  }

  function takeDown() {
    current = undefined;
    shown.set(null);
    unanswered?.keep();
  }

  function step() {
    if (!current && waiting.length === 0) return;
    waiting = waiting.filter(({ ageMs }) => ageMs() < MESSAGE_LIFE_MS);
    if (current && current.shownForMs() < (waiting.length > 0 ? SHOWN_AT_LEAST_MS : SHOWN_MS)) return;

    const next = waiting.shift();
    if (!next) return takeDown();
    const { source, text, sendersId = '' } = next;
    putUp({ source, text, sendersId, shownUtcMs: clock.utcMs(), ageMs: next.ageMs() }, next.onAnswer);
    next.onDisplayed();
  }

  return {
    /** The message that is shown. */
    state: shown as Watched<ShownMessage | null>,
    step,
    receive(message: Incoming) {
      const ageMs = countingFrom(MESSAGE_LIFE_MS - message.expiresInMs);
      waiting = [...waiting, { ...message, ageMs }].slice(-MOST_WAITING);
      step();
    },
    /** From now on, the message that is shown outlives a restart. */
    keepIn: (store: UnansweredStore) => void (unanswered = store),
    /** If this source's message was up as the app closed, and its time is not over, shows it again and gives it. */
    takeUp(source: Incoming['source'], onAnswer: (answer: Answer, sendersId: string) => void) {
      const message = unanswered?.fromBefore();
      if (message?.source !== source || !inRange(clock.utcMs() - message.shownUtcMs, SHOWN_MS)) return undefined;
      putUp(message, (answer) => onAnswer(answer, message.sendersId));
      return message;
    },
    /** Ignored if that message is no longer the one shown. */
    answer(id: number, answer: Answer) {
      if (shown.get()?.id !== id) return;
      current?.onAnswer(answer);
      takeDown();
      step();
    },
  };
}

export type Inbox = ReturnType<typeof createInbox>;
