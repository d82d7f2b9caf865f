import type { Channel } from '../channels/channel.ts';
import { channelThatMeans } from '../channels/meanings.ts';
import { SOURCE_CATALOGUE, type SourceKind } from './kinds.ts';

/** What to call the source of the position, and whether it covers for another. Nothing for a logger alone. */
export function sourceInUse(gpsSource: SourceKind | null, channels: readonly Channel[]) {
  const latitude = channelThatMeans(channels, 'latitude');
  const hasRivals = (latitude?.chosenFrom?.length ?? 0) > 1;
  if (!gpsSource || (gpsSource === 'logger' && !hasRivals)) return undefined;
  return { name: SOURCE_CATALOGUE[gpsSource].name, isCovering: hasRivals && gpsSource === 'phone' };
}
