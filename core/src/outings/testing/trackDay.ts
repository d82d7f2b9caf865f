import { channel } from '../../../../test/support/testCar.ts';
import { importWith } from '../../logs/testing/logs.ts';
import { CHANNELS as GPS, OVAL_LINES, ovalDrive, ovalLap, valuesOf } from '../../timing/testing/drives.ts';
import { timedCar } from '../../timing/testing/timedCar.ts';
import { ownTracks } from '../../tracks/library.ts';
import { bareTrack } from '../../tracks/track.ts';

const SHAPE = { halfStraightM: 500 };
/** Two straights of 1,000 m, and two half circles of 80 m radius. */
export const LAP_M = 2000 + 2 * Math.PI * 80;
export const lap = (seconds) => ovalLap(seconds, SHAPE);

/** A lap that ends in the paddock, 60 m behind the home straight, and then goes out again. */
export const paddockLap = (waitS) => [
  ...lap(70).slice(0, -1),
  ...[
    [-400, -20, 15],
    [-300, -60, 6, waitS],
    [-150, -20, 8],
    [-40, 0, 25],
    [0, 0, 40],
  ],
];

/** Each outing's lap times, with this long in the paddock between them. */
export const trackDay = (outings, restS = 600) =>
  outings.flatMap((seconds, index) => [...(index ? [paddockLap(restS)] : []), ...seconds.map(lap)]);

export const rowsOf = (laps, options = {}) => ovalDrive(laps, { ...SHAPE, hz: 2, ...options });

/** The logger is switched off after five seconds of standing, and on again five seconds before the car moves. */
export const switchedOffAtRest = (rows) =>
  rows.filter((_, index) => rows.slice(Math.max(0, index - 10), index + 11).some(({ mps }) => mps > 0));

/** Each sensor is `[name, units, valueInRow]`. */
export function logOf(rows, { sensors = [], utcMs = Date.UTC(2026, 5, 21, 12) } = {}) {
  const columns = [
    ['Interval', 'ms'],
    ['Utc', 'ms'],
    ['Latitude', ''],
    ['Longitude', ''],
    ['Speed', 'm/s'],
    ...sensors,
  ];
  const lines = rows.map((row) => [
    ...[row.tMs, utcMs + row.tMs, row.lat.toFixed(7), row.lon.toFixed(7), row.mps.toFixed(2)],
    ...sensors.map(([, , value]) => value(row).toFixed(2)),
  ]);
  return [columns.map(([name, units]) => `"${name}"|"${units}"|0|0|2`), ...lines].join('\n');
}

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
