import { once } from 'es-toolkit';
import { expect, test } from 'vitest';
import { FIRST_FILE, testDisk } from '../storage/testing/disks.ts';
import { carOn, heldBy, recordSeason } from '../storage/testing/season.ts';
import { previewRestore, restoreBackup } from './restore.ts';
import { backupBytes, fileOf } from './testing/phones.ts';

const season = once(() => recordSeason(testDisk()));
const seasonsDisk = async () => testDisk({ [FIRST_FILE]: (await season()).bytes });
const backup = once(async () => fileOf(await backupBytes(await carOn(await seasonsDisk())), 50_000));

test('where storage cannot be opened, no empty backup passes for the season, and no restore is promised', async () => {
  const open = () => Promise.reject(new Error('unable to open database file'));
  const car = await carOn({ ...(await seasonsDisk()), open });
  await expect(backupBytes(car)).rejects.toThrow('running without storage');
  await expect(previewRestore(await backup(), car)).rejects.toThrow('running without storage');
  await expect(restoreBackup(await backup(), car)).rejects.toThrow('running without storage');
});

test('a restore that fills the disk says so, gives the room back, and works once there is more', async () => {
  const car = await carOn(testDisk());
  await car.disk.limitTo(18);
  await expect(restoreBackup(await backup(), car)).rejects.toThrow('Storage is full');
  expect(await car.database.all('SELECT 1 FROM sessions UNION ALL SELECT 1 FROM chunks')).toEqual([]);

  await car.disk.limitTo();
  await restoreBackup(await backup(), car);
  expect(await heldBy(car)).toEqual((await season()).held);
});
