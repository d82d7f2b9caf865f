import { bearingDeg, RAD_PER_DEG, wrapDeg } from '../../tracks/geo.ts';
import { LONGEST_STEP_MS, readingAt, type SensorLog } from './sensorLog.ts';

const MOST_MOMENTS = 300;
const LEAST_APART_MS = 200;
const LEAST_REACH_MS = 450;

type Side = 'before' | 'at' | 'after';

/** Moments spread through a drive, each with the fixes half a second to either side, for a car to be learned from. */
export function momentsOf(log: SensorLog) {
  const { fixMs, gpsMps, length } = log;
  const rows: Record<Side, number[]> = { before: [], at: [], after: [] };
  for (let row = 0, takenMs = -Infinity, stride = Math.ceil(length / MOST_MOMENTS); row < length; row += stride) {
    const atMs = fixMs[row];
    if (atMs - takenMs < LEAST_APART_MS) continue;
    let before = row;
    let after = row;
    while (before >= 0 && atMs - fixMs[before] < LEAST_REACH_MS) before--;
    while (after < length && fixMs[after] - atMs < LEAST_REACH_MS) after++;
    if (!(atMs - fixMs[before] <= LONGEST_STEP_MS && fixMs[after] - atMs <= LONGEST_STEP_MS)) continue;
    rows.before.push(before);
    rows.at.push(row);
    rows.after.push(after);
    takenMs = atMs;
  }

  const count = rows.at.length;
  const each = (valueAt: (moment: number) => number) => new Float64Array(count).map((_, moment) => valueAt(moment));
  const gpsAt = (side: Side) => each((moment) => gpsMps[rows[side][moment]]);
  const mps = { before: gpsAt('before'), at: gpsAt('at'), after: gpsAt('after') };
  const places = new Map<string, Float64Array>();
  const placeOf = (row: number) => ({ lat: log.lat[row], lon: log.lon[row] });

  function turnAt(moment: number) {
    const [before, after] = [rows.before[moment], rows.after[moment]];
    const reach = Math.ceil((after - before) / 4);
    const courseAt = (row: number) => bearingDeg(placeOf(row - reach), placeOf(row + reach));
    return mps.at[moment] * wrapDeg(courseAt(before) - courseAt(after)) * RAD_PER_DEG;
  }

  return {
    count,
    each,
    mps,
    /** From before to after. */
    gainsMps: each((moment) => mps.after[moment] - mps.before[moment]),
    /** The same, to the left. */
    turnsMps: () => each(turnAt),
    seconds: each((moment) => (fixMs[rows.after[moment]] - fixMs[rows.before[moment]]) / 1000),
    /** One of the log's columns, from a sensor that runs this far ahead of GPS. */
    read(column: readonly number[], side: Side, leadMs: number) {
      const key = `${side} ${leadMs}`;
      if (!places.has(key))
        places.set(
          key,
          each((moment) => log.placeBefore(rows[side][moment], leadMs)),
        );
      return places.get(key)!.map((place) => readingAt(column, place));
    },
  };
}

export type Moments = ReturnType<typeof momentsOf>;
