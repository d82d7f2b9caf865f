import { perChannelList, sourceOf, type Channel } from './channel.ts';
import { indexOfMeaning } from './meanings.ts';
import type { Sample } from './sample.ts';
import { sourceNumberOf } from './sourceKinds.ts';
import { converter } from './units.ts';

export type GpsQuality = 'none' | '2d' | '3d';

export const QUALITY_3D = 2;

/** Beside each fix of a car with several sources: the number of the one that gave it. */
export const GPS_SOURCE: Channel = { name: 'GPSSource', units: '', min: 1, max: 5, precision: 0, rateHz: 0 };

const SILENT_AFTER_MS = 3000;
/** Longer than a 1 Hz receiver takes to repeat a fix once. */
const FROZEN_AFTER_MS = 2500;
/** Slower than this, a 32-bit position may rightly stay the same for seconds. */
export const CLEARLY_MOVING_MPS = 2;

const numberOf = (channel: Pick<Channel, 'source'>) => sourceNumberOf(sourceOf(channel));
const isSlow = ({ rateHz }: Channel) => rateHz > 0 && rateHz < 2;

/** Where a channel list has its GPS channels: −1 for those it lacks. */
export function gpsColumnsOf(channels: readonly Channel[]) {
  const speed = indexOfMeaning(channels, 'speed');
  const latitude = indexOfMeaning(channels, 'latitude');
  return {
    speed,
    toMps: converter(channels[speed]?.units ?? '', 'm/s') ?? converter('mph', 'm/s')!,
    latitude,
    longitude: indexOfMeaning(channels, 'longitude'),
    quality: indexOfMeaning(channels, 'gpsQuality'),
    satellites: indexOfMeaning(channels, 'satellites'),
    accuracy: indexOfMeaning(channels, 'gpsAccuracy'),
    source: channels.findIndex(({ name }) => name === GPS_SOURCE.name),
    /** The source's number, where no column says. */
    onlySource: numberOf(channels[latitude] ?? {}),
    slowSources: (latitude < 0 ? [] : (channels[latitude].chosenFrom ?? [channels[latitude]]))
      .filter(isSlow)
      .map(numberOf),
  };
}

/** The logger never reports a lost fix: it repeats the last one. A position that stands still at speed is no fix. */
export function createGpsWatch() {
  const columnsOf = perChannelList(gpsColumnsOf);
  const last = {
    lat: 0,
    lon: 0,
    quality: QUALITY_3D,
    speedMps: NaN,
    movedMs: 0,
    positionMs: -Infinity,
    speedMs: -Infinity,
  };
  const gps = { quality: 'none' as GpsQuality, satellites: NaN, speedMps: NaN, source: NaN, isSlow: false };

  /** Gives the same object each time. `speedMps` is NaN when missing or frozen. */
  return function take({ tMs, channels, values }: Sample): Readonly<typeof gps> {
    const at = columnsOf(channels);
    if (values[at.speed] >= 0) {
      last.speedMps = at.toMps(values[at.speed]);
      last.speedMs = tMs;
    }
    if (values[at.quality] >= 0) last.quality = values[at.quality];
    const lat = values[at.latitude];
    const lon = values[at.longitude];
    if (Number.isFinite(lat) && Number.isFinite(lon)) {
      if (lat !== last.lat || lon !== last.lon || !(last.speedMps > CLEARLY_MOVING_MPS)) last.movedMs = tMs;
      last.lat = lat;
      last.lon = lon;
      last.positionMs = tMs;
      const source = values[at.source] || at.onlySource;
      if (source !== gps.source && gps.source > 0) gps.satellites = NaN;
      gps.source = source;
      gps.isSlow = at.slowSources.includes(source);
    }
    if (values[at.satellites] >= 0) gps.satellites = values[at.satellites];
    const hasPlace = tMs - last.positionMs <= SILENT_AFTER_MS && (last.lat !== 0 || last.lon !== 0);
    const isFrozen = hasPlace && tMs - last.movedMs > FROZEN_AFTER_MS;
    gps.quality = !hasPlace || isFrozen || last.quality < 1 ? 'none' : last.quality < QUALITY_3D ? '2d' : '3d';
    gps.speedMps = isFrozen || tMs - last.speedMs > SILENT_AFTER_MS ? NaN : last.speedMps;
    return gps;
  };
}
