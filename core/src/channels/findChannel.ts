import { identity, minBy, sortBy } from 'es-toolkit';
import { isCalled, isSameName } from './channel.ts';
import { KNOWN_MEANINGS } from './knownMeanings.ts';
import { isMislabelled, meaningOf, rankInMeaning, type Described, type Meaning } from './meanings.ts';
import { converter, unitsFor } from './units.ts';

/** A channel as a gauge, rule, formula or chart names it. `units` are those of its limits, where it has any. */
export type Wanted = Described;

export interface Found<T> {
  channel: T;
  /** From the channel's units to those wanted, and back. */
  toWanted(value: number): number;
  fromWanted(value: number): number;
}

type Candidate = Described & { units: string };

/** Each maker counts these in its own way, so that one cannot stand in for another. */
const COUNTED_APART: (Meaning | undefined)[] = [undefined, 'interval', 'lapCount', 'currentLap', 'lapTime'];

function standsIn(channel: Candidate, wanted: Wanted) {
  const isWanted = (name: string) => isSameName(name, wanted.name);
  if (COUNTED_APART.includes(meaningOf(channel)) || channel.unlike?.some(isWanted)) return false;
  return channel.alike?.some(isWanted) || meaningOf(channel) === meaningOf(wanted);
}

/** The lower, the better the channel answers: by name, in any letter case, by another of its names, by meaning. */
function distance(channel: Candidate, wanted: Wanted) {
  if (channel.name === wanted.name) return 0;
  if (isSameName(channel.name, wanted.name)) return 1;
  if (isCalled(channel, wanted.name)) return 2;
  return standsIn(channel, wanted) ? 3 : Infinity;
}

function inWantedUnits<T extends Candidate>(channel: T, { name, units }: Wanted): Found<T> | undefined {
  const asItComes = { channel, toWanted: identity<number>, fromWanted: identity<number> };
  if (units === undefined) return asItComes;

  const meaning = meaningOf(channel);
  const usual = meaning ? KNOWN_MEANINGS[meaning].usualUnits : [];
  const [own, other] = [channel.units, unitsFor(channel.units, units)].map((label) =>
    !label || usual.includes(label.toLowerCase()) ? usual.at(0) : label,
  );
  const isKnown = own && other && !isMislabelled({ name, meaning, units: own });
  const toWanted = isKnown && converter(own, other);
  if (toWanted) return { channel, toWanted, fromWanted: converter(other, own)! };

  // Limits set under no label, or under one that was never true, are in this very channel's own numbers.
  const areOwnNumbers = units === '' || converter(channel.sentUnits ?? channel.units, units);
  return areOwnNumbers && isCalled(channel, name) ? asItComes : undefined;
}

/**
 * The channel of that name, or else the one that it was renamed to, or else the best with its meaning. It never gives
 * one whose values cannot be put in the wanted units, nor one to which another of `beside` has a better right.
 */
export function findChannel<T extends Candidate>(
  channels: readonly T[],
  wanted: Wanted,
  beside: readonly Wanted[] = [],
): Found<T> | undefined {
  const named = channels.find(({ name }) => name === wanted.name);
  const byName = named && inWantedUnits(named, wanted);
  if (byName) return byName;

  const answering = channels.filter((channel) => distance(channel, wanted) < Infinity);
  const bestFirst = sortBy(answering, [(channel) => distance(channel, wanted), rankInMeaning]);
  const found = bestFirst.flatMap((channel) => inWantedUnits(channel, wanted) ?? []).at(0);
  const owner = found && minBy(sortBy([...beside, wanted], [rankInMeaning]), (each) => distance(found.channel, each));
  return owner?.name === wanted.name ? found : undefined;
}
