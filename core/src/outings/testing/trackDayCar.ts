import { channel } from '../../../../test/support/testCar.ts';
import { importWith } from '../../logs/testing/logs.ts';
import { CHANNELS as GPS, OVAL_LINES, valuesOf } from '../../timing/testing/drives.ts';
import { timedCar } from '../../timing/testing/timedCar.ts';
import { ownTracks } from '../../tracks/library.ts';
import { bareTrack } from '../../tracks/track.ts';
import { logOf } from './trackDay.ts';

export const importRows = (rows, { storage = undefined, ...log } = {}) =>
  importWith({ storage, lines: OVAL_LINES }, logOf(rows, log));

/** Pass an earlier one to restart the app on its storage. */
export async function trackDayCar(earlier = {}) {
  const car = await timedCar(earlier);
  await car.entries.of(ownTracks).put({ ...bareTrack('line', OVAL_LINES), id: 'own:oval' });

  /** In real time, silences included. */
  async function drive(rows, sensors = []) {
    const channels = [...GPS, ...sensors.map(([name, units]) => channel(name, units))];
    for (const [index, row] of rows.entries()) {
      car.send(channels, [...valuesOf(row), ...sensors.map(([, , value]) => value(row))]);
      await car.clock.advance((rows[index + 1]?.tMs ?? row.tMs + 500) - row.tMs);
    }
  }
  return { ...car, drive };
}
