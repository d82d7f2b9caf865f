import CRC32 from 'crc-32';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { channel } from '../../../../test/support/testCar.ts';
import { UserError } from '../../base/errors.ts';
import { BitWriter } from './bits.ts';
import { decodeBlock, encodeBlock, MOST_BLOCK_CELLS } from './blockCodec.ts';

const blockOf = (tMs, ...columns) => ({
  channels: columns.map((_, index) => channel(`c${index}`)),
  tMs: Float64Array.from(tMs),
  columns: columns.map((column) => Float64Array.from(column, (value) => value + 0)),
});

const decimal = (digits) => fc.tuple(digits, fc.nat(9)).map(([whole, decimals]) => Number(`${whole}e-${decimals}`));
const kindsOfValue = [
  fc.nat(3),
  fc.integer(),
  decimal(fc.integer({ min: -999, max: 999 })),
  decimal(fc.integer()),
  fc.maxSafeInteger().map((value) => Math.trunc(value / 16)),
  fc.double(),
];
const blocks = fc.nat(150).chain((length) => {
  const column = (value) => fc.array(value, { minLength: length, maxLength: length });
  const columns = kindsOfValue.flatMap((value) => [column(value), column(fc.oneof(value, fc.constant(NaN)))]);
  return fc.tuple(column(fc.nat()), fc.array(fc.oneof(...columns), { maxLength: 5 })).map(([tMs, values]) =>
    blockOf(
      tMs.sort((a, b) => a - b),
      ...values,
    ),
  );
});

test('any block comes back exactly, whole or one channel at a time', () => {
  return fc.assert(
    fc.property(blocks, (block) => {
      const bytes = encodeBlock(block);
      expect(decodeBlock(bytes, block.channels)).toEqual(block);
      expect(decodeBlock(bytes, block.channels, ['c2']).columns).toEqual(block.columns.slice(2, 3));
    }),
  );
});

test('one odd value among plain ones comes back exactly, wherever it is', () => {
  return fc.assert(
    fc.property(fc.oneof(...kindsOfValue, fc.maxSafeInteger()), fc.nat(299), fc.nat(9), (odd, at, slope) => {
      const rows = Array.from({ length: 300 }, (_, row) => row);
      const block = blockOf(rows, rows.map((row) => (slope * row) / 10).with(at, odd), rows);
      expect(decodeBlock(encodeBlock(block), block.channels)).toEqual(block);
    }),
  );
});

test('no digit is lost, whatever precision the channel declares', () => {
  const block = blockOf([0, 1, 2], [0, 1429743708106, 1429743708146], [3735928559, 0, -1], [1, 1.5, -122.46170812]);
  expect(decodeBlock(encodeBlock(block), block.channels)).toEqual(block);
});

test('any flipped bit is noticed', () => {
  return fc.assert(
    fc.property(blocks, fc.nat(), (block, bit) => {
      const bytes = encodeBlock(block);
      bytes[(bit >> 3) % bytes.length] ^= 1 << (bit & 7);
      expect(() => decodeBlock(bytes, block.channels)).toThrow(UserError);
    }),
  );
});

test('hostile bytes with a true checksum give a sound block or a clear error', () => {
  return fc.assert(
    fc.property(blocks, fc.array(fc.tuple(fc.nat(), fc.nat(255))), fc.nat(20), (block, edits, cut) => {
      const whole = encodeBlock(block);
      const bytes = whole.slice(0, Math.max(4, whole.length - cut));
      for (const [at, value] of edits) bytes[at % bytes.length] = value;
      new DataView(bytes.buffer).setInt32(bytes.length - 4, CRC32.buf(bytes.subarray(0, -4)), true);
      let decoded;
      try {
        decoded = decodeBlock(bytes, block.channels);
      } catch (error) {
        return void expect(error).toBeInstanceOf(UserError);
      }
      expect(decoded.tMs).toEqual(decoded.tMs.toSorted());
      for (const column of decoded.columns) expect(column).toHaveLength(decoded.tMs.length);
    }),
  );
});

test('a block at the size limit unpacks, and a few bytes that claim more are refused', () => {
  expect(decodeBlock(encodeBlock(blockOf(new Float64Array(MOST_BLOCK_CELLS))), []).tMs).toHaveLength(MOST_BLOCK_CELLS);
  const bomb = new BitWriter();
  bomb.field(1, 8);
  for (const count of [MOST_BLOCK_CELLS + 1, 0, 0]) bomb.whole(count);
  bomb.field(0b11_0000, 12);
  expect(() => decodeBlock(bomb.finish(CRC32.buf), [])).toThrow(UserError);
});

test('bytes stored by the first release still unpack', () => {
  const stored =
    'AYcxJICAAUBjGtOYxjSmMY1pTGMa0whGMYpRjGIUoxjFKEYxipGIUUwYAgIA/z+ACwEJAAAAgSoApQZ1TwAAHgAAAEoAjBRVIiNJRvWVAgtJMurnyvMlyaiALO6WJKOGFQ4AAAABQyD8ASAk79vq/f//BwkAAAA/GC1EVPshCUABAAAAAN2E0RQ=';
  const tMs = Array.from({ length: 70 }, (_, row) => row * 20 + (row % 3));
  const block = blockOf(
    tMs,
    tMs.map((atMs) => 1782043200000 + atMs),
    tMs.map((atMs, row) => (row % 5 ? NaN : (atMs * atMs) / 100)),
    tMs.map((_, row) => (row < 40 ? -3 : 3735928559)),
    tMs.map((_, row) => (row === 9 ? Math.PI : NaN)),
    tMs.map(() => NaN),
  );
  expect(decodeBlock(Buffer.from(stored, 'base64'), block.channels)).toEqual(block);
});
