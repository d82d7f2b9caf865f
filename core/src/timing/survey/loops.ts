import type { Steps } from '../../base/steps.ts';
import { bearingDeg, planeAt, wrapDeg } from '../../tracks/geo.ts';
import { routeOf } from '../../tracks/route.ts';
import type { Line } from '../../tracks/track.ts';
import { FIXES_PER_STEP, isStanding, type Fix } from '../fixes/fix.ts';

const CELL_M = 40;
const CELLS_PER_COLUMN = 20_000;
const NEIGHBOURS = [0, -1, 1].flatMap((east) => [0, -1, 1].map((north) => east * CELLS_PER_COLUMN + north));
/** Enough for several passes, and a bound on the work where a car circles for ever. */
const MOST_IN_A_CELL = 30;
const SAME_ROAD_M = 10;
/** The car must retrace its path this far, so that merely crossing it closes nothing. */
const RETRACED_M = 80;
const SHORTEST_LOOP_M = 200;
/** Slower than this is a tour of the paddock. */
const SLOWEST_LAP_MPS = 20 / 3.6;

export interface Loop {
  line: Required<Line>;
  lengthM: number;
  closedMs: number;
}

/** Where a trail first comes round onto itself without having stopped. */
export function* findLoop(trail: readonly Fix[]): Steps<Loop | undefined> {
  if (trail.length < 3) return undefined;
  const { toPoint } = planeAt(trail[trail.length - 1]);
  const headingAt = (index: number) => bearingDeg(trail[index - 1], trail[index + 1]);
  const cells = new Map<number, number[]>();
  let retracingFromM: number | undefined;
  /** The first fix since the last gap or leap. What lies before it says nothing of the road here. */
  let unbrokenFrom = 0;

  function isRetracing(index: number, earlier: number) {
    const fix = trail[index];
    const before = trail[earlier];
    const lengthM = fix.odometerM - before.odometerM;
    return (
      lengthM >= Math.max(SHORTEST_LOOP_M, (SLOWEST_LAP_MPS * (fix.tMs - before.tMs)) / 1000) &&
      Math.abs(wrapDeg(headingAt(index) - headingAt(earlier))) < 40 &&
      routeOf(trail.slice(earlier - 1, earlier + 2)).nearest(fix).awayM <= SAME_ROAD_M
    );
  }

  for (let index = 1; index < trail.length - 1; index++) {
    const fix = trail[index];
    if (fix.follows !== 'fix') unbrokenFrom = index;
    if (isStanding(fix) || fix.follows !== 'fix') cells.clear();
    const { x, y } = toPoint(fix);
    const cell = Math.floor(x / CELL_M) * CELLS_PER_COLUMN + Math.floor(y / CELL_M);
    let earlier: number | undefined;
    for (const step of NEIGHBOURS) earlier ??= cells.get(cell + step)?.find((other) => isRetracing(index, other));
    retracingFromM = earlier === undefined ? undefined : (retracingFromM ?? fix.odometerM);
    if (earlier !== undefined && fix.odometerM - retracingFromM! >= RETRACED_M) {
      const { lat, lon, odometerM } = trail[Math.max(unbrokenFrom, earlier - 1)];
      return {
        line: { lat, lon, headingDeg: headingAt(Math.max(unbrokenFrom + 1, earlier - 1)) },
        lengthM: trail[index - 1].odometerM - odometerM,
        closedMs: fix.tMs,
      };
    }
    cells.set(cell, [...(cells.get(cell) ?? []).slice(-MOST_IN_A_CELL), index]);
    if (index % FIXES_PER_STEP === 0) yield;
  }
  return undefined;
}
