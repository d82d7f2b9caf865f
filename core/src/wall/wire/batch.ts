import base64 from 'base64-js';
import type { Channel } from '../../channels/channel.ts';
import type { Span } from '../../channels/sample.ts';
import { decodeBlock } from '../../sessions/packing/blockCodec.ts';

/** Every sample of a span, as a packed block. */
export interface Batch extends Required<Span> {
  channelListId: string;
  data: Uint8Array;
  math?: MathBlock;
}

/** What the car's math channels read at each of a batch's moments, packed. Only a batch that came live has it. */
export interface MathBlock {
  channelListId: string;
  data: string;
}

export type BatchOnWire = Omit<Batch, 'data'> & { data: string };

export const batchOnWire = (batch: Batch): BatchOnWire => ({ ...batch, data: base64.fromByteArray(batch.data) });

export const decodeBatch = (
  { data }: Pick<BatchOnWire, 'data'>,
  channels: readonly Channel[],
  names?: readonly string[],
) => decodeBlock(base64.toByteArray(data), channels, names);

export interface StoredBatches<Each = BatchOnWire> {
  channelLists: Record<string, Channel[]>;
  batches: Each[];
  /** Where the rest start, if there may be more. */
  nextMs: number | null;
}
