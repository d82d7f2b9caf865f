import { createRedial } from '../../links/redial.ts';
import type { OutgoingSample } from '../../privacy/positionRule.ts';
import { TIMING_CHANNELS } from '../../timing/channels.ts';
import { CLOSE_CODES, type Closure, type OpenSocket } from '../wire/socket.ts';
import { createBatcher } from './batcher.ts';
import { createCrewOrders, type CrewOrderNeeds } from './crewOrders.ts';
import type { Membership } from './membership.ts';
import { createOutbox, type OutboxNeeds } from './outbox.ts';
import { createReporter, type ReporterNeeds } from './reporter.ts';
import { dialServer, type ServerLink } from './serverLink.ts';

const RETRY = { firstMs: 500, longestMs: 5000 };

export type SenderNeeds = ReporterNeeds & OutboxNeeds & { openSocket: OpenSocket };

interface Listener {
  onStarted(): void;
  onRevoked(): void;
}

/** Keeps our server up to date with one car: first its state and the present, then whatever is missing. */
export function startWallSender(needs: SenderNeeds & CrewOrderNeeds & Listener, membership: Membership) {
  const { clock, readings } = needs;
  const credentials = { serverUrl: membership.serverUrl, token: membership.carToken };
  let link: ServerLink | undefined;
  let welcomed: ServerLink | undefined;
  let hasStarted = false;
  let problem: string | null = null;
  let isFull = false;

  const redial = createRedial(clock, RETRY);
  const reporter = createReporter(needs);
  const orders = createCrewOrders(needs);
  const outbox = createOutbox(needs, membership.carId);
  const batcher = createBatcher({
    ...needs,
    link: () => welcomed,
    deltaMs: () => readings.value(TIMING_CHANNELS.delta.name),
    onBreak: outbox.samplesMissed,
  });

  function onWelcome() {
    welcomed = link;
    if (!hasStarted) needs.onStarted();
    hasStarted = true;
    // A server that keeps refusing what we send is not dialled any faster for having let us in.
    if (!problem) redial.reset();
    problem = null;
    outbox.lookAgain();
    step();
  }

  function onQuota(isFullNow: boolean) {
    if (isFull && !isFullNow) outbox.roomWasMade();
    isFull = isFullNow;
  }

  function onEdited() {
    outbox.teamEdited();
    step();
  }

  function onClose({ code, reason }: Closure = {}) {
    link?.close();
    link = welcomed = undefined;
    problem = (code !== undefined && code >= CLOSE_CODES.badMessage && reason) || null;
    redial.failed();
    if (code === CLOSE_CODES.revoked) needs.onRevoked();
  }

  function step() {
    if (link?.isDead()) onClose();
    if (!link && redial.isDue())
      link = dialServer(needs, credentials, { onWelcome, onQuota, onEdited, onOrder: orders.take, onClose });
    reporter.step(welcomed);
    batcher.step();
    if (!welcomed) return;
    orders.step(welcomed);
    outbox.step(welcomed, batcher.settledMs());
  }

  return {
    step,
    take(sample: OutgoingSample) {
      reporter.noteSample();
      batcher.take(sample);
    },
    networkChanged(isOnline: boolean) {
      if (!isOnline || !welcomed) onClose();
      if (isOnline) redial.reset();
    },
    isLive: () => welcomed?.isCongested() === false,
    /** The server holds everything but the batch that is still being gathered. */
    isCaughtUp: () => Boolean(welcomed?.isIdle()) && outbox.isIdle(),
    /** Something is on its way to the server, and other traffic would slow it. */
    isBusy: () => welcomed !== undefined && (!welcomed.isIdle() || outbox.isSending()),
    /** What the server said when it last hung up. */
    problem: () => problem,
    isFull: () => isFull,
    stop() {
      outbox.stop();
      link?.close();
    },
  };
}
