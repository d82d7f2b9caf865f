import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { extentOf, seriesOf } from '../series.ts';
import { envelopeOf } from './envelope.ts';
import { meanTableOf } from './meanTable.ts';

const at50Hz = (values) =>
  seriesOf(
    values.map((_, index) => 20 * index),
    values,
  );
const SIZES = { across: { mostBins: 2, resolution: 1 }, down: { mostBins: 4, resolution: 1 } };

test('a table weights its means by time, and leaves out where the car never was', () => {
  const x = [0, 100, 400, 500, 600];
  const lap = {
    value: seriesOf(x, [12, 14, 11, NaN, 15]),
    across: seriesOf(x, [10, 10, 90, 90, NaN]),
    down: seriesOf(x, [3100, 3900, 6000, 6000, 6000]),
  };
  const { across, down, cells } = meanTableOf([lap], SIZES);
  expect([across.from, across.binSize, down.from, down.binSize]).toEqual([0, 50, 3000, 1000]);
  expect(cells.map((row) => row.map(({ mean }) => mean))).toEqual([
    [13.5, NaN],
    [NaN, NaN],
    [NaN, NaN],
    [NaN, 11],
  ]);
  expect(
    meanTableOf(
      [
        {
          ...lap,
          value: seriesOf(
            x,
            x.map(() => NaN),
          ),
        },
      ],
      SIZES,
    ),
  ).toBeUndefined();
});

test('the grip envelope follows the tyres, and not a kerb', () => {
  const angles = range(2000).map((step) => step / 20);
  const lateral = angles.map((angle, step) => (step % 500 ? 1.2 * Math.cos(angle) : 3));
  const { x, y } = envelopeOf(at50Hz(lateral), at50Hz(angles.map((angle) => Math.min(0.4, Math.sin(angle)))));
  expect([extentOf(x), extentOf(y)].flatMap(Object.values)).toEqual(
    [-1.2, 1.2, -1, 0.4].map((g) => expect.closeTo(g, 1)),
  );
  expect(envelopeOf(at50Hz([1, NaN]), at50Hz([1, 1]))).toBeUndefined();
});
