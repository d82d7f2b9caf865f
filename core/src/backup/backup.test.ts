import { encode } from '@msgpack/msgpack';
import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { expect, test } from 'vitest';
import { sessionGaps } from '../sessions/gaps.ts';
import { encodeBlock } from '../sessions/packing/blockCodec.ts';
import { restoreBackup } from './restore.ts';
import {
  backupBytes,
  craftedBackup,
  fileOf,
  GAP,
  newPhone,
  oilBlock,
  rowCount,
  team,
  usedPhone,
} from './testing/phones.ts';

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

test.for([
  ['arrays', [0x91]],
  ['pairs', [0x92, 0x00]],
  ['maps', [0x81, 0xa1, 0x61]],
  ['4 GB blobs', [0xc6, 0xff, 0xff, 0xff, 0xff]],
])('a header and 30 MB of %s are refused at the first piece', async ([, pattern]) => {
  const bytes = Buffer.concat([
    encode(['Race Telemetry Dashboard backup', 1]),
    Buffer.alloc(30e6, Buffer.from(pattern)),
  ]);
  const progress = [];
  const restoring = restoreBackup(fileOf(bytes), await newPhone(), { onProgress: (share) => progress.push(share) });
  await expect(restoring).rejects.toThrow('season.rtdbackup is damaged');
  expect(progress).toEqual([]);
});

const setting = (json, owner = '') => ({
  kind: 'entries',
  owner,
  rows: [{ kind: 'preferences', id: 'team', json, revision: 2e12 }],
});
const sessionPart = (id) => ({
  kind: 'session',
  session: { id, source: 'live', status: 'complete', startedUtcMs: 1, updatedUtcMs: 1, startMs: 0, endMs: 200 },
});
const samplesPart = (tMs) => ({ kind: 'samples', bytes: encodeBlock(oilBlock([tMs], [50])) });
const oilList = { kind: 'channels', channels: oilBlock([], []).channels };

test.for([
  ['30 MB of nested arrays', () => [Buffer.alloc(30e6, 0x91)]],
  ['30 million empty maps', () => [Buffer.concat([Buffer.from('dd01c9c380', 'hex'), Buffer.alloc(30e6, 0x80)])]],
  ['bytes after a value', () => [Buffer.concat([encode(setting('""')), Buffer.of(0)])]],
  ['half a value', () => [encode(setting('""')).subarray(0, 20)]],
  ['a setting of nested arrays', () => [setting('['.repeat(30e6))]],
  ['a setting of 10 million objects', () => [setting(`[${'{},'.repeat(10e6)}{}]`)]],
  ['samples out of order', () => [sessionPart('race'), oilList, samplesPart(200), samplesPart(100)]],
  ["a session with the device's own id", () => [sessionPart('device'), setting('"Theirs"', 'device')]],
])('a backup with right checksums and %s is refused', async ([, parts]) => {
  const phone = await newPhone();
  await expect(restoreBackup(craftedBackup(2, ...parts()), phone)).rejects.toMatchObject({ name: 'UserError' });
  expect(await rowCount(phone)).toBe(0);
});

test('brackets in text are not taken for nesting', async () => {
  const [phone, text] = [await newPhone(), `\\"${'['.repeat(500)}`];
  await restoreBackup(craftedBackup(2, setting(JSON.stringify(text))), phone);
  expect(phone.preferences.get(team)).toBe(text);
});
