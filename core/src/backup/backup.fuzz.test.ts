import { encode } from '@msgpack/msgpack';
import * as fc from 'fast-check';
import { isDeepStrictEqual } from 'node:util';
import { expect, test } from 'vitest';
import { UserError } from '../base/errors.ts';
import { valuesIn } from './messagePack.ts';
import { restoreBackup } from './restore.ts';
import { backupBytes, fileOf, newPhone, rowCount, usedPhone } from './testing/phones.ts';

test('a backup with any bytes changed, added or cut is restored whole or refused with nothing left behind', async () => {
  const whole = await backupBytes(await usedPhone());
  const damage = [fc.nat(whole.length), fc.nat(40), fc.uint8Array({ maxLength: 12 })];
  let phone = await newPhone();
  await fc.assert(
    fc.asyncProperty(...damage, async (at, cut, added) => {
      const spoiled = Buffer.concat([whole.subarray(0, at), added, whole.subarray(at + cut)]);
      const error = await restoreBackup(fileOf(spoiled), phone).then(
        () => undefined,
        (thrown) => thrown,
      );
      if (error) {
        expect(error).toBeInstanceOf(UserError);
        expect(await rowCount(phone)).toBe(0);
      } else {
        expect([...(await phone.sessions.traces('race', ['OilPress']))[0].values]).toEqual([58.1, 57.4]);
        phone = await newPhone();
      }
    }),
  );
});

test('whatever the library packs is measured rightly, wherever the pieces are cut', () => {
  const long = fc.constantFrom(16, 32, 256, 65_536).chain((length) =>
    fc.constantFrom('a'.repeat(length), new Uint8Array(length), Array(Math.min(length, 256)).fill(-1), {
      ...Array(16).fill(0),
    }),
  );
  const plain = fc.oneof(
    fc.maxSafeInteger(),
    fc.integer(),
    fc.integer({ min: -300, max: 300 }),
    fc.float({ min: 0 }),
    fc.boolean(),
    fc.constant(null),
    fc.string(),
    long,
  );
  return fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(plain, fc.array(fc.record({ a: plain })))),
      fc.integer({ min: 9, max: 200 }),
      async (values, pieceBytes) => {
        const file = fileOf(Buffer.concat(values.map((value) => encode(value))), pieceBytes);
        const read = await Array.fromAsync(valuesIn(file.read(), { values: 1e5, bytes: 1e7 }));
        expect(isDeepStrictEqual(read, structuredClone(values))).toBe(true);
      },
    ),
  );
});
