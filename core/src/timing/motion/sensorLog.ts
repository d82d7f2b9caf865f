import type { Fix } from '../fixes/fix.ts';
import type { Sensors } from './sensors.ts';

/** Nothing is read across a longer wait between two rows. */
export const LONGEST_STEP_MS = 1500;
/** On a moving car, a sensor that has read exactly the same for this long is dead, or too slow to go by. */
const STUCK_AFTER_MS = 350;
/** No sensor reads as much, in any unit. */
const ABSURD = 1e6;

/** What one sensor has read since the last fix. */
class Reading {
  latest = NaN;
  total = 0;
  count = 0;
  /** Over time, in seconds. */
  integral = 0;
  private mean = NaN;
  private changedMs = -Infinity;

  /** Tells whether it is alive. */
  close(tMs: number, seconds: number) {
    if (this.count > 0) {
      const mean = this.total / this.count;
      if (!(Math.abs(mean - this.mean) < 1e-9)) this.changedMs = tMs;
      this.mean = mean;
      this.total = this.count = 0;
    }
    const isAlive = tMs - this.changedMs <= STUCK_AFTER_MS;
    if (isAlive) this.integral += this.mean * seconds;
    return isAlive;
  }
}

/** GPS speed beside the car's own sensors, with a row for each fix that is kept. A dead sensor reads NaN. */
export class SensorLog {
  readonly sensors: Sensors;
  readonly fixMs: number[] = [];
  readonly gpsMps: number[] = [];
  readonly lat: number[] = [];
  readonly lon: number[] = [];
  /** Each axis's integral, so that a difference of two is a change of speed. */
  readonly axes: number[][];
  readonly shafts: number[][];
  /** Later than the fix where that came late. */
  private readonly readMs: number[] = [];
  /** The axes, and then the shafts. */
  private readonly readings: Reading[];
  private closedMs = -Infinity;

  constructor(sensors: Sensors) {
    const { axes, shafts } = (this.sensors = sensors);
    this.axes = axes.map(() => []);
    this.shafts = shafts.map(() => []);
    this.readings = [...axes, ...shafts].map(() => new Reading());
  }

  get length() {
    return this.fixMs.length;
  }

  /** Takes one sensor's values from `first` up to `end`, of which any may be NaN. */
  read(sensor: number, values: Float64Array, first: number, end: number) {
    const reading = this.readings[sensor];
    let { total, count, latest } = reading;
    for (let at = first; at < end; at++) {
      const value = values[at];
      if (!(value < ABSURD && value > -ABSURD)) continue;
      total += latest = value;
      count++;
    }
    reading.total = total;
    reading.count = count;
    reading.latest = latest;
  }

  /** Ends what has been read, as a row for this fix if one is given. */
  close(readMs: number, fix?: Fix) {
    const { axes, shafts, readings } = this;
    const seconds = Math.min(readMs - this.closedMs, LONGEST_STEP_MS) / 1000;
    this.closedMs = readMs;
    for (let sensor = 0; sensor < readings.length; sensor++) {
      const reading = readings[sensor];
      const isAlive = reading.close(readMs, seconds);
      if (!fix) continue;
      if (sensor < axes.length) axes[sensor].push(isAlive ? reading.integral : NaN);
      else shafts[sensor - axes.length].push(isAlive ? reading.latest : NaN);
    }
    if (!fix) return;
    this.fixMs.push(fix.tMs);
    this.readMs.push(readMs);
    this.gpsMps.push(fix.speedMps);
    this.lat.push(fix.lat);
    this.lon.push(fix.lon);
  }

  forgetFirst(count: number) {
    for (const column of [this.fixMs, this.readMs, this.gpsMps, this.lat, this.lon, ...this.axes, ...this.shafts])
      column.splice(0, count);
  }

  /** Where, between two rows, the sensors were this long before a row's fix. NaN if that went unseen. */
  placeBefore(row: number, leadMs: number) {
    const { readMs } = this;
    const atMs = this.fixMs[row] - leadMs;
    while (row >= 0 && readMs[row] > atMs) row--;
    if (row < 0) return NaN;
    if (readMs[row] === atMs) return row;
    const stepMs = readMs[row + 1] - readMs[row];
    return stepMs > LONGEST_STEP_MS ? NaN : row + (atMs - readMs[row]) / stepMs;
  }
}

export function readingAt(column: readonly number[], place: number) {
  if (!(place >= 0)) return NaN;
  const row = place | 0;
  return row === place ? column[row] : column[row] + (place - row) * (column[row + 1] - column[row]);
}
