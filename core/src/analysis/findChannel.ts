import type { Channel } from '../channels/channel.ts';

/** The channel of that name, in any letter case. */
export function findChannel(channels: readonly Channel[], name: string): Channel | undefined {
  return (
    channels.find((channel) => channel.name === name) ??
    channels.find((channel) => channel.name.toLowerCase() === name.toLowerCase())
  );
}
