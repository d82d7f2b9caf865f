import { expect, test } from 'vitest';
import { seriesOf } from '../series.ts';
import { passesOf } from './pass.ts';

test('a slow corner that lies between two fixes is read at its apex', () => {
  const alongM = [0, 20, 40, 60, 80, 100];
  const elapsedMs = alongM.map((metres) => 50 * metres);
  const aligned = {
    lap: { timeMs: 5000 },
    speed: seriesOf(alongM, Array(6).fill(20)),
    distance: seriesOf(elapsedMs, alongM),
    elapsed: seriesOf(alongM, elapsedMs),
    odometer: seriesOf(alongM, alongM),
  };
  const corner = { taken: 'slow', startM: 0, wayInM: 30, entryM: 43, apexM: 50, exitM: 57, endM: 100 };
  expect(passesOf(aligned, {}, [corner])).toMatchObject([{ apexM: 50, apexMps: expect.closeTo(20), timeMs: 5000 }]);
});
