import { difference, uniqBy, pick, sumBy } from 'es-toolkit';
import { awaitFreshTurn } from '../base/giveWay.ts';
import type { Database } from '../database/database.ts';
import type { Collection } from '../database/documents.ts';
import { sessionLegs } from '../outings/leg.ts';
import { lapsOfOuting, sessionOutings, sessionRestingLaps } from '../outings/outing.ts';
import { StopFinder } from '../race/stopFinder.ts';
import { sessionSightings, sessionStops } from '../race/stops/stop.ts';
import { timedCoursesOf } from '../sessions/timedCourse.ts';
import type { Storage } from '../storage/storage.ts';
import { pacesOf } from '../timing/laps/consistency.ts';
import { isClean, scoredMs } from '../timing/laps/lap.ts';
import { loadTiming, sessionLaps, sessionTrack, type TimedSession } from '../timing/laps/stored.ts';
import { trackTitle } from '../tracks/track.ts';
import { judgeSession, type Results, type SessionRecord } from './results.ts';
import { sessionEntriesOf, type SessionEntries } from './sessionEntries.ts';

/** Changes of driver are not stored: the laps show them. */
export type StoredResults = Omit<Results, 'changes'>;

export const RESULT_COLLECTIONS: Collection<unknown>[] = [
  sessionTrack,
  sessionLaps,
  sessionSightings,
  sessionStops,
  sessionLegs,
  sessionOutings,
  sessionRestingLaps,
];

export async function loadResults(
  { documents }: Pick<Storage, 'documents'>,
  sessionId: string,
): Promise<StoredResults> {
  const [timed, sightings, stops, legs, outings, restingLaps] = await Promise.all([
    loadTiming(documents, sessionId),
    documents.of(sessionSightings, sessionId).all(),
    documents.of(sessionStops, sessionId).all(),
    documents.of(sessionLegs, sessionId).all(),
    documents.of(sessionOutings, sessionId).all(),
    documents.of(sessionRestingLaps, sessionId).all(),
  ]);
  return { ...timed, sightings, stops, legs, outings, restingLaps };
}

export async function loadRecord(
  storage: Pick<Storage, 'clock' | 'documents' | 'entries' | 'sessions'>,
  sessionId: string,
): Promise<SessionRecord & { stored: StoredResults }> {
  const [stored, rows] = await Promise.all([loadResults(storage, sessionId), storage.entries.all(sessionId)]);
  const entries = sessionEntriesOf(rows);
  const session = stored.sightings.some(({ endMs }) => endMs === null) && (await storage.sessions.get(sessionId));
  const sightings =
    session && session.status === 'complete' ? endedAt(session.endMs, stored, entries) : stored.sightings;
  const results = judgeSession({ ...stored, sightings }, entries, stored);
  await awaitFreshTurn({ clock: storage.clock });
  return { entries, results, stored };
}

/** A session that was killed or copied in mid-stop never told its engine that it was over. */
function endedAt(endMs: number, { sightings }: StoredResults, entries: SessionEntries) {
  const finder = new StopFinder(entries, { sightings, untilMs: endMs });
  finder.finish(endMs);
  return finder.sightings;
}

/** What the list of sessions and the season show. */
export function summaryOf({ timedTrack, laps, legs, outings }: TimedSession & Pick<Results, 'legs' | 'outings'>) {
  const scored = laps.map((lap) => ({ ...lap, timeMs: scoredMs(lap), isClean: isClean(lap) }));
  const named = laps.flatMap(({ driverId: id, driver: name }) => (id && name ? { id, name } : []));
  return {
    trackId: timedTrack?.track.id ?? null,
    trackName: timedTrack && trackTitle(timedTrack.track),
    lapCount: laps.length,
    drivers: uniqBy(named, ({ id }) => id),
    courses: timedCoursesOf(timedTrack, scored),
    paces: pacesOf(laps),
    outings: outings.map((outing) => ({
      ...pick(outing, ['startMs', 'endMs', 'distanceM', 'engineMs']),
      lapCount: lapsOfOuting(outing, laps).length,
    })),
    distanceM: sumBy(legs, ({ distanceM }) => distanceM),
    engineMs: sumBy(legs, ({ engineMs }) => engineMs),
  };
}

export const NO_RESULTS: StoredResults = {
  timedTrack: null,
  laps: [],
  sightings: [],
  stops: [],
  legs: [],
  outings: [],
  restingLaps: [],
};

const SUMMED_UP = ['timedTrack', 'laps', 'legs', 'outings'] as const;

/** Writes only what differs from `stored`, which is what is on disk. Part of a transaction that stores the entries too. */
export async function saveResults(
  { documents, sessions }: Storage,
  within: Database,
  sessionId: string,
  { results, stored }: { results: StoredResults; stored: StoredResults },
) {
  async function update<T>(collection: Collection<T>, now: readonly T[], before: readonly T[]) {
    const shelf = documents.of(collection, sessionId, within);
    const changed = difference(now, before);
    // They are read in the order first stored, so only those at the end can be added.
    const hasMoved = (item: T, at: number) => at >= now.length || collection.idOf(item) !== collection.idOf(now[at]);
    if (before.some(hasMoved)) await shelf.replaceAll(now);
    else if (changed.length > 0) await shelf.put(...changed);
  }
  const trackOf = ({ timedTrack }: StoredResults) => (timedTrack ? [timedTrack] : []);

  await update(sessionSightings, results.sightings, stored.sightings);
  await update(sessionStops, results.stops, stored.stops);
  await update(sessionLegs, results.legs, stored.legs);
  await update(sessionOutings, results.outings, stored.outings);
  await update(sessionRestingLaps, results.restingLaps, stored.restingLaps);
  if (SUMMED_UP.every((part) => results[part] === stored[part])) return;
  await update(sessionTrack, trackOf(results), trackOf(stored));
  await update(sessionLaps, results.laps, stored.laps);
  await sessions.update(sessionId, summaryOf(results), within);
}
