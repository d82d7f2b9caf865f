import { pick } from 'es-toolkit';
import type { Clock } from '../../base/clock.ts';
import type { Faults } from '../../base/faults.ts';
import type { Documents } from '../../database/documents.ts';
import type { Entries } from '../../database/entries.ts';
import type { PositionRule } from '../../privacy/positionRule.ts';
import type { Recorder } from '../../recording/recorder.ts';
import type { SessionStore } from '../../sessions/session.ts';
import { PAGED } from '../wire/record.ts';
import { Declined, type SessionOnWire } from '../wire/uplink.ts';
import { backfill } from './backfill.ts';
import type { CarLink } from './carLink.ts';
import { openDebts, type Debt } from './debts.ts';
import { createErrand } from './errand.ts';
import { compareRecord, WALL_ENTRY_KINDS } from './sendRecord.ts';

const PAGED_COLLECTIONS = Object.values(PAGED).map(({ name }) => name);

export interface OutboxNeeds {
  clock: Clock;
  faults: Faults;
  recorder: Pick<Recorder, 'state' | 'flush'>;
  sessions: SessionStore;
  documents: Documents;
  entries: Entries;
  positionRule: PositionRule;
}

/** Sends what is stored. A new lap has an errand of its own, so that it never waits for a long back-fill. */
export function createOutbox(needs: OutboxNeeds, carId: string) {
  const { faults, recorder, sessions, documents, entries, positionRule } = needs;
  const debts = openDebts(documents, carId);
  const [runningRecord, owed] = [createErrand(needs), createErrand(needs)];
  const onFault = faults.in('noting what the pit wall lacks');
  const lookAgain = () => [runningRecord, owed].forEach(({ wake }) => wake());
  /** For each session, how far its held-back position has been looked at since the tracks last changed. */
  let reviewedMs = new Map<string, number>();

  async function sendSamples(link: CarLink, session: SessionOnWire, untilMs: number) {
    const reviewed = reviewedMs;
    await backfill({ link, positionRule }, session, untilMs, reviewed.get(session.id));
    reviewed.set(session.id, untilMs);
  }

  async function sendRunningRecord(link: CarLink) {
    const { session } = recorder.state.get();
    if (session) await (await compareRecord({ ...needs, link }, session)).send();
  }

  async function send(link: CarLink, { sessionId, of }: Debt, settledMs: number) {
    const stored = await sessions.get(sessionId);
    const isRunning = sessionId === recorder.state.get().session?.id || stored?.status === 'recording';
    if (!stored) return isRunning ? undefined : debts.writeOff(sessionId);

    const session = pick(stored, ['id', 'startMs', 'startedUtcMs']);
    if (isRunning) return sendSamples(link, session, Math.min(stored.endMs, settledMs));
    await debts.pay(sessionId, async () => {
      const record = await compareRecord({ ...needs, link }, session);
      if (of === 'edits' && !record.isOnServer) return;
      await tryEach([record.send, () => sendSamples(link, session, stored.endMs)]);
    });
  }

  async function sendOwed(link: CarLink, settledMs: number) {
    await recorder.flush();
    await tryEach((await debts.list()).map((debt) => () => send(link, debt, settledMs)));
  }

  function oweRunningSession() {
    const { session } = recorder.state.get();
    if (session) debts.oweEverything(session.id).catch(onFault);
    owed.wake();
  }

  function onRecordChange(sessionId: string) {
    if (sessionId === recorder.state.get().session?.id) return runningRecord.wake();
    debts.oweEdits(sessionId).catch(onFault);
    owed.wake();
  }

  const subscriptions = [
    recorder.state.subscribe(oweRunningSession),
    sessions.onChange(owed.wake),
    positionRule.onChange(() => {
      reviewedMs = new Map();
      lookAgain();
    }),
    documents.onChange(
      ({ collection, sessionId }) => PAGED_COLLECTIONS.includes(collection) && onRecordChange(sessionId),
    ),
    entries.onChange(({ kind, owner }) => WALL_ENTRY_KINDS.includes(kind) && onRecordChange(owner)),
  ];
  oweRunningSession();

  return {
    samplesMissed: owed.wake,
    lookAgain,
    roomWasMade() {
      for (const errand of [runningRecord, owed]) errand.endPause();
      lookAgain();
    },
    step(link: CarLink, settledMs: number) {
      runningRecord.runIfDue(() => sendRunningRecord(link));
      owed.runIfDue(() => sendOwed(link, settledMs));
    },
    isIdle: () => runningRecord.isIdle() && owed.isIdle(),
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}

/** A step that the server declines holds up none of the others. */
async function tryEach(steps: (() => Promise<void>)[]) {
  const declined: Declined[] = [];
  for (const step of steps) {
    await step().catch((error) => (error instanceof Declined ? declined.push(error) : Promise.reject(error)));
  }
  if (declined.length > 0) throw declined[0];
}
