import { minBy, round } from 'es-toolkit';
import type { Channel } from '../../channels/channel.ts';
import { indexOfMeaning } from '../../channels/meanings.ts';
import type { SampleBlock } from '../../channels/sample.ts';
import { convert } from '../../channels/units.ts';
import { distanceM, isPlace } from '../../tracks/geo.ts';

/** Over less time, the rounding of positions shows as speed. */
const SHORTEST_BASE_MS = 400;
/** A position that repeats for longer is a car at rest, not a slow receiver. */
const LONGEST_REPEAT_MS = 2000;
const ENOUGH_TO_JUDGE_M = 500;
const CLEARLY_DRIVING_MPS = { from: 3, to: 150 };
const SPEED_UNITS = ['km/h', 'mph', 'm/s', 'knots'];

export const DERIVED_SPEED: Channel = { name: 'Speed', units: 'km/h', min: 0, max: 0, precision: 1, rateHz: 0 };

/** Gives a column of speeds in km/h for each block in turn, from the positions up to each row. */
export function speedFromPositions() {
  const recent: { tMs: number; lat: number; lon: number }[] = [];
  return ({ channels, tMs, columns }: SampleBlock) => {
    const [lats, lons] = [
      columns[indexOfMeaning(channels, 'latitude')],
      columns[indexOfMeaning(channels, 'longitude')],
    ];
    return tMs.map((atMs, row) => {
      const fix = { tMs: atMs, lat: lats[row], lon: lons[row] };
      const last = recent.at(-1);
      const isRepeat = last?.lat === fix.lat && last.lon === fix.lon && atMs - last.tMs < LONGEST_REPEAT_MS;
      if (!isPlace(fix.lat, fix.lon) || isRepeat || last?.tMs === atMs) return NaN;
      recent.push(fix);
      while (recent.length > 2 && atMs - recent[1].tMs >= SHORTEST_BASE_MS) recent.shift();
      return round((distanceM(recent[0], fix) / (atMs - recent[0].tMs)) * 3600, DERIVED_SPEED.precision);
    });
  };
}

/** The unit that makes a bare speed column agree with the positions. Undefined if none does, or the car never moves. */
export async function findSpeedUnits(blocks: AsyncIterable<SampleBlock>): Promise<string | undefined> {
  const trueSpeeds = speedFromPositions();
  const total = { stated: 0, kmh: 0, metres: 0 };
  let [stated, lastMs] = [NaN, 0];
  for await (const block of blocks) {
    const column = block.columns[indexOfMeaning(block.channels, 'speed')];
    trueSpeeds(block).forEach((kmh, row) => {
      if (!Number.isNaN(column[row])) stated = column[row];
      const mps = kmh / 3.6;
      if (!(stated > 0 && mps > CLEARLY_DRIVING_MPS.from && mps < CLEARLY_DRIVING_MPS.to)) return;
      total.stated += stated;
      total.kmh += kmh;
      total.metres += (mps * Math.min(block.tMs[row] - lastMs, 1000)) / 1000;
      lastMs = block.tMs[row];
    });
    if (total.metres > ENOUGH_TO_JUDGE_M) break;
  }
  const errorIn = (units: string) => Math.abs(Math.log(convert(total.stated, units, 'km/h') / total.kmh));
  const best = minBy(SPEED_UNITS, errorIn)!;
  return errorIn(best) < 0.25 ? best : undefined;
}
