import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { loadRecord, loadResults } from '../engine/storedRecord.ts';
import { withMath } from '../math/mathReader.ts';
import { storedCheckpoints } from '../math/totals.ts';
import { inLap, lap, withPitLines } from '../race/testing/oval.ts';
import { raceCar } from '../race/testing/raceCar.ts';
import { sessionGaps } from '../sessions/gaps.ts';
import { ovalDrive } from '../timing/testing/drives.ts';
import { ownTracks } from '../tracks/library.ts';
import { previewRestore, restoreBackup } from './restore.ts';
import { backupBytes, backupFile, fileOf, newPhone, oilBlock, usedPhone } from './testing/phones.ts';

const everyRow = ({ database }) =>
  Promise.all(['sessions', 'chunks', 'entries', 'documents'].map((table) => database.all(`SELECT * FROM ${table}`)));
const timesIn = async ({ sessions }, id = 'race') =>
  (await Array.fromAsync(sessions.blocks(id))).flatMap(({ tMs }) => [...tMs]);
const gapsIn = ({ documents }, id = 'race') => documents.of(sessionGaps, id).all();
const lapsIn = async (device, id) =>
  (await loadResults(device, id)).laps.map(({ driver, timeMs }) => `${driver} ${Math.round(timeMs / 1000)}`);
const damageChunk = ({ database }, index) =>
  database.run(
    'UPDATE chunks SET bytes = substr(bytes, 2) WHERE rowid = (SELECT rowid FROM chunks ORDER BY to_ms LIMIT 1 OFFSET ?)',
    index,
  );

/** Three chunks of 8,000 rows, 20 ms apart. */
async function longSession() {
  const phone = await newPhone();
  await phone.sessions.create({
    id: 'race',
    name: 'Sunday',
    source: 'live',
    status: 'complete',
    startMs: 0,
    startedUtcMs: 1,
  });
  await phone.sessions.append('race', oilBlock(range(0, 480_000, 20), range(24_000)));
  return phone;
}

test('an older backup mends a damaged chunk, and leaves the later name and notes', async () => {
  const phone = await longSession();
  const backup = await backupFile(phone);
  await phone.sessions.update('race', { name: 'Final', notes: 'Long pedal' });
  await damageChunk(phone, 1);

  const told = [{ subject: 'Sessions', names: { filled: [expect.stringContaining('Final')] } }];
  expect(await previewRestore(backup, phone)).toEqual(told);
  expect(await timesIn(phone)).toHaveLength(16_000);
  expect(await restoreBackup(backup, phone)).toEqual(told);
  expect([await timesIn(phone), await gapsIn(phone)]).toEqual([range(0, 480_000, 20), []]);
  expect(await phone.sessions.list()).toMatchObject([{ name: 'Final', notes: 'Long pedal' }]);

  const before = await everyRow(phone);
  expect([await previewRestore(backup, phone), await restoreBackup(backup, phone)]).toEqual([[], []]);
  expect(await everyRow(phone)).toEqual(before);
});

test('a backup mends a damaged name, and a damaged channel list', async () => {
  const phone = await longSession();
  const backup = await backupFile(phone);
  await phone.database.exec(
    `UPDATE entries SET json = '#Sunday"' WHERE id = 'name'; UPDATE channel_lists SET json = '#'`,
  );
  await restoreBackup(backup, phone);
  expect(await phone.sessions.list()).toMatchObject([{ name: 'Sunday' }]);
  expect(await phone.sessions.channels('race')).toMatchObject([{ name: 'OilPress', units: 'psi' }]);
  expect([...(await phone.sessions.traces('race', ['OilPress']))[0].values]).toEqual(range(24_000));
});

test('damage that only the backup met is a marked gap in the copy, until a sound copy fills it', async () => {
  const [phone, laptop] = [await longSession(), await newPhone()];
  const sound = await backupFile(phone);
  await damageChunk(phone, 0);
  await restoreBackup(await backupFile(phone), laptop);
  expect(await gapsIn(laptop)).toEqual([{ fromMs: 0, toMs: 159_980, cause: 'damaged' }]);
  await restoreBackup(sound, laptop);
  expect([await timesIn(laptop), await gapsIn(laptop)]).toEqual([range(0, 480_000, 20), []]);
});

test('running totals that were worked out over a hole are dropped when it is filled', async () => {
  const phone = await longSession();
  const backup = await backupFile(phone);
  const sum = { id: 'a', name: 'Sum', formula: 'integral(OilPress)', inputUnits: [], units: '', precision: 0 };
  const reader = withMath(phone.sessions, () => [sum], storedCheckpoints(phone));
  const total = async () => (await reader.traces('race', ['Sum'], { fromMs: 470_000 }))[0].values.at(-1);
  await damageChunk(phone, 1);
  expect(await total()).toBeLessThan(4e6);
  await restoreBackup(backup, phone);
  // It climbs evenly to 24,000 in 480 s.
  expect((await total()) / (12_000 * 480)).toBeCloseTo(1, 3);
});

test('a longer copy in a file that is cut short adds nothing to the session here', async () => {
  const [car, laptop] = [await longSession(), await newPhone()];
  await restoreBackup(await backupFile(car), laptop);
  await car.sessions.append('race', oilBlock(range(480_000, 960_000, 20), range(24_000)));
  const before = await everyRow(laptop);
  await expect(restoreBackup(fileOf((await backupBytes(car)).subarray(0, -3)), laptop)).rejects.toThrow('cut short');
  expect(await everyRow(laptop)).toEqual(before);
});

test('a session that is restored just after its deletion is not erased when the undo runs out', async () => {
  const phone = await longSession();
  const backup = await backupFile(phone);
  await phone.sessions.update('race', { notes: 'Long pedal' });
  await phone.sessions.remove('race');
  expect(await restoreBackup(backup, phone)).toMatchObject([{ names: { added: [expect.stringContaining('Sunday')] } }]);
  await phone.sessions.purge('race');
  expect(await phone.sessions.list()).toMatchObject([{ notes: 'Long pedal' }]);
  expect(await timesIn(phone)).toHaveLength(24_000);
});

test('a longer copy of the running session does not get ahead of the recorder', async () => {
  const [car, clone] = [await usedPhone(), await usedPhone()];
  await clone.sessions.append('race', oilBlock([90_000], [12]));
  await restoreBackup(await backupFile(clone), car);
  await car.sessions.append('race', oilBlock([5100], [57]));
  expect(await timesIn(car)).toEqual([0, 100, 200, 5000, 5100]);
  expect(await car.sessions.list()).toMatchObject([{ status: 'recording' }]);
});

const RACE = [lap(100), inLap([40]), lap(101), lap(102), lap(103), lap(104)];
const ROWS = ovalDrive(RACE, { halfStraightM: 1200, hz: 5 });
const part = (from, to) => ROWS.slice(Math.round(from * ROWS.length), Math.round(to * ROWS.length));

async function raceUnderWay(share) {
  const car = await raceCar({ drivers: ['Jo', 'Kim'] });
  await car.entries.of(ownTracks).put(withPitLines());
  await car.timing.chooseTrack(withPitLines());
  await car.drive(part(0, share));
  return { car, id: car.sessionId() };
}

test("a crew's edits reach the running session at once, and outlast its later laps", async () => {
  const [{ car, id }, laptop] = [await raceUnderWay(0.6), await raceCar()];
  await restoreBackup(await backupFile(car), laptop);
  const { laps, stops } = await loadResults(laptop, id);
  await laptop.editor.editLap(id, laps[0], { driver: 'Guest' });
  await laptop.editor.correctStop(id, stops[0], {}, 'Ana');

  await restoreBackup(await backupFile(laptop), car);
  expect(car.state().laps.map(({ driver }) => driver)).toEqual(['Guest', 'Jo', 'Ana']);
  await car.drive(part(0.6, 1));
  expect((await loadResults(car, id)).laps.map(({ driver }) => driver).join(' ')).toBe('Guest Jo Ana Ana Ana Ana');
  expect(await timesIn(car, id)).toHaveLength(ROWS.length);
  const editsIn = async ({ entries }) => (await entries.all(id)).filter(({ kind }) => kind.endsWith('Edits'));
  expect(await editsIn(car)).toEqual(await editsIn(laptop));
  expect(car.faults.recent.get()).toEqual([]);
});

/** The laptop has the first 60%. The car has all of it, but for a damaged chunk in that part. */
async function copiesWithHoles(sql = nodeSqlite()) {
  const [{ car, id }, laptop] = [await raceUnderWay(0.6), await newPhone(sql)];
  await restoreBackup(await backupFile(car), laptop);
  await car.sessions.update(id, { status: 'complete' });
  await car.drive(part(0.6, 1));
  await car.recorder.end();
  const whole = await lapsIn(car, id);
  await damageChunk(car, 0);
  await car.editor.retime(id, withPitLines());
  expect(await lapsIn(car, id)).not.toEqual(whole);
  return { backup: await backupFile(car), laptop, id, whole };
}

test('where each copy lacked something, the laps are timed again on all of it', async () => {
  const { backup, laptop, id, whole } = await copiesWithHoles();
  await restoreBackup(backup, laptop);
  expect(await lapsIn(laptop, id)).toEqual(whole);
  expect(whole.slice(2)).toEqual(['Kim 101', 'Kim 102', 'Kim 103', 'Kim 104']);
  expect([await gapsIn(laptop, id), await laptop.sessions.rowCount(id)]).toEqual([[], ROWS.length]);
  expect(await laptop.sessions.list()).toMatchObject([{ lapCount: 6 }]);
});

test('laps whose samples are still damaged are kept when another chunk is mended', async () => {
  const [{ car, id }, laptop] = [await raceUnderWay(0.6), await newPhone()];
  await car.sessions.update(id, { status: 'complete' });
  const halfway = await backupFile(car);
  await car.drive(part(0.6, 1));
  await car.recorder.end();
  await restoreBackup(await backupFile(car), laptop);
  for (const index of [0, 1]) await damageChunk(laptop, index);
  expect(await restoreBackup(halfway, laptop)).toMatchObject({ 0: { names: { filled: [expect.any(String)] } } });
  expect(await lapsIn(laptop, id)).toEqual(await lapsIn(car, id));
});

test('laps that could not follow their new samples do so at the next start', async () => {
  const sql = nodeSqlite();
  const { backup, laptop, id, whole } = await copiesWithHoles(sql);
  await sql.exec(
    "CREATE TRIGGER kill BEFORE INSERT ON documents WHEN new.collection = 'laps' BEGIN SELECT raise(ABORT, 'killed'); END",
  );
  await expect(restoreBackup(backup, laptop)).rejects.toMatchObject({ cause: { message: 'killed' } });
  await sql.exec('DROP TRIGGER kill');
  const restarted = await raceCar({ sql });
  await expect.poll(() => lapsIn(restarted, id), { timeout: 20_000 }).toEqual(whole);
});

test('a session with a chosen track and no GPS merges too', async () => {
  const [car, laptop] = [await raceCar(), await newPhone()];
  await car.roll([100, 5]);
  await restoreBackup(await backupFile(car), laptop);
  await car.entries.of(ownTracks).put(withPitLines());
  await car.timing.chooseTrack(withPitLines());
  await restoreBackup(await backupFile(car), laptop);
  await car.timing.chooseTrack(null);
  await restoreBackup(await backupFile(car), laptop);
  expect(await previewRestore(await backupFile(car), laptop)).toEqual([]);
});

test('a stop that a kill or a backup cut short does not run on in a session that is over', async () => {
  const [car, laptop] = [await raceCar(), await newPhone()];
  await car.roll([100, 10], [0, 30]);
  const id = car.sessionId();
  await car.stop();
  await restoreBackup(await backupFile(car), laptop);
  car.clock.setUtc(car.clock.utcMs() + 7 * 86_400_000);
  for (const device of [laptop, await raceCar({ sql: car.sql, clock: car.clock })]) {
    const { status, endMs } = await device.sessions.get(id);
    expect([status, (await loadRecord(device, id)).results.stops]).toMatchObject([
      'complete',
      [{ endMs, isFinal: true }],
    ]);
  }
});
