import { maxBy, median, zip } from 'es-toolkit';
import { mapInSteps, type Steps } from '../../base/steps.ts';
import { lineAcross } from '../../tracks/draft.ts';
import { stepM } from '../../tracks/geo.ts';
import { routeOf } from '../../tracks/route.ts';
import { bareTrack, type Lines } from '../../tracks/track.ts';
import { isStanding, type Fix } from '../fixes/fix.ts';
import { fitTrack } from './fitTrack.ts';
import { findLoop } from './loops.ts';

/** Faster than anyone drives back to the grid. */
const AT_PACE_MPS = 30 / 3.6;
const SHORTEST_RUN_M = 200;
/** A car that takes further than this to reach that pace was not launched. */
const LAUNCH_M = 40;
/** The grid is near the start, which a stretch of the road to the site is not. */
const SAME_SITE_M = 1000;
/** Earlier finishes are tried too, since the course may run close past the last one on its way. */
const EARLIER_M = [0, 30, 60];
const MOST_TRIED = 24;

/** A guess at the start and finish of a point-to-point course: the pair that times most of the trail. */
export function* findCourse(trail: readonly Fix[]): Steps<Lines | undefined> {
  const halts = [0, ...trail.flatMap((fix, index) => (isStanding(fix) ? index : []))];
  const drives = halts.map((from, index) => trail.slice(from, halts[index + 1]));
  const guesses = (yield* mapInSteps(drives, guessesFor)).flat();
  const onSite = guesses.filter(({ startFinish }) => stepM(startFinish, trail.at(-1)!) <= SAME_SITE_M);
  const tried = onSite.slice(-MOST_TRIED);
  const fits = yield* mapInSteps(tried, (lines) => fitTrack(bareTrack('line', lines), trail));
  return maxBy(zip(tried, fits), ([, { timedM }]) => timedM)?.[0];
}

/** Takes a drive from one halt to the next. The finish is where the car was last at its usual pace. */
function* guessesFor(drive: Fix[]): Steps<Lines[]> {
  const atPace = drive.filter(({ speedMps }) => speedMps >= AT_PACE_MPS);
  const usualMps = median(atPace.map(({ speedMps }) => speedMps));
  const end = atPace.findLast(({ speedMps }) => speedMps >= 0.9 * usualMps);
  if (!end || end.odometerM - atPace[0].odometerM < SHORTEST_RUN_M || (yield* findLoop(drive))) return [];
  const start = atPace[0].odometerM - drive[0].odometerM <= LAUNCH_M ? drive[0] : atPace[0];
  const run = drive.slice(drive.indexOf(start), drive.indexOf(end) + 1);
  const route = routeOf(run);
  return EARLIER_M.map((metres) => ({
    startFinish: lineAcross(route, 0),
    finish: lineAcross(route, route.lengthM - metres),
  }));
}
