import { chunk, clamp, range } from 'es-toolkit';
import { UserError } from '../base/errors.ts';
import type { Pacing } from '../base/giveWay.ts';
import type { Steps } from '../base/steps.ts';
import type { Range } from '../channels/scale.ts';
import type { SampleReader } from '../sessions/session.ts';
import { createMatcher, type Match } from '../timing/delta/matcher.ts';
import { referenceLapOf, type ReferenceLap } from '../timing/delta/referenceLap.ts';
import { doubtfulStretches } from '../timing/fixes/doubt.ts';
import type { Fix } from '../timing/fixes/fix.ts';
import { gateOf } from '../timing/laps/gate.ts';
import { courseOf, isClean } from '../timing/laps/lap.ts';
import { readLapMotion } from '../timing/motion/hindsight.ts';
import { distanceM, isSameWay } from '../tracks/geo.ts';
import { misfitM, routeOf, type Route } from '../tracks/route.ts';
import { seriesOf, valueAt, type Series } from './series.ts';
import { elapsedIn, isSameStretch, type SessionLap } from './stretch.ts';

const FEWEST_FIXES = 8;
const MATCHES_PER_STEP = 25;
/** A pit lane may cross the line far to one side of the circuit. */
const SAME_LINE_M = { along: 20, across: 80 };
const DIRECTION_CHECKS = 25;
/** How far two paths may lie apart on average: more where one may hold a pit lane or a short cut. */
const MOST_MISFIT_M = { otherCourse: 1.5, sameCourse: 4, notClean: 15 };

/** A lap with the path that it took. */
export interface DrivenLap {
  lap: SessionLap;
  /** From line to line. None without GPS. */
  fixes: Fix[];
}

/** A lap placed along a reference lap. Its series have a point for each fix that could be placed. */
export interface AlignedLap extends DrivenLap {
  /** Metres along the reference, against milliseconds into this lap. */
  distance: Series;
  /** The reverse of `distance`. */
  elapsed: Series;
  /** Metres a second, against metres along the reference. */
  speed: Series;
  /** Metres driven, going by speed, against metres along the reference. */
  odometer: Series;
  /** One standard deviation of its position, in metres, against metres along the reference. */
  doubt: Series;
  /** One standard deviation of `speed`, against the same. */
  speedDoubt: Series;
  /** Metres along the reference in which the receiver had strayed or was out. */
  doubtful: Range[];
}

export async function readDrivenLap(reader: SampleReader, lap: SessionLap, pacing?: Pacing): Promise<DrivenLap> {
  const fixes = lap.distanceM > 0 ? await readLapMotion(reader, lap.sessionId, lap, pacing) : [];
  return { lap, fixes: fixes.length >= FEWEST_FIXES ? fixes : [] };
}

export const lengthOf = ({ distance }: AlignedLap) => distance.y[distance.y.length - 1];

/** Throws a UserError, with the reason, where the two are not laps of one layout. */
export function* alignLap(driven: DrivenLap, reference: DrivenLap): Steps<AlignedLap> {
  const { lap, fixes } = driven;
  const withoutGps = [driven, reference].find((each) => each.fixes.length === 0);
  if (withoutGps) throw new UserError(`Lap ${withoutGps.lap.number} has no GPS positions to line it up by.`);
  refuseOtherLayout(driven, reference);
  yield;
  const path = referenceLapOf(reference.fixes);
  const matches = isSameStretch(lap, reference.lap)
    ? fixes.map(({ odometerM }) => ({ distanceM: odometerM - fixes[0].odometerM, isLost: false }))
    : yield* matchesOf(fixes, path);

  const [elapsedMs, alongM, placed] = [[0], [0], [fixes[0]]];
  for (let index = 1; index < fixes.length; index++) {
    const isLast = index === fixes.length - 1;
    if (matches[index].isLost && !isLast) continue;
    const placedM = clamp(matches[index].distanceM, alongM[alongM.length - 1], path.lengthM);
    // The line is known better than any match, and ending on it makes the last delta the gap between the lap times.
    alongM.push(isLast && !lap.didNotFinish ? path.lengthM : placedM);
    elapsedMs.push(isLast ? lap.timeMs : Math.min(fixes[index].trueMs - fixes[0].trueMs, lap.timeMs));
    placed.push(fixes[index]);
  }
  const distance = seriesOf(elapsedMs, alongM);
  const along = (read: (fix: Fix) => number) => ({ x: distance.y, y: Float64Array.from(placed, read) });
  const placeAt = (tMs: number) => valueAt(distance, clamp(elapsedIn(lap, tMs), 0, lap.timeMs));
  // Another logger's speed may read a percent or two differently.
  const scale = lap.sessionId === reference.lap.sessionId ? 1 : reference.lap.distanceM / lap.distanceM;
  return {
    ...driven,
    distance,
    elapsed: { x: distance.y, y: distance.x },
    speed: along(({ speedMps }) => speedMps),
    odometer: along(({ odometerM }) => odometerM * scale),
    doubt: along(({ doubtM }) => doubtM),
    speedDoubt: along(({ speedDoubtMps }) => speedDoubtMps),
    doubtful: doubtfulStretches(fixes).map(({ from, to }) => ({ from: placeAt(from), to: placeAt(to) })),
  };
}

function* matchesOf(fixes: Fix[], path: ReferenceLap): Steps<Match[]> {
  const match = createMatcher(path);
  const matches: Match[] = [];
  for (const some of chunk(fixes, MATCHES_PER_STEP)) {
    yield;
    matches.push(...some.map(match));
  }
  return matches;
}

function refuseOtherLayout({ lap, fixes }: DrivenLap, reference: DrivenLap) {
  const isSameSession = lap.sessionId === reference.lap.sessionId;
  const isSameCourse = courseOf(lap) === courseOf(reference.lap);
  if (isSameSession && isSameCourse) return;
  const refusal = (reason: string) => new UserError(`These laps cannot be compared: ${reason}.`);
  const [own, other] = [routeOf(fixes), routeOf(reference.fixes)];

  if (distanceM(fixes[0], reference.fixes[0]) > other.lengthM) throw refusal('they were driven at different tracks');
  const kind = !isClean(lap) || !isClean(reference.lap) ? 'notClean' : isSameCourse ? 'sameCourse' : 'otherCourse';
  const apartM = misfitM(own, other);
  if (apartM <= MOST_MISFIT_M.notClean && runsAgainst(own, other)) throw refusal('they run in opposite directions');
  if (isSameSession || apartM > MOST_MISFIT_M[kind]) throw refusal('they follow different layouts');
  const line = gateOf(other.lineAt(0));
  if (Math.abs(line.beyondM(fixes[0])) > SAME_LINE_M.along || Math.abs(line.offsetM(fixes[0])) > SAME_LINE_M.across)
    throw refusal('their start lines are in different places');
}

/** Judged all the way round, since two lines on one circuit may face any way. */
function runsAgainst(own: Route, other: Route) {
  const lines = range(DIRECTION_CHECKS).map((step) => own.lineAt((own.lengthM * step) / DIRECTION_CHECKS));
  const against = lines.filter(
    (line) => !isSameWay(line.headingDeg, other.lineAt(other.nearest(line).alongM).headingDeg),
  );
  return against.length > DIRECTION_CHECKS / 2;
}

/** Milliseconds behind the reference, against milliseconds into the lap. */
export function deltaOf({ distance: { x, y } }: AlignedLap, reference: AlignedLap): Series {
  return { x, y: x.map((elapsedMs, index) => elapsedMs - elapsedAt(reference, y[index])) };
}

/** When a lap first got this far, or at its very end, its time. */
export const elapsedAt = (aligned: AlignedLap, alongM: number) =>
  alongM >= lengthOf(aligned) ? aligned.lap.timeMs : valueAt(aligned.elapsed, alongM);

/** A series against time into the lap, put against distance. */
export function byDistance({ distance }: AlignedLap, { x, y }: Series): Series {
  const lastMs = distance.x[distance.x.length - 1];
  return { x: x.map((elapsedMs) => valueAt(distance, clamp(elapsedMs, 0, lastMs))), y };
}
