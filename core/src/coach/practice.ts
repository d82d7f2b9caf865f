import { groupBy, sortBy, takeRight } from 'es-toolkit';
import { ENOUGH_TO_REPEAT } from '../analysis/debrief/bestPasses.ts';
import type { SessionLap } from '../analysis/stretch.ts';
import type { Documents } from '../database/documents.ts';
import { outingAt, sessionOutings } from '../outings/outing.ts';
import { wasUnderFlag } from '../race/flags.ts';
import { sessionStops } from '../race/stops/stop.ts';
import { isDrivenAlike } from '../sessions/rivals.ts';
import { courseOf, isClean, type Lap } from '../timing/laps/lap.ts';
import { sessionLaps } from '../timing/laps/stored.ts';

/** What a driver did longer ago is no longer their habit. */
export const MOST_LAPS = 40;

/** What one driver did on one course in one outing. */
export interface Practice {
  /** The same after any re-timing that keeps the outings. */
  id: string;
  outing: number;
  /** At least one. */
  ownLaps: SessionLap[];
  /** With those of the outings before, where its own are too few to show a habit. */
  laps: SessionLap[];
}

/** The laps that show how someone drives: clean, with positions, and neither under a flag nor over a cone. */
export async function readTellingLaps(documents: Documents, sessionId: string): Promise<SessionLap[]> {
  const stops = await documents.of(sessionStops, sessionId).all();
  return (await documents.of(sessionLaps, sessionId).all())
    .filter((lap) => isClean(lap) && lap.distanceM > 0 && lap.cones === 0 && !wasUnderFlag(lap, { stops }))
    .map((lap) => ({ ...lap, sessionId }));
}

/** In the order in which they ended. */
export async function readPractices(documents: Documents, sessionId: string): Promise<Practice[]> {
  const outings = await documents.of(sessionOutings, sessionId).all();
  const outingOf = (lap: Lap) => outingAt(outings, lap.halfwayMs)?.number ?? 1;
  const idOf = (lap: Lap) => `${outingOf(lap)} ${courseOf(lap)} ${lap.driverId ?? ''}`.trim();
  const all = await readTellingLaps(documents, sessionId);
  const practices = Object.entries(groupBy(all, idOf)).map(([id, ownLaps]) => {
    const outing = outingOf(ownLaps[0]);
    const soFar = all.filter((lap) => isDrivenAlike(lap, ownLaps[0]) && outingOf(lap) <= outing);
    const since = outingOf(takeRight(soFar, ENOUGH_TO_REPEAT)[0]);
    return {
      id,
      outing,
      ownLaps,
      laps: takeRight(
        soFar.filter((lap) => outingOf(lap) >= since),
        MOST_LAPS,
      ),
    };
  });
  return sortBy(practices, [({ ownLaps }) => ownLaps[ownLaps.length - 1].endMs]);
}
