import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { mapValues, once, range, sumBy } from 'es-toolkit';
import { closeSync, openSync, writeSync } from 'node:fs';
import { expect, test } from 'vitest';
import { testClock } from '../../../../test/support/testClock.ts';
import { rulesPreference } from '../../alarms/rule.ts';
import { restoreBackup } from '../../backup/restore.ts';
import { backupBytes, fileOf } from '../../backup/testing/phones.ts';
import { ovalDrive } from '../../timing/testing/drives.ts';
import { deleteAll } from '../deleteAll.ts';
import { openDatabase } from '../migrate.ts';
import { FIRST_FILE, testDisk } from '../testing/disks.ts';
import { carOn, CHANNELS, heldBy, HOT, recordSeason, SEASON } from '../testing/season.ts';
import { describeLosses, describeLossesNow } from './outcome.ts';
import { SHAPES } from './rows.ts';

const PAGE = 32_768;
const season = once(() => recordSeason(testDisk()));
const named = (held, wanted) => Object.values(held).find(({ name }) => name === wanted);
const idOf = async (wanted) => Object.entries((await season()).held).find(([, { name }]) => name === wanted)[0];
const secondsAfterKill = async (seconds) => testClock((await season()).utcMs + 1000 * seconds);

async function diskWithout(isLost) {
  const { bytes, pages } = await season();
  const left = Buffer.from(bytes);
  for (const { page } of pages.filter(isLost)) left.fill(0, (page - 1) * PAGE, page * PAGE);
  return testDisk({ [FIRST_FILE]: left });
}
const withoutSchema = () => diskWithout(({ page }) => page === 1);

async function diskAfter(statement, ...values) {
  const disk = await diskWithout(() => false);
  const sql = nodeSqlite(disk.pathOf(FIRST_FILE));
  await sql.run(statement, ...values);
  sql.close();
  return disk;
}

/** Under the running app, which is then made to read it from the disk. */
async function spoilInUse({ database, disk }, condition) {
  await database.exec('PRAGMA wal_checkpoint(TRUNCATE)');
  const file = openSync(disk.pathOf(FIRST_FILE), 'r+');
  for (const { pageno } of await database.all(`SELECT pageno FROM dbstat WHERE ${condition}`)) {
    writeSync(file, Buffer.alloc(PAGE), 0, PAGE, (pageno - 1) * PAGE);
  }
  closeSync(file);
  await database.exec('PRAGMA shrink_memory');
}

test('a rescue knows every table that there is', async () => {
  const tables = await (await openDatabase(nodeSqlite())).all("SELECT name FROM sqlite_schema WHERE type = 'table'");
  expect(Object.keys(SHAPES).join(' ').split(' ')).toEqual(expect.arrayContaining(tables.map(({ name }) => name)));
});

test('with the schema, every index and the inner page of the samples gone, nothing is lost', async () => {
  const disk = await diskWithout(
    ({ name, type }) => /sqlite_|_by_/.test(name) || (name === 'chunks' && type === 'internal'),
  );
  const damaged = disk.files()[FIRST_FILE];
  const car = await carOn(disk);
  expect(await car.rescued()).toMatchObject({ sessionCount: 3, losses: [], damagedBytes: damaged.length });
  expect(await heldBy(car)).toEqual((await season()).held);
  expect(disk.files()[FIRST_FILE].equals(damaged)).toBe(true);
  expect(Buffer.concat(await Array.fromAsync((await car.keeper.damagedFile()).content)).equals(damaged)).toBe(true);

  await car.keeper.markRescueSeen();
  await car.stop();
  const later = await carOn(testDisk(disk.files()));
  expect(await later.rescued()).toMatchObject({ phase: 'done', wasSeen: true });
  await later.keeper.removeDamagedFiles();
  expect([later.disk.names(), later.keeper.rescue.get()]).toEqual([['race-telemetry-2.db'], null]);
  expect(await heldBy(later)).toEqual((await season()).held);
});

test('sessions whose rows and laps are gone come back from their samples, with their names and dates', async () => {
  const car = await carOn(await diskWithout(({ name }) => name === 'sessions' || name === 'documents'));
  const { losses } = await car.rescued();
  const held = await heldBy(car);
  for (const [name, laps] of Object.entries(SEASON)) {
    const { rows, startedUtcMs } = named((await season()).held, name);
    expect(named(held, name)).toMatchObject({ laps, rows, startedUtcMs: expect.closeTo(startedUtcMs, -4) });
  }
  expect(losses.map(describeLosses).filter((words) => /worked out again/.test(words))).toHaveLength(3);
});

test('a lost channel list is named only from sessions on both sides of it, and otherwise numbered', async () => {
  const lose = (name) =>
    idOf(name).then((id) => diskAfter("UPDATE channel_lists SET json = '' WHERE session_id = ?", id));
  const [between, first] = [await carOn(await lose('Qualifying')), await carOn(await lose('Practice'))];
  expect((await between.rescued()).losses).toMatchObject([{ lost: ['borrowedNames'] }]);
  expect(await heldBy(between)).toEqual((await season()).held);
  expect((await first.rescued()).losses).toMatchObject([{ lost: ['channelNames'] }]);
  expect(named(await heldBy(first), 'Practice')).toEqual({
    ...named((await season()).held, 'Practice'),
    channels: range(1, CHANNELS.length + 1).map((number) => `Channel ${number}`),
  });
});

test.for([
  ['sessions', `'"startMs"', '#startMs"'`],
  ['sessions', `'"status"', '"stctus"'`],
  ['channel_lists', `'"Latitude","units"', '"Latitude"-"units"'`],
  ['documents', `'"number":2,', '"number":2-'`],
  ['entries', `'"My car"', '"My car#'`],
])('a flipped bit in the JSON of %s (%s) costs no sample, lap or alarm', async ([table, change]) => {
  const car = await carOn(await diskAfter(`UPDATE ${table} SET json = replace(json, ${change})`));
  await car.rescued();
  expect(await heldBy(car)).toEqual((await season()).held);
  expect(car.preferences.get(rulesPreference)).toMatchObject([{ high: HOT.high }]);
});

test('the dash starts without reading the samples, and takes up the race once they have come', async () => {
  const disk = await diskWithout(({ page, name, type }) => page === 1 || (name === 'chunks' && type === 'internal'));
  const samplePages = (await season()).pages.filter(({ name, type }) => name === 'chunks' && type !== 'internal');
  const slowDisk = Promise.withResolvers();
  const slowly = (file) => ({
    ...file,
    async read(at, length) {
      if (samplePages.slice(1).some(({ page }) => at === (page - 1) * PAGE)) await slowDisk.promise;
      return file.read(at, length);
    },
  });
  const clock = await secondsAfterKill(5);
  const starting = carOn({ ...disk, list: async () => (await disk.list()).map(slowly) }, clock);
  await clock.advance(3000);
  const car = await starting;
  const rows = ovalDrive([30, 29]);
  await car.drive(rows, 120);
  expect([car.lapsOnDash().at(-1), car.spoken.join()]).toEqual([29, expect.stringMatching(/Alarm\. Coolant/)]);

  slowDisk.resolve();
  expect((await car.rescued()).losses).toEqual([]);
  await car.clock.advance(3000);
  const race = named(await heldBy(car), 'Race');
  expect(race.rows.size).toBe(named((await season()).held, 'Race').rows.size + rows.length);
  expect([race.laps.slice(0, 4), race.laps.at(-1)]).toEqual([SEASON.Race, 29]);
});

test('damage in the middle of a session loses nothing that the app still has in memory', async () => {
  const car = await carOn(await diskWithout(() => false), await secondsAfterKill(86_400));
  await car.rescued();
  const rows = ovalDrive([30, 31, 32, 33, 34]);
  await car.drive(rows.slice(0, 1000));
  await spoilInUse(car, "name IN ('tail_chunks', 'channel_lists', 'entries', 'sqlite_autoindex_chunks_1')");
  await car.drive(rows.slice(1000));
  expect((await car.rescued()).sessionCount).toBe(4);
  const { id } = car.recorder.state.get().session;
  await car.stop();

  const later = await carOn(testDisk(car.disk.files()));
  const { laps, channels, rows: kept, damaged } = (await heldBy(later))[id];
  expect([laps, kept.size, damaged]).toEqual([[30, 31, 32, 33, 34], rows.length, []]);
  expect(channels).toEqual(CHANNELS.map(({ name }) => name));
  expect(later.preferences.get(rulesPreference)).toMatchObject([{ high: HOT.high }]);
  await deleteAll(later);
  expect(later.disk.names()).toEqual([]);
});

test('a backup that meets damage waits for the rescue, and is whole', async () => {
  const car = await carOn(await diskWithout(() => false), await secondsAfterKill(86_400));
  await car.rescued();
  const whole = await backupBytes(car);
  await spoilInUse(car, "name = 'chunks' AND pagetype = 'internal'");
  expect((await backupBytes(car)).equals(whole)).toBe(true);
  expect(car.disk.names()).toHaveLength(2);
});

test('a backup fills in the samples, names and settings that a rescue could not save', async () => {
  const backup = await backupBytes(await carOn(await diskWithout(() => false), await secondsAfterKill(86_400)));
  const lostLeaf = (await season()).pages.filter(({ name, type }) => name === 'chunks' && type === 'leaf')[1];
  const disk = await diskWithout(
    (page) => page === lostLeaf || page.name === 'entries' || page.name === 'channel_lists',
  );
  const car = await carOn(disk, await secondsAfterKill(86_400));
  expect((await car.rescued()).losses.map(describeLosses).join()).toMatch(
    /Check your alarms.* s of its samples is lost/,
  );
  const short = car.keeper.rescue.get().losses.find(({ missingMs }) => missingMs > 0);
  const toldNow = async () => describeLossesNow(short, (await heldBy(car))[short.id].damaged);
  expect(await toldNow()).toBe(describeLosses(short));
  await restoreBackup(fileOf(backup), car);
  expect(await heldBy(car)).toEqual((await season()).held);
  expect(await toldNow()).toMatch(/^A backup has filled in \d(?!.* is lost)/);
  expect(car.preferences.get(rulesPreference)).toMatchObject([{ high: HOT.high }]);
});

test('writes that a kill left in the log are rescued with the rest', async () => {
  const killed = await carOn(await diskWithout(() => false), await secondsAfterKill(86_400));
  await killed.driveLaps([30]);
  await killed.stop();
  const files = killed.disk.files();
  const { page } = (await season()).pages.find(({ name, type }) => name === 'chunks' && type === 'leaf');
  files[FIRST_FILE].fill(0, (page - 1) * PAGE, (page - 1) * PAGE + 8);
  const car = await carOn(testDisk(files));
  expect((await car.rescued()).sessionCount).toBe(4);
  expect(await heldBy(car)).toEqual(await heldBy(killed));
});

test('a rescue that runs out of room says so, hands out no half session, and carries on after a kill', async () => {
  const disk = await withoutSchema();
  await disk.limitTo(16);
  const car = await carOn(disk);
  expect(await car.rescued()).toMatchObject({ phase: 'stalled', problem: 'full' });
  await expect(backupBytes(car)).rejects.toThrow(/still being rescued/);

  const later = await carOn(testDisk(disk.files()));
  expect((await later.rescued()).losses).toEqual([]);
  expect(await heldBy(later)).toEqual((await season()).held);
  await disk.limitTo();
  await car.clock.advance(11_000);
  await car.rescued();
  expect(await heldBy(car)).toEqual((await season()).held);
});

test('a rescue that is cancelled saves only the session being recorded, until it is told to carry on', async () => {
  const disk = await withoutSchema();
  await disk.limitTo(16);
  const car = await carOn(disk);
  await car.rescued();
  car.keeper.pauseRescue();
  await disk.limitTo();
  await car.clock.advance(60_000);
  const { phase, awaited } = await car.rescued();
  expect([phase, awaited.has(await idOf('Practice')), awaited.has(await idOf('Race'))]).toEqual([
    'paused',
    true,
    false,
  ]);
  await expect(backupBytes(car)).rejects.toThrow(/still being rescued/);

  car.keeper.carryOnRescue();
  await car.clock.advance(1);
  expect((await car.rescued()).losses).toEqual([]);
  expect(await heldBy(car)).toEqual((await season()).held);
});

test('letting go of the damaged file before its end tells which sessions that cost', async () => {
  const disk = await withoutSchema();
  await disk.limitTo(undefined, 1000);
  const car = await carOn(disk);
  await car.rescued();
  await car.keeper.removeDamagedFiles();
  const { losses } = await car.rescued();
  expect(losses.map(({ id }) => id).sort()).toEqual([await idOf('Practice'), await idOf('Qualifying')].sort());
  expect(losses.map(describeLosses)).toEqual(Array(2).fill('All of its samples are lost.'));
  expect(mapValues(await heldBy(car), ({ laps }) => laps)).toEqual(
    mapValues((await season()).held, ({ laps }) => laps),
  );
});

test('with no room for a copy, a database that still works stays in use until there is', async () => {
  const disk = await diskAfter(`UPDATE documents SET json = replace(json, '"number":2,', '"number":2-')`);
  await disk.limitTo(undefined, 1000);
  const car = await carOn(disk);
  await car.keeper.checked;
  expect(car.keeper.state.get().repairNeedsBytes).toBe((await season()).bytes.length);
  const rowsIn = (held) => sumBy(Object.values(held), ({ rows }) => rows.size);
  expect(rowsIn(await heldBy(car))).toBe(rowsIn((await season()).held));

  await disk.limitTo();
  await car.clock.advance(10_000);
  await car.rescued();
  expect(await heldBy(car)).toEqual((await season()).held);
});
