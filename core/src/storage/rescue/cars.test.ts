import { expect, test } from 'vitest';
import { correctionsPreference } from '../../channels/corrections.ts';
import { racePreference } from '../../race/rules.ts';
import { FIRST_FILE, testDisk } from '../testing/disks.ts';
import { carOn } from '../testing/season.ts';

test('every car whose own entry was lost comes back with its settings, and a friend’s session becomes no car', async () => {
  const { garage, preferences, sessions, database, disk } = await carOn(testDisk());
  await preferences.set(racePreference, { ...racePreference.initial, tankL: 45 });
  await (
    await preferences.ofCar(await garage.add('BMW'))
  ).set(racePreference, { ...racePreference.initial, tankL: 62 });
  const friends = { source: 'imported', status: 'complete', whose: 'someoneElses', startMs: 0, startedUtcMs: 1 };
  const { id } = await sessions.create(friends);
  await (await sessions.settingsOf(id)).set(correctionsPreference, [{ name: 'TPS', units: '%', isFlipped: true }]);
  await database.exec("DELETE FROM entries WHERE kind = 'cars'; VACUUM; PRAGMA wal_checkpoint(TRUNCATE)");

  const rescued = await carOn(testDisk({ [FIRST_FILE]: disk.files()[FIRST_FILE].fill(0, 0, 100) }));
  await rescued.rescued();
  const tanks = rescued.garage.state.get().all.map((car) => rescued.garage.settingsOf(car).get(racePreference).tankL);
  expect(tanks.sort()).toEqual([45, 62]);
});
