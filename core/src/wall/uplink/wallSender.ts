import type { OutgoingSample } from '../../privacy/positionRule.ts';
import { TIMING_CHANNELS } from '../../timing/channels.ts';
import type { OpenSocket } from '../wire/socket.ts';
import { createBatcher } from './batcher.ts';
import { createCrewOrders, type CrewOrderNeeds } from './crewOrders.ts';
import { keepLinked } from './keepLinked.ts';
import type { Membership } from './membership.ts';
import { askForOfficialWord, type OfficialWordNeeds } from './officialWord.ts';
import { createOutbox, type OutboxNeeds } from './outbox.ts';
import { createOutgoingMath } from './outgoingMath.ts';
import { createReporter, type ReporterNeeds } from './reporter.ts';

const REDIAL_WITHIN_MS = 5000;

export type SenderNeeds = ReporterNeeds & OutboxNeeds & OfficialWordNeeds & { openSocket: OpenSocket };

interface Listener {
  onStarted(): void;
  onRevoked(): void;
}

/** Keeps our server up to date with one car: first its state and the present, then whatever is missing. */
export function startWallSender(needs: SenderNeeds & CrewOrderNeeds & Listener, membership: Membership) {
  const { readings } = needs;
  let hasStarted = false;

  const mathAt = createOutgoingMath(needs);
  const reporter = createReporter(needs);
  const orders = createCrewOrders(needs);
  const officialWord = askForOfficialWord(needs);
  const outbox = createOutbox(needs, membership.carId);
  const credentials = { serverUrl: membership.serverUrl, token: membership.carToken };
  const server = keepLinked(needs, credentials, REDIAL_WITHIN_MS, {
    onWelcome() {
      if (!hasStarted) needs.onStarted();
      hasStarted = true;
      outbox.lookAgain();
      step();
    },
    onEdited() {
      outbox.teamEdited();
      step();
    },
    onOfficialNews() {
      officialWord.noteNews();
      step();
    },
    onOrder: orders.take,
    onRoom: outbox.roomWasMade,
    onRevoked: needs.onRevoked,
  });
  const batcher = createBatcher({
    ...needs,
    link: server.link,
    deltaMs: () => readings.value(TIMING_CHANNELS.delta.name),
    onBreak: outbox.samplesMissed,
  });

  function step() {
    server.step();
    const link = server.link();
    reporter.step(link);
    batcher.step();
    outbox.stepAlone();
    if (!link) return;
    orders.step(link);
    officialWord.step(link);
    outbox.step(link, batcher.settledMs());
  }

  return {
    step,
    take(sample: OutgoingSample) {
      reporter.noteSample();
      batcher.take(sample, mathAt(sample.tMs));
    },
    networkChanged: server.networkChanged,
    isLive: () => server.link()?.isCongested() === false,
    /** The server holds everything but the batch that is still being gathered. */
    isCaughtUp: () => Boolean(server.link()?.isIdle()) && outbox.isIdle() && officialWord.isIdle(),
    /** Something is on its way to the server, and other traffic would slow it. */
    isBusy: () => server.link()?.isIdle() === false || outbox.isSending(),
    problem: server.problem,
    isFull: server.isFull,
    stop() {
      outbox.stop();
      server.hangUp();
    },
  };
}
