import { z } from 'zod';

export const channelSchema = z.object({
  /** Unique within a list of channels: see `withUniqueNames`. */
  name: z.string(),
  /** As the source spelled them. Values are never stored in any other. */
  units: z.string(),
  /** Display hints, not limits. Equal values mean no range. */
  min: z.number(),
  max: z.number(),
  /** Decimals. */
  precision: z.number().int().min(0).max(15),
  rateHz: z.number().min(0),
  /** Marks one of our own values, in ms, that is shown as a time. */
  shownAs: z.enum(['lapTime', 'delta', 'clock']).optional(),
  /** The id of the source that sent it. Absent for the session's first source. */
  source: z.string().optional(),
});

export type Channel = z.infer<typeof channelSchema>;

/** Sources may repeat a name. The second `RPM` becomes `RPM 2`. */
export function withUniqueNames<T extends { name: string }>(channels: readonly T[]): T[] {
  const taken = new Set(channels.map(({ name }) => name));
  const lastNumber = new Map<string, number>();
  return channels.map((channel) => {
    let number = (lastNumber.get(channel.name) ?? 0) + 1;
    while (number > 1 && taken.has(`${channel.name} ${number}`)) number++;
    lastNumber.set(channel.name, number);
    return number === 1 ? channel : { ...channel, name: `${channel.name} ${number}` };
  });
}

/** Works something out from a channel list, and again only when a sample brings another list. */
export function perChannelList<T>(derive: (channels: readonly Channel[]) => T) {
  let known: { channels: readonly Channel[]; derived: T } | undefined;
  return (channels: readonly Channel[]): T => {
    if (known?.channels !== channels) known = { channels, derived: derive(channels) };
    return known.derived;
  };
}
