import { z } from 'zod';
import type { Clock } from '../../base/clock.ts';
import { Cancelled } from '../../base/errors.ts';
import type { Faults } from '../../base/faults.ts';
import type { Recorder } from '../../recording/recorder.ts';
import type { SessionStore } from '../../recording/session.ts';
import { defineCollection, type Documents } from '../../storage/documents.ts';
import { backfill } from './backfill.ts';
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

/** Back-fills the owed sessions, newest first, whenever something may have changed. */
export function createOutbox(needs: OutboxNeeds, carId: string) {
  const { clock, faults, recorder, sessions, documents } = needs;
  const owed = documents.of(owedSessions);
  let isDue = true;
  let isSending = false;
  let pausedUntilMs = -Infinity;

  async function sendAll(link: CarLink, settledMs: number) {
    await recorder.flush();
    for (const { sessionId } of (await owed.all()).filter((debt) => debt.carId === carId).reverse()) {
      const session = await sessions.get(sessionId);
      const isRunning = sessionId === recorder.state.get().session?.id || session?.status === 'recording';
      if (session) {
        const { id, startMs, startedUtcMs, endMs } = session;
        const untilMs = isRunning ? Math.min(endMs, settledMs) : endMs;
        await backfill({ ...needs, link }, { id, startMs, startedUtcMs }, untilMs);
      }
      if (!isRunning) await owed.remove(sessionId);
    }
  }

  function onFailure(error: unknown) {
    isDue = true;
    if (error instanceof Cancelled) return;
    faults.in('back-filling the pit wall')(error);
    pausedUntilMs = clock.monotonicMs() + PAUSE_AFTER_FAULT_MS;
  }

  const wake = () => void (isDue = true);

  return {
    wake,
    oweRunningSession() {
      const { session } = recorder.state.get();
      if (session) owed.put({ sessionId: session.id, carId }).then(wake, faults.in('sharing a session'));
    },
    step(link: CarLink, settledMs: number) {
      if (!isDue || isSending || clock.monotonicMs() < pausedUntilMs) return;
      [isDue, isSending] = [false, true];
      void sendAll(link, settledMs)
        .catch(onFailure)
        .finally(() => (isSending = false));
    },
    isIdle: () => !isDue && !isSending,
  };
}
