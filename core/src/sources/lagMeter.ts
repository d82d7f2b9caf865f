import { range } from 'es-toolkit';

/** A place in metres, or a speed as `x`, and when it seems to have been measured. */
export interface Reading {
  tMs: number;
  x: number;
  y: number;
}

const STEP_MS = 50;
const LAGS_MS = range(-1500, 2001, STEP_MS);
/** Changes are compared, so that what one of the two is always out by has no say. */
const CHANGE_OVER_MS = { least: 900, most: 4500 };
const COMPARE_EVERY_MS = 180;
const LONGEST_HOLE_MS = 1500;
/** So that the last few minutes count. */
const KEPT_EACH_SECOND = 0.996;
const LEAST_SECONDS = 15;
/** A larger miss at every lag is a leap, or a wheel that spins or locks. */
const WILD_MISS = 12;
/** No two sensors agree better, in metres or m/s. */
const LEAST_MISS = 0.05;
/** Tyres that slip by 0.3% for each m/s² seem this much earlier for each m/s. */
const USUAL_SLIP_MS_PER_MPS = 3;
const SURE_WITHIN_MS = 45;

/** A source's last few seconds, to be read at any moment. */
export function createTrail() {
  const readings: Reading[] = [];
  const keptMs = CHANGE_OVER_MS.most + LAGS_MS.at(-1)! - LAGS_MS[0] + 4 * LONGEST_HOLE_MS;
  let after = 0;

  /** Undefined across a hole. */
  function at(tMs: number): Reading | undefined {
    after = Math.min(after, readings.length - 1);
    while (after < readings.length - 1 && !(readings[after]?.tMs >= tMs)) after++;
    while (after > 0 && readings[after - 1].tMs >= tMs) after--;
    const [from, to] = [readings[after - 1], readings[after]];
    if (!from || tMs > to.tMs || to.tMs - from.tMs > LONGEST_HOLE_MS) return undefined;
    const share = (tMs - from.tMs) / (to.tMs - from.tMs);
    return { tMs, x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) };
  }

  return {
    lastMs: () => readings.at(-1)?.tMs ?? -Infinity,
    add(reading: Reading) {
      if (reading.tMs < readings[0]?.tMs) readings.length = 0;
      if (reading.tMs <= (readings.at(-1)?.tMs ?? -Infinity)) return;
      readings.push(reading);
      while (reading.tMs - readings[0].tMs > keptMs) readings.shift();
    },
    at,
    /** What it read at each lag before this moment. */
    before(tMs: number) {
      const found = LAGS_MS.map((lagMs) => at(tMs - lagMs));
      return found.every((reading) => reading !== undefined) ? found : undefined;
    },
  };
}

export type Trail = ReturnType<typeof createTrail>;

/** Of the changes in a source (`own`) and, at each lag, in the reference. */
const newSums = () => ({ ownOwn: 0, ownRef: LAGS_MS.map(() => 0), refRef: LAGS_MS.map(() => 0) });

/** The lag that leaves the least unexplained at any scale, what it leaves, and how fast that grows on either side. */
function bestIn({ ownOwn, ownRef, refRef }: ReturnType<typeof newSums>) {
  const misses = ownRef.map((sum, lag) => ownOwn - (sum * sum) / refRef[lag]);
  const best = misses.indexOf(Math.min(...misses));
  const [less, least, more] = [misses[best - 1], misses[best], misses[best + 1]];
  const bend = (less + more) / 2 - least;
  return { lagMs: LAGS_MS[best] + (STEP_MS * (less - more)) / (4 * bend), least, bend };
}

/**
 * Finds by how much one source trails another, as the lag at which their changes are most alike. A speed `byWheels`
 * runs ahead under power and behind under braking. That passes for less lag, but unlike lag it grows with the speed.
 */
export function createLagMeter({ byWheels }: { byWheels: boolean }) {
  /** Weighted by the speed to the power of 0, 1 and 2. */
  const sums = range(byWheels ? 3 : 1).map(newSums);
  const total = { count: 0, seconds: 0 };
  const waiting: Reading[] = [];
  let compared: { own: Reading; seen: Reading[] }[] = [];
  let takenMs = -Infinity;
  let lagMs: number | undefined;

  function compare(own: Reading, seen: Reading[]) {
    const seconds = Math.min(2, (own.tMs - (compared.at(-1)?.own.tMs ?? own.tMs)) / 1000);
    compared = [...compared.filter((each) => own.tMs - each.own.tMs <= CHANGE_OVER_MS.most), { own, seen }];
    const from = compared.findLast((each) => own.tMs - each.own.tMs >= CHANGE_OVER_MS.least);
    if (!from) return;
    const [x, y] = [own.x - from.own.x, own.y - from.own.y];
    const changes = seen.map((to, lag) => ({ x: to.x - from.seen[lag].x, y: to.y - from.seen[lag].y }));
    if (!changes.some((change) => Math.hypot(change.x - x, change.y - y) < WILD_MISS)) return;

    const kept = KEPT_EACH_SECOND ** seconds;
    total.count = kept * total.count + 1;
    total.seconds = kept * total.seconds + seconds;
    sums.forEach((sum, power) => {
      const weight = ((own.x + from.own.x) / 2) ** power;
      sum.ownOwn = kept * sum.ownOwn + weight * (x * x + y * y);
      changes.forEach((change, lag) => {
        sum.ownRef[lag] = kept * sum.ownRef[lag] + weight * (x * change.x + y * change.y);
        sum.refRef[lag] = kept * sum.refRef[lag] + weight * (change.x * change.x + change.y * change.y);
      });
    });
    if (total.seconds >= LEAST_SECONDS) lagMs = bestLagMs() ?? lagMs;
  }

  /** Undefined unless the drive has been lively enough to tell. */
  function bestLagMs() {
    const [plain, bySpeed, bySquare] = sums.map(bestIn);
    // Changes that overlap share their errors.
    const independent = Math.min(total.count, (1000 * total.seconds) / CHANGE_OVER_MS.least);
    const doubtMs =
      STEP_MS * Math.sqrt(Math.max(total.count * LEAST_MISS ** 2, plain.least) / independent / plain.bend);
    if (!(doubtMs <= SURE_WITHIN_MS)) return undefined;
    if (!byWheels) return plain.lagMs;

    // The two lags hold at these two speeds, and the true one at none.
    const [slowerMps, fasterMps] = [bySpeed.bend / plain.bend, bySquare.bend / bySpeed.bend];
    const slipMsPerMps = (plain.lagMs - bySpeed.lagMs) / (fasterMps - slowerMps);
    const trust = 1 / (1 + (doubtMs / USUAL_SLIP_MS_PER_MPS) ** 2 / (slowerMps * (fasterMps - slowerMps)));
    return plain.lagMs + (fasterMps > slowerMps && slipMsPerMps > 0 ? trust * slipMsPerMps * slowerMps : 0);
  }

  return {
    lagMs: () => lagMs,
    /** Takes a reading of a car that is moving. It is compared once the reference has gone far enough past it. */
    take(own: Reading, reference: Trail) {
      if (Math.abs(own.tMs - takenMs) < COMPARE_EVERY_MS) return;
      if (own.tMs < takenMs) waiting.length = compared.length = 0;
      takenMs = own.tMs;
      waiting.push(own);
      while (waiting[0]?.tMs - LAGS_MS[0] <= reference.lastMs()) {
        const due = waiting.shift()!;
        const seen = reference.before(due.tMs);
        if (seen) compare(due, seen);
      }
    },
  };
}
