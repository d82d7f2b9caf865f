import { unionBy, uniqBy, uniqWith } from 'es-toolkit';
import { isTimedAlike } from '../sessions/timedCourse.ts';
import type { Storage } from '../storage/storage.ts';
import { sessionTrack } from '../timing/laps/stored.ts';
import type { TrackOptions } from '../timing/survey/survey.ts';
import type { LatLon } from '../tracks/geo.ts';
import { nearAnyOf } from '../tracks/library.ts';
import { isOwnTrack } from '../tracks/track.ts';

/** A site may have had another cone course at each of a hundred events. Only the latest are tried again. */
const MOST_UNLISTED = 8;

/** What the library, and the sessions other than this one, know of the tracks around these places. */
export async function findTracksAround(
  { tracks, sessions, documents }: Storage,
  places: readonly LatLon[],
  sessionId?: string,
): Promise<TrackOptions> {
  if (places.length === 0) return { candidates: [] };
  const all = await sessions.list();
  // A guest was timed on a track that this device may not have.
  const guest = all.find(({ id, guestCar }) => id === sessionId && guestCar !== undefined);
  const brought = guest ? await documents.of(sessionTrack, guest.id).all() : [];
  const candidates = unionBy(
    await tracks.near(places),
    brought.map(({ track }) => track).filter(isOwnTrack),
    ({ id }) => id,
  );
  const isNear = nearAnyOf(places);
  const driven = all
    .filter(({ id, status }) => id !== sessionId && status === 'complete')
    .flatMap(({ id, courses }) => courses.map((course) => ({ ...course, sessionId: id })))
    .filter(({ start, finish, lengthM = null }) => start && isNear({ startFinish: start, finish, lengthM }));

  const circuits = uniqWith(
    driven.filter(({ isUnlisted, finish }) => isUnlisted && !finish),
    (one, other) => one.sessionId === other.sessionId || isTimedAlike(one, other),
  ).slice(0, MOST_UNLISTED);
  const timed = await Promise.all(circuits.map((course) => documents.of(sessionTrack, course.sessionId).all()));
  return {
    candidates,
    favouriteId: driven.find(({ trackId }) => candidates.some(({ id }) => id === trackId))?.trackId,
    unlisted: timed.flat().map(({ track }) => track),
    coursesRun: uniqBy(
      driven.filter(({ clockStart }) => clockStart),
      ({ trackId }) => trackId,
    ),
  };
}
