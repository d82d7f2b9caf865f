import { expect, test } from 'vitest';
import { restoreBackup } from '../../backup/restore.ts';
import { backupFile } from '../../backup/testing/phones.ts';
import { TIMING_VERSION } from '../../sessions/session.ts';
import { sessionLaps } from '../../timing/laps/stored.ts';
import { OVAL_LINES, ovalDrive } from '../../timing/testing/drives.ts';
import { timedCar } from '../../timing/testing/timedCar.ts';
import { ownTracks } from '../../tracks/library.ts';
import { bareTrack } from '../../tracks/track.ts';

/** Laps of 40, 41 and 42 s, the second of them Jo's, as left by a version that took the first for an out lap. */
async function olderSession() {
  const car = await timedCar();
  await car.entries.of(ownTracks).put({ ...bareTrack('line', OVAL_LINES), id: 'own:oval' });
  await car.drive(ovalDrive([40, 41, 42], { hz: 5 }));
  const { sessionId: id, laps } = car.state();
  await car.editor.editLap(id, laps[1], { driver: 'Jo' });
  await car.recorder.end();
  await car.entries.of(ownTracks).remove('own:oval');
  await car.stop();
  await car.documents.of(sessionLaps, id).put({ ...laps[0], tags: ['out'], isBest: false });
  await car.sql.run(`UPDATE sessions SET json = json_remove(json, '$.courses', '$.timingVersion')`);
  const bests = async () =>
    (await car.sessions.get(id)).courses.flatMap(({ trackId, bests }) =>
      bests.map(({ driverId, timeMs }) => `${trackId} ${driverId} ${Math.round(timeMs / 1000)}`),
    );
  return { ...car, id, bests };
}

test('an older session is timed again on its own line, with its edits', async () => {
  const older = await olderSession();
  await timedCar(older);
  await older.clock.advance(1000);
  expect(await older.bests()).toEqual(['own:oval null 40', 'own:oval jo 41']);
});

test('its bests are listed at once, but it is not timed again until the recording has ended', async () => {
  const older = await olderSession();
  await older.sessions.create({ source: 'live', status: 'recording', startedUtcMs: older.clock.utcMs(), startMs: 0 });
  const car = await timedCar(older);
  await car.clock.advance(1000);
  expect(await older.bests()).toEqual(['own:oval jo 41', 'own:oval null 42']);
  await car.recorder.end();
  await car.clock.advance(1000);
  expect(await older.bests()).toEqual(['own:oval null 40', 'own:oval jo 41']);
});

test('it keeps its laps where its samples are gone', async () => {
  const older = await olderSession();
  await older.sql.run('DELETE FROM chunks WHERE to_ms = (SELECT max(to_ms) FROM chunks)');
  await timedCar(older);
  await older.clock.advance(1000);
  expect(await older.sessions.get(older.id)).toMatchObject({ lapCount: 3, timingVersion: TIMING_VERSION });
});

test('one that is restored needs no restart to be listed and timed again', async () => {
  const [older, car] = [await olderSession(), await timedCar()];
  const bestS = async () => Math.round((await car.sessions.get(older.id)).courses[0].bests[0].timeMs / 1000);
  car.recorder.begin();
  await restoreBackup(await backupFile(older), car);
  expect(await bestS()).toBe(41);
  await car.recorder.end();
  await car.clock.advance(1000);
  expect(await bestS()).toBe(40);
});
