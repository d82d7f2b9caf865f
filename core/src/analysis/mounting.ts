import { compact, range, sumBy } from 'es-toolkit';
import { perChannelList, type Channel } from '../channels/channel.ts';
import { channelThatMeans } from '../channels/meanings.ts';
import type { Sample } from '../channels/sample.ts';
import { convert, G_MPS2 } from '../channels/units.ts';
import type { Fix } from '../timing/fixes/fix.ts';
import { createFixReader } from '../timing/fixes/fixReader.ts';
import { bearingDeg, RAD_PER_DEG, wrapDeg } from '../tracks/geo.ts';

/** GPS and the accelerometer are compared over two steps of the path at a time. */
const STEP_MS = { least: 700, most: 1500 };
const SLOWEST_MPS = 4;
/** Enough to trust a good fit, and to give up on a poor one. */
const STEPS = { toFind: 20, toGiveUp: 100, plenty: 400, halfAnHour: 930 };
/** So that the last ten minutes or so count. */
const KEPT_EACH_STEP = 0.999;
/** How much the car must have cornered, and braked. */
const LEAST_SPREAD_G = [0.15, 0.08];
const LEAST_CORRELATION = 0.6;
const GAIN = { least: 0.6, most: 1.5 };
/** Body roll, pitch and hills alone give an axis this much of another's share, and this much offset. */
const STRAY = { share: 0.3, offsetG: 0.1 };

/** One of the car's directions, as a sum of the accelerometer's axes. */
export interface Direction {
  /** One for each axis. */
  weights: number[];
  /** What gravity adds where the sensor is tilted. */
  offsetG: number;
}

/** Turning right and speeding up are positive. */
export type Mounting = [lateral: Direction, longitudinal: Direction];

export type Finding = { phase: 'tooEarly' } | { phase: 'noFit' } | { phase: 'found'; mounting: Mounting };

export interface Axis {
  channel: Channel;
  gPerUnit: number;
}

/** The accelerometer's two or three axes, or none. Their names say nothing of which way they point. */
export function axesOf(channels: readonly Channel[]): Axis[] {
  const found = (['lateralG', 'longitudinalG', 'verticalG'] as const).map((each) => channelThatMeans(channels, each));
  const axes = compact(found).map((channel) => ({ channel, gPerUnit: convert(1, channel.units, 'g') }));
  return axes.length > 1 ? axes : [];
}

/** Where the user has said which channel is lateral and which longitudinal, that and their signs stand. */
export function statedMounting(axes: readonly Axis[]): Mounting | undefined {
  const only = (axis: number) => ({ weights: axes.map((_, index) => Number(index === axis)), offsetG: 0 });
  const isStated = axes[0]?.channel.meaning === 'lateralG' && axes[1].channel.meaning === 'longitudinalG';
  return isStated ? [only(0), only(1)] : undefined;
}

/** In g. An axis that has no part in the direction may be silent. */
export const gAlong = ({ weights, offsetG }: Direction, axes: readonly Axis[], read: (axis: number) => number) =>
  weights.reduce((g, weight, axis) => (weight ? g + weight * read(axis) * axes[axis].gPerUnit : g), 0 - offsetG);

/** Sums of the products of each pair of: 1, lateral and longitudinal g by GPS, and each axis. */
type Sums = number[][];
const FIRST_AXIS = 3;

/** How a sum of axes answers one direction by GPS, with the other direction's part taken out. */
function regress(sums: Sums, direction: number, weights: readonly number[]) {
  const count = sums[0][0];
  const unit = (index: number) => sums.map((_, at) => Number(at === index));
  const product = (a: number[], b: number[]) =>
    sumBy(a, (x, row) => x * sumBy(b, (y, at) => y * sums[row][at])) / count;
  const mean = (a: number[]) => product(a, unit(0));
  const covariance = (a: number[], b: number[]) => product(a, b) - mean(a) * mean(b);

  const [sensor, own, other] = [[0, 0, 0, ...weights], unit(1 + direction), unit(2 - direction)];
  const byOther = (a: number[]) => covariance(a, other) / covariance(other, other);
  const apart = (a: number[], b: number[]) => covariance(a, b) - byOther(a) * covariance(b, other);
  const gain = apart(sensor, own) / apart(own, own);
  return {
    gain,
    spreadG: Math.sqrt(apart(own, own)),
    correlation: Math.abs(apart(sensor, own)) / Math.sqrt(apart(sensor, sensor) * apart(own, own)),
    offsetG: mean(sensor) - gain * mean(own) - (byOther(sensor) - gain * byOther(own)) * mean(other),
  };
}

function directionIn(sums: Sums, direction: number): Direction | undefined {
  const axes = range(sums.length - FIRST_AXIS);
  const gains = axes.map((axis) => {
    const alone = axes.map((each) => Number(each === axis));
    const { gain, correlation } = regress(sums, direction, alone);
    return correlation >= LEAST_CORRELATION ? gain : 0;
  });
  const kept = gains.map((gain) => (Math.abs(gain) >= STRAY.share * Math.hypot(...gains) ? gain : 0));
  const weights = kept.map((gain) => gain / Math.hypot(...kept));
  const { gain, offsetG } = regress(sums, direction, weights);
  const fits = gain >= GAIN.least && gain <= GAIN.most;
  return fits ? { weights, offsetG: Math.abs(offsetG) > STRAY.offsetG ? offsetG : 0 } : undefined;
}

function findingIn(sums: Sums): Finding {
  const steps = sums[0][0];
  const hasSpread = LEAST_SPREAD_G.every((leastG, direction) => regress(sums, direction, []).spreadG >= leastG);
  if (steps < STEPS.toFind || !hasSpread) return { phase: 'tooEarly' };
  const [lateral, longitudinal] = [directionIn(sums, 0), directionIn(sums, 1)];
  if (lateral && longitudinal) {
    const overlap = sumBy(lateral.weights, (weight, axis) => weight * longitudinal.weights[axis]);
    if (Math.abs(overlap) <= 0.5) return { phase: 'found', mounting: [lateral, longitudinal] };
  }
  return { phase: steps < STEPS.toGiveUp ? 'tooEarly' : 'noFit' };
}

/** The path up to a fix, and what each axis read on the way. */
interface Step {
  fix: Fix;
  meansG: number[];
}

function gByGps([from, middle, to]: Fix[]) {
  const seconds = (to.trueMs - from.trueMs) / 1000;
  const turnRad = wrapDeg(bearingDeg(middle, to) - bearingDeg(from, middle)) * RAD_PER_DEG;
  return [2 * middle.speedMps * turnRad, to.speedMps - from.speedMps].map((mps) => mps / seconds / G_MPS2);
}

const isSoundStep = (from: Fix, to: Fix) =>
  to.tMs - from.tMs <= STEP_MS.most && Math.min(from.speedMps, to.speedMps) >= SLOWEST_MPS;

/** A logger may be mounted any way round, or tilted. Takes samples, and tells which way from how the GPS moves. */
export function createMountingFinder(axes: readonly Axis[]) {
  const size = FIRST_AXIS + axes.length;
  const sums: Sums = range(size).map(() => Array<number>(size).fill(0));
  const read = axes.map(() => ({ total: 0, count: 0 }));
  const columnsOf = perChannelList((channels) =>
    axes.map(({ channel }) => channels.findIndex(({ name }) => name === channel.name)),
  );
  let steps: Step[] = [];

  function compare([from, middle, to]: Step[]) {
    if (!isSoundStep(from.fix, middle.fix) || !isSoundStep(middle.fix, to.fix)) return;
    const sensedG = axes.map((_, axis) => (middle.meansG[axis] + to.meansG[axis]) / 2);
    const row = [1, ...gByGps([from.fix, middle.fix, to.fix]), ...sensedG];
    if (!row.every(Number.isFinite)) return;
    row.forEach((a, at) => (sums[at] = row.map((b, other) => KEPT_EACH_STEP * sums[at][other] + a * b)));
  }

  const fixes = createFixReader((fix) => {
    if (fix.follows !== 'fix') steps = [];
    if (fix.tMs - (steps.at(-1)?.fix.tMs ?? -Infinity) < STEP_MS.least) return;
    const meansG = read.map(({ total, count }, axis) => (axes[axis].gPerUnit * total) / count);
    for (const each of read) each.total = each.count = 0;
    steps = [...steps.slice(-2), { fix, meansG }];
    if (steps.length === 3) compare(steps);
  });

  return {
    take(sample: Sample) {
      const columns = columnsOf(sample.channels);
      for (let axis = 0; axis < columns.length; axis++) {
        const value = sample.values[columns[axis]];
        if (!Number.isFinite(value)) continue;
        read[axis].total += value;
        read[axis].count++;
      }
      fixes.take(sample);
    },
    finding: () => findingIn(sums),
    /** More driving would hardly change the finding. */
    hasPlenty: () => sums[0][0] >= (findingIn(sums).phase === 'tooEarly' ? STEPS.halfAnHour : STEPS.plenty),
  };
}
