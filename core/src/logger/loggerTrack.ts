import CRC32 from 'crc-32';
import { round } from 'es-toolkit';
import type { LatLon } from '../tracks/geo.ts';
import type { Track } from '../tracks/track.ts';

const pair = ({ lat, lon }: LatLon) => [round(lat, 6), round(lon, 6)];

/** A track as the logger takes it. The logger keeps no name, so the id comes from the points and changes with them. */
export function loggerTrackOf({ startFinish, finish, sectors }: Track) {
  const ends = finish ? { type: 1, st: pair(startFinish), fin: pair(finish) } : { type: 0, sf: pair(startFinish) };
  const points = { ...ends, sec: sectors.map(pair) };
  return { id: CRC32.str(JSON.stringify(points)) >>> 1 || 1, ...points };
}
