import { MB } from '../../base/files.ts';
import { DamagedBlock } from '../packing/bits.ts';
import { spanOf, type PackedBlock } from '../packing/packedBlock.ts';

/** The largest log, were each of its blocks to share a millisecond with the next, would take under half of this. */
const MOST_RUN_BYTES = 200 * MB;
/** One transaction: long enough to make up for its commit, and short enough for a recording to wait out. */
const BATCH_BYTES = 8 * MB;
const OVERHEAD_BYTES = 8000;

/** Blocks that hold whole milliseconds between them. As a rule that is one block. */
export interface BlockRun {
  blocks: PackedBlock[];
  fromMs: number;
  toMs: number;
  bytesInMemory: number;
}

/** Throws DamagedBlock unless the blocks are in time order. */
export async function* runsOf(blocks: AsyncIterable<PackedBlock>): AsyncIterable<BlockRun> {
  let run: BlockRun | undefined;
  for await (const block of blocks) {
    if (block.tMs.length === 0) continue;
    const { fromMs, toMs } = spanOf(block);
    if (run && (fromMs < run.toMs || run.bytesInMemory > MOST_RUN_BYTES)) throw new DamagedBlock();
    if (run?.toMs !== fromMs) {
      if (run) yield run;
      run = { blocks: [], fromMs, toMs, bytesInMemory: 0 };
    }
    run.blocks.push(block);
    run.toMs = toMs;
    run.bytesInMemory += OVERHEAD_BYTES + block.bytes.length + block.tMs.byteLength;
  }
  if (run) yield run;
}

export async function* batchesOf(runs: AsyncIterable<BlockRun>): AsyncIterable<BlockRun[]> {
  let batch: BlockRun[] = [];
  let bytes = 0;
  for await (const run of runs) {
    batch.push(run);
    if ((bytes += run.bytesInMemory) < BATCH_BYTES) continue;
    yield batch;
    [batch, bytes] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}
