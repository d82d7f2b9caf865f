/** A receiver that strays comes back within seconds, so the time that it seems to lose is soon regained. Real loss lasts. */
import { once, range } from 'es-toolkit';
import type { Range } from '../../channels/scale.ts';
import { elapsedAt, lengthOf, type AlignedLap } from '../alignment.ts';
import { cut, highestOf, valueAt } from '../series.ts';

export const STATION_MS = 250;
const LONGEST_STRAY_MS = 7000;
export const STRAY_STATIONS = LONGEST_STRAY_MS / STATION_MS;
const FURTHEST_STRAY_M = 25;

/** Where a lap was at even moments, from line to line, in metres along the reference. */
export function stationsOf(aligned: AlignedLap): Float64Array {
  const placesM = range(0, aligned.lap.timeMs, STATION_MS).map((atMs) => valueAt(aligned.distance, atMs));
  return Float64Array.from(new Set([...placesM, lengthOf(aligned)]));
}

/**
 * Cuts off every peak, or with -1 fills every dip, that is over sooner than a stray. What only rises or falls is kept,
 * though at either end that may be half of a stray across the line.
 */
export function levelled(values: Float64Array, sign: 1 | -1, ends: 'kept' | 'doubted' = 'kept'): Float64Array {
  const width = Math.min(STRAY_STATIONS, values.length);
  const overhang = ends === 'kept' ? width - 1 : 0;
  const signed = values.map((value) => sign * value);
  const kept = new Float64Array(values.length).fill(-Infinity);
  for (let start = -overhang; start + width <= values.length + overhang; start++) {
    const [first, end] = [Math.max(0, start), Math.min(start + width, values.length)];
    let floor = Infinity;
    for (let at = first; at < end; at++) if (signed[at] < floor) floor = signed[at];
    for (let at = first; at < end; at++) if (floor > kept[at]) kept[at] = floor;
  }
  return kept.map((value) => sign * value);
}

/** How much of the time between two laps no stray could explain. */
export function lastingGapOf(lap: AlignedLap, rival: AlignedLap) {
  const quicker = lap.lap.timeMs < rival.lap.timeMs ? lap : rival;
  const x = stationsOf(quicker);
  const behindAt = (atM: number) => elapsedAt(lap, atM) - elapsedAt(rival, atM);
  const behindMs = x.map(behindAt);
  const metresPerMs = (atM: number) => valueAt(quicker.speed, atM) / 1000;
  const bumpsWith = (ends: 'kept' | 'doubted') =>
    ([1, -1] as const).map((sign) => ({
      x,
      y: levelled(behindMs, sign, ends).map((ms, at) => sign * (behindMs[at] - ms)),
    }));
  const [peakAt, dipAt] = bumpsWith('doubted').map(
    (bumps) => (atM: number) => Math.min(valueAt(bumps, atM), FURTHEST_STRAY_M / metresPerMs(atM)),
  );
  const passing = once(() => {
    const [peaks, dips] = bumpsWith('kept');
    return { x, y: x.map((atM, at) => Math.max(peaks.y[at], dips.y[at]) * metresPerMs(atM)) };
  });
  return {
    /** Below zero is a gain. */
    lostMs(fromM: number, toM: number) {
      const shownMs = behindAt(toM) - behindAt(fromM);
      return shownMs > 0
        ? Math.max(0, shownMs - peakAt(toM) - dipAt(fromM))
        : Math.min(0, shownMs + dipAt(toM) + peakAt(fromM));
    },
    /** The longest lead or lag that came and went. */
    passingM: (within: Range) => highestOf(cut(passing(), within)).y,
  };
}
