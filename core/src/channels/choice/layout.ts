import { groupBy, mapValues, pickBy, sortBy, uniqBy } from 'es-toolkit';
import { sentNameOf, sourceOf, type Channel } from '../channel.ts';
import { GPS_SOURCE } from '../gps.ts';
import { channelThatMeans, meaningOf, type Meaning } from '../meanings.ts';
import { sourceNumberOf } from '../sourceKinds.ts';

/** What is taken from one source at a time. */
const CHOSEN = [
  ...(['latitude', 'longitude', 'speed', 'heading', 'altitude'] as const),
  ...(['gpsQuality', 'gpsAccuracy', 'satellites', 'utc'] as const),
] satisfies Meaning[];

export type ChosenMeaning = (typeof CHOSEN)[number];

const drift = (name: string): Channel => ({ name, units: 'µdeg', min: 0, max: 0, precision: 0, rateHz: 1 });

/** Recorded beside a spare receiver's fix: how far it was known to lie from the better one. That is taken out. */
export const GPS_DRIFTS = { latDrift: drift('GPSDriftN'), lonDrift: drift('GPSDriftE') };

/** One source's channel for each of those. One with no position offers only its speed. */
export interface Offer {
  id: string;
  hasPosition: boolean;
  channels: Partial<Record<ChosenMeaning | keyof typeof GPS_DRIFTS, Channel>>;
}

/** Those with a position first, and otherwise in the sources' order. */
export function offersIn(channels: readonly Channel[]): Offer[] {
  const offers = Object.entries(groupBy(channels, sourceOf)).flatMap(([id, own]) => {
    const hasPosition = Boolean(channelThatMeans(own, 'latitude') && channelThatMeans(own, 'longitude'));
    const found = CHOSEN.filter((meaning) => (hasPosition || meaning === 'speed') && channelThatMeans(own, meaning));
    const offered = Object.fromEntries(found.map((meaning) => [meaning, channelThatMeans(own, meaning)]));
    const drifts = mapValues(GPS_DRIFTS, ({ name }) => own.find((channel) => sentNameOf(channel) === name));
    return found.length > 0 ? { id, hasPosition, channels: { ...offered, ...pickBy(drifts, Boolean) } } : [];
  });
  return sortBy(offers, [({ hasPosition }) => !hasPosition, ({ id }) => sourceNumberOf(id)]);
}

/**
 * The channels that stand for all the sources' positions and speeds, named and measured as the best source has them.
 * None where there is one source, under its own names.
 */
export function chosenChannelsFor(channels: readonly Channel[]): Channel[] {
  const offers = offersIn(channels);
  const [best] = offers;
  const isPlain = (channel: Channel) => channel.name === sentNameOf(channel) && channel !== best.channels.latDrift;
  if (!best?.hasPosition || (offers.length === 1 && Object.values(best.channels).every(isPlain))) return [];

  const chosen = CHOSEN.flatMap((meaning) => {
    const chosenFrom = offers.flatMap((offer) => offer.channels[meaning] ?? []);
    // Or a spare's last heading would seem to hold for all the time that the best source is in use.
    const wouldLinger = (meaning === 'heading' || meaning === 'altitude') && !best.channels[meaning];
    if (chosenFrom.length === 0 || wouldLinger) return [];
    const precision = Math.max(...chosenFrom.map((channel) => channel.precision));
    return { ...chosenFrom[0], name: sentNameOf(chosenFrom[0]), precision, chosenFrom };
  });
  return [
    ...chosen,
    { ...GPS_SOURCE, rateHz: chosen[0].rateHz, chosenFrom: offers.flatMap((offer) => Object.values(offer.channels)) },
  ];
}

/** Each channel that stays beside the chosen ones, and its column. A dongle's own speed does, under another name. */
export function othersBeside(chosen: readonly Channel[], channels: readonly Channel[]) {
  const replaced = offersIn(channels).flatMap((offer) => (offer.hasPosition ? Object.values(offer.channels) : []));
  return channels.flatMap((channel, column) => {
    if (replaced.includes(channel)) return [];
    const isTaken = chosen.some(({ name }) => name === channel.name);
    return { column, channel: isTaken ? { ...channel, name: `${channel.name} (${sourceOf(channel)})` } : channel };
  });
}

/** The list with one position and one speed. The same list where it has no more. */
export function withChoice(channels: readonly Channel[]): readonly Channel[] {
  const chosen = chosenChannelsFor(channels);
  return chosen.length > 0 ? [...chosen, ...othersBeside(chosen, channels).map(({ channel }) => channel)] : channels;
}

/** Undoes that, but for the order. */
export function channelsApart(channels: readonly Channel[]): readonly Channel[] {
  if (!channels.some(({ chosenFrom }) => chosenFrom)) return channels;
  const parts = channels.flatMap((channel) => channel.chosenFrom ?? channel);
  return uniqBy(parts, (channel) => `${sourceOf(channel)} ${sentNameOf(channel)}`);
}

export const columnOfChosen = (chosen: readonly Channel[], meaning: ChosenMeaning) =>
  chosen.findIndex((channel) => meaningOf(channel) === meaning);
