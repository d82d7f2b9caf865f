import { isEqual, noop } from 'es-toolkit';
import type { Clock } from '../../base/clock.ts';
import { Cancelled } from '../../base/errors.ts';
import type { Channel } from '../../channels/channel.ts';
import type { SentOrder } from '../wire/orders.ts';
import { DEAD_AFTER_MS, dial, type Closure, type OpenSocket, type Credentials } from '../wire/socket.ts';
import { Declined, packUplink, type ReplyTo, type ToMember, type UplinkMessage } from '../wire/uplink.ts';

/** With this many messages unanswered, more of the present would only queue up and arrive old. */
const CONGESTED_FROM = 8;

export interface ServerLink {
  /** Resolves once the server has stored it. Rejects with Declined, or with Cancelled if the link ends first. */
  ask<Message extends UplinkMessage>(message: Message, payload?: Uint8Array): Promise<ReplyTo<Message>>;
  tell(message: UplinkMessage, payload?: Uint8Array): void;
  /** For a message that names channels: nothing, if they are those that this link last named. */
  unlessNamed(channels: readonly Channel[]): Channel[] | undefined;
  /** About how long a message sent now will take. */
  lagMs(): number;
  /** When the last message that has been answered was sent, on the monotonic clock. */
  answeredMs(): number;
  isCongested(): boolean;
  isIdle(): boolean;
  /** The server has owed an answer for too long. */
  isDead(): boolean;
  close(): void;
}

/** All that it takes to send or fetch what is stored. */
export type Asking = Pick<ServerLink, 'ask' | 'unlessNamed'>;

interface Listener {
  onWelcome(): void;
  onQuota?(isFull: boolean): void;
  onEdited?(): void;
  onOfficialNews?(): void;
  onOrder?(sent: SentOrder): void;
  /** Not called after `close`. */
  onClose(closure: Closure): void;
}

export function dialServer(
  ports: { clock: Clock; openSocket: OpenSocket },
  credentials: Credentials,
  listener: Listener,
): ServerLink {
  const { clock, openSocket } = ports;
  const unanswered: { askedMs: number; resolve(reply: unknown): void; reject(error: Error): void }[] = [];
  let phase: 'dialling' | 'open' | 'closed' = 'dialling';
  let named: Channel[] | undefined;
  let waitingSinceMs = clock.monotonicMs();
  let lastAnswered = { askedMs: waitingSinceMs, tookMs: 0 };
  const since = (thenMs: number) => clock.monotonicMs() - thenMs;

  const socket = dial<ToMember>(openSocket, credentials, '/api/uplink', {
    onMessage(message) {
      if (message.type === 'order') {
        // It left the server after the last answer did, but may since have lain in a stalled link or a sleeping phone.
        return listener.onOrder?.({ ...message.sent, ageMs: message.sent.ageMs + since(lastAnswered.askedMs) });
      }
      if (message.type === 'edited') return listener.onEdited?.();
      if (message.type === 'official') return listener.onOfficialNews?.();
      if (message.type === 'quota') return listener.onQuota?.(message.isFull);
      waitingSinceMs = clock.monotonicMs();
      if (message.type === 'welcome') {
        phase = 'open';
        listener.onQuota?.(message.isFull);
        return listener.onWelcome();
      }
      const { askedMs, resolve, reject } = unanswered.shift()!;
      lastAnswered = { askedMs, tookMs: since(askedMs) };
      if (message.type === 'done') resolve(message.reply);
      else reject(new Declined(message.reason));
    },
    onClose: listener.onClose,
  });

  const ask: ServerLink['ask'] = (message, payload) =>
    new Promise((resolve, reject) => {
      if (phase !== 'open') throw new Cancelled();
      socket.send(packUplink(message, payload));
      const askedMs = clock.monotonicMs();
      if (unanswered.push({ askedMs, resolve, reject }) === 1) waitingSinceMs = askedMs;
    });
  const isIdle = () => phase === 'open' && unanswered.length === 0;

  return {
    ask,
    tell: (message, payload) => void ask(message, payload).catch(noop),
    unlessNamed: (channels) => (isEqual(channels, named) ? undefined : (named = [...channels])),
    lagMs: () => Math.max(lastAnswered.tookMs, ...unanswered.map(({ askedMs }) => since(askedMs))),
    answeredMs: () => lastAnswered.askedMs,
    isCongested: () => unanswered.length >= CONGESTED_FROM,
    isIdle,
    isDead: () => !isIdle() && since(waitingSinceMs) > DEAD_AFTER_MS,
    close() {
      phase = 'closed';
      socket.close();
      for (const { reject } of unanswered.splice(0)) reject(new Cancelled());
    },
  };
}
