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
const CHANGE_OVER_MS = { least: 1900, most: 4500 };
const COMPARE_EVERY_MS = 180;
const ACCELERATION_OVER_MS = 400;
const LONGEST_HOLE_MS = 1500;
/** So that the last few minutes count. */
const KEPT_EACH_SECOND = 0.996;
const LEAST_SECONDS = 15;
/** A larger miss at every lag is a leap, or a wheel that spins or locks. */
const WILD_MISS = 12;
/** Tyres slip by about 0.2% for each m/s², either way. This is taken for granted until the drive says otherwise. */
const USUAL_SLIP_S2_PER_M = 0.003;
const SURE_WITHIN_MS = 45;

/** A source's last few seconds, to be read at any moment. */
export function createTrail() {
  const readings: Reading[] = [];
  const keptMs = CHANGE_OVER_MS.most + LAGS_MS.at(-1)! - LAGS_MS[0] + 4 * LONGEST_HOLE_MS;
  return {
    lastMs: () => readings.at(-1)?.tMs ?? -Infinity,
    add(reading: Reading) {
      if (reading.tMs <= (readings.at(-1)?.tMs ?? -Infinity)) return;
      readings.push(reading);
      while (reading.tMs - readings[0].tMs > keptMs) readings.shift();
    },
    /** What it read at each lag before this moment, and at `margin` more either side. Undefined across a hole. */
    before(tMs: number, margin: number) {
      const found: Reading[] = [];
      let after = readings.length - 1;
      for (let step = -margin; step < LAGS_MS.length + margin; step++) {
        const atMs = tMs - LAGS_MS[0] - step * STEP_MS;
        while (after > 0 && readings[after - 1].tMs > atMs) after--;
        const [from, to] = [readings[after - 1], readings[after]];
        if (!from || atMs > to.tMs || to.tMs - from.tMs > LONGEST_HOLE_MS) return undefined;
        const share = (atMs - from.tMs) / (to.tMs - from.tMs);
        found.push({ tMs: atMs, x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) });
      }
      return found;
    },
  };
}

export type Trail = ReturnType<typeof createTrail>;

const MARGIN = ACCELERATION_OVER_MS / 2 / STEP_MS;

/** Of the changes in a source (`own`), in the reference, and in the reference's speed times its acceleration. */
const newSums = () => ({ ownRef: 0, refRef: 0, ownSlip: 0, refSlip: 0, slipSlip: 0 });

/**
 * Finds by how much one source trails another, as the lag at which their changes are most alike. Their scales may
 * differ. A speed `byWheels` runs ahead under power and behind under braking, which would pass for less lag.
 */
export function createLagMeter({ byWheels }: { byWheels: boolean }) {
  const sums = LAGS_MS.map(newSums);
  const total = { ownOwn: 0, count: 0, seconds: 0 };
  const waiting: Reading[] = [];
  let compared: { own: Reading; seen: Reading[] }[] = [];
  let takenMs = -Infinity;
  let lagMs: number | undefined;

  const slipAt = (seen: Reading[], at: number) =>
    byWheels ? (1000 * seen[at].x * (seen[at - MARGIN].x - seen[at + MARGIN].x)) / ACCELERATION_OVER_MS : 0;

  function compare(own: Reading, seen: Reading[]) {
    const seconds = Math.min(2, (own.tMs - (compared.at(-1)?.own.tMs ?? own.tMs)) / 1000);
    compared = [...compared.filter((each) => own.tMs - each.own.tMs <= CHANGE_OVER_MS.most), { own, seen }];
    const from = compared.findLast((each) => own.tMs - each.own.tMs >= CHANGE_OVER_MS.least);
    if (!from) return;
    const [x, y] = [own.x - from.own.x, own.y - from.own.y];
    const isNear = (to: Reading, at: number) =>
      Math.hypot(to.x - from.seen[at].x - x, to.y - from.seen[at].y - y) < WILD_MISS;
    if (!seen.some(isNear)) return;

    const kept = KEPT_EACH_SECOND ** seconds;
    total.ownOwn = kept * total.ownOwn + x * x + y * y;
    total.count = kept * total.count + 1;
    total.seconds = kept * total.seconds + seconds;
    sums.forEach((sum, lag) => {
      const at = lag + MARGIN;
      const refX = seen[at].x - from.seen[at].x;
      const refY = seen[at].y - from.seen[at].y;
      const slip = slipAt(seen, at) - slipAt(from.seen, at);
      sum.ownRef = kept * sum.ownRef + x * refX + y * refY;
      sum.refRef = kept * sum.refRef + refX * refX + refY * refY;
      sum.ownSlip = kept * sum.ownSlip + x * slip;
      sum.refSlip = kept * sum.refSlip + refX * slip;
      sum.slipSlip = kept * sum.slipSlip + slip * slip;
    });
    if (total.seconds >= LEAST_SECONDS) lagMs = bestLagMs() ?? lagMs;
  }

  /** Undefined unless the drive has been lively enough to tell. */
  function bestLagMs() {
    const unscaled = sums.map(({ ownRef, refRef }) => total.ownOwn - (ownRef * ownRef) / refRef);
    // Changes that overlap share their errors.
    const independent = Math.min(total.count, (1000 * total.seconds) / CHANGE_OVER_MS.least);
    const caution = Math.min(...unscaled) / independent / USUAL_SLIP_S2_PER_M ** 2;
    const misses = sums.map(({ ownRef, refRef, ownSlip, refSlip, slipSlip }, lag) => {
      const bySlip = (ownSlip - (ownRef * refSlip) / refRef) ** 2 / (slipSlip - refSlip ** 2 / refRef + caution);
      return unscaled[lag] - (bySlip || 0);
    });
    const best = misses.indexOf(Math.min(...misses));
    const [less, least, more] = [misses[best - 1], misses[best], misses[best + 1]];
    const bend = (less + more) / 2 - least;
    const doubtMs = STEP_MS * Math.sqrt(Math.max(0, least) / independent / bend);
    return doubtMs <= SURE_WITHIN_MS ? LAGS_MS[best] + (STEP_MS * (less - more)) / (4 * bend) : undefined;
  }

  return {
    lagMs: () => lagMs,
    /** Takes a reading of a car that is moving. It is compared once the reference has gone far enough past it. */
    take(own: Reading, reference: Trail) {
      if (own.tMs - takenMs < COMPARE_EVERY_MS) return;
      takenMs = own.tMs;
      waiting.push(own);
      while (waiting[0]?.tMs - LAGS_MS[0] + ACCELERATION_OVER_MS <= reference.lastMs()) {
        const due = waiting.shift()!;
        const seen = reference.before(due.tMs, MARGIN);
        if (seen) compare(due, seen);
      }
    },
  };
}
