import { once } from 'es-toolkit';
import { writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { testClock } from '../../../test/support/testClock.ts';
import { rulesPreference } from '../alarms/rule.ts';
import { deleteAll } from './deleteAll.ts';
import { FIRST_FILE, testDisk } from './testing/disks.ts';
import { carOn, heldBy, HOT, recordSeason } from './testing/season.ts';

const season = once(() => recordSeason(testDisk()));
const seasonsDisk = async () => testDisk({ [FIRST_FILE]: (await season()).bytes });

async function expectWorkingDash(car) {
  await car.preferences.set(rulesPreference, [HOT]);
  await car.driveLaps([30, 30, 30, 30], 120);
  expect(car.lapsOnDash().slice(-2)).toEqual([30, 30]);
  expect(car.spoken.join()).toMatch(/Alarm\. Coolant/);
}

test.for([
  ['refuses to open', () => Promise.reject(new Error('unable to open database file'))],
  ['never answers', () => new Promise(() => {})],
])('where SQLite %s, the dash starts, times laps, raises alarms and says why nothing is kept', async ([, open]) => {
  const clock = testClock();
  const starting = carOn({ ...(await seasonsDisk()), open }, clock);
  await clock.advance(15_000);
  const car = await starting;
  await expectWorkingDash(car);
  expect(car.keeper.state.get()).toEqual({ phase: 'absent', reason: 'Storage could not be opened.' });
  expect(car.recorder.state.get().isBlocked).toBe(true);
  await expect(
    car.sessions.create({ source: 'imported', status: 'importing', startMs: 0, startedUtcMs: 0 }),
  ).rejects.toThrow('The app is running without storage, so nothing can be saved.');
});

test("a newer version's data is left as it is, and the dash runs without it", async () => {
  const newer = Buffer.from((await season()).bytes);
  newer.writeUInt32BE(99, 60);
  const car = await carOn(testDisk({ [FIRST_FILE]: newer }));
  await expectWorkingDash(car);
  expect(car.keeper.state.get().reason).toMatch(/newer version/);
  expect(car.disk.files()[FIRST_FILE].equals(newer)).toBe(true);
});

test('a first launch on a full disk starts recording by itself once there is room, and keeps its settings', async () => {
  const disk = testDisk();
  await disk.limitTo(3);
  const car = await carOn(disk);
  await expectWorkingDash(car);
  expect(car.keeper.state.get().reason).toMatch(/too full/);

  await disk.limitTo();
  await car.driveLaps([30]);
  expect(car.recorder.state.get().isBlocked).toBe(false);
  await car.stop();
  const later = await carOn(testDisk(disk.files()));
  expect(Object.values(await heldBy(later))).toMatchObject([{ laps: expect.arrayContaining([30]) }]);
  expect(later.preferences.get(rulesPreference)).toMatchObject([{ high: HOT.high }]);
});

test('a day after a kill, a full disk stops neither the start nor a delete, and recording then resumes', async () => {
  const disk = await seasonsDisk();
  await disk.limitTo(1);
  const car = await carOn(disk, testClock((await season()).utcMs + 86_400_000));
  expect(await heldBy(car)).toEqual((await season()).held);
  await car.driveLaps([30, 30]);
  expect([car.recorder.state.get().isBlocked, car.keeper.state.get().lastProblem]).toEqual([true, 'full']);

  for (const { id, name } of await car.sessions.list()) {
    if (name === 'Practice' || name === 'Qualifying') await car.sessions.remove(id).then(() => car.sessions.purge(id));
  }
  await car.clock.advance(5000);
  expect(car.recorder.state.get().isBlocked).toBe(false);
  expect(await car.sessions.list()).toMatchObject([
    { status: 'recording', lapCount: 2 },
    { status: 'complete', name: 'Race' },
  ]);
});

test('the session that filled the disk can itself be ended and deleted', async () => {
  const car = await carOn(testDisk());
  await car.disk.limitTo(14);
  await car.driveLaps([30, 30, 30]);
  const { session, isBlocked } = car.recorder.state.get();
  expect(isBlocked).toBe(true);
  await car.recorder.end();
  await car.sessions.remove(session.id);
  await car.sessions.purge(session.id);
  await car.clock.advance(5000);
  expect([await car.sessions.list(), car.recorder.state.get().isBlocked]).toEqual([[], false]);
});

test('Delete all needs no room, and leaves no file and no key, whatever was still being written', async () => {
  const car = await carOn(await seasonsDisk());
  await car.keeper.checked;
  await car.secrets.set('deviceKey', 'KEY-123');
  await car.disk.limitTo(1);
  await car.driveLaps([30]);
  await deleteAll(car);
  await car.clock.advance(60_000);
  expect(Object.keys(car.disk.files())).toEqual(['reserve.db']);
  expect(await car.secrets.get('deviceKey')).toBeNull();
});

test('a Delete all that fails says so plainly, and the recording goes on', async () => {
  const disk = testDisk();
  const refuse = () => Promise.reject(new Error('EBUSY: resource busy or locked'));
  const car = await carOn({
    ...disk,
    list: async () => (await disk.list()).map((file) => ({ ...file, remove: refuse })),
  });
  await car.driveLaps([30]);
  await expect(deleteAll(car)).rejects.toThrow(/^Not everything could be deleted/);
  const [{ endMs }] = await car.sessions.list();
  await car.driveLaps([30]);
  expect((await car.sessions.list())[0].endMs - endMs).toBeGreaterThan(30_000);
});

test('a rescue that was killed before it had stored anything begins again', async () => {
  const disk = testDisk({ [FIRST_FILE]: Buffer.from((await season()).bytes).fill(0, 0, 4096) });
  writeFileSync(disk.pathOf('race-telemetry-2.db'), '');
  const car = await carOn(disk);
  await car.rescued();
  expect(await heldBy(car)).toEqual((await season()).held);
});
