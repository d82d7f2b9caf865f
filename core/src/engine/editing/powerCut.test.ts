import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { mapValues, noop } from 'es-toolkit';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { loadTiming } from '../../timing/laps/stored.ts';
import { lineAt, OVAL_LINES, ovalDrive, secondsOf } from '../../timing/testing/drives.ts';
import { timedCar } from '../../timing/testing/timedCar.ts';
import { ownTracks } from '../../tracks/library.ts';
import { bareTrack } from '../../tracks/track.ts';

const OVAL = { ...bareTrack('line', OVAL_LINES), id: 'own:oval', name: 'Oval' };
const MOVED = { ...OVAL, startFinish: lineAt(280, 80, 0) };

/** Each statement waits for `pause`. Once the power is cut none runs, and what was not committed is lost. */
function failingDisk() {
  const stored = nodeSqlite();
  const disk = {
    pause: noop,
    sql: mapValues(
      stored,
      (call) =>
        async (...given) => (await disk.pause(), call(...given)),
    ),
    async cutPower() {
      disk.pause = () => new Promise(noop);
      await stored.exec('ROLLBACK').catch(noop);
      return stored;
    },
  };
  return disk;
}

test.each([
  ['a running session', noop, (car) => car.timing.chooseTrack(MOVED)],
  ['a session that has ended', (car) => car.recorder.end(), (car, id) => car.editor.retime(id, MOVED)],
])('once a moved line is said to be saved, %s has its new laps after a power cut', async (_, prepare, retime) => {
  const disk = failingDisk();
  const car = await timedCar({ sql: disk.sql });
  await car.entries.of(ownTracks).put(OVAL);
  await car.drive(ovalDrive([40, 44, 40, 44]));
  const { sessionId } = car.state();
  await prepare(car);

  disk.pause = setImmediate;
  await car.entries.of(ownTracks).put(MOVED);
  await retime(car, sessionId);
  const restarted = await timedCar({ sql: await disk.cutPower(), clock: car.clock });
  // A quarter of each lap now belongs to the one before.
  expect(secondsOf((await loadTiming(restarted.documents, sessionId)).laps)).toEqual([41, 43, 41]);
});
