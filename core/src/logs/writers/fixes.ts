import { UserError } from '../../base/errors.ts';
import { believedUnitsOf, indexOfMeaning, type Meaning } from '../../channels/meanings.ts';
import type { SampleBlock } from '../../channels/sample.ts';
import { converter } from '../../channels/units.ts';
import type { Fix } from '../../timing/fixes/fix.ts';
import { createFixReader } from '../../timing/fixes/fixReader.ts';
import { bearingDeg, distanceM, isPlace, type LatLon } from '../../tracks/geo.ts';
import { speedFromPositions } from '../reading/speed.ts';
import { TextBytes } from './textBytes.ts';
import type { ExportSource } from './writer.ts';

export const GPS_MEANINGS: Meaning[] = ['latitude', 'longitude', 'speed', 'heading', 'altitude', 'satellites'];
/** Over a shorter move, a bearing is mostly the receiver's wander. */
const SHORTEST_BEARING_M = 2;

/** NaN stands for what the session has not told yet. */
export interface ExportFix extends LatLon {
  /** By the clock that laps are timed on. Without a date it counts from 1970, as a receiver that has none does. */
  utcMs: number;
  speedKmh: number;
  headingDeg: number;
  altitudeM: number;
  satellites: number;
  /** Of every channel. */
  latest: Float64Array;
}

/** Gives each block's times with the logger's drift taken out, as a format with one clock leaves no way to do it later. */
function createTrueClock() {
  const fixes: Fix[] = [];
  const reader = createFixReader((fix) => fixes.push(fix));
  let [driftMs, lastMs] = [0, -Infinity];
  return (block: SampleBlock) => {
    reader.add(block);
    const found = fixes.splice(0);
    let next = 0;
    return block.tMs.map((tMs) => {
      for (; found[next]?.tMs <= tMs; next++) driftMs = found[next].trueMs - found[next].tMs;
      return (lastMs = Math.max(lastMs, tMs + driftMs));
    });
  };
}

/** For formats with a row for each position. Gives the bytes that `writeFix` makes of each block that has one. */
export async function* writeFixes(
  { channels, blocks, zeroUtcMs }: ExportSource,
  writeFix: (fix: ExportFix, out: TextBytes) => void,
) {
  const [lat, lon, speed, heading, altitude, satellites] = GPS_MEANINGS.map((meaning) =>
    indexOfMeaning(channels, meaning),
  );
  const toKmh = converter(channels[speed]?.units ?? '', 'km/h');
  const toMetres = converter(believedUnitsOf(channels[altitude]), 'm') ?? Number;
  const trueSpeeds = speedFromPositions();
  const trueTimes = createTrueClock();
  const latest = new Float64Array(channels.length).fill(NaN);
  const out = new TextBytes();
  let steeredFrom: LatLon | undefined;
  let [speedKmh, headingDeg] = [NaN, NaN];

  for await (const block of lat >= 0 && lon >= 0 ? blocks : []) {
    const [{ columns }, tMs] = [block, trueTimes(block)];
    const speedsKmh = toKmh ? columns[speed].map(toKmh) : trueSpeeds(block);
    for (let row = 0; row < tMs.length; row++) {
      for (let index = 0; index < columns.length; index++) {
        if (!Number.isNaN(columns[index][row])) latest[index] = columns[index][row];
      }
      if (speedsKmh[row] >= 0) speedKmh = speedsKmh[row];
      if (!isPlace(columns[lat][row], columns[lon][row])) continue;

      const place = { lat: latest[lat], lon: latest[lon] };
      steeredFrom ??= place;
      if (distanceM(steeredFrom, place) >= SHORTEST_BEARING_M)
        [headingDeg, steeredFrom] = [bearingDeg(steeredFrom, place), place];
      writeFix(
        {
          lat: place.lat,
          lon: place.lon,
          utcMs: Math.round((zeroUtcMs ?? 0) + tMs[row]),
          speedKmh,
          headingDeg: ((latest[heading] ?? headingDeg) + 360) % 360,
          altitudeM: toMetres(latest[altitude] ?? NaN),
          satellites: latest[satellites] ?? NaN,
          latest,
        },
        out,
      );
    }
    if (!out.isEmpty) yield out.take();
  }
  if (!steeredFrom) throw new UserError('This session has no GPS positions. Export it as CSV instead.');
}
