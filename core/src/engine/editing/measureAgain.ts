import { throwIfCancelled, type Job } from '../../base/errors.ts';
import { TIMING_VERSION } from '../../sessions/session.ts';
import type { Storage } from '../../storage/storage.ts';
import { holdsMoment, type MeasuredLap } from '../../timing/laps/lap.ts';
import { deriveAgain } from '../finishedDrive.ts';
import { judgeSession } from '../results.ts';
import { loadRecord, saveResults } from '../storedRecord.ts';

/** False where samples have been lost since the earlier laps were timed. */
export const findsAgain = (laps: readonly MeasuredLap[], earlier: readonly MeasuredLap[]) =>
  earlier.every(({ hasGap, halfwayMs }) => hasGap || laps.some((lap) => holdsMoment(lap, halfwayMs) && !lap.hasGap));

/** Its lines, stops and entries stay. So do its laps, unless each is found again whole. */
export async function measureAgain(storage: Storage, sessionId: string, job: Job = {}) {
  const { database, sessions } = storage;
  throwIfCancelled(job.signal);
  const session = await sessions.get(sessionId);
  if (!session) return;
  const { entries, stored } = await loadRecord(storage, sessionId);
  const { timedTrack, laps } = await deriveAgain(storage, session, entries, { ...job, asTimed: stored });
  const isWhole = findsAgain(laps, stored.laps);
  const results = judgeSession(isWhole ? { ...stored, timedTrack, laps } : stored, entries, stored);
  await database.transaction(async (within) => {
    await saveResults(storage, within, sessionId, { results, stored });
    await sessions.update(sessionId, { timingVersion: TIMING_VERSION }, within);
  });
}
