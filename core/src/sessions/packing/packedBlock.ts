import { range } from 'es-toolkit';
import { atOnce, mapInSteps, type Steps } from '../../base/steps.ts';
import { sliceBlock } from '../../channels/blocks.ts';
import type { Channel } from '../../channels/channel.ts';
import type { SampleBlock } from '../../channels/sample.ts';
import { decodeInSteps, decodeTimes, encodeInSteps } from './blockCodec.ts';

/** What a reader must unpack to reach one sample. */
const LARGEST_CHUNK = { cells: 262_144, rows: 8192 };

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

export function* packInSteps(block: SampleBlock): Steps<PackedBlock> {
  return { channels: block.channels, tMs: block.tMs, bytes: yield* encodeInSteps(block) };
}

export const pack = (block: SampleBlock) => atOnce(packInSteps(block));

export const unpackInSteps = ({ bytes, channels }: PackedBlock) => decodeInSteps(bytes, channels);

export function* slicePacked(block: PackedBlock, fromRow: number, toRow: number): Steps<PackedBlock> {
  return yield* packInSteps(sliceBlock(yield* unpackInSteps(block), fromRow, toRow));
}

export const spanOf = ({ tMs }: Pick<SampleBlock, 'tMs'>) => ({ fromMs: tMs[0], toMs: tMs[tMs.length - 1] });

export const cellsIn = ({ tMs, columns }: SampleBlock) => tMs.length * (columns.length + 1);

/** In equal parts, as few as may be. */
export function partsOf(block: SampleBlock, most: { cells: number; rows: number }): SampleBlock[] {
  const rows = block.tMs.length;
  const rowsEach = Math.ceil(rows / Math.ceil(Math.max(cellsIn(block) / most.cells, rows / most.rows)));
  return range(0, rows, rowsEach).map((from) => sliceBlock(block, from, from + rowsEach));
}

export const packInChunks = (block: SampleBlock) => mapInSteps(partsOf(block, LARGEST_CHUNK), packInSteps);
