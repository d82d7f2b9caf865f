import { uniq } from 'es-toolkit';
import { isMath, type Channel } from '../../channels/channel.ts';
import { channelThatMeans, meaningOf, quantityOf, type Meaning } from '../../channels/meanings.ts';

const VITALS: Meaning[] = ['coolant', 'oilTemp', 'oilPressure', 'battery', 'fuelPressure', 'fuelLevel', 'gearboxTemp'];

const thatMean = (channels: readonly Channel[], meanings: Meaning[]) =>
  meanings.flatMap((each) => channelThatMeans(channels, each) ?? []);

/** What can end a race, then the team's own math, other temperatures and pressures, and last how hard the car is run. */
export const vitalsOf = (channels: readonly Channel[]) =>
  uniq([
    ...thatMean(channels, VITALS),
    ...channels.filter(isMath),
    ...channels.filter((channel) => ['temperature', 'pressure'].includes(quantityOf(channel) ?? '')),
    ...thatMean(channels, ['speed', 'rpm']),
  ]);

export const vitalsFirst = (channels: readonly Channel[]) =>
  uniq([
    ...vitalsOf(channels),
    ...thatMean(channels, ['lateralG', 'longitudinalG']),
    ...channels.filter((channel) => !['interval', 'utc'].includes(meaningOf(channel) ?? '')),
  ]);
