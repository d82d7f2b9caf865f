import type { Clock } from '../../base/clock.ts';
import { newId } from '../../base/ids.ts';
import { createRedial } from '../../links/redial.ts';
import type { Offer, ToRelay } from '../../official/offers.ts';
import { CLOSE_CODES, DEAD_AFTER_MS, dial, type Closure, type Credentials, type OpenSocket } from '../wire/socket.ts';
import type { Backlog } from './backlog.ts';

const OFFER_AGAIN_MS = 1000;

/** On "standby", the server heeds another relay. "refused" is for good. */
export type ServerPhase = 'dialling' | 'unreachable' | 'live' | 'standby' | 'refused';

/** Offers the backlog to our server until it has been taken, and dials again whenever the link is lost. */
export function offerToServer(
  { clock, openSocket }: { clock: Clock; openSocket: OpenSocket },
  credentials: Credentials,
  backlog: Backlog,
  listener: { onWelcome(): void; onChange(): void },
) {
  const relayId = newId();
  const redial = createRedial(clock, { firstMs: 500, longestMs: 5000 });
  let socket: ReturnType<typeof dial> | undefined;
  let phase: ServerPhase = 'dialling';
  let problem: string | null = null;
  /** Since when an answer is owed. */
  let owedMs: number | undefined;
  let offered = { first: -1, end: -1, atMs: -Infinity };

  function onClose({ code = 0, reason }: Closure = {}) {
    socket?.close();
    socket = owedMs = undefined;
    phase = code === CLOSE_CODES.revoked ? 'refused' : 'unreachable';
    problem = (code >= CLOSE_CODES.badMessage && reason) || null;
    redial.failed();
    listener.onChange();
  }

  function onMessage(message: ToRelay) {
    [owedMs, problem] = [undefined, null];
    if (message.type === 'welcome') {
      phase = 'live';
      listener.onWelcome();
    } else {
      phase = message.isHeeded ? 'live' : 'standby';
      backlog.forgetBefore(message.next);
      redial.reset();
    }
    listener.onChange();
  }

  function offer(nowMs: number) {
    const [made, end] = [backlog.offer(), backlog.end()];
    const isAsBefore = made.first === offered.first && end === offered.end;
    if (phase === 'standby' && isAsBefore && nowMs - offered.atMs < OFFER_AGAIN_MS) return;
    offered = { first: made.first, end, atMs: (owedMs = nowMs) };
    socket!.send(JSON.stringify({ relayId, ...made } satisfies Offer));
  }

  return {
    phase: () => phase,
    problem: () => problem,
    step() {
      const nowMs = clock.monotonicMs();
      if (owedMs !== undefined) return void (nowMs - owedMs > DEAD_AFTER_MS && onClose());
      if (socket) return void (backlog.waitedMs() !== undefined && offer(nowMs));
      if (phase === 'refused' || !redial.isDue()) return;
      owedMs = nowMs;
      socket = dial(openSocket, credentials, '/api/relay', { onMessage, onClose });
    },
    stop: () => socket?.close(),
  };
}
