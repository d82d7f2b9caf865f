import type { Clock } from '../../base/clock.ts';
import { createRedial } from '../../links/redial.ts';
import type { SentOrder } from '../wire/orders.ts';
import { CLOSE_CODES, type Closure, type Credentials, type OpenSocket } from '../wire/socket.ts';
import { dialServer, type ServerLink } from './serverLink.ts';

interface Listener {
  onWelcome(): void;
  onEdited(): void;
  onOfficialNews?(): void;
  onOrder?(sent: SentOrder): void;
  /** The team's space on the server was full, and no longer is. */
  onRoom(): void;
  onRevoked(): void;
}

/** Dials our server, and again whenever the link is lost. */
export function keepLinked(
  ports: { clock: Clock; openSocket: OpenSocket },
  credentials: Credentials,
  longestWaitMs: number,
  listener: Listener,
) {
  const redial = createRedial(ports.clock, { firstMs: 500, longestMs: longestWaitMs });
  let link: ServerLink | undefined;
  let welcomed: ServerLink | undefined;
  let problem: string | null = null;
  let isFull = false;

  function onWelcome() {
    welcomed = link;
    // A server that keeps refusing what we send is not dialled any faster for having let us in.
    if (!problem) redial.reset();
    problem = null;
    listener.onWelcome();
  }

  function onQuota(isFullNow: boolean) {
    const wasFull = isFull;
    isFull = isFullNow;
    if (wasFull && !isFull) listener.onRoom();
  }

  function hangUp() {
    link?.close();
    link = welcomed = undefined;
  }

  function onClose({ code, reason }: Closure = {}) {
    hangUp();
    problem = (code !== undefined && code >= CLOSE_CODES.badMessage && reason) || null;
    redial.failed();
    if (code === CLOSE_CODES.revoked) listener.onRevoked();
  }

  return {
    step() {
      if (link?.isDead()) onClose();
      if (!link && redial.isDue()) link = dialServer(ports, credentials, { ...listener, onWelcome, onQuota, onClose });
    },
    networkChanged(isOnline: boolean) {
      if (!isOnline || !welcomed) onClose();
      if (isOnline) redial.reset();
    },
    /** Once the server has let us in. */
    link: () => welcomed,
    /** What the server said when it last hung up. */
    problem: () => problem,
    isFull: () => isFull,
    hangUp,
  };
}
