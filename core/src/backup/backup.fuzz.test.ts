import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { UserError } from '../base/errors.ts';
import { restoreBackup } from './restore.ts';
import { backupBytes, fileOf, newPhone, rowCount, usedPhone } from './testing/phones.ts';

test('a backup with any bytes changed, added or cut is restored whole or refused with nothing left behind', async () => {
  const whole = await backupBytes(await usedPhone());
  const damage = [fc.nat(whole.length), fc.nat(40), fc.uint8Array({ maxLength: 12 })];
  let phone = await newPhone();
  await fc.assert(
    fc.asyncProperty(...damage, async (at, cut, added) => {
      const spoiled = Buffer.concat([whole.subarray(0, at), added, whole.subarray(at + cut)]);
      const error = await restoreBackup(fileOf(spoiled), phone).catch((thrown) => thrown);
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
