import { sumBy } from 'es-toolkit';
import { inSteps } from '../../base/giveWay.ts';
import { joinBlocks } from '../../channels/blocks.ts';
import type { SampleBlock } from '../../channels/sample.ts';
import { decodeBlock } from '../packing/blockCodec.ts';
import { cellsIn, pack, packInChunks, type PackedBlock } from '../packing/packedBlock.ts';
import { openChannelLists } from './channelLists.ts';
import { unlessDamaged, type ChunkNeeds, type ChunkRow } from './chunkReader.ts';
import { patchSession } from './sessionRows.ts';

/** The tail is folded once it has this many cells, few enough to pack between two frames of the dash, or pieces. */
const FOLD_AT_CELLS = 32_768;
const FOLD_AT_PIECES = 128;

/**
 * Adds samples to one session, one call at a time. A small block goes to the tail, a table with no index, so that
 * making it durable writes a single page. What is held here changes only after a write succeeds.
 */
export async function openChunkWriter(needs: ChunkNeeds, sessionId: string) {
  const { database, clock } = needs;
  const lists = await openChannelLists(database, sessionId);

  const [lastChunk] = await database.all<Omit<ChunkRow, 'from_ms' | 'bytes'>>(
    'SELECT to_ms, end_row, channel_list FROM chunks WHERE session_id = ? ORDER BY to_ms DESC, end_row DESC LIMIT 1',
    sessionId,
  );
  const storedTail = await database.all<ChunkRow>(
    'SELECT * FROM tail_chunks WHERE session_id = ? AND end_row > ? GROUP BY end_row ORDER BY end_row',
    sessionId,
    lastChunk?.end_row ?? 0,
  );
  let {
    to_ms: endMs = -Infinity,
    end_row: endRow = 0,
    channel_list: tailList = 0,
  } = storedTail.at(-1) ?? lastChunk ?? {};
  let tail: SampleBlock[] = [];
  for (const piece of storedTail) {
    const channels = lists.stored[piece.channel_list] ?? [];
    const block = await unlessDamaged(needs, sessionId, piece, (bytes) => decodeBlock(bytes, channels));
    if (block) tail.push(block);
  }

  const valuesOf = ({ tMs, bytes }: PackedBlock, blockEndRow: number) =>
    [sessionId, tMs[0], tMs[tMs.length - 1], blockEndRow, tailList, bytes] as const;

  /** Replaces the tail by full-size chunks, which end with the block if one is given. */
  async function fold(added?: SampleBlock) {
    if (!added && tail.length === 0) return;
    const whole = joinBlocks(added ? [...tail, added] : tail);
    const rows = whole.tMs.length;
    let row = endRow + (added?.tMs.length ?? 0) - rows;
    const packed = await inSteps(packInChunks(whole), { clock });
    const chunks = packed.map((block) => valuesOf(block, (row += block.tMs.length)));
    await database.transaction(async (sql) => {
      for (const chunk of chunks) await sql.run('INSERT INTO chunks VALUES (?, ?, ?, ?, ?, ?)', ...chunk);
      if (tail.length > 0) await sql.run('DELETE FROM tail_chunks WHERE session_id = ?', sessionId);
      await patchSession(sql, sessionId, { endMs: whole.tMs[rows - 1], updatedUtcMs: clock.utcMs() });
    });
    tail = [];
  }

  async function append(block: SampleBlock) {
    const rows = block.tMs.length;
    if (rows === 0) return;
    if (block.tMs[0] < endMs) throw new RangeError('Samples must be added in time order.');
    const list = await lists.numberOf(block.channels);
    if (list !== tailList) await fold();
    tailList = list;

    if (tail.length >= FOLD_AT_PIECES || sumBy([...tail, block], cellsIn) >= FOLD_AT_CELLS) {
      await fold(block);
    } else {
      const values = valuesOf(pack(block), endRow + rows);
      await database.run('INSERT INTO tail_chunks VALUES (?, ?, ?, ?, ?, ?, ?)', ...values, clock.utcMs());
      tail.push({ ...block, tMs: block.tMs.slice(), columns: block.columns.map((column) => column.slice()) });
    }
    endRow += rows;
    endMs = block.tMs[rows - 1];
  }

  return { append, foldTail: () => fold(), storeAgain: () => lists.storeAgain().then(() => fold()) };
}

export type ChunkWriter = Awaited<ReturnType<typeof openChunkWriter>>;
