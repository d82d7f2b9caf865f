import { uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Channel } from '../channels/channel.ts';
import { findChannel } from '../channels/findChannel.ts';
import { limitSchema } from '../math/limit.ts';

export const LONGEST_NAME = 40;

/** What every panel of a workbook stores. Each kind extends it, and gives each option of its own a default. */
export const commonOptions = z.object({
  /** In place of its kind's. */
  title: z.string().trim().max(LONGEST_NAME).default(''),
  limit: limitSchema.optional(),
});

export type CommonOptions = z.infer<typeof commonOptions>;

/** A panel stores a channel as its name. */
export const channelName = z.string().max(200);

/** One for each name, and undefined where the session lacks it. No two names share a channel. */
export function channelsFor(names: readonly string[], channels: readonly Channel[]) {
  const wanted = names.map((name) => ({ name }));
  return wanted.map((each) => findChannel(channels, each, wanted)?.channel);
}

/** Those that the session has, and the names of those that it lacks, which a panel tells of and keeps. */
export function lookUpChannels(names: readonly string[], channels: readonly Channel[]) {
  const all = channelsFor(names, channels);
  return { found: uniq(all.flatMap((channel) => channel ?? [])), missing: uniq(names.filter((_, at) => !all[at])) };
}
