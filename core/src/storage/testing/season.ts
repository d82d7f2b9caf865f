import { chunk, range } from 'es-toolkit';
import { channel, testCar } from '../../../../test/support/testCar.ts';
import { blankRule, rulesPreference } from '../../alarms/rule.ts';
import { sessionGaps } from '../../sessions/gaps.ts';
import { sessionLaps } from '../../timing/laps/stored.ts';
import { CHANNELS as GPS, OVAL_LINES, ovalDrive, secondsOf, valuesOf } from '../../timing/testing/drives.ts';
import '../../timing/testing/timedCar.ts';
import { ownTracks } from '../../tracks/library.ts';
import { bareTrack } from '../../tracks/track.ts';
import { databaseName } from '../disk.ts';

const DAMPERS = range(40).map((index) => channel(`Damper${index}`, 'mm', 0));
export const CHANNELS = [...GPS, channel('Coolant', 'C', 0), ...DAMPERS];
/** It does not pack, so a few laps fill many pages. */
const noise = (tMs, index) => Math.imul(tMs + index, 0x9e3779b1 + 2 * tMs) >>> 20;

export const HOT = { ...blankRule({ name: 'Coolant', units: 'C' }), high: { warn: null, alarm: 110 } };
export const SEASON = { Practice: [32, 30, 31], Qualifying: [29, 28], Race: [33, 31, 30, 32] };

/** The app as it starts on this disk, with a logger of 47 channels at 10 Hz. */
export async function carOn(disk, clock = undefined) {
  const car = await testCar({ disk, clock });
  const startUtcMs = car.clock.utcMs() - car.clock.monotonicMs();
  async function drive(rows, coolant = 90) {
    for (const second of chunk(rows, 10)) {
      for (const row of second)
        car.send(CHANNELS, [
          ...valuesOf({ ...row, utcMs: startUtcMs + row.tMs }),
          coolant,
          ...DAMPERS.map((_, at) => noise(row.tMs, at)),
        ]);
      await car.clock.advance(1000);
    }
  }
  return {
    ...car,
    drive,
    driveLaps: (seconds, coolant?) => drive(ovalDrive(seconds, { fromMs: car.clock.monotonicMs() }), coolant),
    lapsOnDash: () => secondsOf(car.timing.state.get().laps),
    async rescued() {
      await car.keeper.checked;
      while (car.keeper.rescue.get()?.phase === 'running') await car.clock.advance(1);
      return car.keeper.rescue.get();
    },
  };
}

/** Three named sessions and an alarm. A kill has cut the last one short. */
export async function recordSeason(disk) {
  const car = await carOn(disk);
  await car.preferences.set(rulesPreference, [HOT]);
  await car.entries.of(ownTracks).put({ ...bareTrack('line', OVAL_LINES), id: 'own:oval' });
  for (const [name, laps] of Object.entries(SEASON)) {
    await car.recorder.end('rest');
    await car.clock.advance(20_000);
    await car.driveLaps(laps);
    await car.recorder.flush();
    await car.sessions.update(car.recorder.state.get().session.id, { name });
  }
  const held = await heldBy(car);
  const blobs = await car.database.all(
    ['chunks', 'tail_chunks']
      .map((table) => `SELECT session_id AS id, from_ms, bytes FROM ${table}`)
      .join(' UNION ALL '),
  );
  await car.database.exec('PRAGMA wal_checkpoint(TRUNCATE)');
  const pages = await car.database.all('SELECT name, pageno AS page, pagetype AS type FROM dbstat');
  await car.stop();
  return { bytes: car.disk.files()[databaseName(1)], held, blobs, pages, utcMs: car.clock.utcMs() };
}

/** By id. Each row is summed up by its time and its values. */
export async function heldBy({ sessions, documents }) {
  const held = {};
  for (const { id, name, startedUtcMs } of await sessions.list()) {
    const rows = new Map();
    for await (const { tMs, columns } of sessions.asSent.blocks(id)) {
      tMs.forEach((atMs, row) =>
        rows.set(
          atMs,
          columns.reduce((sum, column, at) => sum + column[row] * (at + 1), 0),
        ),
      );
    }
    held[id] = {
      ...{ name, startedUtcMs, rows },
      channels: (await sessions.channels(id)).map((each) => each.name),
      laps: secondsOf(await documents.of(sessionLaps, id).all()),
      damaged: (await documents.of(sessionGaps, id).all()).filter(({ cause }) => cause === 'damaged'),
    };
  }
  return held;
}
