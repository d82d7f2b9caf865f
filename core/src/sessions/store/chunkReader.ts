import { memoize } from 'es-toolkit';
import type { Clock } from '../../base/clock.ts';
import type { Faults } from '../../base/faults.ts';
import { giveWay, inSteps, type Pacing } from '../../base/giveWay.ts';
import { channelsNamed, mergeChannelLists, sliceBlock, tracesOf } from '../../channels/blocks.ts';
import { channelSchema, type Channel } from '../../channels/channel.ts';
import type { SampleBlock, Span } from '../../channels/sample.ts';
import type { Database } from '../../database/database.ts';
import type { Documents } from '../../database/documents.ts';
import { sessionGaps } from '../gaps.ts';
import { DamagedBlock } from '../packing/bits.ts';
import { decodeInSteps } from '../packing/blockCodec.ts';
import { checkedBlock, partsOf, slicePacked } from '../packing/packedBlock.ts';
import type { SessionStore } from '../session.ts';
import { mendChannelList, parsedOrNot } from './mending.ts';

export interface ChunkRow {
  from_ms: number;
  to_ms: number;
  /** How many rows the session has, up to the end of this chunk. */
  end_row: number;
  channel_list: number;
  bytes: Uint8Array;
}

export interface ChunkNeeds {
  clock: Clock;
  database: Database;
  documents: Documents;
  faults: Faults;
}

const CHUNKS_PER_QUERY = 16;
/** Reading gives way before each block, so whatever is done with one is a step. */
const LARGEST_BLOCK = { cells: 16_384, rows: 1024 };
const MOST_CHANNEL_LISTS = 100_000;

export const channelListSchema = channelSchema.array();

const chunksAfter = (table: string) =>
  `SELECT from_ms, to_ms, end_row, channel_list, bytes FROM ${table} WHERE session_id = ?1 AND (to_ms, end_row) > (?2, ?3)`;

// The subquery finds the first chunk to end after the span, so that the index is walked no further.
const NEXT_CHUNKS = `
  ${chunksAfter('chunks')} AND to_ms <= ifnull((SELECT min(to_ms) FROM chunks WHERE session_id = ?1 AND to_ms > ?4), ?4)
  UNION ALL ${chunksAfter('tail_chunks')} AND from_ms <= ?4
  ORDER BY to_ms, end_row LIMIT ${CHUNKS_PER_QUERY}`;

/** A chunk's `channel_list` is an index into these. */
export async function readChannelLists(database: Database, sessionId: string, pacing?: Pacing): Promise<Channel[][]> {
  const query = `SELECT channel_list AS number, json FROM channel_lists
    WHERE session_id = ? AND channel_list BETWEEN 0 AND ${MOST_CHANNEL_LISTS}`;
  const lists: Channel[][] = [];
  for (const { number, json } of await database.all<{ number: number; json: string }>(query, sessionId)) {
    if (pacing) await giveWay(pacing);
    lists[number] = parsedOrNot(channelListSchema, json) ?? (await mendChannelList(database, sessionId, number, json));
  }
  return Array.from(lists, (list = []) => list);
}

export async function countRows(database: Database, sessionId: string) {
  const lastRowIn = (table: string) => `SELECT max(end_row) AS count FROM ${table} WHERE session_id = ?1`;
  const query = `SELECT ifnull(max(count), 0) AS count FROM (${lastRowIn('chunks')} UNION ${lastRowIn('tail_chunks')})`;
  return (await database.all<{ count: number }>(query, sessionId))[0].count;
}

export async function ifSound<T>({ bytes }: ChunkRow, open: (bytes: Uint8Array) => T) {
  try {
    return ArrayBuffer.isView(bytes) ? await open(bytes) : undefined;
  } catch (error) {
    if (error instanceof DamagedBlock) return undefined;
    throw error;
  }
}

/** Gives nothing for a damaged chunk, and marks its time as a gap. */
export async function unlessDamaged<T>(
  { documents, faults }: ChunkNeeds,
  sessionId: string,
  chunk: ChunkRow,
  open: (bytes: Uint8Array) => T,
) {
  const opened = await ifSound(chunk, open);
  if (opened) return opened;
  const { from_ms: fromMs, to_ms: toMs } = chunk;
  const gaps = documents.of(sessionGaps, sessionId);
  if (!(await gaps.get(String(fromMs)))) {
    await gaps.put({ fromMs, toMs, cause: 'damaged' }).catch(faults.in('marking damaged samples'));
  }
  return undefined;
}

export function createChunkReader(needs: ChunkNeeds): SessionStore['asSent'] {
  const { clock, database } = needs;
  const pacing = { clock };
  const channels = async (sessionId: string) => mergeChannelLists(await readChannelLists(database, sessionId, pacing));

  async function* chunksWithin(sessionId: string, fromMs: number, toMs: number) {
    const untilMs = Math.min(toMs, Number.MAX_SAFE_INTEGER);
    let after = { to_ms: Math.max(fromMs, Number.MIN_SAFE_INTEGER), end_row: 0 };
    for (;;) {
      const chunks = await database.all<ChunkRow>(NEXT_CHUNKS, sessionId, after.to_ms, after.end_row, untilMs);
      yield* chunks;
      if (chunks.length < CHUNKS_PER_QUERY) return;
      after = chunks[chunks.length - 1];
    }
  }

  /** Each sound chunk that has rows in the span, and which rows those are. */
  async function* rowsWithin<Block extends Pick<SampleBlock, 'tMs'>>(
    sessionId: string,
    { fromMs = -Infinity, toMs = Infinity }: Span,
    open: (bytes: Uint8Array, list: Channel[]) => Block | Promise<Block>,
  ) {
    let lists: Channel[][] = [];
    let given = { endRow: 0, toMs: fromMs };
    for await (const chunk of chunksWithin(sessionId, fromMs, toMs)) {
      await giveWay(pacing);
      if (chunk.channel_list >= lists.length) lists = await readChannelLists(database, sessionId, pacing);
      const list = lists[chunk.channel_list] ?? [];
      const block = await unlessDamaged(needs, sessionId, chunk, (bytes) => open(bytes, list));
      if (!block) continue;
      // A fold or a fill between two queries gives a chunk that begins with rows already handed out.
      let to = block.tMs.length;
      let from = Math.max(0, to - (chunk.end_row - given.endRow));
      while (from < to && block.tMs[from] < given.toMs) from++;
      while (from < to && block.tMs[to - 1] > toMs) to--;
      if (from >= to) continue;
      given = { endRow: chunk.end_row, toMs: block.tMs[to - 1] };
      yield { block, list, from, to };
    }
  }

  async function* blocks(sessionId: string, span: Span = {}, names?: readonly string[]) {
    const askedOf = memoize((list: Channel[]) => (names ? channelsNamed(list, names) : list));
    const found = rowsWithin(sessionId, span, (bytes, list) => inSteps(decodeInSteps(bytes, list, names), pacing));
    for await (const { block, list, from, to } of found) {
      for (const part of partsOf(sliceBlock(block, from, to), LARGEST_BLOCK)) {
        await giveWay(pacing);
        yield { ...part, channels: askedOf(list) };
      }
    }
  }

  async function* packed(sessionId: string, span: Span = {}) {
    for await (const { block, from, to } of rowsWithin(sessionId, span, checkedBlock))
      yield to - from === block.tMs.length ? block : await inSteps(slicePacked(block, from, to), pacing);
  }

  return {
    channels,
    blocks,
    packed,
    traces: async (sessionId, names, span) =>
      tracesOf(blocks(sessionId, span, names), channelsNamed(await channels(sessionId), names)),
  };
}
