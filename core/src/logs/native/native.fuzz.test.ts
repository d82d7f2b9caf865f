import * as fc from 'fast-check';
import { deflateSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { UserError } from '../../base/errors.ts';
import { channelSchema } from '../../channels/channel.ts';
import { fileOf, readAll } from '../testing/logs.ts';
import { readMarkers } from './motec/laps.ts';
import { aim, LD_RECORDS_AT, ldxFile, numbers, smallLd, videoBytes, xrkFile } from './testing/files.ts';

const TROUBLE = [
  [0, 0, 0, 0],
  [255, 255, 255, 255],
  [255, 255, 255, 127],
  [127, 255],
  [0, 128],
  [1],
  [0],
  [0xe2, 6, 0, 0],
];
const someBytes = fc.oneof(fc.constantFrom(...TROUBLE), fc.array(fc.nat(255), { maxLength: 6 }));
const damage = fc.record({
  patches: fc.array(fc.tuple(fc.nat(), someBytes), { maxLength: 5 }),
  keptShare: fc.oneof(fc.constant(1), fc.constant(1), fc.double({ min: 0.5, max: 1, noNaN: true })),
});

/** Damage falls from `from` on, so that it is not spent on padding. */
function damaged(whole, { patches, keptShare }, from = 0) {
  const bytes = Buffer.from(whole);
  for (const [at, patch] of patches) Buffer.from(patch).copy(bytes, from + (at % (bytes.length - from)));
  return bytes.subarray(0, from + Math.ceil(keptShare * (bytes.length - from)));
}

function m1File() {
  const bytes = smallLd();
  bytes.write('M1\0', 74);
  for (const field of [116, 120]) bytes.writeUInt32LE(LD_RECORDS_AT, LD_RECORDS_AT + field);
  return bytes;
}

/** Damage under a right checksum, which reaches what reads each kind of message. */
function forgedXrk(how) {
  const whole = xrkFile();
  const forged = ['CHS', 'GRP', 'TRK', 'GPS', 'LAP'].map((tag) => {
    const at = whole.indexOf(`<h${tag}`);
    return aim.tagged(tag, damaged(whole.subarray(at + 12, at + 12 + whole.readUInt32LE(at + 6)), how));
  });
  const expansion = [8, 2, 6].map((kind) => [
    40,
    99,
    0,
    4,
    0,
    0x84,
    kind,
    ...(kind === 2 ? [] : numbers.i32(9000)),
    ...Buffer.alloc(kind === 8 ? 4 : 2),
    41,
  ]);
  return Buffer.concat([aim.tagged('CNF', forged), whole, damaged(expansion.flat(), how)]);
}

const MAKERS = {
  xrk: (how) => damaged(xrkFile(), how),
  'forged xrk': forgedXrk,
  xrz: (how) => deflateSync(damaged(xrkFile(), how)),
  'packed xrz': (how) => damaged(deflateSync(xrkFile(), { level: 0 }), how),
  ld: (how) => damaged(smallLd(), how, LD_RECORDS_AT),
  'M1 ld': (how) => damaged(m1File(), how, LD_RECORDS_AT),
  'ld header': (how) => damaged(smallLd(), { ...how, patches: how.patches.map(([at, patch]) => [at % 240, patch]) }),
  video: async (how) => damaged(await videoBytes({ isIndexFirst: true, pictureBytes: 0 }), how),
};

test.for(Object.keys(MAKERS))('a damaged %s reads soundly or is refused', async (kind) => {
  let read = 0;
  await fc.assert(
    fc.asyncProperty(damage, async (how) => {
      const log = await readAll(await MAKERS[kind](how)).catch((error) =>
        error instanceof UserError ? null : Promise.reject(error),
      );
      if (!log) return;
      read++;
      const { tMs, channels, values, hints } = log;
      expect(tMs.every((atMs, row) => Number.isSafeInteger(atMs) && atMs >= (tMs[row - 1] ?? 0))).toBe(true);
      expect(
        Object.values(values)
          .flat()
          .every((value) => value === null || Number.isFinite(value)),
      ).toBe(true);
      expect(hints.crossingsMs.every(Number.isFinite)).toBe(true);
      channelSchema.array().parse(channels);
    }),
  );
  expect(read).toBeGreaterThan(10);
});

test('a damaged .ldx gives beacons in order, or none', () =>
  fc.assert(
    fc.asyncProperty(damage, async (how) => {
      const markersMs = (await readMarkers(fileOf(damaged(ldxFile(1, 62.5, 125), how)))) ?? [];
      expect(markersMs.every((atMs, index) => Number.isFinite(atMs) && atMs > (markersMs[index - 1] ?? -1))).toBe(true);
    }),
  ));
