import { minBy } from 'es-toolkit';
import type { Documents } from '../database/documents.ts';
import type { SessionStore } from '../sessions/session.ts';
import { trackTitle } from '../tracks/track.ts';
import { scoredMs } from './laps/lap.ts';
import { sessionLaps, sessionTrack } from './stored.ts';
import type { TimedSession } from './survey/wholeDrive.ts';

export interface TimingStorage {
  documents: Documents;
  sessions: SessionStore;
}

/** What the list of sessions shows. */
function summaryOf({ timedTrack, laps }: TimedSession) {
  const best = minBy(
    laps.filter(({ isBest }) => isBest),
    scoredMs,
  );
  return {
    trackId: timedTrack?.track.id ?? null,
    trackName: timedTrack && trackTitle(timedTrack.track),
    lapCount: laps.length,
    bestLapMs: best ? scoredMs(best) : null,
  };
}

/** With `stored`, which is what is on disk now, only the difference is written. */
export async function saveTiming(
  { documents, sessions }: TimingStorage,
  sessionId: string,
  timed: TimedSession,
  stored?: TimedSession,
) {
  const { timedTrack, laps } = timed;
  if (timedTrack !== stored?.timedTrack)
    await documents.of(sessionTrack, sessionId).replaceAll(timedTrack ? [timedTrack] : []);
  const shelf = documents.of(sessionLaps, sessionId);
  const changed = laps.filter((lap, index) => lap !== stored?.laps[index]);
  if (!stored || laps.length < stored.laps.length) await shelf.replaceAll(laps);
  else if (changed.length > 0) await shelf.put(...changed);
  await sessions.update(sessionId, summaryOf(timed));
}

export async function loadTiming(documents: Documents, sessionId: string): Promise<TimedSession> {
  const [timedTrack = null] = await documents.of(sessionTrack, sessionId).all();
  return { timedTrack, laps: await documents.of(sessionLaps, sessionId).all() };
}
