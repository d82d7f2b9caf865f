import type { SampleBlock, Span } from '@rtd/core/channels/sample';
import { decodeBlock, encodeBlock, MOST_BLOCK_CELLS } from '@rtd/core/sessions/packing/blockCodec';
import { Declined } from '@rtd/core/wall/wire/uplink';
import type { SessionShelf } from '../sessionShelf.ts';

const MOST_CELLS = 4 * MOST_BLOCK_CELLS;

/** Puts position that the car had held back into the batches of a span. No stored value is ever replaced. */
export async function addPosition(
  shelf: SessionShelf,
  span: Required<Span>,
  position: SampleBlock,
  charge: (cells: number) => void,
) {
  let total = 0;
  for (let fromMs: number | null = span.fromMs; fromMs !== null;) {
    const { batches, channelLists, nextMs } = await shelf.batches({ ...span, fromMs });
    const filled = batches.map((batch) => {
      const block = decodeBlock(batch.data, channelLists[batch.channelListId]);
      const cells = block.tMs.length * (block.channels.length + 1) + position.tMs.length + position.channels.length;
      charge(cells);
      if ((total += cells) > MOST_CELLS) throw new Declined('Position came for too long a stretch at once.');
      fillIn(block, position);
      return { ...batch, data: encodeBlock(block) };
    });
    await shelf.replaceBatches(filled);
    fromMs = nextMs;
  }
}

/** Rows that share a moment are paired in their order. */
function fillIn({ channels, tMs, columns }: SampleBlock, extra: SampleBlock) {
  const offered = new Map(extra.channels.map(({ name }, column) => [name, extra.columns[column]]));
  let extraRow = 0;
  for (let row = 0; row < tMs.length; row++) {
    while (extra.tMs[extraRow] < tMs[row]) extraRow++;
    if (extra.tMs[extraRow] !== tMs[row]) continue;
    channels.forEach(({ name }, column) => {
      if (Number.isNaN(columns[column][row])) columns[column][row] = offered.get(name)?.[extraRow] ?? NaN;
    });
    extraRow++;
  }
}
