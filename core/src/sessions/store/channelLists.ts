import { channelSchema, perChannelList, type Channel } from '../../channels/channel.ts';
import type { Database } from '../../database/database.ts';
import { readChannelLists } from './chunkReader.ts';

const jsonOf = (channels: readonly Channel[]) => JSON.stringify(channelSchema.array().parse(channels));

export async function openChannelLists(database: Database, sessionId: string) {
  const stored = await readChannelLists(database, sessionId);
  const lists = stored.map(jsonOf);
  const listJsonOf = perChannelList(jsonOf);

  const store = (number: number, json: string) =>
    database.run('REPLACE INTO channel_lists VALUES (?, ?, ?)', sessionId, number, json);

  /** Stores the list if it is new. */
  async function numberOf(channels: readonly Channel[]) {
    const json = listJsonOf(channels);
    if (!lists.includes(json)) {
      await store(lists.length, json);
      lists.push(json);
    }
    return lists.indexOf(json);
  }

  async function storeAgain() {
    for (const [number, json] of lists.entries()) await store(number, json);
  }

  return { stored, numberOf, storeAgain };
}
