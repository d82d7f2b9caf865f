import { perChannelList, type Channel } from '../channels/channel.ts';
import { gpsColumnsOf } from '../channels/gps.ts';
import { KNOWN_MEANINGS } from '../channels/knownMeanings.ts';
import { believedUnitsOf, indexOfMeaning } from '../channels/meanings.ts';
import type { Sample, SampleBlock } from '../channels/sample.ts';
import { converter } from '../channels/units.ts';
import { CORNERS, sensorsAt, type Corner } from '../channels/wheels.ts';
import { VITAL_NAMES, VITAL_UNITS, type VitalName } from './vitals.ts';

type Subject = 'speed' | 'lat' | 'lon' | VitalName | Corner;

/** The latest new value of each, in its stored units. A wheel's is its tyre pressure. */
export type Glance = Partial<Record<Subject, number>>;
export type Sensors = Partial<Record<Subject, string>>;

const EVERY_MS = 1000;

function columnsOf(channels: readonly Channel[]) {
  const gps = gpsColumnsOf(channels);
  const inUnits = (subject: Subject, at: number, units: string, usualUnits = '') => ({
    subject,
    at,
    convert: converter(believedUnitsOf(channels[at]) || usualUnits, units),
  });
  function tyreAt(wheel: Corner) {
    const [name] = sensorsAt(channels, wheel)('pressures');
    return channels.findIndex((channel) => channel.name === name);
  }
  const wanted: ReturnType<typeof inUnits>[] = [
    { subject: 'speed', at: gps.speed, convert: gps.toMps },
    { subject: 'lat', at: gps.latitude, convert: Number },
    { subject: 'lon', at: gps.longitude, convert: Number },
    ...VITAL_NAMES.map((name) =>
      inUnits(name, indexOfMeaning(channels, name), VITAL_UNITS[name], KNOWN_MEANINGS[name].usualUnits[0]),
    ),
    ...CORNERS.map((wheel) => inUnits(wheel, tyreAt(wheel), 'kPa')),
  ];
  const columns = wanted.flatMap(({ convert, ...column }) => (column.at >= 0 && convert ? { ...column, convert } : []));
  const sensors = columns.map(({ subject, at }) => [subject, `${channels[at].name} ${channels[at].units}`]);
  return { columns, sensors: Object.fromEntries(sensors) as Sensors };
}

export const glancedChannels = (channels: readonly Channel[]) =>
  columnsOf(channels).columns.map(({ at }) => channels[at].name);

/** Looks at the car once a second, with the same outcome whether its samples come one by one or in blocks. */
export function createGlances(onGlance: (tMs: number, glance: Glance, sensors: Sensors) => void) {
  const columnsIn = perChannelList(columnsOf);
  let glance: Glance = {};
  let dueMs = -Infinity;

  function handOn(tMs: number, sensors: Sensors) {
    onGlance(tMs, glance, sensors);
    glance = {};
    dueMs = EVERY_MS * (Math.floor(tMs / EVERY_MS) + 1);
  }

  return {
    take({ tMs, channels, values }: Sample) {
      const { columns, sensors } = columnsIn(channels);
      for (let index = 0; index < columns.length; index++) {
        const { subject, at, convert } = columns[index];
        if (Number.isFinite(values[at])) glance[subject] = convert(values[at]);
      }
      if (tMs >= dueMs) handOn(tMs, sensors);
    },
    add(block: SampleBlock) {
      const [{ tMs }, { columns, sensors }] = [block, columnsIn(block.channels)];
      for (let first = 0, last = 0, end = tMs.length - 1; first <= end; first = ++last) {
        while (last < end && tMs[last] < dueMs) last++;
        for (let index = 0; index < columns.length; index++) {
          const { subject, at, convert } = columns[index];
          const values = block.columns[at];
          let row = last;
          while (row >= first && !Number.isFinite(values[row])) row--;
          if (row >= first) glance[subject] = convert(values[row]);
        }
        if (tMs[last] >= dueMs) handOn(tMs[last], sensors);
      }
    },
  };
}
