import { round, sortBy, sumBy } from 'es-toolkit';
import { mapInSteps, type Steps } from '../../base/steps.ts';
import { bearingDeg, isSameWay, roundedPlace, stepM, type LatLon } from '../../tracks/geo.ts';
import { misfitM, routeOf, type Route } from '../../tracks/route.ts';
import { isLearnedTrack, type Line, type Track } from '../../tracks/track.ts';
import { FIXES_PER_STEP, isStanding, type Fix } from '../fixes/fix.ts';
import { gateOf, SURE_WITHIN_M, WIDEST_M } from '../laps/gate.ts';
import { AT_THE_BEAM_M, ON_THE_LINE_M } from '../timer/courseWatch.ts';
import { createLapTimer } from '../timer/lapTimer.ts';
import type { DrivenLap } from '../timer/openLap.ts';
import { findLoop } from './loops.ts';

/** A lap that is further than this from an outline, on average, was driven on another layout. */
export const SAME_LAYOUT_M = 6;
const OUTLINE_STEP_M = 8;

export interface Fit {
  /** With whatever it lacked filled in from the path: headings, outline, length, sectors and way of starting. */
  track: Track;
  /** How many laps of it were driven, their distance, and when the last ended. */
  lapCount: number;
  timedM: number;
  untilMs: number;
  /** Between its own outline and a typical lap, where there are both. */
  misfitM?: number;
  /** Of that lap. */
  lengthM?: number;
}

/** Tries a track on the path driven so far. Runs that fit one of `rivals` better are not its own. */
export function* fitTrack(given: Track, trail: readonly Fix[], rivals: readonly Track[] = []): Steps<Fit> {
  const others = yield* mapInSteps(rivals, (rival) => withHeadings(rival, trail));
  const aimed = yield* withClockStart(yield* withHeadings(given, trail), trail, others);
  let laps = yield* lapsOn(aimed, trail, others);
  if (laps.length < 3 && !aimed.finish && aimed.lengthM === null && passes(trail, aimed.startFinish)) {
    // Crossings wide of the line count only where the length of a lap is known.
    const loop = yield* findLoop(trail.filter((fix) => !isStanding(fix)));
    if (loop) laps = yield* lapsOn({ ...aimed, lengthM: loop.lengthM }, trail);
  }
  const timed = {
    lapCount: laps.length,
    timedM: sumBy(laps, ({ lap }) => lap.distanceM),
    untilMs: laps.at(-1)?.lap.endMs ?? -Infinity,
  };
  const typical = typicalOf(laps);
  if (!typical) return { track: withSectors(aimed), ...timed };

  const driven = routeOf(typical.lap.direction === 'forward' ? typical.trail : [...typical.trail].reverse());
  const misfit = aimed.outline.length > 1 ? misfitM(driven, routeOf(aimed.outline)) : undefined;
  yield;
  const isMapped = misfit !== undefined && misfit <= SAME_LAYOUT_M;
  return {
    track: withSectors(isMapped ? aimed : withOutline(aimed, driven)),
    ...timed,
    misfitM: misfit,
    lengthM: driven.lengthM,
  };
}

export const passes = (path: readonly LatLon[], place: LatLon) => path.some((each) => stepM(place, each) <= WIDEST_M);

function* lapsOn(track: Track, trail: readonly Fix[], otherCourses: Track[] = []): Steps<DrivenLap[]> {
  const laps: DrivenLap[] = [];
  const timer = createLapTimer({ track, otherCourses }, { onLap: (driven) => (laps[driven.lap.number - 1] = driven) });
  for (let index = 0; index < trail.length; index++) {
    if (index % FIXES_PER_STEP === 0) yield;
    timer.take(trail[index]);
  }
  return laps.filter(({ lap }) => lap.trackId === track.id && !lap.didNotFinish);
}

/** A course that does not say how its clock starts takes the way that suits more of its runs, or else the first. */
export function* withClockStart(track: Track, trail: readonly Fix[], otherCourses: Track[]): Steps<Track> {
  if (!track.finish || track.clockStart) return track;
  const { beyondM } = gateOf(track.startFinish);
  const runs = yield* lapsOn({ ...track, clockStart: 'launch' }, trail, otherCourses);
  const runUpsM = runs.map(({ lap, trail: [start] }) => (lap.isStartInDoubt ? Infinity : -beyondM(start)));
  if (runs.length === 0) return track;
  const forLaunch = sumBy(runUpsM, (metres) => (metres < AT_THE_BEAM_M ? 1 : metres > 2 * ON_THE_LINE_M ? -1 : 0));
  return { ...track, clockStart: (forLaunch || ON_THE_LINE_M - runUpsM[0]) > 0 ? 'launch' : 'beam' };
}

/** The lap of middling length, among those crossed at speed and on the line if there are any. */
function typicalOf(laps: DrivenLap[]): DrivenLap | undefined {
  const whole = laps.filter(({ lap }) => !lap.hasGap && !lap.entry?.doubtMs);
  const flying = whole.filter(
    ({ lap, trail }) =>
      [lap.entry, lap.exit].every((at) => at && Math.abs(at.offsetM) <= SURE_WITHIN_M) && !trail.some(isStanding),
  );
  const byLength = sortBy(flying.length > 0 ? flying : whole, [({ lap }) => lap.distanceM]);
  const [shorter, longer] = [byLength[(byLength.length - 1) >> 1], byLength[byLength.length >> 1]];
  // Of two, the shorter may be cut, but one twice as long is two laps.
  return longer && Math.abs(longer.lap.distanceM / shorter.lap.distanceM - 2) < 0.1 ? shorter : longer;
}

/** The direction of the fastest pass close by, since the paddock and the pit lane may be near too. */
function* aim(line: Line, trail: readonly Fix[]): Steps<Line> {
  if (line.headingDeg !== undefined) return line;
  let best = { cost: Infinity, line };
  for (let index = 1; index < trail.length - 1; index++) {
    if (index % FIXES_PER_STEP === 0) yield;
    const fix = trail[index];
    if (stepM(line, fix) > WIDEST_M || isStanding(fix) || fix.follows !== 'fix' || trail[index + 1].follows !== 'fix')
      continue;
    const cost =
      routeOf(trail.slice(index - 1, index + 2)).nearest(line).awayM + stepM(line, fix) / 10 - fix.speedMps / 2;
    if (cost < best.cost)
      best = { cost, line: { ...line, headingDeg: round(bearingDeg(trail[index - 1], trail[index + 1])) } };
  }
  return best.line;
}

function* withHeadings(track: Track, trail: readonly Fix[]): Steps<Track> {
  const aimed = {
    ...track,
    startFinish: yield* aim(track.startFinish, trail),
    ...(track.finish && { finish: yield* aim(track.finish, trail) }),
  };
  if (track.outline.length < 2) return aimed;

  const route = routeOf(track.outline);
  const lengthM = track.lengthM ?? (Math.round(route.lengthM) || null);
  const mappedDeg = round(route.lineAt(route.nearest(track.startFinish).alongM).headingDeg);
  const isInOrder = Boolean(track.finish) || isSameWay(mappedDeg, aimed.startFinish.headingDeg ?? mappedDeg);
  const headingDeg = track.startFinish.headingDeg ?? (mappedDeg + (isInOrder ? 0 : 180)) % 360;
  const outline = isInOrder ? track.outline : [...track.outline].reverse();
  return { ...aimed, lengthM, outline, startFinish: { ...track.startFinish, headingDeg } };
}

/** A layout that the library lacks keeps the venue's name and line, and takes its shape from the lap. */
function withOutline({ sources: _sources, layout, ...track }: Track, driven: Route): Track {
  const isSplitOnPath = track.sectors.every((line) => driven.nearest(line).awayM <= 2 * SURE_WITHIN_M);
  return {
    ...track,
    ...(layout && track.outline.length === 0 && { layout }),
    lengthM: Math.round(driven.lengthM),
    outline: driven.spread(Math.min(1000, 60 + Math.round(driven.lengthM / OUTLINE_STEP_M))).map(roundedPlace),
    sectors: isSplitOnPath ? track.sectors : [],
  };
}

/** Puts splits in driving order and square to the road. A track with none gets three equal sectors. */
function withSectors(track: Track): Track {
  if (track.outline.length < 2 || isLearnedTrack(track)) return track;
  const route = routeOf(track.outline);
  const thirds = [1, 2]
    .map((third) => (route.lengthM * third) / 3)
    .map((alongM) => ({ alongM, line: roundedPlace(route.placeAt(alongM)) }));
  const given = track.sectors.map((line) => ({ alongM: route.nearest(line).alongM, line }));
  const splits = given.length === 0 ? thirds : track.finish ? given : sortBy(given, ['alongM']);
  return {
    ...track,
    ...(given.length === 0 && { hasAutoSectors: true }),
    sectors: splits.map(({ alongM, line }) => ({ ...line, headingDeg: round(route.lineAt(alongM).headingDeg) })),
  };
}
