import { ovalDrive, ovalLap } from '../../timing/testing/drives.ts';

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
