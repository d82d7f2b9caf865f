import { median, minBy } from 'es-toolkit';
import { trailOf, type Fix } from '../../timing/fixes/fix.ts';
import { isClean, type Lap } from '../../timing/laps/lap.ts';
import { RAD_PER_DEG, wrapDeg, type LatLon } from '../../tracks/geo.ts';
import { routeOf, type Route } from '../../tracks/route.ts';

/** Nearer the racing line than this is on the circuit. */
export const ON_CIRCUIT_M = 6;
/** The fast lane of the narrowest pits lies this far out. So may the verge. */
export const ASIDE_M = 9;
/** Beyond the verge, and beyond GPS error. */
export const CLEAR_OF_CIRCUIT_M = 14;

/** Three, so that two can outvote one that wandered. */
const LAPS_COMPARED = 3;
const RACING_PACE = 1.15;
const BEND_M = 70;
const OUT_LAP_GRIP_MPS2 = 4;

export interface Bearings {
  /** From the racing line or the middle of the road, whichever is nearer. */
  awayM: number;
  /** How fast laps pass here. */
  usualMps: number;
}

export type RacingLine = (place: LatLon) => Bearings;

/** The latest clean laps at racing pace. */
export function typicalLaps(laps: readonly Lap[], count = LAPS_COMPARED): Lap[] {
  const clean = laps.filter(isClean);
  const bestMs = minBy(clean, ({ timeMs }) => timeMs)?.timeMs ?? 0;
  return clean.filter(({ timeMs }) => timeMs <= RACING_PACE * bestMs).slice(-count);
}

export interface UsualLap {
  timeMs: number;
  /** Forwards, so up to a whole lap. */
  msBetween(from: LatLon, to: LatLon): number;
}

export function usualLapOf(fixes: readonly Fix[]): UsualLap {
  const timeMs = fixes[fixes.length - 1].tMs - fixes[0].tMs;
  function msBetween(...places: LatLon[]) {
    const route = routeOf(fixes);
    const [fromMs, toMs] = places.map((place) => fixes[route.nearest(place).index].tMs);
    return (toMs - fromMs + timeMs) % timeMs;
  }
  return { timeMs, msBetween };
}

/** Before the first lap, the tightness of each bend says how slow it is. */
const alongRoad =
  (road: Route): RacingLine =>
  (place) => {
    const { awayM, alongM } = road.nearest(place);
    const turnDeg = wrapDeg(road.lineAt(alongM + BEND_M / 2).headingDeg - road.lineAt(alongM - BEND_M / 2).headingDeg);
    return { awayM, usualMps: Math.sqrt((OUT_LAP_GRIP_MPS2 * BEND_M) / Math.abs(turnDeg * RAD_PER_DEG)) };
  };

/** Undefined with neither a lap nor an outline. */
export function racingLineOf(laps: readonly Fix[][], outline: readonly LatLon[]): RacingLine | undefined {
  const trails = laps.filter((fixes) => fixes.length > 1).map(trailOf);
  const routes = trails.map(routeOf);
  const road = outline.length > 1 ? routeOf(outline) : undefined;
  if (routes.length === 0) return road && alongRoad(road);

  return (place) => {
    const nearest = routes.map((route) => route.nearest(place));
    return {
      awayM: Math.min(median(nearest.map(({ awayM }) => awayM)), road?.nearest(place).awayM ?? Infinity),
      usualMps: median(nearest.map(({ index }, lap) => trails[lap][index].speedMps)),
    };
  };
}
