import { sortBy } from 'es-toolkit';
import { isMath, type Channel } from '../../channels/channel.ts';
import { channelThatMeans, meaningOf, quantityOf, type Meaning } from '../../channels/meanings.ts';

const VITALS: Meaning[] = ['coolant', 'oilTemp', 'oilPressure', 'battery', 'fuelPressure', 'fuelLevel', 'gearboxTemp'];
const DRIVING: Meaning[] = ['speed', 'rpm', 'lateralG', 'longitudinalG'];

/** What can end a race, then the team's own math, other temperatures and pressures, the driving and the rest. */
export function vitalsFirst(channels: readonly Channel[]): Channel[] {
  const meaning = (meanings: Meaning[]) => meanings.flatMap((each) => channelThatMeans(channels, each) ?? []);
  const first = [
    ...meaning(VITALS),
    ...channels.filter(isMath),
    ...channels.filter((channel) => ['temperature', 'pressure'].includes(quantityOf(channel) ?? '')),
    ...meaning(DRIVING),
  ];
  const measured = channels.filter((channel) => !['interval', 'utc'].includes(meaningOf(channel) ?? ''));
  return sortBy(measured, [(channel) => (first.includes(channel) ? first.indexOf(channel) : first.length)]);
}
