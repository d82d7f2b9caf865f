import { lowerFirst, noop } from 'es-toolkit';
import { z } from 'zod';
import type { Clock } from '../base/clock.ts';
import { createListeners, type Subscribe } from '../base/listeners.ts';
import { createTurns } from '../base/turns.ts';
import { Unrecognised } from '../links/gatt.ts';
import { LinkError } from '../links/problems.ts';
import type { Link, LinkListener, Transport } from '../links/transport.ts';
import { zeroCounts, type LinkCounts } from './counts.ts';
import { createLineReader, encodeMessage, type Message } from './lines.ts';
import { LoggerRefusal } from './refusal.ts';
import { WANTED_LOGGER } from './wantedLogger.ts';

interface Patience {
  /** For each try. It starts again while the reply is still arriving. */
  timeoutMs: number;
  tries: number;
}

const READING: Patience = { timeoutMs: 2500, tries: 3 };
/** Not every command is safe to repeat, and writing to flash takes seconds. */
const ACTING: Patience = { timeoutMs: 10_000, tries: 1 };

export interface Requester {
  /**
   * Waits its turn, and gives the body of the reply: `request('getGpsCfg')` gives what is under `gpsCfg`. Rejects with
   * a LoggerRefusal, or a LinkError that is `silent` or `lost`. Unless told otherwise, only getters are tried again.
   */
  request(name: string, body?: unknown, patience?: Partial<Patience>): Promise<unknown>;
}

export interface LoggerClient extends Requester, Pick<Link, 'route' | 'close'> {
  /** For messages that get no reply: `alertmsgAck`, `alertmsgReply`, `sysReset`. */
  send(name: string, body: unknown): Promise<void>;
  /** Everything that the logger says, replies included. */
  onMessage: Subscribe<Message>;
  /** A command is under way that may silence the logger for a while. */
  isActing(): boolean;
  closed: Promise<void>;
}

interface Opening extends Pick<LinkListener, 'onCharacteristics' | 'onWaiting'> {
  transport: Transport;
  address: string;
  clock: Clock;
  signal?: AbortSignal;
  route?: string;
  counts?: LinkCounts;
}

const resultCode = z.object({ rc: z.number() });
const pushedStatus = z.strictObject({ logging: z.object({}) });

const isGetter = (name: string) => name.startsWith('get');
const replyNameOf = (name: string) => (isGetter(name) ? lowerFirst(name.slice('get'.length)) : name);

function isReplyTo(request: string, { name, body }: Message) {
  if (name !== request && name !== replyNameOf(request)) return false;
  return name !== 'status' || !pushedStatus.safeParse(body).success;
}

function bodyOf({ name, body }: Message) {
  const rc = resultCode.safeParse(body).data?.rc ?? 1;
  if (rc !== 1) throw new LoggerRefusal(rc);
  return body;
}

/** Replies carry no id, so one request is in flight at a time and its reply is known by name. */
export async function openClient(opening: Opening): Promise<LoggerClient> {
  const { transport, address, clock, route, signal = new AbortController().signal, counts = zeroCounts() } = opening;
  const messages = createListeners<Message>();
  const inTurn = createTurns();
  let inFlight: { name: string; settle(outcome: Message | 'silent' | 'lost'): void } | undefined;
  let isOpen = true;
  let announceClosed = noop;
  const closed = new Promise<void>((resolve) => (announceClosed = resolve));

  const lines = createLineReader((message) => {
    if (inFlight && isReplyTo(inFlight.name, message)) inFlight.settle(message);
    messages.emit(message);
  }, counts);

  function onClosed() {
    isOpen = false;
    inFlight?.settle('lost');
    announceClosed();
  }

  const listener = {
    onBytes: lines.take,
    onClosed,
    onCharacteristics: opening.onCharacteristics,
    onWaiting: opening.onWaiting,
  };
  const link = await transport.open(address, listener, signal, WANTED_LOGGER, route).catch((error) => {
    // Only a logger has ever given a route.
    throw error instanceof Unrecognised ? new LinkError(route ? 'silent' : 'notALogger') : error;
  });

  const whileOpen = <T>(work: () => Promise<T>) =>
    inTurn(() => {
      if (!isOpen) throw new LinkError('lost');
      return work();
    });

  const sendOnce = (name: string, body: unknown, timeoutMs: number) =>
    new Promise<Message | 'silent' | 'lost'>((resolve) => {
      let bytesBefore = counts.bytes;
      const stopTimer = clock.every(timeoutMs, () => {
        if (counts.bytes === bytesBefore || !lines.isReceiving(replyNameOf(name))) settle('silent');
        bytesBefore = counts.bytes;
      });
      const settle: typeof resolve = (outcome) => {
        if (inFlight?.settle === settle) inFlight = undefined;
        stopTimer();
        resolve(outcome);
      };
      inFlight = { name, settle };
      link.write(encodeMessage(name, body)).catch(() => settle('lost'));
    });

  async function ask(name: string, body: unknown, { timeoutMs, tries }: Patience) {
    for (let tried = 0; tried < tries; tried++) {
      const outcome = await sendOnce(name, body, timeoutMs);
      if (outcome === 'lost') throw new LinkError('lost');
      if (outcome !== 'silent') return bodyOf(outcome);
      counts.timeouts++;
    }
    throw new LinkError('silent');
  }

  return {
    request: (name, body = null, patience) =>
      whileOpen(() => ask(name, body, { ...(isGetter(name) ? READING : ACTING), ...patience })),
    send: (name, body) => whileOpen(() => link.write(encodeMessage(name, body))),
    onMessage: messages.subscribe,
    isActing: () => inFlight !== undefined && !isGetter(inFlight.name),
    route: link.route,
    close: () => link.close(),
    closed,
  };
}
