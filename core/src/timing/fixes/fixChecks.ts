import { stepM } from '../../tracks/geo.ts';
import { STANDING_BELOW_MPS, type Fix } from './fix.ts';

/** A row with a position, as it was logged. `speedMps` and `gpsMs` may be NaN. */
export interface GpsRow {
  tMs: number;
  lat: number;
  lon: number;
  speedMps: number;
  gpsMs: number;
  /** As in a fix. */
  receiver?: number;
  /** As its source states it. */
  accuracyM?: number;
}

/** Longer than a 1 Hz receiver takes to miss a fix. */
export const GAP_AFTER_MS = 2500;
export const FASTEST_MPS = 150;
/** Stands in where there is no speed to go by. */
const USUAL_TOP_MPS = 70;
/** Between fixes the car may average more than its speed at either: this much for each second unseen. */
const UNSEEN_GAIN_MPS2 = 2;
/** A step is a leap when it overshoots by this much, and by this long at the car's speed. */
const LEAP_M = 30;
const LEAP_S = 1.5;
/** It is believed once the receiver has kept to it this long. */
const LEAP_STANDS_AFTER_MS = 2000;
/** A smaller surprise is passed over for a moment only, in case it is a spike. */
const SPIKE_M = 5;
const LONGEST_SPIKE_MS = 700;

/** What lies between the last fix and a row, or undefined if the row is not to be believed. */
export function createStepCheck() {
  let leap: { row: GpsRow; sinceMs: number } | undefined;

  return function judgeStep(last: Fix, row: GpsRow): Fix['follows'] | undefined {
    const sinceMs = row.tMs - last.tMs;
    const movedM = stepM(last, row);
    const endsMps = Math.max(last.speedMps, row.speedMps > 0 ? row.speedMps : USUAL_TOP_MPS);
    const topMps = Math.min(FASTEST_MPS, endsMps + (UNSEEN_GAIN_MPS2 * sinceMs) / 1000);
    const isLeap =
      movedM - (topMps * sinceMs) / 1000 > Math.max(LEAP_M, LEAP_S * Math.max(last.speedMps, row.speedMps || 0));
    // While a leap waits to be believed, the passing time must not bring it within reach.
    const carriesOn =
      leap &&
      row.tMs - leap.row.tMs <= GAP_AFTER_MS &&
      stepM(leap.row, row) < LEAP_M / 2 + (1.5 * topMps * (row.tMs - leap.row.tMs)) / 1000;
    const leaptMs = carriesOn ? leap!.sinceMs : row.tMs;
    leap = undefined;
    if (isLeap || carriesOn) {
      if (row.tMs - leaptMs >= LEAP_STANDS_AFTER_MS) return 'jump';
      leap = { row, sinceMs: leaptMs };
      return undefined;
    }
    const dueM = (last.speedMps * sinceMs) / 1000;
    if (sinceMs < LONGEST_SPIKE_MS && Math.abs(movedM - dueM) > SPIKE_M + 0.3 * dueM) return undefined;
    return sinceMs > GAP_AFTER_MS ? 'gap' : 'fix';
  };
}

const SPEED_BASELINE_MS = 500;
const DISTRUST_AFTER = 6;

/** The speed channel, unless it is missing or keeps disagreeing with the ground covered: stuck, or in other units. */
export function createSpeedCheck(groundMps = 0) {
  let anchor: GpsRow | undefined;
  let doubts = 0;
  return function speedOf(row: GpsRow, isAfterBreak = false): number {
    if (!anchor || isAfterBreak) anchor = row;
    if (row.tMs - anchor.tMs >= SPEED_BASELINE_MS) {
      groundMps = (1000 * stepM(anchor, row)) / (row.tMs - anchor.tMs);
      const statedMps = (anchor.speedMps + row.speedMps) / 2;
      const disagrees = Math.abs(groundMps - statedMps) > 0.3 * groundMps;
      // At a standstill it is the position that wanders.
      if (groundMps > (statedMps < STANDING_BELOW_MPS ? 25 : 8)) {
        doubts = disagrees ? Math.min(doubts + 1, 2 * DISTRUST_AFTER) : Math.max(doubts - 2, 0);
      } else if (doubts < DISTRUST_AFTER) doubts = 0;
      anchor = row;
    }
    return row.speedMps >= 0 && doubts < DISTRUST_AFTER ? row.speedMps : groundMps;
  };
}
