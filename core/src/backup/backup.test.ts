import { encode } from '@msgpack/msgpack';
import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { expect, test } from 'vitest';
import { sessionGaps } from '../sessions/gaps.ts';
import { restoreBackup } from './restore.ts';
import { backupBytes, fileOf, GAP, newPhone, oilBlock, rowCount, team, usedPhone } from './testing/phones.ts';

async function samplesIn(phone) {
  const traces = await phone.sessions.traces('race', ['OilPress', 'RPM']);
  return traces.map(({ tMs, values }) => [[...tMs], [...values]]);
}

test("a backup moves sessions and settings to a new phone, and keeps that phone's own sessions", async () => {
  const sql = nodeSqlite();
  const phone = await newPhone(sql);
  await phone.sessions.create({ name: 'Shakedown', source: 'live', status: 'complete', startMs: 0, startedUtcMs: 2 });
  await restoreBackup(fileOf(await backupBytes(await usedPhone())), phone);

  const restarted = await newPhone(sql);
  expect(await restarted.sessions.list()).toMatchObject([
    { name: 'Shakedown' },
    { name: 'Sunday', status: 'complete', endMs: 5000 },
  ]);
  expect(await samplesIn(restarted)).toEqual([
    [
      [0, 200],
      [58.1, 57.4],
    ],
    [[5000], [6400]],
  ]);
  expect(await restarted.documents.of(sessionGaps, 'race').all()).toEqual([GAP]);
  expect(restarted.preferences.get(team)).toBe('Late Apex');
});

test('a later backup of the same race adds its second half, and an earlier one takes nothing away', async () => {
  const car = await usedPhone();
  const halfway = await backupBytes(car);
  await car.sessions.append('race', oilBlock([6000], [41]));
  const laptop = await newPhone();
  for (const bytes of [halfway, await backupBytes(car), halfway]) await restoreBackup(fileOf(bytes), laptop);
  expect(await laptop.sessions.list()).toMatchObject([{ endMs: 6000 }]);
  expect((await samplesIn(laptop))[0]).toEqual([
    [0, 200, 6000],
    [58.1, 57.4, 41],
  ]);
});

test.for([
  ['an empty file', () => Buffer.from(''), /not a backup/],
  ['a log', () => Buffer.from('"Interval"|"ms"|0|0|1\n100\n'), /not a backup/],
  ['a backup cut short', (whole) => whole.subarray(0, -3), /cut short/],
  ['a backup from a newer app', () => encode(['Race Telemetry Dashboard backup', 3]), /newer version/],
])('restoring %s names the cause and leaves nothing behind', async ([, spoil, cause]) => {
  const phone = await newPhone();
  await expect(restoreBackup(fileOf(spoil(await backupBytes(await usedPhone()))), phone)).rejects.toThrow(cause);
  expect(await rowCount(phone)).toBe(0);
});

test('a cancelled restore leaves nothing behind', async () => {
  const phone = await newPhone();
  const cancel = new AbortController();
  const job = { signal: cancel.signal, onProgress: (fraction) => fraction > 0.7 && cancel.abort() };
  await expect(restoreBackup(fileOf(await backupBytes(await usedPhone())), phone, job)).rejects.toThrow('Cancelled');
  expect(await rowCount(phone)).toBe(0);
});
