import { isPlace, stepM } from '../tracks/geo.ts';
import { STANDING_BELOW_MPS, type Fix } from './fix.ts';
import { createGpsClock } from './gpsClock.ts';

/** A row with a position, as it was logged. `speedMps` and `gpsMs` may be NaN. */
export interface GpsRow {
  tMs: number;
  lat: number;
  lon: number;
  speedMps: number;
  gpsMs: number;
}

/** Longer than a 1 Hz receiver takes to miss a fix. */
export const GAP_AFTER_MS = 2500;
const FASTEST_MPS = 150;
const JUMP_SLACK_M = 20;
/** A position that leapt is believed once the receiver has kept to it this long. */
const JUMP_STANDS_AFTER_MS = 2000;
/** A shorter step is lost in the rounding of positions. */
const CLEAR_STEP_M = 1.6;
const STANDING_FIX_EVERY_MS = 500;

/** Turns rows into fixes. It never looks ahead. */
export function createFixCleaner() {
  const driftAt = createGpsClock();
  const speedOf = createSpeedCheck();
  let last: { row: GpsRow; fix: Fix } | undefined;
  let suspect: { row: GpsRow; sinceMs: number } | undefined;
  let previousRowMs = NaN;
  let mayBeLate = false;

  function isBelievedJump(row: GpsRow) {
    const continues = suspect && canReach(suspect.row, row, FASTEST_MPS);
    suspect = { row, sinceMs: continues ? suspect!.sinceMs : row.tMs };
    return row.tMs - suspect.sinceMs >= JUMP_STANDS_AFTER_MS;
  }

  function accept(row: GpsRow, lateMs: number, speedMps: number, follows: Fix['follows']): Fix {
    const tMs = row.tMs - lateMs;
    const trueMs = Math.max(tMs + driftAt(tMs, row.gpsMs), last ? last.fix.trueMs + 1 : -Infinity);
    const fix = { tMs, trueMs, lat: row.lat, lon: row.lon, speedMps, odometerM: 0, follows };
    if (last) fix.odometerM = last.fix.odometerM + drivenM(last.fix, fix);
    last = { row, fix };
    suspect = undefined;
    mayBeLate = lateMs > 0;
    return fix;
  }

  return function clean(row: GpsRow): Fix | undefined {
    if (!isPlace(row.lat, row.lon) || row.tMs <= previousRowMs) return undefined;
    const periodMs = row.tMs - previousRowMs;
    previousRowMs = row.tMs;
    if (!last) return accept(row, 0, speedOf(row), 'fix');

    const sinceMs = row.tMs - last.row.tMs;
    if (row.lat === last.row.lat && row.lon === last.row.lon) {
      const isRolling = row.speedMps >= STANDING_BELOW_MPS;
      mayBeLate ||= isRolling && row.speedMps === last.row.speedMps;
      const isAtRest = row.speedMps >= 0 && last.fix.speedMps < 2 * STANDING_BELOW_MPS;
      if (isRolling || sinceMs < (isAtRest ? STANDING_FIX_EVERY_MS : 1500)) return undefined;
    }

    const isGap = sinceMs > GAP_AFTER_MS;
    const reachMps = 1.5 * Math.max(last.fix.speedMps, row.speedMps || 0) + 10;
    if (!canReach(last.row, row, isGap ? FASTEST_MPS : reachMps)) {
      return isBelievedJump(row) ? accept(row, 0, speedOf(row, true), 'jump') : undefined;
    }
    const lateMs = mayBeLate && isNextFix(last.row, row, periodMs) ? periodMs : 0;
    return accept(row, lateMs, speedOf(row, isGap), isGap ? 'gap' : 'fix');
  };
}

const canReach = (from: GpsRow, to: GpsRow, speedMps: number) =>
  stepM(from, to) <= JUMP_SLACK_M + (speedMps * (to.tMs - from.tMs)) / 1000;

/**
 * A fix that misses its row leaves a repeat there. The rows after it then run one fix late, until one is skipped. The
 * distance moved tells which, or at low speed the time stamps.
 */
function isNextFix(from: GpsRow, to: GpsRow, periodMs: number) {
  const periodM = ((from.speedMps + to.speedMps) * periodMs) / 2000;
  const periods = periodM >= CLEAR_STEP_M ? stepM(from, to) / periodM : (to.gpsMs - from.gpsMs) / periodMs;
  return Math.round(periods) === 1;
}

function drivenM(from: Fix, to: Fix) {
  const seconds = (to.trueMs - from.trueMs) / 1000;
  const bySpeedM = ((from.speedMps + to.speedMps) / 2) * Math.min(seconds, 15);
  return to.follows === 'gap' ? Math.max(bySpeedM, stepM(from, to)) : bySpeedM;
}

const SPEED_BASELINE_MS = 500;
const DISTRUST_AFTER = 6;

/** The speed channel, unless it is missing or keeps disagreeing with the ground covered: stuck, or in other units. */
function createSpeedCheck() {
  let anchor: GpsRow | undefined;
  let groundMps = 0;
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
    return row.speedMps >= 0 && row.speedMps <= FASTEST_MPS && doubts < DISTRUST_AFTER ? row.speedMps : groundMps;
  };
}
