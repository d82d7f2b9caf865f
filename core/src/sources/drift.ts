import { round } from 'es-toolkit';
import { perChannelList } from '../channels/channel.ts';
import { GPS_DRIFTS } from '../channels/choice/layout.ts';
import type { Plane } from '../tracks/geo.ts';
import type { Reading, Trail } from './lagMeter.ts';
import type { Frame } from './source.ts';

/** A receiver's drift lasts for about this long, so what was known of it fades. */
const DRIFT_LASTS_MS = 120_000;
/** Of each fix, which also wobbles. */
const WEIGHT = 0.2;
const WILD_M = 15;

/** Follows how far a slow receiver lies from a better one, so that it starts from the right place if it takes over. */
export function createDriftMeter() {
  const withDrifts = perChannelList((channels) => [...channels, ...Object.values(GPS_DRIFTS)]);
  let drift: Reading | undefined;
  let before: Reading | undefined;

  return {
    /** The fix before is the one compared, as the reference may not have reached this one. */
    take(place: Reading, reference: Trail | undefined) {
      const there = before && reference?.at(before.tMs);
      const miss = there && { x: before!.x - there.x, y: before!.y - there.y };
      const weight = miss && Math.hypot(miss.x, miss.y) < WILD_M ? WEIGHT : 0;
      before = place;
      if (!drift && weight === 0) return;
      const { tMs, x, y } = drift ?? { ...place, x: 0, y: 0 };
      const kept = Math.exp(-Math.abs(place.tMs - tMs) / DRIFT_LASTS_MS) * (1 - weight);
      drift = { tMs: place.tMs, x: kept * x + weight * (miss?.x ?? 0), y: kept * y + weight * (miss?.y ?? 0) };
    },

    /** The frame keeps its own position, and gains the drift beside it. */
    noteIn(frame: Frame, plane: Plane): Frame {
      if (!drift) return frame;
      const [from, to] = [plane.toLatLon({ x: 0, y: 0 }), plane.toLatLon(drift)];
      const microdegrees = [to.lat - from.lat, to.lon - from.lon].map((degrees) => round(1e6 * degrees) + 0);
      return {
        ...frame,
        channels: withDrifts(frame.channels),
        values: Float64Array.of(...frame.values, ...microdegrees),
      };
    },
  };
}
