import { noop } from 'es-toolkit';
import type { Clock } from '../../base/clock.ts';
import { LinkError } from '../../links/problems.ts';
import { onAbort } from '../../links/signals.ts';
import { silence, type Line, type PacketCounts } from '../linked/protocol.ts';
import { createReplyReader, hexOf, type Reply } from './replies.ts';

/** Every command that is for the dongle itself. None reaches the car. */
export const COMMANDS = {
  identify: 'ATI',
  reset: 'ATZ',
  echoOff: 'ATE0',
  lineFeedsOff: 'ATL0',
  spacesOff: 'ATS0',
  headersOn: 'ATH1',
  anyProtocol: 'ATSP0',
  whichProtocol: 'ATDPN',
  /** 100 ms, which is twice what a controller on CAN may take. */
  shorterWait: 'ATST19',
  supplyVolts: 'ATRV',
};

export const MOST_PIDS = 6;
const MOST_LINES = 15;
const COMMAND_WITHIN_MS = 2500;
const REQUEST_WITHIN_MS = 3000;

export interface Request {
  pids: readonly number[];
  /** How many lines will answer, so that the dongle need not wait for more. */
  lines?: number;
}

const isWithin = (value: number, least: number, most: number) =>
  Number.isInteger(value) && value >= least && value <= most;

/** All that is ever sent to the car: mode 1, which shows current data. */
export function spellRequest({ pids, lines = 0 }: Request) {
  if (!isWithin(pids.length, 1, MOST_PIDS) || !pids.every((pid) => isWithin(pid, 0, 0xff))) {
    throw new RangeError('A request is for one to six PIDs.');
  }
  return `01${hexOf(pids)}${isWithin(lines, 1, MOST_LINES) ? hexOf([lines])[1] : ''}`;
}

export const encodeLine = (text: string) => new TextEncoder().encode(`${text}\r`);

/** What came before the prompt, besides the car's replies. */
export interface Outcome {
  words: string;
  advice?: string;
}

interface Turn {
  withinMs: number;
  /** Without these words, a prompt is left over from something earlier. */
  expected?: RegExp;
  onReply?(reply: Reply): void;
}

/**
 * One command at a time, each after the prompt that ends the last. A busy dongle swallows the first characters of
 * whatever interrupts it, and 0104 without its first two clears the car's codes. So no request follows a timeout.
 */
export function createDialogue(line: Line, counts: PacketCounts, clock: Clock) {
  let turn: (Turn & { finish(outcome: Outcome): void }) | undefined;
  let outcome: Outcome = { words: '' };
  let isAtPrompt = false;

  const reader = createReplyReader(counts, {
    onReply: (reply) => (turn?.onReply ? turn.onReply(reply) : counts.passedOver++),
    onWords: (words) => (outcome.words = words),
    onTrouble: (advice) => (outcome.advice = advice),
    onPrompt() {
      const whole = outcome;
      outcome = { words: '' };
      if (turn?.expected?.test(whole.words) ?? true) turn?.finish(whole);
    },
  });
  line.onBytes(reader.take);

  async function exchange(text: string, next: Turn) {
    let [stopTimer, stopWatching] = [noop, noop];
    isAtPrompt = false;
    try {
      const answered = await new Promise<Outcome>((finish, fail) => {
        turn = { ...next, finish };
        stopTimer = clock.after(next.withinMs, () => fail(silence()));
        stopWatching = onAbort(line.signal, () => fail(new LinkError('lost', 'The link has closed.')));
        line.write(encodeLine(text)).catch(fail);
      });
      isAtPrompt = true;
      return answered;
    } finally {
      turn = undefined;
      stopTimer();
      stopWatching();
    }
  }

  return {
    tell: (command: keyof typeof COMMANDS, expected?: RegExp) =>
      exchange(COMMANDS[command], { withinMs: COMMAND_WITHIN_MS, expected }),

    /** Each reply is handed on as it comes, since the prompt may be 200 ms behind it. */
    async ask(request: Request, onReply: (reply: Reply) => void, withinMs = REQUEST_WITHIN_MS) {
      if (!isAtPrompt) throw silence();
      return exchange(spellRequest(request), { withinMs, onReply });
    },
  };
}

export type Dialogue = ReturnType<typeof createDialogue>;
