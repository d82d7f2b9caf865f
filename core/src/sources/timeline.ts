import { createClockOffset } from './clockOffset.ts';
import { createOwnClock } from './ownClock.ts';
import type { Frame } from './source.ts';

/** Of each frame's satellite time, which a logger stamps unevenly. */
const SATELLITE_WEIGHT = 0.05;
/** No link is always slower than another by more. A receiver that has yet to learn the leap seconds is further out. */
const AGREES_WITHIN_MS = 900;
const SILENT_AFTER_MS = 3000;

const follow = () => ({
  own: createOwnClock(),
  offset: createClockOffset(0),
  /** Its satellite time less its own clock. */
  toSatelliteMs: NaN,
  isBelieved: false,
  heardMs: -Infinity,
});

/**
 * Puts every source's frames on one line of time, before any lag is taken out. That is satellite time for those that
 * agree on it. The others keep their own spacing, as if their promptest frame had come as promptly as the best source's.
 */
export function createTimeline(sourceCount: number) {
  const sources = Array.from({ length: sourceCount }, follow);
  /** The line less the phone's monotonic clock. */
  let aheadMs = 0;

  return function place(rank: number, { clockMs, gpsMs, lagMs = 0 }: Frame, nowMs: number) {
    const [source, measuredMs] = [sources[rank], nowMs - lagMs];
    if (clockMs === undefined) return { tMs: measuredMs + aheadMs, isBySatellite: false };

    const step = source.own.stepTo(clockMs, measuredMs);
    if (typeof step === 'number') source.offset.take(clockMs - measuredMs, step, measuredMs);
    else source.offset.set(clockMs - measuredMs);

    const surpriseMs = gpsMs === undefined ? 0 : gpsMs - clockMs - source.toSatelliteMs;
    if (typeof step === 'number' && Math.abs(surpriseMs) <= AGREES_WITHIN_MS) {
      source.toSatelliteMs += SATELLITE_WEIGHT * surpriseMs;
    } else Object.assign(source, { toSatelliteMs: (gpsMs ?? NaN) - clockMs, isBelieved: false });

    const [byArrivalMs, satelliteMs] = [clockMs - source.offset.ms(), clockMs + source.toSatelliteMs];
    source.heardMs = nowMs;
    const best = sources.find(({ isBelieved, heardMs }) => isBelieved && nowMs - heardMs <= SILENT_AFTER_MS);
    source.isBelieved ||= Math.abs(satelliteMs - byArrivalMs - aheadMs) <= (best ? AGREES_WITHIN_MS : Infinity);
    if (source.isBelieved && (best ?? source) === source) aheadMs = satelliteMs - byArrivalMs;
    return { tMs: source.isBelieved ? satelliteMs : byArrivalMs + aheadMs, isBySatellite: source.isBelieved };
  };
}
