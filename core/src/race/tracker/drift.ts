import { memoizeLast } from '../../base/memoizeLast.ts';
import type { Fix } from '../../timing/fixes/fix.ts';
import { planeAt, type LatLon, type Point } from '../../tracks/geo.ts';
import { ASIDE_M, type RacingLine } from './racingLine.ts';

/** Together, far enough to have been driven in several directions. */
const FIX_EVERY_M = 50;
const MOST_FIXES = 40;
const FEWEST_FIXES = 10;
/** The car may have been on the slip road for this far. */
const SLIP_ROAD_M = 100;
/** Another line round the circuit looks like less. */
const LEAST_DRIFT_M = 4;
/** Further off than this, the car is somewhere else. */
const MOST_DRIFT_M = 100;
/** A metre of drift must bring the drive this much nearer the line, on average, to be believed. */
const LEAST_GAIN_M = 0.2;
const WAYS = [-1, 0, 1].flatMap((x) => [-1, 0, 1].flatMap((y) => (x || y ? { x, y } : [])));

/** What puts a drive round the circuit back on it, if the receiver has drifted. */
function correctionOf(drive: readonly Fix[], line: RacingLine): ((place: LatLon) => LatLon) | undefined {
  if (drive.length < FEWEST_FIXES) return undefined;
  const { toPoint, toLatLon } = planeAt(drive[0]);

  /** It is given up as soon as it cannot fit better than `toBeatM`. */
  function trial(x: number, y: number, toBeatM = Infinity) {
    const shifted = (from: Point) => toLatLon({ x: from.x + x, y: from.y + y });
    const correct = (place: LatLon) => shifted(toPoint(place));
    const sizeM = Math.hypot(x, y);
    let misfitM = LEAST_GAIN_M * sizeM;
    for (const fix of drive) if (misfitM < toBeatM) misfitM += line(correct(fix)).awayM / drive.length;
    return { x, y, sizeM, correct, misfitM };
  }

  function improved(from: ReturnType<typeof trial>, stepM: number): typeof from {
    let best = from;
    for (const { x, y } of WAYS) {
      const next = trial(from.x + stepM * x, from.y + stepM * y, best.misfitM);
      if (next.misfitM < best.misfitM && next.sizeM <= MOST_DRIFT_M) best = next;
    }
    return best === from ? best : improved(best, stepM);
  }

  const rough = improved(trial(0, 0), LEAST_DRIFT_M);
  return rough.sizeM > 0 ? improved(rough, LEAST_DRIFT_M / 2).correct : undefined;
}

/** The last two kilometres. A pit lane leaves the circuit at its entry, but drift has carried the car off all along. */
export class Approach {
  private readonly fixes: Fix[] = [];
  private readonly correctionBefore = memoizeLast((odometerM: number, line: RacingLine) => {
    const onCircuit = this.fixes.filter((fix) => fix.odometerM < odometerM - SLIP_ROAD_M);
    return correctionOf(onCircuit, line);
  });

  add(fix: Fix) {
    if (fix.odometerM - (this.fixes.at(-1)?.odometerM ?? -Infinity) < FIX_EVERY_M) return;
    if (this.fixes.push(fix) > MOST_FIXES) this.fixes.shift();
  }

  /** Whether a car that seems to have left the circuit at `turnOff` may be on it still. */
  mayBeDrift(place: LatLon, turnOff: Fix, line: RacingLine) {
    const correct = this.correctionBefore(turnOff.odometerM, line);
    return correct !== undefined && line(correct(place)).awayM < ASIDE_M;
  }
}
