import { mean, sumBy } from 'es-toolkit';
import { G_MPS2 } from '../channels/units.ts';
import { referenceLapOf, valueAlong } from '../timing/delta/referenceLap.ts';
import type { Fix } from '../timing/fixes/fix.ts';
import { valueAt, type Series } from './series.ts';

/** Both against milliseconds into the lap. Turning right and speeding up are positive. */
type Grip = readonly [lateral: Series, longitudinal: Series];

/** From GPS alone, each value taken over one second. */
export function gripOf(fixes: readonly Fix[]): Grip {
  const path = referenceLapOf(fixes);
  const x = Float64Array.from(fixes, ({ trueMs }) => trueMs - fixes[0].trueMs);
  const speedsMps = Float64Array.from(fixes, ({ speedMps }) => speedMps);
  const headings = Float64Array.from(fixes, (fix) =>
    valueAlong(path, path.heading, fix.odometerM - fixes[0].odometerM),
  );
  const change = (y: Float64Array, atMs: number) => valueAt({ x, y }, atMs + 500) - valueAt({ x, y }, atMs - 500);
  return [
    { x, y: x.map((atMs, index) => (-speedsMps[index] * change(headings, atMs)) / G_MPS2) },
    { x, y: x.map((atMs) => change(speedsMps, atMs) / G_MPS2) },
  ];
}

function covariance(sensor: Series, { x, y }: Series) {
  const pairs = Array.from(x, (atMs, index) => [valueAt(sensor, atMs), y[index]]).filter(
    ([a, b]) => !Number.isNaN(a + b),
  );
  const centre = mean(pairs.map(([a]) => a));
  return sumBy(pairs, ([a, b]) => (a - centre) * b);
}

/** A logger may be mounted any way round, so the GPS tells which of its axes is which. */
export function orient([first, second]: Grip, [lateral, longitudinal]: Grip): Grip {
  const isSwapped = Math.abs(covariance(second, lateral)) > Math.abs(covariance(first, lateral));
  const facing = (sensor: Series, like: Series) =>
    covariance(sensor, like) < 0 ? { x: sensor.x, y: sensor.y.map((g) => -g) } : sensor;
  return [facing(isSwapped ? second : first, lateral), facing(isSwapped ? first : second, longitudinal)];
}
