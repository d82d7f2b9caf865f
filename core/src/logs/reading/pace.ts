import { median } from 'es-toolkit';
import { indexOfMeaning, type Described } from '../../channels/meanings.ts';
import { converter } from '../../channels/units.ts';
import { distanceM, isPlace } from '../../tracks/geo.ts';

/** Further than a parked receiver's position moves in one step. */
const LEG_M = { from: 20, to: 2000 };
const ENOUGH = { legs: 5, awayM: 80 };
const MOVING_FROM = 3;
/** Between km/h and m/s, for a speed with no unit. */
const MIDDLING_UNIT_MPS = 0.5;
const MIDDLING_MPS = 25;
/** How many times off the result may be: by a speed in the wrong unit, or with no speed at all. */
const SPREAD = { withSpeed: 4.5, withoutSpeed: 8 };

/** How long one tick of a clock lasts, going by the ground that the car covered. */
export interface Pace {
  tickMs: number;
  hasSpeed: boolean;
  /** The speed has a unit, so that `tickMs` is good to a few per cent. */
  isExact: boolean;
}

export const fitsPace = (unitMs: number, pace: Pace, spread = SPREAD[pace.hasSpeed ? 'withSpeed' : 'withoutSpeed']) =>
  Math.abs(Math.log(unitMs / pace.tickMs)) < Math.log(spread);

/**
 * Gives a function that takes a clock's ticks a block at a time, with a way to any column beside them, and tells the
 * pace once the car has driven far enough.
 */
export function createPaceFinder(columns: readonly Described[]) {
  const [lat, lon, speed] = (['latitude', 'longitude', 'speed'] as const).map((is) => indexOfMeaning(columns, is));
  const toMps = converter(columns[speed]?.units ?? '', 'm/s');
  const legs: { metresPerTick: number; speed: number }[] = [];
  let first: { lat: number; lon: number } | undefined;
  let leg: { lat: number; lon: number; ticks: number; speeds: number; count: number } | undefined;

  function paceOf(): Pace {
    const driven = legs.filter((each) => each.speed > MOVING_FROM);
    const hasSpeed = driven.length >= ENOUGH.legs;
    const mpsOf = (stated: number) => (hasSpeed ? (toMps?.(stated) ?? stated * MIDDLING_UNIT_MPS) : MIDDLING_MPS);
    const ticksMs = (hasSpeed ? driven : legs).map((each) => (1000 * each.metresPerTick) / mpsOf(each.speed));
    return { tickMs: median(ticksMs), hasSpeed, isExact: hasSpeed && Boolean(toMps) };
  }

  return function take(ticks: ArrayLike<number>, valuesOf: (column: number) => ArrayLike<number>): Pace | undefined {
    if (lat < 0 || lon < 0) return undefined;
    const [lats, lons, speeds] = [valuesOf(lat), valuesOf(lon), speed < 0 ? [] : valuesOf(speed)];
    for (let row = 0; row < ticks.length; row++) {
      if (leg && speeds[row] >= 0) [leg.speeds, leg.count] = [leg.speeds + speeds[row], leg.count + 1];
      if (!isPlace(lats[row], lons[row]) || Number.isNaN(ticks[row])) continue;
      const here = { lat: lats[row], lon: lons[row] };
      const metres = leg ? distanceM(leg, here) : Infinity;
      if (metres < LEG_M.from) continue;
      if (leg && metres < LEG_M.to && ticks[row] > leg.ticks) {
        first ??= leg;
        legs.push({ metresPerTick: metres / (ticks[row] - leg.ticks), speed: leg.speeds / leg.count });
        const isEnough = legs.length >= (speed < 0 ? 1 : 2) * ENOUGH.legs;
        if (isEnough && distanceM(first, here) > ENOUGH.awayM) return paceOf();
      }
      leg = { ...here, ticks: ticks[row], speeds: 0, count: 0 };
    }
    return undefined;
  };
}
