import { perChannelList, type Channel } from './channel.ts';
import { indexOfMeaning } from './meanings.ts';
import type { Sample } from './sample.ts';
import { converter } from './units.ts';

export type GpsQuality = 'none' | '2d' | '3d';

const SILENT_AFTER_MS = 3000;
/** Longer than a 1 Hz receiver takes to repeat a fix once. */
const FROZEN_AFTER_MS = 2500;
/** Slower than this, a 32-bit position may rightly stay the same for seconds. */
const CLEARLY_MOVING_MPS = 2;

/** Where a channel list has its GPS channels: −1 for those it lacks. */
export function gpsColumnsOf(channels: readonly Channel[]) {
  const speed = indexOfMeaning(channels, 'speed');
  return {
    speed,
    toMps: converter(channels[speed]?.units ?? '', 'm/s') ?? converter('mph', 'm/s')!,
    latitude: indexOfMeaning(channels, 'latitude'),
    longitude: indexOfMeaning(channels, 'longitude'),
    quality: indexOfMeaning(channels, 'gpsQuality'),
    satellites: indexOfMeaning(channels, 'satellites'),
  };
}

/** The logger never reports a lost fix: it repeats the last one. A position that stands still at speed is no fix. */
export function createGpsWatch() {
  const columnsOf = perChannelList(gpsColumnsOf);
  const last = { lat: 0, lon: 0, quality: 2, speedMps: NaN, movedMs: 0, positionMs: -Infinity, speedMs: -Infinity };
  const gps = { quality: 'none' as GpsQuality, satellites: NaN, speedMps: NaN };

  /** Gives the same object each time. `speedMps` is NaN when missing or frozen. */
  return function take({ tMs, channels, values }: Sample): Readonly<typeof gps> {
    const at = columnsOf(channels);
    if (values[at.speed] >= 0) [last.speedMps, last.speedMs] = [at.toMps(values[at.speed]), tMs];
    if (values[at.quality] >= 0) last.quality = values[at.quality];
    if (values[at.satellites] >= 0) gps.satellites = values[at.satellites];
    const lat = values[at.latitude];
    const lon = values[at.longitude];
    if (Number.isFinite(lat) && Number.isFinite(lon)) {
      if (lat !== last.lat || lon !== last.lon || !(last.speedMps > CLEARLY_MOVING_MPS)) last.movedMs = tMs;
      Object.assign(last, { lat, lon, positionMs: tMs });
    }
    const hasPlace = tMs - last.positionMs <= SILENT_AFTER_MS && (last.lat !== 0 || last.lon !== 0);
    const isFrozen = hasPlace && tMs - last.movedMs > FROZEN_AFTER_MS;
    gps.quality = !hasPlace || isFrozen || last.quality < 1 ? 'none' : last.quality < 2 ? '2d' : '3d';
    gps.speedMps = isFrozen || tMs - last.speedMs > SILENT_AFTER_MS ? NaN : last.speedMps;
    return gps;
  };
}
