import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { StripPlan } from '../analysis/chart/strips.ts';
import type { Channel } from '../channels/channel.ts';
import { channelName, channelsFor, commonOptions } from './panelOptions.ts';

export const MOST_STRIPS = 24;
export const MOST_IN_STRIP = 6;

const stripSchema = z.object({
  channels: z.array(channelName).min(1).max(MOST_IN_STRIP),
  /** In the units that were on show when it was set. An end that is null follows the data. */
  scale: z.object({ from: z.number().nullable(), to: z.number().nullable(), units: z.string() }).optional(),
});

export type StripOptions = z.infer<typeof stripSchema>;

export const traceOptions = commonOptions.extend({
  strips: z.array(stripSchema).max(MOST_STRIPS).default([]),
  showsDelta: z.boolean().default(true),
  /** Every lap but the chosen one and its reference is drawn only as part of a band. */
  hasBand: z.boolean().default(false),
});

export type TraceOptions = z.infer<typeof traceOptions>;

export const namesIn = (strips: readonly StripOptions[]) => uniq(strips.flatMap(({ channels }) => channels));

function finderFor(strips: readonly StripOptions[], channels: readonly Channel[]) {
  const names = namesIn(strips);
  const found = channelsFor(names, channels);
  return (name: string) => found[names.indexOf(name)];
}

/** The strips with the channels that a session has for them. */
export function plansFor(strips: readonly StripOptions[], channels: readonly Channel[]): StripPlan[] {
  const find = finderFor(strips, channels);
  return strips.map((strip) => ({ ...strip, channels: compact(strip.channels.map(find)) }));
}

/** Each channel that is newly picked gets a strip. Those that this session lacks stay where they are. */
export function withPicked(strips: readonly StripOptions[], picked: readonly Channel[], channels: readonly Channel[]) {
  const find = finderFor(strips, channels);
  const stays = (name: string) => !find(name) || picked.some((channel) => channel.name === find(name)!.name);
  const drawn = namesIn(strips).map((name) => find(name)?.name);
  const next = [
    ...strips.map((strip) => ({ ...strip, channels: strip.channels.filter(stays) })),
    ...picked.filter(({ name }) => !drawn.includes(name)).map(({ name }) => ({ channels: [name] })),
  ].filter((strip) => strip.channels.length > 0);
  if (next.length > MOST_STRIPS)
    throw new Error(`There is room for ${MOST_STRIPS} strips. Add another panel for more.`);
  return next;
}

/** Puts a channel on a strip's scale, and takes it off any other strip. */
export function withShared(strips: readonly StripOptions[], index: number, name: string): StripOptions[] {
  return strips
    .map((strip, at) => ({
      ...strip,
      channels: at === index ? uniq([...strip.channels, name]) : strip.channels.filter((other) => other !== name),
    }))
    .filter(({ channels }) => channels.length > 0);
}
