import { chunk, compact, partition } from 'es-toolkit';
import { inSteps, type Pacing } from '../../base/giveWay.ts';
import type { Database, Sql, SqlValue } from '../../database/database.ts';
import { mergeBlocks } from '../copies/mergeSamples.ts';
import type { BlockRun } from '../copies/runs.ts';
import { checkedBlock, spanOf, type PackedBlock } from '../packing/packedBlock.ts';
import { openChannelLists } from './channelLists.ts';
import { ifSound, type ChunkRow } from './chunkReader.ts';

const CHUNKS_PER_INSERT = 32;

const EMPTY_UNUSED_LISTS = `
  UPDATE channel_lists SET json = '[]'
  WHERE session_id = ?1 AND channel_list NOT IN (SELECT channel_list FROM chunks WHERE session_id = ?1)`;

interface Place {
  fromMs: number;
  toMs: number;
  rows: number;
}
type StoredChunk = Place & { rowid: number; endRow: number };
type Chunk = StoredChunk | (Place & { block: PackedBlock });

/** Merges the runs into a session that has no tail. It must be called in a transaction. */
export async function fillChunks(sql: Database, sessionId: string, runs: readonly BlockRun[], pacing: Pacing) {
  const lists = await openChannelLists(sql, sessionId);
  const { rowsBefore, stored } = await chunksFrom(sql, sessionId, runs[0].fromMs);

  async function takeOut(taken: Chunk) {
    if ('block' in taken) return taken.block;
    const [row] = await sql.all<ChunkRow>('DELETE FROM chunks WHERE rowid = ? RETURNING *', taken.rowid);
    return ifSound(row, (bytes) => checkedBlock(bytes, lists.stored[row.channel_list] ?? []));
  }

  let chunks: Chunk[] = stored;
  for (const run of runs) {
    const [before, rest] = partition(chunks, ({ toMs }) => toMs < run.fromMs);
    const [met, after] = partition(rest, ({ fromMs }) => fromMs <= run.toMs);
    const ours: (PackedBlock | undefined)[] = [];
    for (const each of met) ours.push(await takeOut(each));
    const merged = (await inSteps(mergeBlocks(compact(ours), run.blocks), pacing)).map((block) => ({
      ...spanOf(block),
      rows: block.tMs.length,
      block,
    }));
    chunks = [...before, ...merged, ...after];
  }

  let endRow = rowsBefore;
  const added: SqlValue[][] = [];
  const moved: [rowid: number, endRow: number][] = [];
  for (const each of chunks) {
    endRow += each.rows;
    if ('block' in each) {
      added.push([
        sessionId,
        each.fromMs,
        each.toMs,
        endRow,
        await lists.numberOf(each.block.channels),
        each.block.bytes,
      ]);
    } else if (each.endRow !== endRow) moved.push([each.rowid, endRow]);
  }
  await renumber(sql, moved);
  for (const rows of chunk(added, CHUNKS_PER_INSERT)) {
    await sql.run(`INSERT INTO chunks VALUES ${rows.map(() => '(?, ?, ?, ?, ?, ?)').join()}`, ...rows.flat());
  }
  if (stored.length > 0) await sql.run(EMPTY_UNUSED_LISTS, sessionId);
}

/** Times are to the millisecond, as they are inside a block. */
async function chunksFrom(sql: Sql, sessionId: string, fromMs: number) {
  const select = (clause: string) =>
    sql.all<Omit<StoredChunk, 'rows'>>(
      `SELECT rowid, round(from_ms) AS fromMs, round(to_ms) AS toMs, end_row AS endRow FROM chunks
       WHERE session_id = ? AND ${clause}`,
      sessionId,
      fromMs - 0.5,
    );
  const rowsBefore = (await select('to_ms < ? ORDER BY to_ms DESC, end_row DESC LIMIT 1')).at(0)?.endRow ?? 0;
  const found = await select('to_ms >= ? ORDER BY to_ms, end_row');
  const stored = found.map((each, index) => ({
    ...each,
    rows: each.endRow - (found[index - 1]?.endRow ?? rowsBefore),
  }));
  return { rowsBefore, stored };
}

/** By way of negative numbers, so that no chunk takes one that another has yet to give up. */
async function renumber(sql: Sql, moved: [rowid: number, endRow: number][]) {
  if (moved.length === 0) return;
  const update = 'UPDATE chunks SET end_row = ? * (value ->> 1) FROM json_each(?) WHERE chunks.rowid = value ->> 0';
  for (const sign of [-1, 1]) await sql.run(update, sign, JSON.stringify(moved));
}
