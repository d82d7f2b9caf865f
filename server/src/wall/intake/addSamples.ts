import { blockWithin } from '@rtd/core/channels/blocks';
import type { SampleBlock, Span } from '@rtd/core/channels/sample';
import { mergeRuns } from '@rtd/core/logs/sameDrive/mergeRuns';
import { decodeBlock, encodeBlock, MOST_BLOCK_CELLS } from '@rtd/core/sessions/packing/blockCodec';
import { cellsIn, spanOf } from '@rtd/core/sessions/packing/packedBlock';
import { Declined, MOST_CHANNELS } from '@rtd/core/wall/wire/uplink';
import { channelListIdOf, type SessionShelf } from '../sessionShelf.ts';

const TOO_MUCH = 'Samples came for too long a stretch at once.';

async function* runOf(blocks: SampleBlock[]) {
  yield* blocks;
}

/** Merges a piece into whatever the span holds, inside a transaction. No stored value is ever replaced. */
export async function addSamples(
  shelf: SessionShelf,
  span: Required<Span>,
  { block, lacksPosition }: { block: SampleBlock; lacksPosition: boolean },
  charge: (cells: number) => void,
) {
  await shelf.claim(span, lacksPosition);
  const held: SampleBlock[] = [];
  const heldFromMs: number[] = [];
  let [rows, width, heldCells] = [block.tMs.length, 0, 0];
  for (let fromMs: number | null = span.fromMs; fromMs !== null;) {
    const { batches, channelLists, nextMs } = await shelf.batches({ ...span, fromMs });
    for (const batch of batches) {
      const stored = decodeBlock(batch.data, channelLists[batch.channelListId]);
      charge(cellsIn(stored));
      [rows, width] = [rows + blockWithin(stored, span).tMs.length, Math.max(width, stored.channels.length)];
      heldCells += cellsIn(stored);
      if (Math.max(heldCells / 4, rows * (width + block.channels.length + 1)) > MOST_BLOCK_CELLS)
        throw new Declined(TOO_MUCH);
      held.push(stored);
      heldFromMs.push(batch.fromMs);
    }
    fromMs = nextMs;
  }

  const partsIn = (part: Span) => held.map((stored) => blockWithin(stored, part)).filter(({ tMs }) => tMs.length > 0);
  const merged = await Array.fromAsync(mergeRuns([runOf(partsIn(span)), runOf([block])]));
  if (merged.some(({ channels }) => channels.length > MOST_CHANNELS)) throw new Declined('It has too many channels.');
  await shelf.removeBatches(heldFromMs);
  for (const each of [...partsIn({ toMs: span.fromMs - 1 }), ...merged, ...partsIn({ fromMs: span.toMs + 1 })]) {
    await shelf.addChannelList([...each.channels]);
    await shelf.putBatch({
      ...spanOf(each),
      channelListId: channelListIdOf([...each.channels]),
      data: encodeBlock(each),
    });
  }
}
