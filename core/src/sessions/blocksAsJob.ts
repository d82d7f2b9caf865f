import { clamp } from 'es-toolkit';
import { throwIfCancelled, type Job } from '../base/errors.ts';
import type { SampleBlock, Span } from '../channels/sample.ts';

/** Shows how far through the span the blocks have come, and stops on Cancel. */
export async function* blocksAsJob(blocks: AsyncIterable<SampleBlock>, span: Span = {}, job: Job = {}) {
  const { fromMs = 0, toMs = Infinity } = span;
  for await (const block of blocks) {
    throwIfCancelled(job.signal);
    yield block;
    job.onProgress?.(clamp((block.tMs[0] - fromMs) / (toMs - fromMs) || 0, 0, 1));
  }
}
