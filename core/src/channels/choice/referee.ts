import { CLEARLY_MOVING_MPS } from '../gps.ts';

/** A receiver has failed once it has missed a fix, or as many as this time holds. */
const LEAST_PATIENCE_MS = 400;
const PATIENCE_IN_PERIODS = 1.3;
/** Until then its speed stands, as another receiver may be about to take over. */
const GRACE_MS = 1100;
/** A better receiver must have worked for this long to be handed back to, unless it only just failed. */
const PROVING_MS = 3000;
const HICCUP_MS = 400;
/** Those that speak within this of the first were all there already. */
const FIRST_ROUND_MS = 1000;
const FROZEN_AFTER_MS = 1500;
/** What another source must show for a receiver's standstill to be disbelieved. Its speed may be a second old. */
const SURELY_MOVING_MPS = 5;
/** Or how far off it must be: about 100 m. */
const FAR_APART_DEG = 0.001;
const SILENT_AFTER_MS = 3000;
/** At a lower rate, a receiver comes after all those that have this. */
const FAST_HZ = 5;

/** What is known of one source. */
function newContender(id: string, number: number) {
  return {
    ...{ id, number, hasPosition: false, rateHz: 0 },
    ...{ lat: NaN, lon: NaN, speedMps: NaN, quality: NaN },
    ...{ heardMs: -Infinity, speedMs: -Infinity, movedMs: -Infinity, goodMs: -Infinity, goodSinceMs: -Infinity },
    /** It repeats one place while the car moves, as a logger does that has lost its fix. */
    isFrozen: false,
  };
}

type Contender = ReturnType<typeof newContender>;

const patienceOf = ({ rateHz }: Contender) => Math.max(LEAST_PATIENCE_MS, (1000 * PATIENCE_IN_PERIODS) / (rateHz || 1));
const classOf = ({ hasPosition, rateHz }: Contender) => (!hasPosition ? 2 : rateHz < FAST_HZ ? 1 : 0);
export const byMerit = (one: Contender, other: Contender) => classOf(one) - classOf(other) || one.number - other.number;

const isAlive = (each: Contender, tMs: number, graceMs = 0) =>
  !each.isFrozen && tMs - each.goodMs <= patienceOf(each) + graceMs;

/** Decides whose position and speed count. It never looks ahead, and what it decides rests on the last few seconds. */
export function createReferee() {
  const all: Contender[] = [];
  let inUse: Contender | undefined;
  let firstMs: number | undefined;

  function witness(tMs: number, by: Contender) {
    for (const each of all) {
      if (!each.hasPosition || tMs - each.movedMs <= FROZEN_AFTER_MS) continue;
      const isFar = Math.abs(each.lat - by.lat) + Math.abs(each.lon - by.lon) > FAR_APART_DEG;
      each.isFrozen ||= each.movedMs > -Infinity && (isFar || by.speedMps > SURELY_MOVING_MPS);
    }
  }

  function takeFix(each: Contender, tMs: number) {
    if (!isAlive(each, tMs, HICCUP_MS) && tMs - firstMs! > FIRST_ROUND_MS) each.goodSinceMs = tMs;
    [each.goodMs, each.isFrozen] = [tMs, false];
    if (each === inUse) return;
    const mayTakeOver =
      inUse && isAlive(inUse, tMs)
        ? byMerit(each, inUse) < 0 && tMs - each.goodSinceMs >= PROVING_MS
        : each === all.find((other) => isAlive(other, tMs));
    if (mayTakeOver) inUse = each;
  }

  return {
    /** Tells it of a source, or of its new rate. */
    enter(id: string, number: number, facts: Pick<Contender, 'hasPosition' | 'rateHz'>) {
      if (!all.some((each) => each.id === id)) all.push(newContender(id, number));
      const entered = Object.assign(
        all.find((each) => each.id === id)!,
        facts,
      );
      all.sort(byMerit);
      return entered;
    },

    /** What one source said at this moment. Each is NaN where it said nothing. */
    hear(each: Contender, tMs: number, lat: number, lon: number, speedMps: number, quality: number) {
      firstMs ??= tMs;
      each.heardMs = tMs;
      if (quality >= 0) each.quality = quality;
      if (speedMps >= 0) [each.speedMps, each.speedMs] = [speedMps, tMs];
      if (!each.hasPosition) return witness(tMs, each);
      const isPlace = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
      if (!isPlace || each.quality === 0) return;
      if (lat !== each.lat || lon !== each.lon) {
        [each.lat, each.lon, each.movedMs] = [lat, lon, tMs];
        witness(tMs, each);
        takeFix(each, tMs);
      } else if (each.speedMps > CLEARLY_MOVING_MPS) each.isFrozen ||= tMs - each.movedMs > FROZEN_AFTER_MS;
      else if (!each.isFrozen) takeFix(each, tMs);
    },

    /** Whose position counts now, and speed with it. */
    leader: (tMs: number) => (inUse && isAlive(inUse, tMs, GRACE_MS) ? inUse : undefined),

    /** Whose speed counts where the leader has none: one that needs no fix, if there is any. */
    speedometer(tMs: number) {
      const hasSpeed = (each: Contender) => tMs - each.speedMs <= SILENT_AFTER_MS && !each.isFrozen;
      return all.find((each) => !each.hasPosition && hasSpeed(each)) ?? all.find(hasSpeed);
    },

    /** Whose satellites are counted while none has a fix. */
    searcher: (tMs: number) => all.find((each) => tMs - each.heardMs <= SILENT_AFTER_MS),

    /** Up to this moment, nothing that the source says can change the choice. */
    spareUntilMs(id: string) {
      const each = all.find((other) => other.id === id);
      return inUse && (!each || byMerit(inUse, each) < 0) ? inUse.movedMs + patienceOf(inUse) : -Infinity;
    },
  };
}
