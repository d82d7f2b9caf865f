import { groupBy, sortBy } from 'es-toolkit';
import { sentNameOf, sourceOf, type Channel } from '../channels/channel.ts';
import { meaningOf, plainName, rankInMeaning, type Meaning } from '../channels/meanings.ts';
import { unitOf } from '../channels/units.ts';

/** With speed, a heading retraces the drive from the circuit's gate. */
const TELLING_MEANINGS: (Meaning | undefined)[] = ['latitude', 'longitude', 'altitude', 'heading'];
const TELLING_NAMES = /altitude|elevation|heading|ecef|northing|easting|^(gps)?(utm|pos(ition)?[xyz]$)/;
const AXIS_NAMES = {
  latitude: /latitude|^(gps|gnss|can|pos|\d)*lat(deg|raw|\d)*$/,
  longitude: /longitude|^(gps|gnss|can|pos|\d)*(long?|lng)(deg|raw|\d)*$/,
};
/** A degree to four decimals is a place to 11 m. No other angle in a car is measured so finely. */
const TELLING_DECIMALS = 4;

type Axis = keyof typeof AXIS_NAMES;

/** A correction can make a channel a position, but cannot make it stop being one. */
const meaningsOf = (channel: Channel) => [
  meaningOf(channel),
  meaningOf({ ...channel, meaning: undefined, units: channel.sentUnits ?? channel.units, sentUnits: undefined }),
];

const isNamedLike = (pattern: RegExp, { name, source, otherNames = [] }: Channel) =>
  [name, ...otherNames].some((each) => pattern.test(plainName(sentNameOf({ name: each, source }))));

function axisOf(channel: Channel) {
  const axes: Axis[] = ['latitude', 'longitude'];
  const byMeaning = meaningsOf(channel).find((meaning) => axes.some((axis) => axis === meaning));
  return byMeaning ?? axes.find((axis) => isNamedLike(AXIS_NAMES[axis], channel));
}

function mayBeCoordinate(channel: Channel) {
  const units = channel.sentUnits ?? channel.units;
  const isAngleOrBare = units.trim() === '' || unitOf(units)?.quantity === 'angle';
  return channel.precision >= TELLING_DECIMALS && isAngleOrBare && !meaningOf(channel);
}

/** Whether its values could tell where the car is. It takes the channel as corrected, and errs towards yes. */
export const tellsPosition = (channel: Channel) =>
  meaningsOf(channel).some((meaning) => TELLING_MEANINGS.includes(meaning)) ||
  axisOf(channel) !== undefined ||
  isNamedLike(TELLING_NAMES, channel) ||
  mayBeCoordinate(channel);

function pairsAmong(columns: number[], channels: readonly Channel[]) {
  const bestFirst = sortBy(
    columns.map((column) => ({ column, axis: axisOf(channels[column]), rank: rankInMeaning(channels[column]) })),
    ['rank'],
  );
  const columnsOf = (wanted: Axis) => bestFirst.filter(({ axis }) => axis === wanted).map(({ column }) => column);
  const [lats, lons] = [columnsOf('latitude'), columnsOf('longitude')];
  return lats.slice(0, lons.length).map((lat, index) => ({ lat, lon: lons[index] }));
}

/** The columns of each receiver's latitude and longitude, and the others that tell of position. */
export function positionColumnsOf(channels: readonly Channel[]) {
  const telling = [...channels.keys()].filter((column) => tellsPosition(channels[column]));
  const bySource = Object.values(groupBy(telling, (column) => sourceOf(channels[column])));
  const receivers = bySource.flatMap((columns) => pairsAmong(columns, channels));
  const others = telling.filter((column) => !receivers.some(({ lat, lon }) => column === lat || column === lon));
  return { receivers, others };
}
