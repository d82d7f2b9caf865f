import { memoize, pickBy } from 'es-toolkit';
import { strToU8 } from 'fflate';
import { blockWithin, channelsNamed, joinBlocks, tracesOf } from '../../channels/blocks.ts';
import type { Channel } from '../../channels/channel.ts';
import type { SampleBlock, Span } from '../../channels/sample.ts';
import type { Api } from '../../ourServer/api.ts';
import { decodeBlock } from '../../sessions/packing/blockCodec.ts';
import type { SampleReader } from '../../sessions/session.ts';
import type { ArchivedSession, BatchOnWire, BatchPage } from '../wire/downlink.ts';
import { SHARED_NAMES, type Page, type SessionRecords } from '../wire/records.ts';

/** Batches are a few rows each, and are joined into blocks of about this many. */
const BLOCK_ROWS = 2000;

export const decodeBatch = ({ data }: BatchOnWire, channels: readonly Channel[], names?: readonly string[]) =>
  decodeBlock(strToU8(atob(data), true), channels, names);

export function recordsOf(pages: Iterable<Page>) {
  const inOrder = [...pages].sort((one, other) => one.index - other.index);
  const itemsOf = (name: string) => inOrder.flatMap((page) => (page.name === name ? page.items : []));
  return Object.fromEntries(SHARED_NAMES.map((name) => [name, itemsOf(name)])) as SessionRecords;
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
      const page: BatchPage = await call('GET', path);
      yield* page.batches.map((batch) => ({ ...batch, channels: page.layouts[batch.layout] }));
      nextMs = page.nextMs;
    }
  }

  async function* blocks(sessionId: string, span: Span = {}, names?: readonly string[]) {
    const layouts = new Map<string, readonly Channel[]>();
    let parts: SampleBlock[] = [];
    let rows = 0;
    for await (const batch of batches(sessionId, span)) {
      const block = blockWithin(decodeBatch(batch, batch.channels, names), span);
      if (!layouts.has(batch.layout)) layouts.set(batch.layout, block.channels);
      block.channels = layouts.get(batch.layout)!;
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
    pages: (sessionId: string) => call<Page[]>('GET', `sessions/${sessionId}/pages`),
  };
}

export type Archive = ReturnType<typeof archiveOf>;
