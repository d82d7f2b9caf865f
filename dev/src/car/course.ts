import { UserError } from '@rtd/core/base/errors';
import { planeAt, type Point } from '@rtd/core/tracks/geo';
import type { Track } from '@rtd/core/tracks/track';
import { meanBy, minBy, range, sumBy } from 'es-toolkit';
import { ease, mix } from './noise.ts';

export type CarTrack = Pick<Track, 'startFinish' | 'finish' | 'outline' | 'sectors' | 'pitEntry' | 'pitExit'>;

const STATION_M = 2;
const LANE_OFFSET_M = 18;
const SLIP_ROAD_M = 60;

const apart = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);
const between = (a: Point, b: Point, share: number): Point => ({ x: mix(a.x, b.x, share), y: mix(a.y, b.y, share) });

/** The item at any index of a closed loop. */
export const round = <T>(loop: T[], index: number) => loop[((index % loop.length) + loop.length) % loop.length];

/** Even steps along a closed outline, with its corners rounded off as a driver would. */
function drivenLine(outline: Point[]) {
  let line: Point[] = [];
  let aheadM = 0;
  outline.forEach((from, index) => {
    const to = round(outline, index + 1);
    for (; aheadM < apart(from, to); aheadM += STATION_M) line.push(between(from, to, aheadM / apart(from, to)));
    aheadM -= apart(from, to);
  });
  for (let pass = 0; pass < 3; pass++) {
    line = line.map((_, index, rough) => {
      const near = range(index - 5, index + 6).map((at) => round(rough, at));
      return { x: meanBy(near, ({ x }) => x), y: meanBy(near, ({ y }) => y) };
    });
  }
  return line;
}

function stationsAlong(line: Point[]) {
  return line.map((point, index) => {
    const [behind, ahead] = [round(line, index - 3), round(line, index + 3)];
    const turn = (point.x - behind.x) * (ahead.y - point.y) - (point.y - behind.y) * (ahead.x - point.x);
    const chordM = apart(behind, ahead);
    return {
      ...point,
      /** 1 ÷ radius, positive in a left turn. */
      curvature: (2 * turn) / (apart(behind, point) * apart(point, ahead) * chordM),
      left: { x: (behind.y - ahead.y) / chordM, y: (ahead.x - behind.x) / chordM },
    };
  });
}

type Station = ReturnType<typeof stationsAlong>[number];

/** Distances count from the start/finish line, negative before it. The library's pit points are used where they fit. */
function pitLaneOf(stations: Station[], entryPoint?: Point, exitPoint?: Point) {
  const lapM = stations.length * STATION_M;
  function locate(point: Point | undefined, fromM: number, toM: number) {
    const indexes = range(Math.round(fromM / STATION_M), Math.round(toM / STATION_M));
    const index = point && minBy(indexes, (at) => apart(round(stations, at), point));
    if (!point || index === undefined || apart(round(stations, index), point) > 3 * LANE_OFFSET_M) return undefined;
    const { x, y, left } = round(stations, index);
    return { atM: index * STATION_M, leftM: (point.x - x) * left.x + (point.y - y) * left.y };
  }
  const entry = locate(entryPoint, -lapM / 4, -lapM / 40);
  const exit = locate(exitPoint, -lapM / 100, lapM / 4);
  const entryM = entry?.atM ?? -Math.min(300, lapM / 8);
  const exitM = exit?.atM ?? Math.min(40, lapM / 40);
  const bend = sumBy(range(Math.round(entryM / STATION_M), 1), (at) => round(stations, at).curvature);
  const asideM = (Math.sign((exit ?? entry)?.leftM ?? -bend) || 1) * LANE_OFFSET_M;
  const boxM = exitM - Math.min(70, (exitM - entryM) / 3);
  const knots = [
    { atM: entryM - SLIP_ROAD_M, leftM: 0 },
    entry ?? { atM: entryM, leftM: asideM },
    { atM: mix(entryM, boxM, 0.2), leftM: asideM },
    { atM: boxM, leftM: asideM },
    exit ?? { atM: exitM, leftM: asideM },
    { atM: exitM + SLIP_ROAD_M, leftM: 0 },
  ];
  function leftAt(atM: number) {
    const next = knots.findIndex((knot) => knot.atM > atM);
    if (next <= 0) return 0;
    const [from, to] = [knots[next - 1], knots[next]];
    return ease(from.leftM, to.leftM, (atM - from.atM) / (to.atM - from.atM));
  }
  return { entryM, boxM, exitM, rejoinM: exitM + SLIP_ROAD_M, leftAt };
}

/** A circuit as the car drives it. Distances run along the line from the start/finish, on past the end of a lap. */
export function courseOf(track: CarTrack) {
  if (track.finish || track.outline.length < 3)
    throw new UserError('The simulated car needs a circuit with an outline.');
  const plane = planeAt(track.startFinish);
  const stations = stationsAlong(drivenLine(track.outline.map(plane.toPoint)));
  function pointAt(atM: number, leftM: number) {
    const index = Math.floor(atM / STATION_M);
    const [from, to, share] = [round(stations, index), round(stations, index + 1), atM / STATION_M - index];
    const [centre, left] = [between(from, to, share), between(from.left, to.left, share)];
    return { x: centre.x + left.x * leftM, y: centre.y + left.y * leftM };
  }
  return {
    lapM: stations.length * STATION_M,
    stationM: STATION_M,
    curvatures: stations.map(({ curvature }) => curvature),
    pitLane: pitLaneOf(
      stations,
      track.pitEntry && plane.toPoint(track.pitEntry),
      track.pitExit && plane.toPoint(track.pitExit),
    ),
    placeAt: (atM: number, leftM: number) => plane.toLatLon(pointAt(atM, leftM)),
    /** Metres driven for each metre along the line, on a path that lies `leftAt` to the left of it. */
    stretchAt: (atM: number, leftAt: (atM: number) => number) =>
      apart(pointAt(atM, leftAt(atM)), pointAt(atM + 1, leftAt(atM + 1))),
  };
}

export type Course = ReturnType<typeof courseOf>;
