import { isPlace, stepM } from '../../tracks/geo.ts';
import { STANDING_BELOW_MPS, type Fix } from './fix.ts';
import { createSpeedCheck, createStepCheck, type GpsRow } from './fixChecks.ts';
import { createGpsClock } from './gpsClock.ts';
import { Receiver } from './receiver.ts';

/** A shorter step is lost in the rounding of positions. */
const CLEAR_STEP_M = 1.6;
/** Two rows at 5 Hz. After a longer wait the receiver was out, not late. */
const LATEST_MS = 450;
const STANDING_FIX_EVERY_MS = 90;
/** With no speed to go by, a position held for less than this may only be waiting for a 1 Hz receiver. */
const HALTED_AFTER_MS = 1500;

/** Turns rows into fixes. It never looks ahead. */
export function createFixCleaner() {
  const judgeStep = createStepCheck();
  let driftAt = createGpsClock();
  let speedOf = createSpeedCheck();
  let accuracy = new Receiver();
  let last: { row: GpsRow; fix: Fix } | undefined;
  let previousRowMs = NaN;
  let mayBeLate = false;

  /** What was learned of the last receiver says nothing of this one. */
  function meetReceiver({ tMs, trueMs, speedMps }: Fix) {
    driftAt = createGpsClock(trueMs - tMs);
    speedOf = createSpeedCheck(speedMps);
    accuracy = new Receiver();
    mayBeLate = false;
  }

  function accept(row: GpsRow, lateMs: number, speedMps: number, follows: Fix['follows']): Fix {
    const { lat, lon, receiver = 0, accuracyM = NaN } = row;
    const tMs = row.tMs - lateMs;
    const trueMs = Math.max(tMs + driftAt(tMs, row.gpsMs), last ? last.fix.trueMs + 1 : -Infinity);
    accuracy.takeFix(last?.fix.receiver === receiver ? tMs - last.fix.tMs : NaN, accuracyM);
    const fix = {
      tMs,
      trueMs,
      lat,
      lon,
      speedMps,
      odometerM: 0,
      follows,
      receiver,
      doubtM: accuracy.positionM,
      speedDoubtMps: accuracy.speedMps,
      strayM: 0,
    };
    if (last) fix.odometerM = last.fix.odometerM + drivenM(last.fix, fix);
    last = { row, fix };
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
      if (isRolling || sinceMs < (isAtRest ? STANDING_FIX_EVERY_MS : HALTED_AFTER_MS)) return undefined;
    }

    const follows = judgeStep(last.fix, row);
    if (!follows) return undefined;
    if (row.receiver !== last.row.receiver) meetReceiver(last.fix);
    const lateMs = mayBeLate && sinceMs <= LATEST_MS && isNextFix(last.row, row, periodMs) ? periodMs : 0;
    return accept(row, lateMs, speedOf(row, follows !== 'fix'), follows);
  };
}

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
