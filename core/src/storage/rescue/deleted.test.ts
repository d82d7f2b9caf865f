import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { once, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { testClock } from '../../../../test/support/testClock.ts';
import { oilBlock } from '../../backup/testing/phones.ts';
import { podiumOnPreference } from '../../podium/podium.ts';
import { encodeBlock } from '../../sessions/packing/blockCodec.ts';
import { OVAL_LINES } from '../../timing/testing/drives.ts';
import { ownTracks } from '../../tracks/library.ts';
import { bareTrack } from '../../tracks/track.ts';
import { configure, migrate, PAGE_BYTES } from '../migrate.ts';
import { MIGRATIONS } from '../migrations/index.ts';
import { FIRST_FILE, testDisk } from '../testing/disks.ts';
import { carOn, heldBy, recordSeason } from '../testing/season.ts';

const SECTOR = 4096;
const KEPT = range(1, 12).map((number) => `session${number}`);
const season = once(() => recordSeason(testDisk()));
const aDayLater = async () => testClock((await season()).utcMs + 86_400_000);

/**
 * The first release left a table's first rows in its root page once they had outgrown it. Here each table has, and only
 * then are a session and a track deleted, and Podium switched off.
 */
const firstRelease = once(async () => {
  const disk = testDisk();
  const sql = nodeSqlite(disk.pathOf(FIRST_FILE));
  await configure(sql, 'writeAhead');
  await sql.exec('PRAGMA secure_delete = OFF; PRAGMA synchronous = OFF');
  await migrate(sql, 0, MIGRATIONS.slice(0, 2));
  const insert = (table, ...values) => sql.run(`INSERT INTO ${table} VALUES (${values.map(() => '?')})`, ...values);
  const padded = (value) => JSON.stringify(value).padEnd(4000);

  for (const key of ['wizardDone', 'streamingEnabled'])
    await insert('documents', '', 'preferences', key, JSON.stringify({ key, value: true }));
  await insert('documents', '', 'ownTracks', 'own:a', padded({ ...bareTrack('line', OVAL_LINES), id: 'own:a' }));
  const block = oilBlock(
    range(1500),
    range(1500).map((row) => Math.imul(row, 0x9e3779b1 + 2 * row * row) >>> 8),
  );
  for (const id of KEPT.toSpliced(3, 0, 'deleted')) {
    const dates = { startMs: 0, endMs: 1499, startedUtcMs: 1, updatedUtcMs: 1 };
    await insert('sessions', id, 0, padded({ source: 'imported', status: 'complete', name: id, notes: '', ...dates }));
    await insert('layouts', id, 0, padded(block.channels));
    await insert('chunks', id, 0, 1499, 1500, 0, encodeBlock(block));
    await insert('documents', '', 'importedFiles', id, padded({}));
  }

  await sql.exec(`
    DELETE FROM chunks WHERE session_id = 'deleted'; DELETE FROM layouts WHERE session_id = 'deleted';
    DELETE FROM sessions WHERE id = 'deleted'; DELETE FROM documents WHERE collection = 'ownTracks';
    UPDATE documents SET json = replace(json, 'true', 'false') WHERE id = 'streamingEnabled'`);
  const pages = await sql.all('SELECT name, pageno AS page, pagetype AS type FROM dbstat');
  sql.close();
  return { bytes: disk.files()[FIRST_FILE], pages };
});

async function withRootHeadless(table) {
  const { bytes, pages } = await firstRelease();
  const at = (pages.find(({ name, type }) => name === table && type === 'internal').page - 1) * PAGE_BYTES;
  return Buffer.from(bytes).fill(0, at, at + SECTOR);
}

test.for(['sessions', 'layouts', 'chunks', 'documents'])(
  'old rows in the root page of %s bring back nothing that was deleted',
  async (table) => {
    const car = await carOn(testDisk({ [FIRST_FILE]: await withRootHeadless(table) }));
    expect((await car.rescued()).sessionCount).toBe(KEPT.length);
    const held = Object.values(await heldBy(car));
    expect(held.map(({ name, rows }) => `${name} ${rows.size}`).sort()).toEqual(KEPT.map((id) => `${id} 1500`).sort());
    expect(await car.entries.of(ownTracks).all()).toEqual([]);
  },
);

test('where the switch for Podium is lost, an old copy of it does not turn it on again', async () => {
  const bytes = await withRootHeadless('documents');
  const at = bytes.indexOf('"streamingEnabled","value":false');
  bytes.fill(0, at - (at % PAGE_BYTES), at - (at % PAGE_BYTES) + PAGE_BYTES);
  const car = await carOn(testDisk({ [FIRST_FILE]: bytes }));
  expect((await car.rescued()).losses).toContainEqual(expect.objectContaining({ id: '' }));
  expect(car.preferences.get(podiumOnPreference)).toBe(false);
});

test('a session that was deleted just before the damage is neither brought back nor counted', async () => {
  const before = await carOn(testDisk({ [FIRST_FILE]: (await season()).bytes }), await aDayLater());
  await before.sessions.remove((await before.sessions.list())[1].id);
  await before.database.exec('PRAGMA wal_checkpoint(TRUNCATE)');
  const car = await carOn(testDisk({ [FIRST_FILE]: before.disk.files()[FIRST_FILE].fill(0, 0, SECTOR) }));
  expect((await car.rescued()).sessionCount).toBe(2);
  expect(await heldBy(car)).toEqual(await heldBy(before));
});

test('a session that is set aside stays so through a rescue, and comes back whole', async () => {
  const { bytes, held } = await season();
  const before = await carOn(testDisk({ [FIRST_FILE]: bytes }), await aDayLater());
  const [, { id }] = await before.sessions.list();
  await before.sessions.setAside(id);
  await before.database.exec('PRAGMA wal_checkpoint(TRUNCATE)');
  const car = await carOn(testDisk({ [FIRST_FILE]: before.disk.files()[FIRST_FILE].fill(0, 0, SECTOR) }));
  expect(await car.rescued()).toMatchObject({ phase: 'done', sessionCount: 2 });
  expect(await car.sessions.restore(id)).toBe(true);
  expect(await heldBy(car)).toEqual(held);
});

test('a rescue that lacks room for every session goes on once those that are not wanted are deleted', async () => {
  const { bytes, held, blobs } = await season();
  const [wanted, ...unwanted] = Object.keys(held).reverse();
  const disk = testDisk({ [FIRST_FILE]: Buffer.from(bytes).fill(0, 0, SECTOR) });
  const itsBytes = Buffer.concat(blobs.filter(({ id }) => id === wanted).map((blob) => blob.bytes)).length;
  await disk.limitTo(undefined, 1.1 * itsBytes);
  const car = await carOn(disk, await aDayLater());
  expect(await car.rescued()).toMatchObject({ phase: 'stalled', problem: 'full' });

  for (const id of unwanted) await car.sessions.remove(id).then(() => car.sessions.purge(id));
  await car.clock.advance(11_000);
  expect(await car.rescued()).toMatchObject({ phase: 'done', sessionCount: 1, losses: [] });
  expect(await heldBy(car)).toEqual({ [wanted]: held[wanted] });
});
