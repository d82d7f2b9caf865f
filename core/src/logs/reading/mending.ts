import { median } from 'es-toolkit';
import { perChannelList, type Channel } from '../../channels/channel.ts';
import { indexOfMeaning } from '../../channels/meanings.ts';
import type { SampleBlock } from '../../channels/sample.ts';
import { unitOf } from '../../channels/units.ts';
import { DERIVED_SPEED, findSpeedUnits, speedFromPositions } from './speed.ts';

/** Takes each block of one reading in turn. */
type Mend = (block: SampleBlock) => SampleBlock;

const ROWS_FOR_RATE = 500;
/** Far beyond any position in degrees or in minutes. */
const UNSCALED_FROM = 100_000;

/** Works out, from a look at the file, what its header leaves unsaid: sample rates, and speed or its unit. */
export async function planMending(
  first: SampleBlock,
  blocks: () => AsyncIterable<SampleBlock>,
  mayAddSpeed: boolean,
  heightFollowsSpeed = false,
) {
  const [lat, lon, speed, height] = (['latitude', 'longitude', 'speed', 'altitude'] as const).map((meaning) =>
    indexOfMeaning(first.channels, meaning),
  );
  const hasPosition = lat >= 0 && lon >= 0;
  const speedUnits = hasPosition && first.channels[speed]?.units === '' ? await findSpeedUnits(blocks()) : undefined;
  const speedLabel = heightFollowsSpeed && unitOf(speedUnits ?? first.channels[speed]?.units ?? '')?.label;
  const heightUnits = speedLabel && (speedLabel === 'mph' ? 'ft' : 'm');
  const addsSpeed = mayAddSpeed && hasPosition && speed < 0;
  const ratesHz = first.channels.map(({ rateHz }, index) => rateHz || rateOf(first.tMs, first.columns[index]));

  return function startMending(): Mend {
    const trueSpeeds = speedFromPositions();
    const inDegrees = hasPosition ? scalingPositions(lat, lon) : undefined;
    const described = perChannelList((channels): Channel[] => [
      ...channels.map((channel, index) => ({
        ...channel,
        rateHz: ratesHz[index],
        units: (index === speed && speedUnits) || channel.units || (index === height && heightUnits) || '',
      })),
      ...(addsSpeed ? [{ ...DERIVED_SPEED, rateHz: ratesHz[lat] }] : []),
    ]);
    return (given) => {
      const block = inDegrees?.(given) ?? given;
      const columns = addsSpeed ? [...block.columns, trueSpeeds(block)] : block.columns;
      return { channels: described(block.channels), tMs: block.tMs, columns };
    };
  };
}

function rateOf(tMs: Float64Array, column: Float64Array) {
  const timesMs = [...tMs.subarray(0, ROWS_FOR_RATE)].filter((_, row) => !Number.isNaN(column[row]));
  const rateHz = 1000 / median(timesMs.map((atMs, index) => atMs - timesMs[index - 1]).filter((stepMs) => stepMs > 0));
  return (rateHz >= 1 ? Math.round(rateHz) : Number(rateHz.toPrecision(2))) || 0;
}

/** Some loggers pass on the receiver's own integers: degrees × 10⁷, perhaps with a negative one read as unsigned. */
function scalingPositions(lat: number, lon: number): Mend {
  const isPosition = (index: number) => index === lat || index === lon;
  const finer = perChannelList((channels) =>
    channels.map((each, index) => (isPosition(index) ? { ...each, precision: 7 } : each)),
  );
  const toDegrees = (value: number) => (value >= 2 ** 31 ? value - 2 ** 32 : value) / 1e7;
  let isUnscaled: boolean | undefined;
  return (block) => {
    if (isUnscaled === undefined) {
      const sizes = [...block.columns[lat].filter(Boolean).map(Math.abs)];
      if (sizes.length > 0) isUnscaled = median(sizes) > UNSCALED_FROM;
    }
    if (!isUnscaled) return block;
    const columns = block.columns.map((column, index) => (isPosition(index) ? column.map(toDegrees) : column));
    return { channels: finer(block.channels), tMs: block.tMs, columns };
  };
}
