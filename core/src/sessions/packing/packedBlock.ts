import { range } from 'es-toolkit';
import { sliceBlock } from '../../channels/blocks.ts';
import type { Channel } from '../../channels/channel.ts';
import type { SampleBlock } from '../../channels/sample.ts';
import { decodeBlock, decodeTimes, encodeBlock } from './blockCodec.ts';

/** What a reader must unpack to reach one sample. */
const MOST_CHUNK_CELLS = 262_144;
const MOST_CHUNK_ROWS = 8192;

/** A block whose checksum is right, and of which only the times have been unpacked. */
export interface PackedBlock {
  channels: readonly Channel[];
  tMs: Float64Array;
  bytes: Uint8Array;
}

/** Throws DamagedBlock. Bytes that a file's own checksum has just covered are known to be sound. */
export const checkedBlock = (
  bytes: Uint8Array,
  channels: readonly Channel[],
  { isKnownSound = false } = {},
): PackedBlock => ({
  channels,
  tMs: decodeTimes(bytes, channels, isKnownSound),
  bytes,
});

export const pack = (block: SampleBlock): PackedBlock => ({
  channels: block.channels,
  tMs: block.tMs,
  bytes: encodeBlock(block),
});

export const unpack = ({ bytes, channels }: PackedBlock) => decodeBlock(bytes, channels);

export const spanOf = ({ tMs }: Pick<SampleBlock, 'tMs'>) => ({ fromMs: tMs[0], toMs: tMs[tMs.length - 1] });

export const cellsIn = ({ tMs, columns }: SampleBlock) => tMs.length * (columns.length + 1);

/** In equal parts, as few as may be. */
export function packInChunks(block: SampleBlock): PackedBlock[] {
  const rows = block.tMs.length;
  const rowsEach = Math.ceil(rows / Math.ceil(Math.max(cellsIn(block) / MOST_CHUNK_CELLS, rows / MOST_CHUNK_ROWS)));
  return range(0, rows, rowsEach).map((from) => pack(sliceBlock(block, from, from + rowsEach)));
}
