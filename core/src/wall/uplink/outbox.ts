import { z } from 'zod';
import type { Clock } from '../../base/clock.ts';
import { Cancelled } from '../../base/errors.ts';
import type { Faults } from '../../base/faults.ts';
import { defineCollection, type Documents } from '../../database/documents.ts';
import type { Recorder } from '../../recording/recorder.ts';
import type { SessionStore } from '../../sessions/session.ts';
import { backfill, sendRecords } from './backfill.ts';
import type { CarLink } from './carLink.ts';

const PAUSE_AFTER_FAULT_MS = 5000;

/** Sessions that ran while this car was shared, and that the server may not have whole. No other is ever sent. */
export const owedSessions = defineCollection(
  'pitWallOwed',
  z.object({ sessionId: z.string(), carId: z.string() }),
  ({ sessionId }) => sessionId,
);

export interface OutboxNeeds {
  clock: Clock;
  faults: Faults;
  recorder: Pick<Recorder, 'state' | 'flush'>;
  sessions: SessionStore;
  documents: Documents;
}

/** Sends what is stored. A new lap has an errand of its own, so that it never waits for a long back-fill. */
export function createOutbox(needs: OutboxNeeds, carId: string) {
  const { faults, recorder, sessions, documents } = needs;
  const owed = documents.of(owedSessions);
  const [records, samples] = [createErrand(needs), createErrand(needs)];

  async function sendRunningRecords(link: CarLink) {
    const { session } = recorder.state.get();
    if (session) await sendRecords({ ...needs, link }, session);
  }

  async function sendOwed(link: CarLink, settledMs: number) {
    await recorder.flush();
    for (const { sessionId } of (await owed.all()).filter((debt) => debt.carId === carId).reverse()) {
      const session = await sessions.get(sessionId);
      const isRunning = sessionId === recorder.state.get().session?.id || session?.status === 'recording';
      if (session) {
        const { id, startMs, startedUtcMs, endMs } = session;
        const named = { id, startMs, startedUtcMs };
        await backfill({ ...needs, link }, named, isRunning ? Math.min(endMs, settledMs) : endMs);
        if (!isRunning) await sendRecords({ ...needs, link }, named);
      }
      if (!isRunning) await owed.remove(sessionId);
    }
  }

  return {
    recordsChanged: records.wake,
    samplesMissed: samples.wake,
    oweRunningSession() {
      const { session } = recorder.state.get();
      if (session) owed.put({ sessionId: session.id, carId }).then(samples.wake, faults.in('sharing a session'));
    },
    step(link: CarLink, settledMs: number) {
      records.runIfDue(() => sendRunningRecords(link));
      samples.runIfDue(() => sendOwed(link, settledMs));
    },
    isIdle: () => records.isIdle() && samples.isIdle(),
  };
}

/** Work that runs once after any number of wakes, never beside itself, and again if it fails. */
function createErrand({ clock, faults }: OutboxNeeds) {
  let isDue = true;
  let isRunning = false;
  let pausedUntilMs = -Infinity;

  function onFailure(error: unknown) {
    isDue = true;
    if (error instanceof Cancelled) return;
    faults.in('back-filling the pit wall')(error);
    pausedUntilMs = clock.monotonicMs() + PAUSE_AFTER_FAULT_MS;
  }

  return {
    wake: () => void (isDue = true),
    runIfDue(work: () => Promise<void>) {
      if (!isDue || isRunning || clock.monotonicMs() < pausedUntilMs) return;
      [isDue, isRunning] = [false, true];
      void work()
        .catch(onFailure)
        .finally(() => (isRunning = false));
    },
    isIdle: () => !isDue && !isRunning,
  };
}
