import { z } from 'zod';
import { asciiJson } from '../base/asciiJson.ts';
import type { Clock } from '../base/clock.ts';
import type { Link, LinkListener } from '../links/transport.ts';
import { createLineReader } from '../logger/lines.ts';
import { receiveAlert, takeUpAlert, type AlertReply } from '../messages/alerts.ts';
import type { Inbox } from '../messages/inbox.ts';
import type { Backlog } from './backlog.ts';

export type OpenPodium = (listener: LinkListener, signal: AbortSignal) => Promise<Link>;

/** `hungUp` is how Podium is said to meet a bad key, but a failing network looks the same. */
export type Outcome = 'refused' | 'hungUp' | 'lost';

const HEARTBEAT_MS = 5000;
const ANSWER_WITHIN_MS = 3 * HEARTBEAT_MS;
const HANGS_UP_WITHIN_MS = 3000;
const CATCH_UP_HZ = 250;

const replySchema = z
  .object({ status: z.string(), lt: z.int(), hb: z.object({ lt: z.int() }), alertmessage: z.unknown() })
  .partial();

interface Needs {
  clock: Clock;
  openPodium: OpenPodium;
  backlog: Backlog;
  inbox: Inbox;
  auth: object;
  onAccepted(): void;
  /** Not called after `close`. */
  onEnd(outcome: Outcome): void;
}

/** One connection: the key, then the backlog from its oldest frame. */
export function dialPodium({ clock, openPodium, backlog, inbox, auth, onAccepted, onEnd }: Needs) {
  const closed = new AbortController();
  let link: Link | undefined;
  let askedMs = clock.monotonicMs();
  let sentMs = askedMs;
  let isAccepted = false;
  let confirmsFrames = false;

  function close() {
    closed.abort();
    void link?.close();
  }

  function end(outcome: Outcome) {
    if (closed.signal.aborted) return;
    close();
    onEnd(outcome);
  }

  const write = (...lines: string[]) =>
    void link?.write(new TextEncoder().encode(`${lines.join('\n')}\n`)).catch(() => end('lost'));
  const reply: AlertReply = (command, body) => write(asciiJson({ [command]: body }));

  const reader = createLineReader((_first, whole) => {
    const { status, hb, lt = hb?.lt, alertmessage } = replySchema.safeParse(whole).data ?? {};
    if (closed.signal.aborted) return;
    if (!isAccepted && status !== undefined) {
      if (status !== 'ok') return end('refused');
      isAccepted = true;
      backlog.rewind();
      onAccepted();
      takeUpAlert(inbox, 'podium', reply);
    }
    if (lt !== undefined) {
      confirmsFrames = true;
      backlog.confirm(lt);
    }
    // Anyone on the path could write to this link, so nothing but an alert is acted on.
    receiveAlert(inbox, 'podium', alertmessage, reply);
  });

  function onClosed() {
    end(!isAccepted && clock.monotonicMs() - askedMs < HANGS_UP_WITHIN_MS ? 'hungUp' : 'lost');
  }

  openPodium({ onBytes: reader.take, onClosed }, closed.signal).then(
    (opened) => {
      link = opened;
      askedMs = clock.monotonicMs();
      return closed.signal.aborted ? close() : write(asciiJson(auth));
    },
    () => end('lost'),
  );

  function step() {
    const nowMs = clock.monotonicMs();
    if (!isAccepted) return nowMs - askedMs > ANSWER_WITHIN_MS ? end('lost') : undefined;
    // After the old form of auth there may be no heartbeats. A link that stays up is then the only sign of delivery.
    if (!confirmsFrames) backlog.confirmSentBefore(HEARTBEAT_MS);
    if (backlog.unconfirmedMs() > ANSWER_WITHIN_MS) return end('lost');

    const lines = backlog.takeLines(Math.floor((Math.min(nowMs - sentMs, 1000) * CATCH_UP_HZ) / 1000));
    if (lines.length === 0) return;
    sentMs = nowMs;
    write(...lines);
  }

  return { step, close, isAccepted: () => isAccepted };
}
