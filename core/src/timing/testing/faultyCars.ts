import { simulate } from '../../../../dev/src/simulate.mjs';
import { forEachSample } from '../../channels/sample.ts';
import { createEngine } from '../../engine/engine.ts';
import { sessionEntriesOf } from '../../engine/sessionEntries.ts';
import { choosingLines } from '../laps/edits.ts';

const UNITS = { Interval: 'ms', Utc: 'ms', Speed: 'mph', WheelSpeed: 'km/h', AccelX: 'g', AccelY: 'g', AccelZ: 'g' };
const MPS_IN_MPH = 0.44704;

function columnsOf(csv) {
  const [header, ...rows] = csv
    .trim()
    .split('\n')
    .map((row) => row.split(','));
  return Object.fromEntries(header.map((cell, at) => [cell.split('"')[1], Float64Array.from(rows, (row) => row[at])]));
}

/** The simulated drive by column: what the receiver gave, what the car's sensors read, and the true speed. */
export function sensedDrive(options) {
  const run = simulate({ ...options, sensors: true });
  const { RPM, TPS, Brake, AccelX, AccelY, ...gps } = columnsOf(run.csv);
  const { Speed } = columnsOf(simulate({ ...options, speedMps: 0, excursions: 0, stale: 0 }).csv);
  return { ...run, gps, car: { RPM, TPS, Brake, AccelX, AccelY, mps: Speed.map((mph) => mph * MPS_IN_MPH) } };
}

export function blockWith({ gps }, sensors) {
  const all = { ...gps, ...sensors };
  const channels = Object.keys(all).map((name) => ({
    name,
    units: UNITS[name] ?? '',
    min: 0,
    max: 0,
    precision: 6,
    rateHz: 10,
  }));
  return { channels, tMs: gps.Interval, columns: Object.values(all) };
}

export const engineAt = ({ startFinish, headingDeg }) =>
  createEngine({
    session: { id: 'drive', startMs: 0, startedUtcMs: 0 },
    entries: sessionEntriesOf(choosingLines({ startFinish: { ...startFinish, headingDeg } })),
  });

const rootMeanSquare = (values) => Math.sqrt(values.reduce((sum, value) => sum + value * value, 0) / values.length);

/** The root mean square error of what the dash showed with these sensors, and the share of fixes that it doubted. */
export function errorsWith(drive, sensors) {
  const engine = engineAt(drive.track);
  const [deltas, speeds, doubted] = [[], [], []];
  let row = 0;
  forEachSample(blockWith(drive, sensors), (sample) => {
    engine.take(sample);
    const [{ scored, deltaMs }, { speedMps, strayM }] = [drive.samples[row], engine.latestFix()];
    if (scored) deltas.push(engine.prediction().deltaMs - deltaMs);
    if (strayM > 2.5) doubted.push(row);
    speeds.push(speedMps - drive.car.mps[row++]);
  });
  const laps = drive.lapTimesMs.map((trueMs, lap) => engine.timing().laps[lap].timeMs - trueMs);
  const [deltaMs, speedMps, lapMs] = [deltas, speeds, laps].map(rootMeanSquare);
  return { deltaMs, speedMps, lapMs, doubted: doubted.length / row };
}

// All that follows takes 10 rows for a second.

/** Seconds since each row at which this began to hold. */
function secondsSince(column, holds) {
  let fromRow = -Infinity;
  return column.map((_, row) => (row - (fromRow = holds(row) && !holds(row - 1) ? row : fromRow)) / 10);
}

function sluggish(column, overS) {
  let value = column[0];
  return column.map((next) => (value += (next - value) / (1 + 10 * overS)));
}

const hump = (seconds, lastsS) => (seconds < lastsS ? Math.sin((Math.PI * seconds) / lastsS) ** 2 : 0);
const hiss = (row) => ((Math.imul(row * row + 1, 0x9e3779b1) >>> 8) % 1000) / 500 - 1;
const sinceThrottle = ({ TPS }) => secondsSince(TPS, (row) => TPS[row] > 80);
const sinceBrake = ({ Brake }) => secondsSince(Brake, (row) => Brake[row] > 30);
/** Well after the car has been learned. */
const failing = (column, read) => column.map((value, row) => (row < 1300 ? value : read(row)));

export const wheelOf = ({ mps }, share = (_row) => 1) =>
  mps.map((value, row) => 3.6 * value * share(row) + 0.3 * hiss(row));

function spinning(car, share, lastsS) {
  const since = sinceThrottle(car);
  return { RPM: car.RPM.map((rpm, row) => rpm * (1 + share * hump(since[row], lastsS))) };
}

/** Each gives what a car with that fault would log of its engine or wheels. */
export const SHAFT_FAULTS = {
  wheelspin: (car) => spinning(car, 0.3, 2),
  'slight wheelspin': (car) => spinning(car, 0.05, 4),
  'a lock-up'(car) {
    const since = sinceBrake(car);
    return { WheelSpeed: wheelOf(car, (row) => 1 - 0.8 * hump(since[row], 1)) };
  },
  'the clutch in under braking'(car) {
    let rpm = 0;
    return { RPM: car.RPM.map((driven, row) => (rpm = car.Brake[row] > 30 ? rpm - (rpm - 900) / 100 : driven)) };
  },
  'slow shifts': ({ RPM, mps }) => ({
    RPM: sluggish(
      RPM.map((rpm, row) => rpm / mps[row]),
      0.4,
    ).map((ratio, row) => ratio * mps[row]),
  }),
  'a torque converter': ({ RPM, TPS, mps }) => ({
    RPM: sluggish(TPS, 0.5).map((throttle, row) => RPM[row] * (1 + (0.04 * (throttle - 25)) / mps[row])),
  }),
  'a CVT': ({ TPS, mps }) => ({ RPM: sluggish(TPS, 0.7).map((throttle, row) => 2000 + 25 * throttle + 40 * mps[row]) }),
  'a lagging OBD speed': ({ mps }) => ({
    WheelSpeed: mps.map((_, row) => (row % 3 ? NaN : Math.round(3.6 * mps[row - 5]))),
  }),
  'a wrong tyre size': (car) => ({ WheelSpeed: wheelOf(car, () => 1.08) }),
  'tyres that change size': (car) => ({ WheelSpeed: wheelOf(car, (row) => (row < 1300 ? 1 : 1.02)) }),
  'a sensor that sticks': ({ RPM }) => ({ RPM: failing(RPM, () => RPM[1300]) }),
  'a sensor that falls silent': ({ RPM }) => ({ RPM: failing(RPM, () => NaN) }),
  'a sensor that reads noise': ({ RPM }) => ({ RPM: failing(RPM, (row) => 5000 + 300 * hiss(row)) }),
};

/** The same of its accelerometer. */
export const ACCELEROMETER_FAULTS = {
  sticks: ({ AccelX, AccelY }) => ({ AccelX: failing(AccelX, () => 0.2), AccelY: failing(AccelY, () => 0) }),
  'reads noise': ({ AccelX, AccelY }) => ({
    AccelX: failing(AccelX, (row) => 0.05 * hiss(row)),
    AccelY: failing(AccelY, (row) => 0.05 * hiss(row + 7)),
  }),
  'is knocked round': ({ AccelX, AccelY }) => ({
    AccelX: failing(AccelX, (row) => AccelY[row]),
    AccelY: failing(AccelY, (row) => -AccelX[row]),
  }),
};
