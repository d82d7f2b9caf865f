import { isStanding, type Fix } from '../../timing/fixes/fix.ts';
import { GAP_AFTER_MS } from '../../timing/fixes/fixChecks.ts';

/** A believable speed, with the place if that is known. */
export interface Moment {
  tMs: number;
  speedMps: number;
  fix?: Fix;
  /** When, since the last fix, the logger was first heard with none and no speed, as it is once switched on. */
  coldStartMs?: number;
}

export const SILENT_AFTER_MS = 4000;

export const isSilence = (before: Moment, after: Moment) => after.tMs - before.tMs > SILENT_AFTER_MS;

/** Between two standing fixes it is the position that wanders. */
export const isMove = (from: Fix, to: Fix) => !isStanding(to) || !isStanding(from);

/** When the speed passed this one. Across a silence, nothing is assumed. */
export function passedMs(before: Moment, after: Moment, speedMps: number) {
  if (after.speedMps === before.speedMps || isSilence(before, after)) return after.tMs;
  const share = (speedMps - before.speedMps) / (after.speedMps - before.speedMps);
  return share >= 0 && share <= 1 ? before.tMs + share * (after.tMs - before.tMs) : after.tMs;
}

/** Makes moments from the fixes, and from the speed channel while there are none. */
export class Speedometer {
  latest?: Moment;
  /** Fixes have shown the car moving. */
  hasHadPosition = false;
  private channelMps?: number;
  private coldStartMs?: number;

  takeFix(fix: Fix): Moment {
    const from = this.latest?.fix;
    this.hasHadPosition ||= from !== undefined && isMove(from, fix);
    this.latest = { tMs: fix.tMs, speedMps: fix.speedMps, fix, coldStartMs: this.coldStartMs };
    this.coldStartMs = undefined;
    return this.latest;
  }

  /** Undefined where the channel is missing, not needed or not to be believed. */
  takeSpeed(tMs: number, speedMps: number): Moment | undefined {
    const isStated = speedMps >= 0;
    if (!isStated) return undefined;
    const hasChanged = this.channelMps !== undefined && speedMps !== this.channelMps;
    this.channelMps = speedMps;

    if (this.latest?.fix && tMs - this.latest.tMs <= GAP_AFTER_MS) return undefined;
    if (speedMps === 0) this.coldStartMs ??= tMs;
    // A lost receiver repeats itself or says zero.
    if (this.hasHadPosition && (!hasChanged || speedMps === 0)) return undefined;
    this.latest = { tMs, speedMps };
    return this.latest;
  }
}
