/** Where one lap gained on another by leaving its path. */
import { median } from 'es-toolkit';
import { routeOf, type Nearest, type Route } from '../../tracks/route.ts';
import { fixBetween, isStanding, type Fix } from '../fixes/fix.ts';

/** Two laps are on one path while they are no further apart than usual, by this much. */
const TOGETHER_M = 2;
/** Two lines through one corner can lie this far apart. GPS error is allowed on top. */
const OTHER_LINE_M = 6;
const LEAST_SAVING = { metres: 2, ms: 300 };
/** How far apart the same place can be along two laps. A lap that saves more is plainly short. */
const SLIP = { metres: 40, ofLap: 0.025 };

export interface LapPath {
  trail: readonly Fix[];
  route: Route;
}

export const lapPathOf = (trail: readonly Fix[]): LapPath => ({ trail, route: routeOf(trail) });

/** The two ways taken, from where the laps parted to where they met again. */
export interface Parting {
  own: Fix[];
  other: Fix[];
  /** How far apart the two could be on one road. */
  allowedM: number;
}

export const furthestM = (fixes: readonly Fix[], from: Route) =>
  Math.max(...fixes.map((fix) => from.nearest(fix).awayM));

export function gainsOn(own: LapPath, other: LapPath): Parting[] {
  const beside = placesBeside(own, other);
  const otherAt = ({ index, share }: Nearest) => fixBetween(other.trail[index], other.trail[index + 1], share);
  const awayM = beside.map((place) => place.awayM);
  const shorter = spellsApart(awayM).flatMap(([from, to]): Parting[] => {
    const [parted, met] = [beside[from], beside[to]];
    const ownWay = own.trail.slice(from, to + 1);
    const otherWay = [otherAt(parted), ...other.trail.slice(parted.index + 1, met.index + 1), otherAt(met)];
    const savedM = met.alongM - parted.alongM - (own.route.alongM[to] - own.route.alongM[from]);
    if (savedM < LEAST_SAVING.metres || otherWay.some(isStanding)) return [];
    const allowedM = OTHER_LINE_M + gpsErrorM(awayM.filter((_, index) => index < from || index > to));
    const apartM = Math.max(...awayM.slice(from, to), furthestM(otherWay, routeOf(ownWay)));
    return apartM > allowedM ? [{ own: ownWay, other: otherWay, allowedM }] : [];
  });
  if (shorter.length === 0) return [];
  // A lap that is faster everywhere has not gained by this.
  const pace = median(own.trail.map((fix, index) => fix.speedMps / (otherAt(beside[index]).speedMps || 1)));
  return shorter.filter((way) => {
    const [ownMs, dueMs] = [lastedMs(way.own), lastedMs(way.other) / pace];
    // A position that strays to the inside of a bend saves distance, but not the time that goes with it.
    const worthMs = dueMs * (1 - routeOf(way.own).lengthM / routeOf(way.other).lengthM);
    return dueMs - ownMs >= Math.max(LEAST_SAVING.ms, worthMs / 2);
  });
}

/** For each fix, the nearest place on the other lap that is about as far round. */
function placesBeside(own: LapPath, { route }: LapPath) {
  const slipM = SLIP.metres + SLIP.ofLap * route.lengthM;
  const { alongM } = route;
  const end = alongM.length - 1;
  let [first, last, guess] = [0, 0, 0];
  let aheadM = 0;
  return own.trail.map((fix, index) => {
    const dueM = (own.route.alongM[index] * route.lengthM) / own.route.lengthM;
    for (const fromM = dueM - slipM; alongM[first + 1] < fromM;) first++;
    for (const toM = dueM + slipM; last < end && alongM[last] <= toM;) last++;
    if (guess < first) guess = first;
    for (const likelyM = dueM + aheadM; guess + 1 < last && alongM[guess + 1] < likelyM;) guess++;
    const nearest = route.nearestBetween(fix, first, last, guess);
    aheadM = nearest.alongM - dueM;
    return nearest;
  });
}

/** Each is the fix before and the fix after. One that reaches the line is left out, as that is how a pit lane runs. */
function spellsApart(awayM: number[]) {
  const togetherM = TOGETHER_M + quantile(awayM, 0.5);
  const spells: [from: number, to: number][] = [];
  for (let to = 0, from = Infinity; to < awayM.length; to++) {
    if (awayM[to] > togetherM) continue;
    if (to - from > 1) spells.push([from, to]);
    from = to;
  }
  return spells;
}

/** A receiver's worst is taken to be twice what it keeps within for nine tenths of the lap. */
const gpsErrorM = (awayM: number[]) => 2 * quantile(awayM, 0.9);

const quantile = (values: number[], share: number) =>
  new Float64Array(values).sort()[Math.floor(share * values.length)];

const lastedMs = (way: Fix[]) => way[way.length - 1].trueMs - way[0].trueMs;
