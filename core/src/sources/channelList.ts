import { isEqual } from 'es-toolkit';
import type { Channel } from '../channels/channel.ts';

/**
 * One list for all sources, in their order. It changes only when a source first speaks or lists other channels, and a
 * name belongs for good to the source that had it first: a second `Speed` becomes `Speed (phone)`.
 */
export function createChannelList(sourceIds: readonly string[], earlier: readonly Channel[]) {
  const [firstId] = sourceIds;
  const owners = new Map(earlier.map(({ name, source = firstId }) => [name, source]));
  const parts = sourceIds.map(() => ({ own: [] as readonly Channel[], named: [] as Channel[], firstColumn: 0 }));
  let channels: readonly Channel[] = [];

  function claimNames(id: string, own: readonly Channel[]) {
    const used = new Set(own.map(({ name }) => name));
    const isFree = (name: string, channel: Channel) =>
      (owners.get(name) ?? id) === id && (name === channel.name || !used.has(name));
    return own.map((channel) => {
      let { name } = channel;
      while (!isFree(name, channel)) name += ` (${id})`;
      owners.set(name, id);
      used.add(name);
      return id === firstId ? { ...channel, name } : { ...channel, name, source: id };
    });
  }

  return {
    channels: () => channels,
    firstColumnOf: (rank: number) => parts[rank].firstColumn,

    /** While the first source is alone, the list is its own array. */
    take(rank: number, own: readonly Channel[]) {
      if (parts[rank].own === own) return;
      Object.assign(parts[rank], { own, named: claimNames(sourceIds[rank], own) });
      const all: Channel[] = [];
      for (const part of parts) {
        part.firstColumn = all.length;
        all.push(...part.named);
      }
      channels = [own, channels].find((list) => isEqual(list, all)) ?? all;
    },
  };
}
