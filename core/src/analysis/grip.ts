import { referenceLapOf, valueAlong } from '../timing/referenceLap.ts';
import type { DrivenLap } from './alignment.ts';
import { seriesOf, valueAt, type Series } from './series.ts';

const G_MPS2 = 9.80665;

/** Lateral and longitudinal g from GPS alone, each over one second. Turning left and speeding up are positive. */
export function gripOf({ fixes }: Pick<DrivenLap, 'fixes'>): [Series, Series] {
  const path = referenceLapOf(fixes);
  const timesMs = fixes.map(({ trueMs }) => trueMs);
  const speed = seriesOf(
    timesMs,
    fixes.map(({ speedMps }) => speedMps),
  );
  const heading = seriesOf(
    timesMs,
    fixes.map(({ odometerM }) => valueAlong(path, path.heading, odometerM - fixes[0].odometerM)),
  );
  const change = (series: Series, atMs: number) => valueAt(series, atMs + 500) - valueAt(series, atMs - 500);
  const { x } = speed;
  return [
    { x, y: x.map((atMs, index) => (speed.y[index] * change(heading, atMs)) / G_MPS2) },
    { x, y: x.map((atMs) => change(speed, atMs) / G_MPS2) },
  ];
}
