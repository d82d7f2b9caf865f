import { leastStepMs, mostStepMs } from './ownClock.ts';
import type { Clocks } from './source.ts';

/** A clock that is ahead of the date by more is taken to be the one that is wrong. */
export const MOST_DATE_ERROR_MS = 12 * 3_600_000;

interface PhoneClocks {
  monotonicMs: number;
  utcMs: number;
}

/** A source's frame, with the phone's clocks as it came. */
export interface Heard extends Clocks, PhoneClocks {
  /** All that the monotonic clock was known to have missed by then. */
  missedMs: number;
  /** The link has dropped since. */
  hasDropped: boolean;
}

interface Testimony extends Pick<Heard, 'missedMs'> {
  passedMs: number;
  isSure: boolean;
}

const agree = (oneMs: number | undefined, otherMs: number | undefined) =>
  oneMs !== undefined && otherMs !== undefined && leastStepMs(otherMs) <= oneMs && oneMs <= mostStepMs(otherMs);

/** The time between two frames of a source: by its own clock, or else by GPS time. Undefined if neither can say. */
export function testimonyOf(before: Heard, after: Clocks, now: PhoneClocks): Testimony | undefined {
  const [countedMs, byDateMs] = [now.monotonicMs - before.monotonicMs, now.utcMs - before.utcMs];
  const saying = (passedMs: number) => ({ passedMs, missedMs: before.missedMs + passedMs - countedMs });

  function stepOf(fromMs: number | undefined, toMs: number | undefined) {
    if (fromMs === undefined || toMs === undefined) return undefined;
    const stepMs = toMs - fromMs;
    // On a link that held, a frame may have waited for as long as the app did.
    const leastMs = before.hasDropped ? leastStepMs(countedMs) : 0;
    return leastMs <= stepMs && stepMs <= Math.max(countedMs, byDateMs) + MOST_DATE_ERROR_MS ? stepMs : undefined;
  }

  const [ownMs, gpsMs] = [stepOf(before.clockMs, after.clockMs), stepOf(before.gpsMs, after.gpsMs)];
  const isBorneOut = agree(ownMs, gpsMs) || agree(ownMs, byDateMs);
  if (gpsMs !== undefined && !isBorneOut) return { ...saying(gpsMs), isSure: true };
  if (ownMs === undefined) return undefined;
  // It would read the same if it had been switched off, and had since been on for longer than before.
  const mayHaveRestarted = before.hasDropped && after.clockMs! < byDateMs;
  return { ...saying(ownMs), isSure: isBorneOut || !mayHaveRestarted };
}
