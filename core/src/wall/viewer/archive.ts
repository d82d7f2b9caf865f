import { memoize, pickBy } from 'es-toolkit';
import { blockWithin, channelsNamed, joinBlocks, tracesOf } from '../../channels/blocks.ts';
import type { Channel } from '../../channels/channel.ts';
import type { SampleBlock, Span } from '../../channels/sample.ts';
import type { Entry } from '../../database/entry.ts';
import type { Api } from '../../ourServer/api.ts';
import type { SampleReader } from '../../sessions/session.ts';
import { decodeBatch, type StoredBatches } from '../wire/batch.ts';
import type { ArchivedSession } from '../wire/downlink.ts';
import { PAGED, PAGED_NAMES, type Page, type PagedRecord } from '../wire/record.ts';

/** Batches are a few rows each, and are joined into blocks of about this many. */
const BLOCK_ROWS = 2000;

/** A page that an older server stored lacks the fields that have been added since. */
export const withDefaults = (page: Page): Page => ({
  ...page,
  items: page.items.map((item) => PAGED[page.name].schema.parse(item)),
});

export function recordOf(pages: Iterable<Page>) {
  const inOrder = [...pages].sort((one, other) => one.index - other.index);
  const itemsOf = (name: string) => inOrder.flatMap((page) => (page.name === name ? page.items : []));
  return Object.fromEntries(PAGED_NAMES.map((name) => [name, itemsOf(name)])) as PagedRecord;
}

/** A team's sessions on the server, read as analysis and export read the phone's own. */
export function archiveOf(call: Api) {
  const known = new Map<string, Promise<Channel[]>>();
  const channels = memoize(
    (sessionId: string) =>
      call<Channel[]>('GET', `sessions/${sessionId}/channels`).catch((error) => {
        known.delete(sessionId);
        throw error;
      }),
    { cache: known },
  );

  async function* batches(sessionId: string, { fromMs = -Infinity, toMs = Infinity }: Span) {
    for (let nextMs: number | null = Math.floor(fromMs); nextMs !== null;) {
      const query = Object.entries(pickBy({ fromMs: nextMs, toMs: Math.ceil(toMs) }, Number.isFinite));
      const path = `sessions/${sessionId}/batches?${query.map((pair) => pair.join('=')).join('&')}`;
      const stored: StoredBatches = await call('GET', path);
      yield* stored.batches.map((batch) => ({ ...batch, channels: stored.channelLists[batch.channelListId] }));
      nextMs = stored.nextMs;
    }
  }

  async function* blocks(sessionId: string, span: Span = {}, names?: readonly string[]) {
    const lists = new Map<string, readonly Channel[]>();
    let parts: SampleBlock[] = [];
    let rows = 0;
    for await (const batch of batches(sessionId, span)) {
      const block = blockWithin(decodeBatch(batch, batch.channels, names), span);
      if (!lists.has(batch.channelListId)) lists.set(batch.channelListId, block.channels);
      block.channels = lists.get(batch.channelListId)!;
      if (rows >= BLOCK_ROWS || (rows > 0 && parts[0].channels !== block.channels)) {
        yield joinBlocks(parts);
        [parts, rows] = [[], 0];
      }
      if (block.tMs.length > 0) parts.push(block);
      rows += block.tMs.length;
    }
    if (rows > 0) yield joinBlocks(parts);
  }

  const reader: SampleReader = {
    channels,
    blocks,
    traces: async (sessionId, names, span) =>
      tracesOf(blocks(sessionId, span, names), channelsNamed(await channels(sessionId), names)),
  };
  return {
    reader,
    /** Newest first. Their channels are read afresh from here on. */
    sessions() {
      known.clear();
      return call<ArchivedSession[]>('GET', 'sessions');
    },
    pages: async (sessionId: string) => (await call<Page[]>('GET', `sessions/${sessionId}/pages`)).map(withDefaults),
    entries: (sessionId: string) => call<Entry[]>('GET', `sessions/${sessionId}/entries`),
    /** For the crew. The phone's own copy stays. */
    deleteSession: (sessionId: string) => call('DELETE', `sessions/${sessionId}`),
  };
}

export type Archive = ReturnType<typeof archiveOf>;
