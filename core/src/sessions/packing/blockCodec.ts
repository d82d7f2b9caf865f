import CRC32 from 'crc-32';
import { attempt } from 'es-toolkit';
import { UserError } from '../../base/errors.ts';
import { atOnce, type Steps } from '../../base/steps.ts';
import { channelsNamed } from '../../channels/blocks.ts';
import type { Channel } from '../../channels/channel.ts';
import type { SampleBlock } from '../../channels/sample.ts';
import { BitReader, BitWriter, DamagedBlock } from './bits.ts';
import { readSeries, writeSeries } from './seriesCodec.ts';

// The order of these bytes is permanent, and is described in docs/reference/storage.md.
const VERSION = 1;
/** Rows × (channels + 1). Unpacked, that is 8 MB. */
export const MOST_BLOCK_CELLS = 1_000_000;
/** A shorter block is not worth the bytes that let a reader step over a channel. */
const SKIPPABLE_FROM_ROWS = 64;

/** The rows in which a channel has values. Channels of one rate share one. */
interface Pattern {
  rows: Int32Array;
  tMs: Float64Array;
}

const EVERY_ROW = 1;

const checksumOf = (bytes: Uint8Array) => CRC32.buf(bytes);
/** Used again, which spares a long import much garbage. */
const idleWriters: BitWriter[] = [];
const bitsToCount = (count: number) => 32 - Math.clz32(count - 1);

function patternOf(rows: Int32Array, blockMs: Float64Array): Pattern {
  const tMs = new Float64Array(rows.length);
  for (let index = 0; index < rows.length; index++) tMs[index] = blockMs[rows[index]];
  return { rows, tMs };
}

/** No row and every row, which are never spelled out. */
function givenPatterns(tMs: Float64Array): Pattern[] {
  const rows = new Int32Array(tMs.length);
  for (let row = 0; row < rows.length; row++) rows[row] = row;
  return [patternOf(new Int32Array(0), tMs), { rows, tMs }];
}

/** Keeps every value exactly, and times to the whole millisecond. The channel list itself is not in the bytes. */
export const encodeBlock = (block: SampleBlock) => atOnce(encodeInSteps(block));

export function* encodeInSteps({ tMs: givenMs, columns }: SampleBlock): Steps<Uint8Array> {
  if (givenMs.length * (columns.length + 1) > MOST_BLOCK_CELLS) throw new RangeError('Too many samples for one block.');
  const tMs = givenMs.map(Math.round);
  const patterns = givenPatterns(tMs);
  const scratchRows = new Int32Array(tMs.length);
  const patternIndexes: number[] = [];
  for (const column of columns) {
    const hasBlanks = column.includes(NaN);
    patternIndexes.push(hasBlanks ? findPattern(rowsWithValues(column, scratchRows), patterns, tMs) : EVERY_ROW);
    if (hasBlanks) yield;
  }

  const bits = idleWriters.pop()?.rewind() ?? new BitWriter();
  bits.field(VERSION, 8);
  for (const count of [tMs.length, columns.length, patterns.length - 2]) bits.whole(count);
  if (tMs.length > 0) writeSeries(bits, tMs);
  for (const { rows } of patterns.slice(2)) {
    bits.whole(rows.length);
    writeSeries(bits, new Float64Array(rows));
    yield;
  }

  const scratch = new Float64Array(tMs.length);
  for (let index = 0; index < columns.length; index++) {
    const { rows, tMs: valueMs } = patterns[patternIndexes[index]];
    function write() {
      bits.field(patternIndexes[index], bitsToCount(patterns.length));
      if (rows.length > 0) writeSeries(bits, gather(columns[index], rows, scratch), valueMs);
    }
    bits.reserve(0);
    if (tMs.length < SKIPPABLE_FROM_ROWS) write();
    else bits.section(write);
    yield;
  }
  idleWriters.push(bits);
  return bits.finish(checksumOf);
}

function readHead(bytes: Uint8Array, channels?: readonly Channel[], isKnownSound = false) {
  const bits = new BitReader(bytes, isKnownSound ? undefined : checksumOf);
  if (bits.field(8) !== VERSION) throw new UserError('These samples were packed by a newer version of the app.');
  const [rowCount, columnCount, patternCount] = [bits.whole(), bits.whole(), bits.whole()];
  if ((channels && columnCount !== channels.length) || patternCount > columnCount) throw new DamagedBlock();
  if (rowCount * (columnCount + 1) > MOST_BLOCK_CELLS) throw new DamagedBlock();
  return {
    bits,
    rowCount,
    columnCount,
    patternCount,
    tMs: rowCount > 0 ? readRising(bits, rowCount, 0) : new Float64Array(0),
  };
}

export const decodeTimes = (bytes: Uint8Array, channels: readonly Channel[], isKnownSound: boolean) =>
  readHead(bytes, channels, isKnownSound).tMs;

/** What a block tells without its channel list. Nothing, unless it is sound and has rows. */
export function extentOf(bytes: unknown) {
  const [, head] = attempt(() => readHead(bytes as Uint8Array));
  if (!head?.rowCount) return undefined;
  const { rowCount, columnCount, tMs } = head;
  return { rowCount, channelCount: columnCount, fromMs: tMs[0], toMs: tMs[rowCount - 1] };
}

/** `channels` are those it was packed with. With `names`, only those of them are unpacked, in that order. */
export const decodeBlock = (...block: Parameters<typeof decodeInSteps>) => atOnce(decodeInSteps(...block));

export function* decodeInSteps(
  bytes: Uint8Array,
  channels: readonly Channel[],
  names?: readonly string[],
): Steps<SampleBlock> {
  const { bits, rowCount, patternCount, tMs } = readHead(bytes, channels);
  const patterns = givenPatterns(tMs);
  while (patterns.length < patternCount + 2) {
    const count = bits.whole();
    if (count === 0 || count > rowCount) throw new DamagedBlock();
    const rows = readRising(bits, count, 1);
    if (rows[0] < 0 || rows[count - 1] >= rowCount) throw new DamagedBlock();
    patterns.push(patternOf(new Int32Array(rows), tMs));
    yield;
  }

  const wanted = names ? channelsNamed(channels, names) : channels;
  const columns = new Map<Channel, Float64Array>();
  for (const channel of channels) {
    function read() {
      const pattern = patterns[bits.field(bitsToCount(patterns.length))];
      if (!pattern) throw new DamagedBlock();
      columns.set(channel, readColumn(bits, pattern, rowCount));
    }
    if (rowCount < SKIPPABLE_FROM_ROWS) read();
    else bits.section(!names || wanted.includes(channel) ? read : undefined);
    if (columns.has(channel)) yield;
  }
  return { channels: wanted, tMs, columns: wanted.map((channel) => columns.get(channel)!) };
}

function rowsWithValues(column: Float64Array, scratch: Int32Array) {
  let count = 0;
  const lowest = -Infinity;
  for (let row = 0, end = column.length; row < end; row++) if (lowest <= column[row]) scratch[count++] = row;
  return scratch.subarray(0, count);
}

/** Adds the pattern if it is new. */
function findPattern(rows: Int32Array, patterns: Pattern[], tMs: Float64Array) {
  const known = patterns.findIndex((pattern) => areSame(pattern.rows, rows));
  return known >= 0 ? known : patterns.push(patternOf(rows.slice(), tMs)) - 1;
}

function areSame(some: Int32Array, others: Int32Array) {
  if (some.length !== others.length) return false;
  for (let index = some.length - 1; index >= 0; index--) if (some[index] !== others[index]) return false;
  return true;
}

function gather(column: Float64Array, rows: Int32Array, scratch: Float64Array) {
  if (rows.length === column.length) return column;
  for (let index = 0, end = rows.length; index < end; index++) scratch[index] = column[rows[index]];
  return scratch.subarray(0, rows.length);
}

function readRising(bits: BitReader, count: number, leastStep: number) {
  const values = readSeries(bits, count);
  for (let index = 0, least = -Infinity; index < count; least = values[index++] + leastStep) {
    if (!Number.isSafeInteger(values[index]) || values[index] < least) throw new DamagedBlock();
  }
  return values;
}

function readColumn(bits: BitReader, { rows, tMs }: Pattern, rowCount: number) {
  const values = rows.length > 0 ? readSeries(bits, rows.length, tMs) : new Float64Array(0);
  if (rows.length === rowCount) return values;
  const column = new Float64Array(rowCount).fill(NaN);
  for (let index = 0; index < rows.length; index++) column[rows[index]] = values[index];
  return column;
}
