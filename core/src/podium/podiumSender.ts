import type { Clock } from '../base/clock.ts';
import { createRedial } from '../links/redial.ts';
import type { Connection } from '../logger/connection.ts';
import type { LoggerIdentity } from '../logger/identity.ts';
import type { Inbox } from '../messages/inbox.ts';
import { createBacklog } from './backlog.ts';
import { dialPodium, type OpenPodium, type Outcome } from './podiumLink.ts';

const APP = { name: 'Race Telemetry Dashboard', version: '1.0.0' };
const RETRY = { firstMs: 15_000, longestMs: 120_000 };
/** Twice in each form of auth. */
const HANG_UPS_FOR_A_BAD_KEY = 4;
const LATE_TO_SEND_MS = 1000;
const LATE_TO_CONFIRM_MS = 10_000;

interface Needs {
  clock: Clock;
  openPodium: OpenPodium;
  connection: Pick<Connection, 'state'>;
  inbox: Inbox;
  onFirstAccepted(): void;
  onRefused(): void;
}

function authOf(deviceId: string, logger: LoggerIdentity | null) {
  const device = logger ? `${APP.name} (${logger.modelCode})` : APP.name;
  const ver = logger ? `${APP.version} (${logger.firmware})` : APP.version;
  return { cmd: { auth: { deviceId, apiVer: 1.1, device, ver, sn: logger?.serial ?? '' } } };
}

const oldAuthOf = (deviceId: string) => ({ cmd: { schemaVer: 2, auth: { deviceId } } });

/** Gets frames to Podium under one key, over as many connections as that takes. */
export function createPodiumSender(needs: Needs, key: string) {
  const backlog = createBacklog(needs.clock);
  const redial = createRedial(needs.clock, RETRY);
  let link: ReturnType<typeof dialPodium> | undefined;
  let triesOldAuth = false;
  let isKeyProven = false;
  let hangUps = 0;

  function onAccepted() {
    if (!isKeyProven) needs.onFirstAccepted();
    isKeyProven = true;
    redial.reset();
  }

  function onEnd(outcome: Outcome) {
    link = undefined;
    hangUps = outcome === 'hungUp' && !isKeyProven ? hangUps + 1 : 0;
    triesOldAuth = outcome !== 'lost' && !triesOldAuth;
    if (triesOldAuth) return;
    redial.failed();
    if (outcome === 'refused' || hangUps >= HANG_UPS_FOR_A_BAD_KEY) needs.onRefused();
  }

  function hangUp() {
    link?.close();
    link = undefined;
  }

  return {
    add: backlog.add,
    step() {
      if (!link && redial.isDue()) {
        const auth = triesOldAuth ? oldAuthOf(key) : authOf(key, needs.connection.state.get().logger);
        link = dialPodium({ ...needs, backlog, auth, onAccepted, onEnd });
      }
      link?.step();
    },
    networkChanged(isOnline: boolean) {
      if (!isOnline || !link?.isAccepted()) hangUp();
      if (isOnline) redial.reset();
      else redial.failed();
    },
    isLive: () =>
      Boolean(link?.isAccepted()) &&
      backlog.unsentMs() < LATE_TO_SEND_MS &&
      backlog.unconfirmedMs() < LATE_TO_CONFIRM_MS,
    stop: hangUp,
  };
}
