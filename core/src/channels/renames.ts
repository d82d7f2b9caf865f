import { groupBy, without } from 'es-toolkit';
import type { z } from 'zod';
import { channelSchema } from './channel.ts';
import { correctedMeaningOf, correctionFor, MOST_FORMER_NAMES, type Correction } from './corrections.ts';

/** As much of a channel as tells it again under another name. */
export const heardChannelSchema = channelSchema.pick({ source: true, name: true, units: true, min: true, max: true });
type Heard = z.infer<typeof heardChannelSchema>;

export const formerNamesAfter = (
  { name, formerNames = [] }: Pick<Correction, 'name' | 'formerNames'>,
  newName: string,
) => without([...formerNames, name], newName).slice(-MOST_FORMER_NAMES);

/** The channels that `other` lacks, by their units, their range and the shared channel that they come after. */
function unsharedByPlace(channels: readonly Heard[], other: readonly Heard[]) {
  const shared = new Set(other.map(({ name }) => name));
  const canBeToldAgain = ({ units, min, max }: Heard) => units !== '' || min !== max;
  const unshared = channels.filter((channel) => !shared.has(channel.name) && canBeToldAgain(channel));
  return groupBy(unshared, (channel) => {
    const after = channels.slice(0, channels.indexOf(channel)).findLast(({ name }) => shared.has(name));
    return JSON.stringify([after?.name, channel.source, channel.units, channel.min, channel.max]);
  });
}

/** Undefined where the new name says that it is another sensor, as when `FuelLevel` gives way to `Ethanol`. */
function carriedOver(from: Heard, to: Heard, corrections: readonly Correction[]): Correction | undefined {
  const correction = correctionFor(corrections, from);
  const [was, is] = [correction, correctionFor(corrections, to)].map(correctedMeaningOf);
  if (was && is && was !== is) return undefined;
  return { ...correction, name: to.name, formerNames: formerNamesAfter(correction, to.name) };
}

/**
 * A correction for each channel that was renamed between two lists of one source: a name has gone, and a new one is in
 * its place with the same units and range. Where more have gone from a place than came, or fewer, nothing tells which.
 */
export function renamesBetween(before: readonly Heard[], now: readonly Heard[], corrections: readonly Correction[]) {
  const gone = unsharedByPlace(before, now);
  return Object.entries(unsharedByPlace(now, before)).flatMap(([place, come]) =>
    gone[place]?.length === come.length
      ? come.flatMap((to, index) => carriedOver(gone[place][index], to, corrections) ?? [])
      : [],
  );
}
