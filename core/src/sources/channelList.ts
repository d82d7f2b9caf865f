import { isEqual } from 'es-toolkit';
import { sentNameOf, sourceFieldFor, sourceOf, type Channel } from '../channels/channel.ts';

export type Named = Pick<Channel, 'name' | 'source'>;

/**
 * One list for all sources, in their order. It changes only when a source first speaks or lists other channels, and a
 * name stays with the source that had it first: a second `Speed` becomes `Speed (phone)`.
 */
export function createChannelList(sourceIds: readonly string[], earlier: readonly Channel[]) {
  const owners = new Map(earlier.map((channel) => [channel.name, sourceOf(channel)]));
  const parts = sourceIds.map((id) => ({ id, own: [] as readonly Channel[], named: [] as Channel[], firstColumn: 0 }));
  let channels: readonly Channel[] = [];

  function claimNames<T extends Named>(id: string, own: readonly T[]): T[] {
    const source = sourceFieldFor(id);
    const used = new Set(own.map(({ name }) => name));
    const isFree = (name: string, channel: T) =>
      (owners.get(name) ?? id) === id && (name === channel.name || !used.has(name));
    return own.map((channel) => {
      let { name } = channel;
      while (!isFree(name, channel)) name += ` (${id})`;
      owners.set(name, id);
      used.add(name);
      return source ? { ...channel, name, source } : { ...channel, name };
    });
  }

  /** While the logger is alone, the list is its own array. */
  function join() {
    const all: Channel[] = [];
    for (const part of parts) {
      part.firstColumn = all.length;
      all.push(...part.named);
    }
    channels = [...parts.map(({ own }) => own), channels].find((list) => isEqual(list, all)) ?? all;
  }

  return {
    channels: () => channels,
    holds: (rank: number, own: readonly Channel[]) => parts[rank].own === own,
    firstColumnOf: (rank: number) => parts[rank].firstColumn,

    take(rank: number, own: readonly Channel[]) {
      if (parts[rank].own === own) return;
      Object.assign(parts[rank], { own, named: claimNames(sourceIds[rank], own) });
      join();
    },

    /** Lists only these sources, and gives each name to the best that has it, or had it when last `heard`. */
    nameAfresh(ids: readonly string[], heard: readonly Named[]) {
      owners.clear();
      for (const part of parts) {
        if (!ids.includes(part.id)) part.own = [];
        else if (part.own.length === 0) {
          const expected = heard.filter((channel) => sourceOf(channel) === part.id);
          claimNames(
            part.id,
            expected.map((channel) => ({ name: sentNameOf(channel) })),
          );
        }
        part.named = claimNames(part.id, part.own);
      }
      join();
    },
  };
}
