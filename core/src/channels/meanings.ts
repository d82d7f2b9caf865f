import { groupBy, minBy, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { sentNameOf, sourceOf, type Channel } from './channel.ts';
import { KNOWN_MEANINGS, MEANINGS, VAGUE_NAMES, type Meaning } from './knownMeanings.ts';
import { sourceNumberOf } from './sourceKinds.ts';
import { unitOf, type Quantity, type Unit } from './units.ts';

export type { Meaning };

/** As corrected: null for none. One that only a later version knows is left to the guess. */
export const meaningSchema = z.enum(MEANINGS).nullish().catch(undefined);

/** A channel, or as much of one as is known. */
export type Described = Pick<Channel, 'name'> & Partial<Channel>;

/** Of the channels with one meaning, the lowest rank speaks for it. */
interface Claim {
  meaning: Meaning;
  rank: number;
}

const CORRECTED_RANK = 0;
const CHOSEN_RANK = 0.5;
const NAMED_SOURCE_RANK = 100;

const CLAIMS = new Map<string, Claim>(
  MEANINGS.flatMap((meaning) =>
    KNOWN_MEANINGS[meaning].names.map((name, place) => [name, { meaning, rank: place + 1 }] as const),
  ),
);

/** Channels and their lists are never changed in place, so each is worked out once. */
function oncePer<K extends object, T>(derive: (key: K) => T) {
  const known = new WeakMap<K, T>();
  return (key: K) => {
    if (!known.has(key)) known.set(key, derive(key));
    return known.get(key) as T;
  };
}

export const plainName = (name: string) => name.toLowerCase().replace(/[^a-z0-9]/g, '');

/** Phone apps add the source to a name: `Engine Speed *OBD`, `rpm-obd`. */
const SOURCE = /\*(?!gps).*|-(obd|canbus|data)$/i;

/** Any sensor may be logged as its raw voltage. */
const suits = (meaning: Meaning, { quantity }: Unit) =>
  quantity === 'voltage' || KNOWN_MEANINGS[meaning].quantities.includes(quantity);

function guess(name: string, { units = '', sentUnits, source }: Described): Claim | undefined {
  const ownName = sentNameOf({ name, source });
  const plain = plainName(ownName.replace(SOURCE, '').split('*')[0]);
  const [claim, unit] = [CLAIMS.get(plain), unitOf(units)];
  const unitsDecide = VAGUE_NAMES.has(plain) || sentUnits !== undefined;
  if (!claim || (unit && unitsDecide && !suits(claim.meaning, unit))) return undefined;
  return SOURCE.test(name) ? { ...claim, rank: claim.rank + NAMED_SOURCE_RANK } : claim;
}

const claimOf = oncePer((channel: Described): Claim | undefined => {
  const { name, meaning, otherNames = [] } = channel;
  if (meaning !== undefined) return meaning ? { meaning, rank: CORRECTED_RANK } : undefined;
  const byOtherNames = otherNames.flatMap((other) => guess(other, channel) ?? []);
  const claim = guess(name, channel) ?? minBy(byOtherNames, ({ rank }) => rank);
  return claim && channel.chosenFrom ? { ...claim, rank: CHOSEN_RANK } : claim;
});

export const meaningOf = (channel: Described) => claimOf(channel)?.meaning;
export const rankInMeaning = (channel: Described) => claimOf(channel)?.rank ?? Infinity;

const indexesOf = oncePer((channels: readonly Described[]) => {
  const bestLast = sortBy(
    [...channels.entries()],
    [([, channel]) => rankInMeaning(channel), ([, channel]) => sourceNumberOf(sourceOf(channel))],
  ).reverse();
  return new Map(bestLast.map(([index, channel]) => [meaningOf(channel), index]));
});

/** The index of the channel that speaks for this meaning, or −1. */
export const indexOfMeaning = (channels: readonly Described[], meaning: Meaning) =>
  indexesOf(channels).get(meaning) ?? -1;

export function channelThatMeans<T extends Described>(channels: readonly T[], meaning: Meaning): T | undefined {
  return channels[indexOfMeaning(channels, meaning)];
}

/** Which channels of each source speak for these meanings, and how. Results hold while this stays the same. */
export function basisOf(channels: readonly Channel[], meanings: readonly Meaning[]): string {
  const bySource = sortBy(Object.values(groupBy(channels, sourceOf)), [([first]) => sourceNumberOf(sourceOf(first))]);
  const read = bySource.flatMap((own) => meanings.map((meaning) => channelThatMeans(own, meaning)));
  return JSON.stringify(read.map((channel) => channel && [channel.name, channel.units, Boolean(channel.isFlipped)]));
}

/** Its label names a unit that its meaning rules out, as `L` does on an air-fuel ratio. */
export function isMislabelled(channel: Described): boolean {
  const [meaning, unit] = [meaningOf(channel), unitOf(channel.units ?? '')];
  return Boolean(meaning && unit && !suits(meaning, unit));
}

/** Blank where it is mislabelled. */
export const believedUnitsOf = (channel?: Described) =>
  !channel || isMislabelled(channel) ? '' : (channel.units ?? '');

/** What a channel measures, by its units where they can be believed, and otherwise by its meaning. */
export function quantityOf(channel: Described): Quantity | undefined {
  const [meaning, unit] = [meaningOf(channel), unitOf(channel.units ?? '')];
  return unit && !isMislabelled(channel) ? unit.quantity : meaning && KNOWN_MEANINGS[meaning].quantities[0];
}
