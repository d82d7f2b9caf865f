import { throwIfCancelled, type Job } from '../../base/errors.ts';
import { TIMING_VERSION } from '../../sessions/session.ts';
import type { Storage } from '../../storage/storage.ts';
import { holdsMoment } from '../../timing/laps/lap.ts';
import { deriveAgain } from '../finishedDrive.ts';
import { judgeSession, type Measured } from '../results.ts';
import { loadRecord, saveResults } from '../storedRecord.ts';

/** False where samples have been lost since the earlier laps were timed. */
export function findsAgain(found: Measured, earlier: Measured) {
  const whole = [...found.laps.filter(({ hasGap }) => !hasGap), ...found.restingLaps];
  return earlier.laps.every(({ hasGap, halfwayMs }) => hasGap || whole.some((lap) => holdsMoment(lap, halfwayMs)));
}

/** Its lines, stops and entries stay. So do its laps, unless each is found again whole. */
export async function measureAgain(storage: Storage, sessionId: string, job: Job = {}) {
  const { database, sessions } = storage;
  throwIfCancelled(job.signal);
  const session = await sessions.get(sessionId);
  if (!session) return;
  const { entries, stored } = await loadRecord(storage, sessionId);
  const found = await deriveAgain(storage, session, entries, { ...job, asTimed: stored });
  const measured = findsAgain(found, stored)
    ? { ...found, sightings: stored.sightings }
    : { ...stored, legs: found.legs };
  const results = judgeSession(measured, entries, stored);
  await database.transaction(async (within) => {
    await saveResults(storage, within, sessionId, { results, stored });
    await sessions.update(sessionId, { timingVersion: TIMING_VERSION }, within);
  });
}
